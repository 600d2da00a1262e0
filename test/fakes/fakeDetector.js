/** Returns the `Detection` records of the fake camera's current frame. */
export function createFakeDetector(camera) {
  const detector = {
    durationMs: 200,
    canLoad: true,
    isFailing: false,
    /** `{ startedAt, endedAt }` for each call of `detectObjects`. */
    calls: [],

    async loadModel() {
      if (!detector.canLoad) {
        throw new Error('The model cannot load');
      }
    },

    async detectObjects() {
      await detector.loadModel();
      const { detections, luminance, deviceRotation } = camera.frame;
      const call = { startedAt: Date.now(), endedAt: null };
      detector.calls.push(call);
      await new Promise(resolve => {
        if (Number.isFinite(detector.durationMs)) {
          setTimeout(resolve, detector.durationMs);
        }
      });
      call.endedAt = Date.now();
      if (detector.isFailing) {
        throw new Error('Inference failed');
      }
      return { detections, luminance, deviceRotation };
    },
  };
  return detector;
}

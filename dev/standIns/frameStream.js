/** Carries frames from the camera stand-in to the detector and QR scanner. */
export function createFrameStream() {
  let currentFrame = null;
  let lastFrameAt = 0;
  const pendingReads = [];

  /** Returns `{ image, deviceRotation }`, or null while the camera is off. */
  function readCurrentFrame() {
    if (!currentFrame) {
      return null;
    }
    const { context, deviceRotation } = currentFrame;
    const { width, height } = context.canvas;
    return { image: context.getImageData(0, 0, width, height), deviceRotation };
  }

  function rejectPendingReads() {
    const error = new Error('The camera was released before the next frame');
    pendingReads.splice(0).forEach(read => read.reject(error));
  }

  function readNextFrame() {
    return new Promise((resolve, reject) => {
      pendingReads.push({ resolve, reject });
      if (!currentFrame) {
        rejectPendingReads();
      }
    });
  }

  function publishFrame(context, deviceRotation) {
    currentFrame = { context, deviceRotation };
    lastFrameAt = Date.now();
    pendingReads.splice(0).forEach(read => read.resolve(readCurrentFrame()));
  }

  function stopStream() {
    currentFrame = null;
    rejectPendingReads();
  }

  return {
    getLastFrameAt: () => lastFrameAt,
    publishFrame,
    readCurrentFrame,
    readNextFrame,
    stopStream,
  };
}

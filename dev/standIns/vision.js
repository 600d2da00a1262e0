/** The `detector` and `qrScanner` stand-ins, which share one Web Worker. */
export function createVision({ controls, frameStream }) {
  const worker = new Worker(new URL('./visionWorker', window.location.href));
  worker.onerror = () =>
    controls.setState({
      errorMessage:
        "The detection worker failed. See Metro's output, then reload.",
    });

  function callWorker(method, frame) {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data: { result, error } }) => {
        port1.close();
        return error ? reject(error) : resolve(result);
      };
      worker.postMessage({ method, frame }, [port2]);
    });
  }

  async function loadModel() {
    if (controls.getState().detectorFailure) {
      throw new Error('The detectorFailure control is on');
    }
    await callWorker('loadModel');
  }

  async function detectObjects() {
    await loadModel();
    return callWorker('detectObjects', await frameStream.readNextFrame());
  }

  async function readQrTexts() {
    const frame = frameStream.readCurrentFrame();
    return frame ? callWorker('readQrTexts', frame) : [];
  }

  return { detector: { loadModel, detectObjects }, qrScanner: { readQrTexts } };
}

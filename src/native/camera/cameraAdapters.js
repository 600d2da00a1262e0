import { Worklets } from 'react-native-worklets-core';
import { interpretFrame } from '../../services/detection/interpretFrame';
import { createCameraPreview } from './cameraPreview';
import { getLenses, subscribeToLenses } from './devices';
import { createFrameStream } from './frameStream';
import { createModel } from './model';
import { createQrReader } from './qrReader';

/**
 * Creates the three adapters that share the camera. A capture is the state of
 * one CameraPreview mount, so nothing from a released camera reaches the next.
 */
export function createCameraAdapters() {
  const { loadModel, inferFrame } = createModel();
  const lastFrameAt = Worklets.createSharedValue(0);
  let activeCapture = null;

  function createCapture() {
    const frameStream = createFrameStream({ inferFrame, lastFrameAt });
    return { frameStream, qrReader: createQrReader(frameStream.waitForFrame) };
  }

  /** Returns the function that releases `capture`. */
  function activateCapture(capture) {
    activeCapture = capture;
    capture.frameStream.openStream();
    return () => {
      capture.frameStream.closeStream();
      if (activeCapture === capture) {
        activeCapture = null;
      }
    };
  }

  async function detectObjects() {
    const capture = activeCapture;
    await loadModel();
    const rawResult = await capture?.frameStream.requestInferences();
    if (!rawResult) {
      throw new Error(
        'detectObjects was cancelled by a camera release or a newer call',
      );
    }
    return interpretFrame(rawResult);
  }

  async function readQrTexts() {
    return activeCapture?.qrReader.readQrTexts() ?? [];
  }

  return {
    camera: {
      getLenses,
      subscribeToLenses,
      getLastFrameAt: () => lastFrameAt.value,
      CameraPreview: createCameraPreview({ createCapture, activateCapture }),
    },
    detector: { loadModel, detectObjects },
    qrScanner: { readQrTexts },
  };
}

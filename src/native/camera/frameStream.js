import { createFrameProcessor } from 'react-native-vision-camera';
import { Worklets } from 'react-native-worklets-core';
import { readGeometry } from './geometry';
import { createRequestChannel } from './requestChannel';

/**
 * The frames of one mounted camera. Each request resolves for the next frame,
 * or with null if the stream is closed first.
 */
export function createFrameStream({ inferFrame, lastFrameAt }) {
  const deviceRotation = Worklets.createSharedValue(0);
  const frameChannel = createRequestChannel();
  const geometryChannel = createRequestChannel();
  const inferenceChannel = createRequestChannel();
  let isOpen = false;

  function recordFrameTime() {
    'worklet';
    lastFrameAt.value = Date.now();
  }

  // worklets-core writes to the receiver of a worklet that is called as a method.
  const answerFrameRequest = frameChannel.answerRequest;
  const answerGeometryRequest = geometryChannel.answerRequest;
  const answerInferenceRequest = inferenceChannel.answerRequest;

  function processFrame(frame) {
    'worklet';
    const getGeometry = () => readGeometry(frame, deviceRotation.value);
    recordFrameTime();
    answerFrameRequest(() => true);
    answerGeometryRequest(getGeometry);
    // No frame arrives during inference, which must not look like a stall.
    answerInferenceRequest(() =>
      inferFrame(frame, getGeometry(), recordFrameTime),
    );
  }

  async function sendRequest(channel) {
    return isOpen ? channel.sendRequest() : null;
  }

  function requestInferences() {
    // A pending request has been abandoned, and its frame is out of date.
    inferenceChannel.cancelRequest();
    return sendRequest(inferenceChannel);
  }

  function setDeviceRotation(degrees) {
    deviceRotation.value = degrees;
  }

  function openStream() {
    isOpen = true;
  }

  function closeStream() {
    isOpen = false;
    frameChannel.cancelRequest();
    geometryChannel.cancelRequest();
    inferenceChannel.cancelRequest();
  }

  return {
    frameProcessor: createFrameProcessor(processFrame),
    openStream,
    closeStream,
    setDeviceRotation,
    waitForFrame: () => sendRequest(frameChannel),
    requestGeometry: () => sendRequest(geometryChannel),
    requestInferences,
  };
}

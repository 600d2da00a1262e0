import { Worklets } from 'react-native-worklets-core';

const NO_REQUEST_ID = 0;

const responseHandlers = new Map();
let lastRequestId = NO_REQUEST_ID;

// Shared by all channels, because native code retains each such function.
const sendResponse = Worklets.createRunOnJS((requestId, responseText) => {
  // A cancelled request has no handler, so its late response is dropped.
  responseHandlers.get(requestId)?.(JSON.parse(responseText));
});

/**
 * Carries one request at a time from the JavaScript thread to the frame
 * processor. Each shared value has one writing thread, so no update is lost.
 */
export function createRequestChannel() {
  const pendingId = Worklets.createSharedValue(NO_REQUEST_ID);
  const answeredId = Worklets.createSharedValue(NO_REQUEST_ID);
  let pendingResult = null;

  /**
   * Resolves the next frame's result, or null if the request is cancelled. A
   * call while a request is pending shares that request.
   */
  function sendRequest() {
    pendingResult ??= new Promise((resolve, reject) => {
      const requestId = ++lastRequestId;
      responseHandlers.set(requestId, ({ result, errorMessage }) => {
        responseHandlers.delete(requestId);
        pendingId.value = NO_REQUEST_ID;
        pendingResult = null;
        if (errorMessage) {
          reject(new Error(`The frame processor failed: ${errorMessage}`));
        } else {
          resolve(result);
        }
      });
      pendingId.value = requestId;
    });
    return pendingResult;
  }

  function cancelRequest() {
    responseHandlers.get(pendingId.value)?.({ result: null });
  }

  /** Calls `computeResult` only if a request is waiting. Never throws. */
  function answerRequest(computeResult) {
    'worklet';
    const requestId = pendingId.value;
    if (requestId === NO_REQUEST_ID || requestId === answeredId.value) {
      return;
    }
    answeredId.value = requestId;
    // An object would reach the JavaScript thread as a HostObject, so the
    // response is JSON. VisionCamera treats an uncaught error as fatal.
    try {
      sendResponse(requestId, JSON.stringify({ result: computeResult() }));
    } catch (error) {
      sendResponse(requestId, JSON.stringify({ errorMessage: String(error) }));
    }
  }

  return { sendRequest, cancelRequest, answerRequest };
}

// Follows VisionCamera's CameraView and CameraSession, with the Android patch.
import { isDeepStrictEqual } from 'node:util';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';
import { DEVICES } from './cameraDevices';
import { createFrame, getOutputOrientation } from './cameraOutput';
import { phone } from './phone';

function isFormatValid(format, device) {
  // Android parses every field. iOS also requires one of the device's formats.
  return Platform.OS === 'android'
    ? Object.keys(DEVICES[0].formats[0]).every(key => key in format)
    : device.formats.some(listed => isDeepStrictEqual(listed, format));
}

function findErrorCode({ device, props }) {
  if (phone.permission !== 'granted') {
    return 'permission/camera-permission-denied';
  }
  if (props.format && !isFormatValid(props.format, device)) {
    return 'format/invalid-format';
  }
  if (props.torch === 'on' && !device.hasTorch) {
    return 'device/flash-unavailable';
  }
  return phone.cameraErrorCode;
}

function createView(props) {
  const view = {
    tag: phone.cameraViews.length + 1,
    device: phone.devices.find(({ id }) => id === props.cameraId),
    props,
    renderCount: 0,
    isMounted: true,
    hasFailed: false,
    outputOrientation: null,
    frameProcessor: null,
  };
  phone.cameraViews.push(view);
  return view;
}

/** The component that requireNativeComponent('CameraView') returns. */
export function CameraView({ ref, ...props }) {
  const [view] = useState(() => createView(props));

  useImperativeHandle(ref, () => ({ _nativeTag: view.tag }), [view]);
  useEffect(() => {
    view.props = props;
    view.renderCount += 1;
  });
  useEffect(() => {
    emitViewEvent(view, 'onViewReady');
    return () => {
      view.isMounted = false;
    };
  }, [view]);

  return null;
}

export function emitViewEvent(view, eventName, nativeEvent, delayMs = 0) {
  setTimeout(() => {
    if (view.isMounted) {
      view.props[eventName]({ nativeEvent });
    }
  }, delayMs);
}

export function getActiveViews() {
  return phone.cameraViews.filter(
    view => view.isMounted && view.props.isActive,
  );
}

function reportOrientation(view) {
  const outputOrientation = getOutputOrientation();
  const isListening = view.props.outputOrientation !== 'preview';
  if (
    isListening &&
    !phone.isLyingFlat &&
    outputOrientation !== view.outputOrientation
  ) {
    view.outputOrientation = outputOrientation;
    emitViewEvent(view, 'onOutputOrientationChanged', { outputOrientation });
  }
}

function scanCodes(view) {
  const isEnabled = view.props.codeScannerOptions?.codeTypes.includes('qr');
  if (isEnabled && phone.qrValues.length > 0) {
    const codes = phone.qrValues.map(value => ({ type: 'qr', value }));
    emitViewEvent(view, 'onCodeScanned', { codes }, phone.codeEventDelayMs);
  }
}

function runSession(view) {
  const code = findErrorCode(view);
  if (code) {
    // A failed session stays failed until its view is replaced.
    view.hasFailed = true;
    emitViewEvent(view, 'onError', { code, message: code });
  } else if (!phone.isCameraStalled) {
    reportOrientation(view);
    view.frameProcessor?.(createFrame(view));
    // Android's order, the harder one: the scan waits for the frame processor.
    scanCodes(view);
  }
}

/** Delivers one frame to each running camera. */
export function deliverFrames() {
  getActiveViews()
    .filter(view => !view.hasFailed)
    .forEach(runSession);
}

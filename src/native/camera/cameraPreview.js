import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { selectDevice, selectFormat } from './devices';
import { getDeviceRotation, getFrameAspectRatio } from './geometry';

export function createCameraPreview({ createCapture, activateCapture }) {
  function CameraPreview({ facing, isActive, isTorchOn, onReady, onError }) {
    // Kept for the mount: <Camera> throws if its device leaves the list.
    const [device] = useState(() => selectDevice(facing));
    const [format] = useState(() => selectFormat(device));
    const [capture] = useState(createCapture);
    const callbacksRef = useRef(null);

    useEffect(() => {
      callbacksRef.current = { onReady, onError };
    });

    useEffect(() => {
      // onInitialized and onStarted also fire for a camera that sends no frames.
      function handleFirstFrame(geometry) {
        if (geometry) {
          capture.qrReader.startWarmUp();
          const frameAspectRatio = getFrameAspectRatio(geometry);
          callbacksRef.current.onReady({ frameAspectRatio });
        }
      }

      if (!isActive) {
        return undefined;
      }
      const releaseCapture = activateCapture(capture);
      capture.frameStream
        .requestGeometry()
        .then(handleFirstFrame, error => callbacksRef.current.onError(error));
      return releaseCapture;
    }, [capture, isActive]);

    function handleOrientationChange(outputOrientation) {
      const deviceRotation = getDeviceRotation(outputOrientation, facing);
      capture.frameStream.setDeviceRotation(deviceRotation);
    }

    return (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        format={format}
        isActive={isActive}
        torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
        resizeMode="cover"
        pixelFormat="yuv"
        outputOrientation="device"
        frameProcessor={capture.frameStream.frameProcessor}
        codeScanner={capture.qrReader.codeScanner}
        onOutputOrientationChanged={handleOrientationChange}
        onError={onError}
      />
    );
  }

  return memo(CameraPreview);
}

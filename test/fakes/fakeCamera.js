import { useEffect } from 'react';

export const BACK_LENS = { facing: 'back', hasTorch: true };
export const FRONT_LENS = { facing: 'front', hasTorch: false };

const EMPTY_FRAME = {
  qrTexts: [],
  detections: [],
  luminance: 0.5,
  deviceRotation: 0,
};

/** Delivers the frame that a test scripts with `showFrame`. */
export function createFakeCamera() {
  const lensListeners = new Set();

  const camera = {
    lenses: [BACK_LENS, FRONT_LENS],
    frame: EMPTY_FRAME,
    startDurationMs: 100,
    isFailing: false,
    stalledAt: null,
    /** The props of the running preview, or null while it is released. */
    activeProps: null,
    mountCount: 0,
    renderCount: 0,

    CameraPreview,
    getLenses: () => camera.lenses,
    getLastFrameAt: () => camera.stalledAt ?? Date.now(),
    subscribeToLenses(listener) {
      lensListeners.add(listener);
      return () => lensListeners.delete(listener);
    },

    startPreview,
    showFrame(frame) {
      camera.frame = { ...EMPTY_FRAME, ...frame };
    },
    setLenses(lenses) {
      camera.lenses = lenses;
      lensListeners.forEach(listener => listener());
    },
  };

  /** Answers like a mounted preview, and returns the function that stops it. */
  function startPreview({ onReady, onError }) {
    camera.mountCount += 1;
    const timeoutId = setTimeout(() => {
      if (camera.isFailing) {
        onError(new Error('The camera is in use'));
      } else if (camera.stalledAt === null) {
        onReady({ frameAspectRatio: 3 / 4 });
      }
    }, camera.startDurationMs);
    return () => clearTimeout(timeoutId);
  }

  function CameraPreview({ facing, isActive, isTorchOn, onReady, onError }) {
    camera.renderCount += 1;

    useEffect(() => {
      camera.activeProps = isActive ? { facing, isTorchOn, onError } : null;
      return () => {
        camera.activeProps = null;
      };
    }, [facing, isActive, isTorchOn, onError]);

    useEffect(() => startPreview({ onReady, onError }), [onReady, onError]);

    return null;
  }

  return camera;
}

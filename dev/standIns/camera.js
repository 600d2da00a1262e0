import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from '../../src/hooks/useStore';
import { drawFrame, FRAME_SIZE, getSceneSource } from '../frameSources';
import { subscribeToControls } from '../controls';

const FRAME_INTERVAL_MS = 100;

function listLenses({ missingFrontCamera, missingTorch }) {
  const backLens = { facing: 'back', hasTorch: !missingTorch };
  const frontLens = { facing: 'front', hasTorch: false };
  return missingFrontCamera ? [backLens] : [backLens, frontLens];
}

export function createCamera({ controls, outputs, frameStream }) {
  function CameraPreview({ facing, isActive, isTorchOn, onReady, onError }) {
    const state = useStore(controls);
    const canvasRef = useRef(null);
    const isReadyRef = useRef(false);
    const lens = listLenses(state).find(item => item.facing === facing);
    const isTorchLit = Boolean(isTorchOn && lens?.hasTorch);
    const hasFailed = isActive && state.camera === 'failing';

    const deliverFrame = useEffectEvent(() => {
      const source =
        state.customSource ?? getSceneSource(state.scene, isTorchLit);
      if (!source || !canvasRef.current || state.camera !== 'working') {
        return;
      }
      const context = canvasRef.current.getContext('2d', {
        willReadFrequently: true,
      });
      const deviceRotation = Number(state.rotation);
      drawFrame(context, source, deviceRotation);
      frameStream.publishFrame(context, deviceRotation);
      outputs.setState({ isCameraOn: true, isTorchOn: isTorchLit });
      if (!isReadyRef.current) {
        isReadyRef.current = true;
        onReady({ frameAspectRatio: FRAME_SIZE.width / FRAME_SIZE.height });
      }
    });

    const reportFailure = useEffectEvent(() => {
      onError(new Error('The camera control is "failing"'));
    });

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      const timer = setInterval(() => deliverFrame(), FRAME_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        frameStream.stopStream();
        outputs.setState({ isCameraOn: false, isTorchOn: false });
      };
    }, [isActive]);

    useEffect(() => {
      if (hasFailed) {
        reportFailure();
      }
    }, [hasFailed]);

    if (state.renderCrash) {
      throw new Error('The renderCrash control is on');
    }
    return (
      <canvas
        ref={canvasRef}
        className={`camera-frame ${facing}`}
        {...FRAME_SIZE}
      />
    );
  }

  return {
    // React 19.2 does not update effect events of a directly memoized component.
    CameraPreview: memo(props => <CameraPreview {...props} />),
    getLastFrameAt: frameStream.getLastFrameAt,
    getLenses: () => listLenses(controls.getState()),
    subscribeToLenses: listener =>
      subscribeToControls(
        controls,
        ['missingFrontCamera', 'missingTorch'],
        listener,
      ),
  };
}

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';

function LivePreviewView() {
  const { CameraPreview } = useAdapters().camera;
  const { cameraSession } = useServices();
  const { lens, previewKey, phase, isTorchOn } = useStore(cameraSession);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {lens && (
        <CameraPreview
          key={previewKey}
          facing={lens.facing}
          isActive={phase !== 'closed'}
          isTorchOn={isTorchOn}
          onReady={cameraSession.handleReady}
          onError={cameraSession.handleError}
        />
      )}
    </View>
  );
}

/** Follows the camera session only, so a scan result never re-renders it. */
export const LivePreview = memo(LivePreviewView);

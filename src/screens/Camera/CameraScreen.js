import { StatusBar, StyleSheet, View } from 'react-native';
import { CameraBanners } from '../../components/camera/CameraBanners';
import { CameraLayout } from '../../components/camera/CameraLayout';
import { Caption } from '../../components/camera/Caption';
import { DetectionOverlay } from '../../components/camera/DetectionOverlay';
import { GearButton } from '../../components/camera/GearButton';
import { LivePreview } from '../../components/camera/LivePreview';
import { PreviewCover } from '../../components/camera/PreviewCover';
import { ScannerControl } from '../../components/camera/ScannerControl';
import { StatusMessage } from '../../components/camera/StatusMessage';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLayout } from '../../hooks/useLayout';
import { useScanner } from '../../hooks/useScanner';
import { useWakeLock } from '../../hooks/useWakeLock';

export function CameraScreen() {
  const isScreenActive = useIsScreenActive();
  const scannerState = useScanner(isScreenActive);
  const { status, errorMessage, result, bannerText } = scannerState;
  const [centerArea, handleCenterLayout] = useLayout();
  useWakeLock(isScreenActive);

  // An explanation during a pause needs the center of the screen for its boxes.
  const isExplainingWhilePaused = status === 'paused' && result !== null;

  return (
    <View style={styles.screen}>
      {isScreenActive && <StatusBar hidden />}
      <LivePreview />
      {!isExplainingWhilePaused && <PreviewCover status={status} />}
      <DetectionOverlay
        detections={result?.detections}
        labelArea={centerArea}
      />
      <ScannerControl status={status} isScreenActive={isScreenActive} />
      <CameraLayout
        banners={
          <CameraBanners
            bannerText={bannerText}
            hasPausedBadge={isExplainingWhilePaused}
          />
        }
        caption={<Caption scannerState={scannerState} />}
        button={<GearButton />}
        onCenterLayout={handleCenterLayout}
      >
        {!isExplainingWhilePaused && (
          <StatusMessage status={status} errorMessage={errorMessage} />
        )}
      </CameraLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

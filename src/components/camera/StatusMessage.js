import CameraOff from 'lucide-react-native/icons/camera-off';
import Camera from 'lucide-react-native/icons/camera';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { cameraStrings, phrases } from '../../constants/strings';
import { usePalette } from '../../context/PaletteContext';
import { RETRY_INTERVAL_MS } from '../../services/scanner/cameraSession';
import { FadeIn } from '../common/FadeIn';
import { IconTile } from '../common/IconTile';
import { MessageBody, MessageTitle } from '../common/Message';
import { Pill } from '../common/Pill';
import { Badge } from './Badge';

/** The center of the Camera screen, for each status except `scanning`. */
export function StatusMessage({ status, errorMessage }) {
  switch (status) {
    case 'starting':
      return <StartingMessage />;
    case 'error':
      return <ErrorMessage title={errorMessage} />;
    case 'paused':
      return <PausedBadge />;
    default:
      return null;
  }
}

export function PausedBadge() {
  return <Badge icon={Pause} tone="notice" text={phrases.paused} />;
}

function StartingMessage() {
  const palette = usePalette();
  return (
    <FadeIn style={styles.message}>
      <IconTile icon={Camera} size={88} />
      <MessageTitle variant="caption">{phrases.cameraStarting}</MessageTitle>
      <ActivityIndicator aria-hidden color={palette.accent} size="large" />
    </FadeIn>
  );
}

function ErrorMessage({ title }) {
  return (
    <FadeIn style={styles.message}>
      <IconTile icon={CameraOff} tone="danger" size={88} />
      <MessageTitle>{title}</MessageTitle>
      <MessageBody>{cameraStrings.errorAdvice}</MessageBody>
      <Pill
        icon={RefreshCw}
        text={cameraStrings.formatRetryInterval(RETRY_INTERVAL_MS / 1000)}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 16 },
});

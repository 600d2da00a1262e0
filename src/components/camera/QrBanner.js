import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet, Text } from 'react-native';
import { cameraStrings } from '../../constants/strings';
import { useStyles } from '../../context/PaletteContext';
import { typography } from '../../theme/typography';
import { Banner } from '../common/Banner';
import { FittedText } from './FittedText';

// Longer text needs the icon's width.
const MAX_TEXT_LENGTH_WITH_ICON = 150;

export function QrBanner({ text }) {
  const styles = useStyles(createStyles);
  const icon = text.length > MAX_TEXT_LENGTH_WITH_ICON ? null : QrCode;
  return (
    <Banner icon={icon} tone="accent">
      <Text style={styles.label}>{cameraStrings.qrLabel}</Text>
      <FittedText text={text} />
    </Banner>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    label: { ...typography.sectionLabel, color: palette.accent },
  });

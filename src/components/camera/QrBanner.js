import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { cameraStrings } from '../../constants/strings';
import { useStyles } from '../../context/PaletteContext';
import { useFontScale } from '../../hooks/useFontScale';
import { typography } from '../../theme/typography';
import { Banner } from '../common/Banner';
import { LargeText } from '../common/LargeText';

const MAX_LARGE_TEXT_LENGTH = 48;
// The banner lets touches through, so it cannot scroll. Speech has the rest.
const MAX_SCREEN_FRACTION = 0.5;

export function QrBanner({ text }) {
  const styles = useStyles(createStyles);
  const variant = text.length > MAX_LARGE_TEXT_LENGTH ? 'control' : 'caption';
  const maxHeight = useWindowDimensions().height * MAX_SCREEN_FRACTION;
  const lineHeight = typography[variant].lineHeight * useFontScale();

  return (
    <Banner icon={QrCode} tone="accent">
      <Text style={styles.label}>{cameraStrings.qrLabel}</Text>
      <LargeText
        variant={variant}
        numberOfLines={Math.ceil(maxHeight / lineHeight)}
      >
        {text}
      </LargeText>
    </Banner>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    label: { ...typography.sectionLabel, color: palette.accent },
  });

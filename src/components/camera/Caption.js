import Pointer from 'lucide-react-native/icons/pointer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scan from 'lucide-react-native/icons/scan';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, Text, View } from 'react-native';
import { LABEL_MAP } from '../../constants/labelMap';
import { cameraStrings, phrases } from '../../constants/strings';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { useHasLargeText } from '../../hooks/useFontScale';
import { GUTTER, radii } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { FittedText } from './FittedText';

/** Keeps "2 orang" and "di kiri" from breaking across lines. */
function insertNoBreakSpaces(text) {
  return text.replace(/(\d|\bdi) /g, '$1\u00a0');
}

/** The spoken result if there is one, and otherwise a hint about the silence. */
function getCaption({ status, result, targetLabel, isDetectorAvailable }) {
  if (result?.spokenText) {
    const text =
      result.kind === 'qr' ? cameraStrings.qrRead : result.spokenText;
    return { icon: Volume2, text, isResult: true };
  }
  if (status === 'paused') {
    return { icon: Pointer, text: cameraStrings.resumeHint };
  }
  if (status !== 'scanning') {
    return null;
  }
  if (!isDetectorAvailable) {
    return { icon: QrCode, text: cameraStrings.qrOnly };
  }
  if (!result) {
    return { icon: Scan, text: cameraStrings.status.scanning };
  }
  if (targetLabel) {
    const text = phrases.formatTargetNotFound(LABEL_MAP[targetLabel]);
    return { icon: Scan, text };
  }
  return { icon: Scan, text: cameraStrings.nothingFound };
}

export function Caption({ scannerState }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const caption = getCaption(scannerState);
  if (!caption) {
    return null;
  }
  const { icon: Icon, text, isResult } = caption;

  return (
    <View style={styles.caption}>
      {!hasLargeText && (
        <Icon color={isResult ? palette.accent : palette.secondaryText} />
      )}
      {isResult ? (
        <FittedText text={insertNoBreakSpaces(text)} style={styles.result} />
      ) : (
        <Text style={styles.hint}>{text}</Text>
      )}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    caption: {
      alignItems: 'center',
      backgroundColor: palette.background,
      borderColor: palette.border,
      borderRadius: radii.card,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 12,
      minHeight: 56,
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
    },
    result: { flex: 1 },
    hint: {
      ...typography.description,
      color: palette.secondaryText,
      flex: 1,
      fontWeight: '600',
    },
  });

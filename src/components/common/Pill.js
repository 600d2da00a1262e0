import { StyleSheet, Text, View } from 'react-native';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { useHasLargeText } from '../../hooks/useFontScale';
import { GUTTER, radii } from '../../theme/metrics';
import { typography } from '../../theme/typography';

export function Pill({ icon: Icon, text }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.pill}>
      {!hasLargeText && <Icon color={palette.secondaryText} size={18} />}
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    pill: {
      alignItems: 'center',
      alignSelf: 'center',
      backgroundColor: palette.surface,
      borderRadius: radii.card,
      flexDirection: 'row',
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingVertical: 8,
    },
    text: {
      ...typography.description,
      color: palette.secondaryText,
      flexShrink: 1,
      textAlign: 'center',
    },
  });

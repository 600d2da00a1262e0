import { StyleSheet, Text, View } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
import { typography } from '../../theme/typography';

export function Section({ title, children }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <Text accessibilityRole="header" aria-label={title} style={styles.label}>
        {title}
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    label: {
      ...typography.sectionLabel,
      color: palette.accent,
      marginBottom: 8,
      marginHorizontal: 4,
    },
    content: { gap: 12 },
  });

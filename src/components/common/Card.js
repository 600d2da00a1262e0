import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';

export function Card({ children }) {
  const styles = useStyles(createStyles);
  return <View style={styles.card}>{children}</View>;
}

export function CardDivider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = palette =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.surface,
      borderColor: palette.border,
      borderRadius: radii.card,
      borderWidth: 1,
      boxShadow: `0 2px 6px ${palette.shadow}`,
      overflow: 'hidden',
    },
    divider: { backgroundColor: palette.border, height: 1 },
  });

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';

export function Card({ children }) {
  const styles = useStyles(createStyles);
  return <View style={styles.card}>{children}</View>;
}

/** A card with a divider between its rows. */
export function ListCard({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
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
    dividedRow: { borderTopColor: palette.border, borderTopWidth: 1 },
  });

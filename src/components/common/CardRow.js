import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
import { GUTTER } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { IconTile } from './IconTile';

function RowContent({ icon, tone, title, description }) {
  const styles = useStyles(createStyles);
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.textColumn}>
        <Text style={styles.title}>{title}</Text>
        {description && <Text style={styles.description}>{description}</Text>}
      </View>
    </>
  );
}

/** An icon tile, a title and a description, read as one element. */
export function CardRow(contentProps) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.row}>
      <RowContent {...contentProps} />
    </View>
  );
}

/** A row that is one control. `children` is its trailing indicator. */
export function PressableCardRow({
  icon,
  title,
  description,
  children,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      accessibilityRole="button"
      aria-label={title}
      accessibilityHint={description}
      style={({ pressed }) => [
        styles.row,
        styles.control,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      <RowContent icon={icon} title={title} description={description} />
      {children}
    </Pressable>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, padding: GUTTER },
    control: { alignItems: 'center' },
    pressed: { backgroundColor: palette.border },
    textColumn: { flex: 1, justifyContent: 'center' },
    title: { ...typography.control, color: palette.text },
    description: { ...typography.description, color: palette.secondaryText },
  });

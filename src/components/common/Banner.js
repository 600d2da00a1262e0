import { StyleSheet, View } from 'react-native';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { GUTTER, radii } from '../../theme/metrics';
import { FadeIn } from './FadeIn';
import { IconTile } from './IconTile';

/** An opaque, outlined panel that stays legible over the camera preview. */
export function Banner({ icon, tone, children }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <FadeIn accessible style={[styles.banner, { borderColor: palette[tone] }]}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>{children}</View>
    </FadeIn>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    banner: {
      backgroundColor: palette.background,
      borderRadius: radii.card,
      borderWidth: 2,
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
    },
    content: { flex: 1, justifyContent: 'center' },
  });

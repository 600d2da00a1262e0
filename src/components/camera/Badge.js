import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { FadeIn } from '../common/FadeIn';
import { LargeText } from '../common/LargeText';

/** A solid pill that names the scanner's mode. */
export function Badge({ icon: Icon, tone, text }) {
  const palette = usePalette();
  const color = palette.background;
  return (
    <FadeIn
      style={[
        styles.badge,
        { backgroundColor: palette[tone], borderColor: color },
      ]}
    >
      <Icon color={color} size={28} strokeWidth={2.4} />
      <LargeText variant="caption" style={[styles.text, { color }]}>
        {text}
      </LargeText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: 32,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 12,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 12,
  },
  text: { flexShrink: 1 },
});

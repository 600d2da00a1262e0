import { Pressable, StyleSheet, Text } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useHasLargeText } from '../../hooks/useFontScale';
import { GUTTER, PRESSED_OPACITY, radii } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { LargeText } from './LargeText';

// Each value is a palette token.
const VARIANTS = {
  accent: { fill: 'accent', border: 'accent', content: 'onAccent' },
  neutral: { fill: 'background', border: 'border', content: 'text' },
  danger: { fill: 'danger', border: 'danger', content: 'onDanger' },
  dangerOutline: { fill: 'surface', border: 'danger', content: 'danger' },
};

export function Button({
  label,
  icon: Icon,
  variant = 'accent',
  isLarge = false,
  ...pressableProps
}) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { fill, border, content } = VARIANTS[variant];
  const color = palette[content];

  return (
    <Pressable
      accessibilityRole="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        isLarge && styles.largeButton,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      {Icon && !hasLargeText && <Icon color={color} size={isLarge ? 32 : 22} />}
      {isLarge ? (
        <LargeText variant="caption" style={[styles.label, { color }]}>
          {label}
        </LargeText>
      ) : (
        <Text style={[styles.regularText, styles.label, { color }]}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 12,
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  largeButton: { borderRadius: radii.card, minHeight: 96 },
  pressed: { opacity: PRESSED_OPACITY },
  regularText: typography.control,
  label: { flexShrink: 1, textAlign: 'center' },
});

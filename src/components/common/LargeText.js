import { Text } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useFontScale } from '../../hooks/useFontScale';
import { typography } from '../../theme/typography';

const GROWTH_AT_DOUBLE_SCALE = 12;

/**
 * Text that is already large follows the system font scale at a lower rate, as
 * in Android's nonlinear scaling. Doubled, one word would not fit on a line.
 */
export function LargeText({ variant, style, ...textProps }) {
  const palette = usePalette();
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  const growth = GROWTH_AT_DOUBLE_SCALE * (useFontScale() - 1);
  const scaledStyle = {
    color: palette.text,
    fontSize: fontSize + growth,
    lineHeight: lineHeight + growth,
    fontWeight,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[scaledStyle, style]}
      {...textProps}
    />
  );
}

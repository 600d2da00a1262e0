import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { typography } from '../../theme/typography';
import { LargeText } from '../common/LargeText';

const MAX_SHORT_TEXT_LENGTH = 40;
const MAX_SCREEN_FRACTION = 0.5;

/**
 * Text over the preview lets touches through, so it cannot scroll. Long text
 * is set smaller, and ends in an ellipsis at half the screen. Speech has it all.
 */
export function FittedText({ text, style }) {
  const variant = text.length > MAX_SHORT_TEXT_LENGTH ? 'control' : 'caption';
  const maxHeight = useWindowDimensions().height * MAX_SCREEN_FRACTION;
  const lineHeight = typography[variant].lineHeight * useFontScale();
  const lineCount = Math.ceil(maxHeight / lineHeight);

  return (
    <LargeText variant={variant} numberOfLines={lineCount} style={style}>
      {text}
    </LargeText>
  );
}

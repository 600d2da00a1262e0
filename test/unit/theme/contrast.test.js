import { hex as getContrastRatio } from 'wcag-contrast';
import { palettes } from '../../../src/theme/palettes';

const MAIN_TEXT = 7;
const TEXT = 4.5;
const GRAPHIC = 3;

// [foreground token, background token, minimum ratio]
const PAIRS = [
  ['text', 'background', MAIN_TEXT],
  ['text', 'surface', MAIN_TEXT],
  ['text', 'border', MAIN_TEXT],
  ['secondaryText', 'background', TEXT],
  ['secondaryText', 'surface', TEXT],
  ['secondaryText', 'border', TEXT],
  ['accent', 'background', TEXT],
  ['accent', 'surface', TEXT],
  ['accent', 'accentTint', TEXT],
  ['onAccent', 'accent', TEXT],
  ['danger', 'surface', TEXT],
  ['danger', 'dangerTint', TEXT],
  ['onDanger', 'danger', TEXT],
  ['notice', 'background', TEXT],
  ['notice', 'noticeTint', TEXT],
  ['outline', 'background', GRAPHIC],
  ['outline', 'surface', GRAPHIC],
  ['accent', 'border', GRAPHIC],
];

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test.each(PAIRS)(
    '%s on %s has a contrast of at least %d',
    (foreground, background, minimumRatio) => {
      const ratio = getContrastRatio(palette[foreground], palette[background]);

      expect(ratio).toBeGreaterThanOrEqual(minimumRatio);
    },
  );
});

import { hex as getContrastRatio } from 'wcag-contrast';
import { palettes } from '../../../src/theme/palettes';

const MIN_MAIN_TEXT_RATIO = 7;
const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;

// [foreground token, background token, minimum ratio]
const PAIRS = [
  ['text', 'background', MIN_MAIN_TEXT_RATIO],
  ['text', 'surface', MIN_MAIN_TEXT_RATIO],
  ['text', 'border', MIN_MAIN_TEXT_RATIO],
  ['secondaryText', 'background', MIN_TEXT_RATIO],
  ['secondaryText', 'surface', MIN_TEXT_RATIO],
  ['secondaryText', 'border', MIN_TEXT_RATIO],
  ['accent', 'background', MIN_TEXT_RATIO],
  ['accent', 'surface', MIN_TEXT_RATIO],
  ['accent', 'accentTint', MIN_TEXT_RATIO],
  ['onAccent', 'accent', MIN_TEXT_RATIO],
  ['danger', 'surface', MIN_TEXT_RATIO],
  ['danger', 'dangerTint', MIN_TEXT_RATIO],
  ['onDanger', 'danger', MIN_TEXT_RATIO],
  ['notice', 'background', MIN_TEXT_RATIO],
  ['notice', 'noticeTint', MIN_TEXT_RATIO],
  ['outline', 'background', MIN_GRAPHIC_RATIO],
  ['outline', 'surface', MIN_GRAPHIC_RATIO],
  ['accent', 'border', MIN_GRAPHIC_RATIO],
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

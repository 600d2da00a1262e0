import { clamp } from '../../utils/clamp';

const GAP = 4;
// Sizes in em. SVG text cannot be measured before it is drawn, so these widths
// are upper estimates for bold Roboto and San Francisco.
const HEIGHT_EM = 1.8;
const PADDING_EM = 1;
const NARROW_CHARACTERS = ' -fijlrt';
const WIDE_CHARACTERS = 'mw%';

function getCharacterWidthEm(character) {
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.34;
  }
  return WIDE_CHARACTERS.includes(character) ? 0.9 : 0.6;
}

function measureLabel(text, maxFontSize, maxWidth) {
  const widthEm = Array.from(text, getCharacterWidthEm).reduce(
    (sum, width) => sum + width,
    PADDING_EM,
  );
  const fontSize = Math.min(maxFontSize, maxWidth / widthEm);
  return { fontSize, width: fontSize * widthEm, height: fontSize * HEIGHT_EM };
}

/** The free `y` nearest to `label.y`, or undefined if its column is full. */
function findFreeY(label, placedLabels, bounds) {
  const labelsInColumn = placedLabels.filter(
    other => other.x < label.x + label.width && label.x < other.x + other.width,
  );
  const isFree = y =>
    y >= bounds.top &&
    y <= bounds.bottom - label.height &&
    labelsInColumn.every(
      other => y + label.height <= other.y || y >= other.y + other.height,
    );
  const adjacentYs = labelsInColumn.flatMap(other => [
    other.y - label.height - GAP,
    other.y + other.height + GAP,
  ]);
  return [label.y, ...adjacentYs]
    .sort((a, b) => Math.abs(a - label.y) - Math.abs(b - label.y))
    .find(isFree);
}

/**
 * Lays out one label per `{ text, rect }`, above its box where possible, inside
 * `bounds` and clear of the earlier labels. A label with no room is null.
 */
export function layOutLabels(items, { bounds, fontSize }) {
  const left = bounds.left + GAP;
  const right = bounds.right - GAP;
  const labels = [];
  for (const { text, rect } of items) {
    const size = measureLabel(text, fontSize, right - left);
    const label = {
      ...size,
      x: clamp(rect.x, left, right - size.width),
      y: clamp(
        rect.y - size.height - GAP,
        bounds.top,
        bounds.bottom - size.height,
      ),
    };
    const y = findFreeY(label, labels.filter(Boolean), bounds);
    labels.push(y === undefined ? null : { ...label, y });
  }
  return labels;
}

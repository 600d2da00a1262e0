import { qrStrings } from '../../constants/qrStrings';

const MAX_CODE_POINT_COUNT = 300;
// A code point takes at most two UTF-16 code units. One more reveals a cut.
const MAX_CODE_UNIT_COUNT = 2 * MAX_CODE_POINT_COUNT + 1;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const REPLACEMENT_CHARACTER = '\ufffd';

export const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/**
 * Selects the text to read among the raw values of the visible codes, or null
 * if none has any. `previousText` wins while it is visible, because scanners
 * list several codes in an unstable order.
 */
export function selectQrText(rawValues, previousText) {
  const texts = rawValues
    .filter(rawValue => VISIBLE_CHARACTER.test(rawValue ?? ''))
    .map(trimTrailingNuls);

  return texts.includes(previousText) ? previousText : (texts[0] ?? null);
}

/** Cuts `text` at 300 code points. The result has no lone surrogate. */
export function truncateQrText(text) {
  const codePoints = Array.from(text.slice(0, MAX_CODE_UNIT_COUNT));
  const keptText = codePoints
    .slice(0, MAX_CODE_POINT_COUNT)
    .map(codePoint => codePoint.replace(LONE_SURROGATE, REPLACEMENT_CHARACTER))
    .join('');

  return codePoints.length > MAX_CODE_POINT_COUNT
    ? keptText + qrStrings.truncationSuffix
    : keptText;
}

export function formatQrPhrase(text) {
  return qrStrings.phrasePrefix + truncateQrText(text);
}

// A loop, because /\0+$/ takes quadratic time on NULs that are not trailing.
function trimTrailingNuls(text) {
  let endIndex = text.length;
  while (text[endIndex - 1] === '\0') {
    endIndex -= 1;
  }
  return text.slice(0, endIndex);
}

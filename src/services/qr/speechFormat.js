import {
  abbreviations,
  dialSymbolNames,
  initialisms,
} from '../../constants/qrStrings';

const FORMAT_CHARACTERS = /\p{Cf}/gu;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const ABBREVIATION = /\b([a-z]{2,3}\.) ?/gi;
const LATIN_WORD = /[A-Za-zÀ-ž][A-Za-zÀ-ž'’]*/g;
const UPPERCASE_VOWEL = /[AEIOUYÀ-Ý]/;
const ROMAN_NUMERAL = /^X{0,3}(IX|IV|V?I{0,3})$/;
const PHONE_NUMBER_SEPARATORS = /[\s()./-]/g;
const DIGIT_GROUP = /.{1,4}/gu;

/** Sanitizes `parts` and joins the non-empty ones with commas. */
export function joinParts(parts) {
  return parts.filter(Boolean).map(sanitizeText).filter(Boolean).join(', ');
}

/** "PT SRI JAYA" → "PT Sri Jaya": speech engines may spell uppercase words. */
export function formatName(name) {
  return name
    .replace(ABBREVIATION, expandAbbreviation)
    .replace(LATIN_WORD, formatWord);
}

/** "0812-345" → "0 8 1 2, 3 4 5", which is not read as one large number. */
export function formatPhoneNumber(phoneNumber) {
  const dialString = phoneNumber.replace(PHONE_NUMBER_SEPARATORS, '');
  const digitGroups = dialString.match(DIGIT_GROUP) ?? [];

  return joinParts(digitGroups.map(spellDigitGroup));
}

/**
 * Reduces `text` to one line without invisible characters: a direction
 * override in a name would reverse the amount after it in the banner.
 */
export function sanitizeText(text) {
  return text
    .replace(FORMAT_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}

function expandAbbreviation(match, abbreviation) {
  const expansion = abbreviations.get(abbreviation.toUpperCase());
  return expansion ? `${expansion} ` : match;
}

function formatWord(word) {
  const isCasePreserved =
    word !== word.toUpperCase() ||
    !UPPERCASE_VOWEL.test(word) ||
    initialisms.has(word) ||
    ROMAN_NUMERAL.test(word);

  return isCasePreserved ? word : word[0] + word.slice(1).toLowerCase();
}

function spellDigitGroup(digitGroup) {
  return Array.from(digitGroup, key => dialSymbolNames[key] ?? key).join(' ');
}

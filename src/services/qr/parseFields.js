const ESCAPE_SEQUENCE_OR_CHARACTER = /\\?[\s\S]/g;
const ESCAPE_SEQUENCE = /\\([\s\S])/g;

/**
 * Parses the `KEY:value;KEY:value;;` syntax of WIFI, MECARD, BIZCARD, MATMSG
 * and MEBKM into `{ key, value }` records with uppercase keys.
 */
export function parseFields(body) {
  return splitAtSemicolons(body)
    .filter(field => field.includes(':'))
    .map(field => {
      const [key, value] = splitOnce(field, ':');
      return { key: key.trim().toUpperCase(), value: value.trim() };
    });
}

/** Returns the non-empty values of the `fields` with that `key`, in order. */
export function getValues(fields, key) {
  return fields
    .filter(field => field.key === key && field.value !== '')
    .map(field => field.value);
}

/** Splits `text` at each unescaped semicolon, and resolves backslash escapes. */
export function splitAtSemicolons(text) {
  const segments = [''];
  for (const token of text.match(ESCAPE_SEQUENCE_OR_CHARACTER) ?? []) {
    if (token === ';') {
      segments.push('');
    } else {
      segments[segments.length - 1] += token;
    }
  }
  return segments.map(segment => segment.replace(ESCAPE_SEQUENCE, '$1'));
}

/** Returns the text before and after the first `separator`. */
export function splitOnce(text, separator) {
  const [head] = text.split(separator, 1);
  return [head, text.slice(head.length + separator.length)];
}

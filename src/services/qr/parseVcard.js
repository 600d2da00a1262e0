import quotedPrintable from 'quoted-printable';
import { splitAtSemicolons } from './parseFields';

const LINE_BREAK = /\r\n|\r|\n/;
const FOLDED_LINE = /^[ \t]/;
// "[group.]NAME[;parameters]:", where a quoted parameter may hold a colon.
const PROPERTY_HEADER = /^(?:[\w-]+\.)?([\w-]+)(?:;(?:"[^"]*"|[^":])*)?:/;
const QUOTED_PRINTABLE_PROPERTY = /^[^:]*QUOTED-PRINTABLE/i;
const ESCAPED_BACKSLASH_OR_NEWLINE = /(\\\\)|\\n/gi;

/** Parses a vCard 2.1, 3.0 or 4.0 into the same records as `parseFields`. */
export function parseVcard(body) {
  return unfoldLines(body).map(parseProperty).filter(Boolean);
}

function unfoldLines(body) {
  const lines = [];
  let hasSoftLineBreak = false;

  for (const text of body.split(LINE_BREAK)) {
    if (hasSoftLineBreak) {
      // The quoted-printable decoder removes the "=" and this line break.
      lines.at(-1).text += `\n${text}`;
    } else if (FOLDED_LINE.test(text) && lines.length > 0) {
      lines.at(-1).text += text.slice(1);
    } else {
      lines.push({
        text,
        isQuotedPrintable: QUOTED_PRINTABLE_PROPERTY.test(text),
      });
    }
    hasSoftLineBreak = lines.at(-1).isQuotedPrintable && text.endsWith('=');
  }
  return lines;
}

function parseProperty({ text, isQuotedPrintable }) {
  const [header, name] = PROPERTY_HEADER.exec(text) ?? [];
  if (!header) {
    return null;
  }

  const key = name.toUpperCase();
  const rawValue = text.slice(header.length);
  const components = splitComponents(
    isQuotedPrintable ? decodeQuotedPrintable(rawValue) : rawValue,
  );
  return { key, value: joinComponents(key, components).trim() };
}

function decodeQuotedPrintable(value) {
  const byteString = quotedPrintable.decode(value);
  const bytes = Uint8Array.from(byteString, byte => byte.charCodeAt(0));
  return new TextDecoder().decode(bytes);
}

function splitComponents(value) {
  return splitAtSemicolons(
    value.replace(
      ESCAPED_BACKSLASH_OR_NEWLINE,
      (_, backslash) => backslash ?? ' ',
    ),
  );
}

function joinComponents(key, components) {
  if (key === 'N') {
    const [family, given, middle, prefix, suffix] = components;
    return [prefix, given, middle, family, suffix].join(' ');
  }
  if (key === 'TEL') {
    // Version 4.0 writes a URI: "tel:number;parameters".
    return components[0].replace(/^tel:/i, '');
  }
  return components.join(' ');
}

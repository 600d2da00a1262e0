import { toASCII } from 'punycode.js';
// Expo installs this parser as the phone's global URL. Importing it gives
// Node and the browser the phone's results instead of their own.
import { URL } from 'whatwg-url-minimum';

// The DNS limit. It also bounds normalization, which can expand a character
// 18-fold, and Punycode encoding, which takes quadratic time.
const MAX_HOST_LENGTH = 253;
// Ends at the first delimiter after the host. The parser is slow on long paths.
const SCHEME_AND_AUTHORITY = /^https?:[/\\\t\n\r]*[^/\\?#]*[/\\?#]?/i;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]+/g;
// IDNA drops invisible characters, except the two zero-width joiners.
const IGNORABLE_CHARACTERS =
  /(?!\p{Join_Control})\p{Default_Ignorable_Code_Point}/gu;

/** Returns the ASCII host that a browser would contact for a web `url`, or null. */
export function parseHost(url) {
  const [urlStart] = url.match(SCHEME_AND_AUTHORITY);
  const unicodeHost = URL.parse(urlStart)?.hostname.replace(
    IGNORABLE_CHARACTERS,
    '',
  );
  if (!unicodeHost || unicodeHost.length > MAX_HOST_LENGTH) {
    return null;
  }

  // The mapping can produce an IP address or a forbidden character, so its
  // result is parsed again.
  const mappedHost = unicodeHost.replace(NON_ASCII_CHARACTERS, mapCharacters);
  const host = URL.parse(`http://${mappedHost}`)?.hostname;
  return host ? toASCII(host) : null;
}

// Approximates the IDNA mapping (UTS #46), which the parser omits for its size.
// Percent-encoding stops a mapped "/" or "@" from acting as a delimiter.
function mapCharacters(characters) {
  return encodeURIComponent(characters.normalize('NFKC'));
}

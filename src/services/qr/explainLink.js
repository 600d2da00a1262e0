import { linkStrings } from '../../constants/qrStrings';
import { getValues, parseFields, splitOnce } from './parseFields';
import { parseHost } from './parseHost';
import { joinParts } from './speechFormat';

export const LINK_START = /^(?=https?:|www\.)/i;

const SCHEMELESS_LINK = /^www\./i;
// A browser drops a line break, and so joins the next line to the host.
const WHITESPACE_IN_AUTHORITY = /^https?:[/\\]*[^/\\?#\s]*\s/i;
const IPV4_ADDRESS = /^\d+\.\d+\.\d+\.\d+$/;
const PUNYCODE_LABEL = /(^|\.)xn--/;

/** Names the host of a web link. Returns null if `link` is not a valid one. */
export function explainLink(link) {
  const url = SCHEMELESS_LINK.test(link) ? `http://${link}` : link;
  const host = LINK_START.test(link) ? parseHost(url) : null;
  if (!host || WHITESPACE_IN_AUTHORITY.test(url)) {
    return null;
  }

  // Whitespace suggests that a message follows the link.
  const hasMessage = /\s/.test(link);
  return joinParts([
    linkStrings.formatHost(formatHost(host)),
    getSpellingNotice(host),
    hasMessage && linkStrings.formatFullText(link),
  ]);
}

/** Explains "title:link", or a link without a title. */
export function explainUrlto(body) {
  const [, link] = splitOnce(body, ':');
  return explainLink(link) ?? explainLink(body);
}

export function explainBookmark(body) {
  const [link = ''] = getValues(parseFields(body), 'URL');
  return explainLink(link);
}

// The dot is the Indonesian thousands separator: 192.168.100.200 is a number.
function formatHost(host) {
  return IPV4_ADDRESS.test(host)
    ? linkStrings.formatIpAddress(host.split('.'))
    : host;
}

// Covers what is inaudible: "klik-bank.com" sounds like "klikbank.com".
function getSpellingNotice(host) {
  if (PUNYCODE_LABEL.test(host)) {
    return linkStrings.homographNotice;
  }
  return host.includes('-') ? linkStrings.hyphenNotice : null;
}

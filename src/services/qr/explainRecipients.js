import { URLSearchParams } from 'whatwg-url-minimum';
import { recipientStrings } from '../../constants/qrStrings';
import { getValues, parseFields, splitOnce } from './parseFields';
import { formatPhoneNumber, sanitizeText } from './speechFormat';

const { kinds } = recipientStrings;
// "SMSTO:number:message", "sms:number?body=message" or "sms:number&body=…".
const SMS_MESSAGE_SEPARATOR = /[:?&]|;body=/i;
// A word beside whitespace, as in "SMS: ketik REG", is not part of a number.
const PROSE = /\s[a-z]|[a-z]\s/i;
const RECIPIENT_HEADERS = ['to', 'cc', 'bcc'];

export function explainTel(body) {
  return describeNumbers(kinds.phone, [body]);
}

export function explainSms(body) {
  const [numberList] = body.split(SMS_MESSAGE_SEPARATOR, 1);
  return describeNumbers(kinds.sms, numberList.split(','));
}

export function explainMailto(body) {
  const [addressList, query] = splitOnce(body.toLowerCase(), '?');
  const headers = parseQuery(
    `to=${addressList.replaceAll('&', '%26')}&${query}`,
  );

  return describeEmail(RECIPIENT_HEADERS.flatMap(name => headers.getAll(name)));
}

export function explainMatmsg(body) {
  return describeEmail(getValues(parseFields(body.toLowerCase()), 'TO'));
}

function describeNumbers(kind, uriNumbers) {
  return uriNumbers.some(uriNumber => PROSE.test(uriNumber))
    ? null
    : describeRecipients(kind, uriNumbers.map(formatUriNumber));
}

/** Formats a percent-encoded "number;parameters". */
function formatUriNumber(uriNumber) {
  const [number] = splitOnce(uriNumber, ';');
  return formatPhoneNumber(parseQuery(`number=${number}`).get('number'));
}

// Unlike decodeURIComponent, this accepts a stray "%". A "+" is not a space in
// these schemes.
function parseQuery(query) {
  return new URLSearchParams(query.replaceAll('+', '%2B'));
}

function describeEmail(addressLists) {
  const addresses = addressLists.flatMap(addressList => addressList.split(','));
  return describeRecipients(kinds.email, addresses.map(sanitizeText));
}

function describeRecipients(kind, recipients) {
  const nonEmptyRecipients = recipients.filter(Boolean);

  return nonEmptyRecipients.length > 0
    ? recipientStrings.formatRecipients(kind, nonEmptyRecipients)
    : recipientStrings.formatNoRecipient(kind);
}

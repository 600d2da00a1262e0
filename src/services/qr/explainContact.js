import { contactStrings } from '../../constants/qrStrings';
import { getValues, parseFields, splitOnce } from './parseFields';
import { parseVcard } from './parseVcard';
import { formatName, formatPhoneNumber, joinParts } from './speechFormat';

export function explainVcard(body) {
  const fields = parseVcard(body);

  return describeContact({
    name: getFirstValue(fields, ['FN', 'N', 'ORG']),
    phoneNumber: getFirstValue(fields, ['TEL']),
    emailAddress: getFirstValue(fields, ['EMAIL']),
  });
}

export function explainMecard(body) {
  const fields = parseFields(body);
  const [familyName, givenName] = splitOnce(getFirstValue(fields, ['N']), ',');

  return describeContact({
    name: joinName(givenName, familyName) || getFirstValue(fields, ['ORG']),
    phoneNumber: getFirstValue(fields, ['TEL']),
    emailAddress: getFirstValue(fields, ['EMAIL']),
  });
}

export function explainBizcard(body) {
  const fields = parseFields(body);
  const givenName = getFirstValue(fields, ['N']);
  const familyName = getFirstValue(fields, ['X']);

  return describeContact({
    name: joinName(givenName, familyName) || getFirstValue(fields, ['C']),
    phoneNumber: getFirstValue(fields, ['B', 'M']),
    emailAddress: getFirstValue(fields, ['E']),
  });
}

/** Returns the first value of the first of `keys` that has one, or "". */
function getFirstValue(fields, keys) {
  return keys.flatMap(key => getValues(fields, key))[0] ?? '';
}

function joinName(givenName, familyName) {
  return `${givenName} ${familyName}`.trim();
}

function describeContact({ name, phoneNumber, emailAddress }) {
  const spokenNumber = formatPhoneNumber(phoneNumber);

  return joinParts([
    contactStrings.kind,
    formatName(name) || contactStrings.unnamed,
    spokenNumber && contactStrings.formatPhone(spokenNumber),
    emailAddress && contactStrings.formatEmail(emailAddress.toLowerCase()),
  ]);
}

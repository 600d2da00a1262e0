// The calculator entry point, unlike "crc", does not import Node's Buffer.
import crc16ccitt from 'crc/calculators/crc16ccitt';

const FIELD_HEADER = /^(\d\d)(\d\d)$/;
const FIELD_HEADER_LENGTH = 4;
const CRC_TAG = '63';
const CRC_LENGTH = 4;
const CRC_FIELD = /6304[0-9A-F]{4}$/i;
// Tag 00, then tag 01 or the start of an account template (tags 26 to 51).
const PAYLOAD_START = /^000201(01021[12]|(2[6-9]|[34]\d|5[01])\d\d00\d\d)/;

/**
 * Tells a payment code, intact or not, from a serial number with the same
 * first digits. A payment code has letters, at least in its country code.
 */
export function isEmvcoPayload(text) {
  return (
    /[A-Z]/i.test(text) && (PAYLOAD_START.test(text) || CRC_FIELD.test(text))
  );
}

/**
 * Parses an EMVCo merchant-presented payload into a Map from tag to value.
 * Returns null if its structure or its CRC is invalid.
 */
export function parseEmvcoPayload(payload) {
  if (!CRC_FIELD.test(payload)) {
    return null;
  }

  const crcDigits = payload.slice(-CRC_LENGTH);
  const checkedBytes = new TextEncoder().encode(payload.slice(0, -CRC_LENGTH));
  if (crc16ccitt(checkedBytes) !== parseInt(crcDigits, 16)) {
    return null;
  }

  const fields = parseTlvFields(payload);
  return fields?.get(CRC_TAG) === crcDigits ? fields : null;
}

/** Returns the value of `nestedTag` in the template at `tag`, if it has one. */
export function getNestedValue(fields, tag, nestedTag) {
  return parseTlvFields(fields.get(tag) ?? '')?.get(nestedTag);
}

// A duplicate tag is invalid, because a payment app might use either value.
function parseTlvFields(text) {
  // Lengths count characters, although the CRC covers UTF-8 bytes.
  const characters = Array.from(text);
  const fields = new Map();

  let index = 0;
  while (index < characters.length) {
    const valueIndex = index + FIELD_HEADER_LENGTH;
    const header = characters.slice(index, valueIndex).join('');
    const [, tag, length] = FIELD_HEADER.exec(header) ?? [];
    const endIndex = valueIndex + Number(length);
    if (!tag || fields.has(tag) || endIndex > characters.length) {
      return null;
    }
    fields.set(tag, characters.slice(valueIndex, endIndex).join(''));
    index = endIndex;
  }
  return fields;
}

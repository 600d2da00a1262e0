/** Encodes `[tag, value]` entries in order, omitting undefined values. */
export function encodeTlv(entries) {
  return entries
    .filter(([, value]) => value !== undefined)
    .map(([tag, value]) => {
      const length = String(Array.from(value).length).padStart(2, '0');
      return tag + length + value;
    })
    .join('');
}

/** A bitwise CRC-16/CCITT-FALSE, independent of the app's table-driven one. */
export function computeCrc(text) {
  /* eslint-disable no-bitwise */
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  /* eslint-enable no-bitwise */
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

export function appendCrc(encodedFields) {
  const checkedText = `${encodedFields}6304`;
  return checkedText + computeCrc(checkedText);
}

const DEFAULT_FIELDS = {
  26: encodeTlv([
    ['00', 'COM.EXAMPLE.WWW'],
    ['01', '936099990000000017'],
  ]),
  51: encodeTlv([
    ['00', 'ID.CO.QRIS.WWW'],
    ['02', 'ID9900000000017'],
  ]),
  52: '5812',
  53: '360',
  58: 'ID',
  59: 'WARUNG BU SRI',
  60: 'BANDUNG',
};

/** Encodes a static code without its CRC. `overrides` is keyed by tag. */
export function encodeQrisFields(overrides = {}) {
  return encodeTlv([
    ['00', '01'],
    ['01', '11'],
    ...Object.entries({ ...DEFAULT_FIELDS, ...overrides }),
  ]);
}

export function encodeQris(overrides) {
  return appendCrc(encodeQrisFields(overrides));
}

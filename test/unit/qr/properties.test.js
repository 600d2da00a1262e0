import fc from 'fast-check';
import { explainQrText } from '../../../src/services/qr/explainQrText';
import { parseHost } from '../../../src/services/qr/parseHost';
import { formatQrPhrase } from '../../../src/services/qr/qrText';
import { encodeQris } from './encodeQris';

fc.configureGlobal({ seed: 7089, numRuns: 200 });

const MAX_QR_LENGTH = 7089;
const MAX_PHRASE_LENGTH = 'QR code, '.length + 300 + '… teks terpotong'.length;
const PREFIXES = [
  '',
  '000201',
  '000201010211',
  'hQVDUFYwM',
  'WIFI:',
  'https://',
  'www.',
  'URLTO:',
  'MEBKM:URL:http://',
  'tel:',
  'sms:',
  'SMSTO:',
  'mailto:',
  'MATMSG:',
  'MECARD:',
  'BIZCARD:',
  'BEGIN:VCARD\n',
];
const SYNTAX_TOKENS = [
  ...';:,\\/@%?&=#."[] \r\n\0',
  'S:',
  'N:',
  'TO:',
  'TEL:',
  'FN;ENCODING=QUOTED-PRINTABLE:',
];

const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
const token = fc.oneof(
  fc.constantFrom(...SYNTAX_TOKENS),
  fc.constantFrom('a', 'F', '0', '9', '😀', '\ud83d', '\ude00'),
  codeUnit,
);
const shortText = fc.string({ unit: token, maxLength: 40, size: 'max' });
const longText = fc
  .tuple(shortText, fc.nat(MAX_QR_LENGTH))
  .map(([pattern, length]) => ''.padEnd(length, pattern));
const qrText = fc.oneof({ arbitrary: shortText, weight: 5 }, longText);

test('any QR text yields a well-formed phrase of bounded length', () => {
  fc.assert(
    fc.property(qrText, text => {
      const phrase = formatQrPhrase(text);

      expect(phrase).toMatch(/^QR code, /);
      expect(phrase.isWellFormed()).toBe(true);
      expect(Array.from(phrase).length).toBeLessThanOrEqual(MAX_PHRASE_LENGTH);
    }),
  );
});

test.each(PREFIXES)('any text after %j has a non-blank explanation', prefix => {
  fc.assert(
    fc.property(qrText, text => {
      expect(explainQrText(prefix + text)).toMatch(/\S/);
    }),
  );
});

test('any QRIS field values with a valid CRC are explained as QRIS', () => {
  const tag = fc.constantFrom(
    '26',
    '53',
    '54',
    '55',
    '56',
    '57',
    '59',
    '60',
    '62',
  );

  fc.assert(
    fc.property(
      fc.dictionary(tag, fc.string({ unit: 'binary' })),
      overrides => {
        expect(explainQrText(encodeQris(overrides))).toMatch(/^QRIS, /);
      },
    ),
  );
});

test('a Wi-Fi password never appears', () => {
  const escapedText = shortText.map(text => text.replace(/[\\;,:"]/g, '\\$&'));
  const fields = fc
    .tuple(shortText, escapedText, escapedText)
    .chain(([name, passwordStart, passwordEnd]) =>
      fc.shuffledSubarray(
        ['T:WPA', `S:${name}`, `P:${passwordStart}rahasia${passwordEnd}`],
        { minLength: 2 },
      ),
    );
  const payload = fc
    .tuple(
      fc.constantFrom('WIFI:', 'wifi:', ' \nWIFI:', '\ufeffWIFI:'),
      fields,
      fc.constantFrom(';', '\\;', ',', '\n', ''),
    )
    .map(
      ([prefix, fieldTexts, separator]) => prefix + fieldTexts.join(separator),
    );

  fc.assert(
    fc.property(payload, text => {
      expect(explainQrText(text)).not.toContain('rahasia');
    }),
    { numRuns: 1000 },
  );
});

test('a generated QRIS payload round-trips', () => {
  const name = fc.stringMatching(
    /^[BGHT][aeo][a-z]{3,5}( [BGHT][aeo][a-z]{3,5})?$/,
  );
  const amount = fc
    .integer({ min: 1, max: 999_999_999_999 })
    .map(cents => cents / 100);
  const payment = fc.record({
    merchant: name,
    city: name,
    total: amount,
    fee: amount,
  });
  const { format: formatNumber } = new Intl.NumberFormat('id-ID');

  fc.assert(
    fc.property(payment, ({ merchant, city, total, fee }) => {
      const payload = encodeQris({
        54: total.toFixed(2),
        55: '02',
        56: String(fee),
        59: merchant.toUpperCase(),
        60: city.toUpperCase(),
      });

      expect(explainQrText(payload)).toBe(
        `QRIS, ${merchant}, ${city}, ${formatNumber(total)} rupiah, biaya layanan ${formatNumber(fee)} rupiah`,
      );
    }),
  );
});

test("the host of any ASCII link equals that of Node's URL parser", () => {
  const unit = fc.constantFrom(
    ...'/\\@:.#?\t',
    'bank',
    'ID',
    '%2e',
    '%40',
    '80',
    '0x7f',
  );

  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const link = `https:${text}`;
      const expectedHost = URL.canParse(link) ? new URL(link).hostname : null;

      expect(parseHost(link)).toBe(expectedHost);
    }),
    { numRuns: 2000 },
  );
});

import { explainQrText } from '../../../src/services/qr/explainQrText';
import {
  appendCrc,
  computeCrc,
  encodeQris,
  encodeQrisFields,
  encodeTlv,
} from './encodeQris';

const MERCHANT = 'Warung Bu Sri, Bandung';
const DAMAGED = 'Kode pembayaran rusak, minta kode lain';

function explainQris(overrides) {
  return explainQrText(encodeQris(overrides));
}

test('the test encoder produces the CRC-16/CCITT-FALSE check value', () => {
  expect(computeCrc('123456789')).toBe('29B1');
});

describe('kind', () => {
  test.each([
    ['a provider account alone', { 51: undefined }],
    ['the national identifier alone', { 26: undefined }],
  ])('recognizes QRIS by %s', (_, overrides) => {
    expect(explainQris(overrides)).toMatch(/^QRIS, /);
  });

  test.each([
    ['another country', { 58: 'SG' }],
    [
      'no QRIS template',
      { 26: encodeTlv([['00', 'COM.EXAMPLE']]), 51: undefined },
    ],
  ])('does not call a code with %s QRIS', (_, overrides) => {
    expect(explainQris(overrides)).toMatch(/^Kode pembayaran selain QRIS, /);
  });

  test.each([
    ['BOOK', 'QRIS transfer'],
    ['DMCT', 'QRIS transfer'],
    ['XBCT', 'QRIS transfer'],
    ['CWDL', 'QRIS tarik tunai'],
    ['CDPT', 'QRIS setor tunai'],
    ['Makan siang', 'QRIS'],
  ])('names the purpose %s as %s', (purpose, expectedKind) => {
    expect(explainQris({ 62: encodeTlv([['08', purpose]]) })).toBe(
      `${expectedKind}, ${MERCHANT}, nominal diisi pembayar`,
    );
  });

  test('names a customer-presented code without reading its account', () => {
    const payload = Buffer.from(
      '\x85\x05CPV01\x61\x04\x5a\x02\x93\x60',
      'latin1',
    );

    expect(explainQrText(payload.toString('base64'))).toBe(
      'Kode pembayaran atau tiket pelanggan, untuk dipindai petugas',
    );
  });
});

describe('merchant', () => {
  test.each([
    ['PT SRI JAYA', 'PT Sri Jaya'],
    ['SPBU DAGO III', 'SPBU Dago III'],
    ["CAFÉ JUM'AT", "Café Jum'at"],
    ['GoKopi', 'GoKopi'],
    ['BAKSO JL.RIAU', 'Bakso Jalan Riau'],
    ['面馆 🍜', '面馆 🍜'],
    ['Toko\u202e\nAni', 'Toko Ani'],
  ])('says the name %j as %j', (name, expectedName) => {
    expect(explainQris({ 59: name })).toContain(
      `QRIS, ${expectedName}, Bandung`,
    );
  });

  test('expands "KAB." in the city', () => {
    expect(explainQris({ 60: 'KAB. BOGOR' })).toContain(', Kabupaten Bogor, ');
  });

  test('omits a numeric region code', () => {
    expect(explainQris({ 54: '500', 60: '3273' })).toBe(
      'QRIS, Warung Bu Sri, 500 rupiah',
    );
  });

  test('omits a missing name and city', () => {
    expect(explainQris({ 59: undefined, 60: undefined })).toBe(
      'QRIS, nominal diisi pembayar',
    );
  });
});

describe('amount', () => {
  test('says that the payer enters a missing amount', () => {
    expect(explainQris()).toBe(`QRIS, ${MERCHANT}, nominal diisi pembayar`);
  });

  test.each([
    ['1000', '1.000'],
    ['1000.', '1.000'],
    ['1000.00', '1.000'],
    ['0000015000', '15.000'],
    ['15000.50', '15.000,5'],
    ['0.05', '0,05'],
    ['9999999999999', '9.999.999.999.999'],
    ['9999999999.99', '9.999.999.999,99'],
  ])('says %s as %s rupiah', (amount, expectedAmount) => {
    expect(explainQris({ 54: amount })).toBe(
      `QRIS, ${MERCHANT}, ${expectedAmount} rupiah`,
    );
  });

  test.each([
    '15.000',
    '1.000.000',
    '1000,00',
    '1 000',
    '-5',
    '1e3',
    '0x10',
    '.',
    '',
    '0',
    '0.00',
    '10000000000000',
  ])('does not guess the malformed amount %j', amount => {
    expect(explainQris({ 54: amount })).toBe(
      `QRIS, ${MERCHANT}, nominal tidak terbaca`,
    );
  });

  test.each([
    ['702', '12,5 dolar Singapura'],
    ['999', '12,5 dalam mata uang yang tidak dikenal'],
    [undefined, '12,5 dalam mata uang yang tidak dikenal'],
  ])('does not say rupiah for the currency %s', (currency, expectedAmount) => {
    expect(explainQris({ 53: currency, 54: '12.50' })).toBe(
      `QRIS, ${MERCHANT}, ${expectedAmount}`,
    );
  });
});

describe('fee', () => {
  test.each([
    [{ 55: '01' }, 'bisa ditambah tip'],
    [{ 55: '02', 56: '1000' }, 'biaya layanan 1.000 rupiah'],
    [{ 55: '03', 57: '00.70' }, 'biaya layanan 0,7 persen, sekitar 105 rupiah'],
    [{ 55: '02' }, 'biaya layanan tidak terbaca'],
    [{ 55: '02', 56: '1.000' }, 'biaya layanan tidak terbaca'],
    [{ 55: '03', 57: '100' }, 'biaya layanan tidak terbaca'],
    [{ 55: '09' }, 'biaya layanan tidak terbaca'],
  ])('says %j as "%s"', (overrides, expectedFee) => {
    expect(explainQris({ 54: '15000', ...overrides })).toBe(
      `QRIS, ${MERCHANT}, 15.000 rupiah, ${expectedFee}`,
    );
  });

  test('says only the percentage when the payer enters the amount', () => {
    expect(explainQris({ 55: '03', 57: '1' })).toMatch(
      /, biaya layanan 1 persen$/,
    );
  });

  test.each([
    { 55: '02', 56: '0' },
    { 55: '03', 57: '00.00' },
  ])('omits the zero fee %j', overrides => {
    expect(explainQris({ 54: '500', ...overrides })).toBe(
      `QRIS, ${MERCHANT}, 500 rupiah`,
    );
  });
});

describe('integrity', () => {
  test.each([
    ['a failed CRC', encodeQris().replace('SRI', 'SRA')],
    ['a missing CRC', encodeQrisFields()],
    ['a truncated payload', encodeQris().slice(0, 40)],
    ['a field after the CRC', `${encodeQris()}5403500`],
    ['a duplicate tag', appendCrc(`${encodeQrisFields({ 54: '1' })}5403500`)],
    ['a length past the end', appendCrc(`${encodeQrisFields()}6199`)],
    ['a non-numeric length', appendCrc(`${encodeQrisFields()}61+1A`)],
    ['a CRC inside another field', appendCrc(`${encodeQrisFields()}6108`)],
  ])('reports %s as damage and reads no field', (_, payload) => {
    expect(explainQrText(payload)).toBe(DAMAGED);
  });

  test('accepts lowercase CRC digits', () => {
    const payload = encodeQris({ 54: '500' });
    const lowercasePayload =
      payload.slice(0, -4) + payload.slice(-4).toLowerCase();

    expect(lowercasePayload).not.toBe(payload);
    expect(explainQrText(lowercasePayload)).toBe(
      `QRIS, ${MERCHANT}, 500 rupiah`,
    );
  });

  test('accepts a trailing line break', () => {
    expect(explainQrText(`${encodeQris()}\r\n`)).toContain(MERCHANT);
  });

  test('accepts unsorted tags', () => {
    expect(explainQrText(appendCrc(`${encodeQrisFields()}5403500`))).toBe(
      `QRIS, ${MERCHANT}, 500 rupiah`,
    );
  });

  test.each([
    '000201',
    '000201010211630412',
    '00020163041234',
    '0002012024-INV',
    '000201 Gudang A',
  ])('returns the serial number %j unchanged', text => {
    expect(explainQrText(text)).toBe(text);
  });
});

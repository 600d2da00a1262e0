import { explainQrText } from '../../../src/services/qr/explainQrText';

describe('phone', () => {
  test.each([
    ['tel:081234567890', '0 8 1 2, 3 4 5 6, 7 8 9 0'],
    ['TEL:+62 (22) 123-4567', 'plus 6 2 2, 2 1 2 3, 4 5 6 7'],
    ['tel:*12%23', 'bintang 1 2 pagar'],
    ['tel://112;phone-context=+62', '1 1 2'],
  ])('spells the number of %s', (text, expectedNumber) => {
    expect(explainQrText(text)).toBe(`Telepon ke ${expectedNumber}`);
  });
});

describe('SMS', () => {
  test.each([
    'sms:4444',
    'sms:4444?body=REG,1',
    'sms:4444&body=REG',
    'sms:4444;body=REG,1',
    'sms:4444;via=123',
    'SMSTO:4444:Jam 10:30, ya?',
  ])('says only the recipient of %s', text => {
    expect(explainQrText(text)).toBe('SMS ke 4 4 4 4');
  });

  test('says every recipient', () => {
    expect(explainQrText('sms:123,456')).toBe('SMS ke 1 2 3 dan 4 5 6');
  });
});

describe('email', () => {
  test.each([
    'mailto:sri+toko@example.com?subject=Halo&body=Pesan',
    'MAILTO:SRI+TOKO@EXAMPLE.COM',
    'mailto:sri%2Btoko%40example.com',
    'mailto:?to=sri+toko@example.com',
    'MATMSG:SUB:Halo;TO:sri+toko@example.com;BODY:Pesan;;',
  ])('says only the recipient of %s', text => {
    expect(explainQrText(text)).toBe('Email ke sri+toko@example.com');
  });

  test('says a blind copy recipient', () => {
    expect(explainQrText('mailto:a@example.com?bcc=b@example.com')).toBe(
      'Email ke a@example.com dan b@example.com',
    );
  });

  test.each(['100%@example.com', 'r&d@example.com'])(
    'keeps the address %s intact',
    address => {
      expect(explainQrText(`mailto:${address}`)).toBe(`Email ke ${address}`);
    },
  );
});

test.each([
  ['tel:', 'Telepon tanpa tujuan'],
  ['sms:?body=Halo', 'SMS tanpa tujuan'],
  ['mailto:?subject=Halo', 'Email tanpa tujuan'],
  ['MATMSG:SUB:Halo;;', 'Email tanpa tujuan'],
])('says that %s has no recipient', (text, expectedExplanation) => {
  expect(explainQrText(text)).toBe(expectedExplanation);
});

import { explainQrText } from '../../../src/services/qr/explainQrText';

test.each([
  ['the usual field order', 'WIFI:T:WPA;S:Kopi Kita;P:rahasia;H:true;;'],
  ['the password first', 'WIFI:P:rahasia;S:Kopi Kita;;'],
  ['no password', 'WIFI:S:Kopi Kita;;'],
  ['lowercase keys', 'wifi:s:Kopi Kita;p:rahasia;;'],
  ['no terminator', 'WIFI:P:rahasia;S:Kopi Kita'],
  [
    'leading invisible characters',
    '\ufeff \n\0\u200bWIFI:S:Kopi Kita;P:rahasia;;',
  ],
  ['a leading caption', 'Selamat datang\nWIFI:S:Kopi Kita;P:rahasia;;'],
  ['surrounding quotes', '"WIFI:S:Kopi Kita;P:rahasia;;"'],
  ['a caption and a space', 'Scan:WIFI: S:Kopi Kita;P:rahasia;;'],
  ['typed lines', 'WiFi: Kopi Kita\r\nPassword: rahasia'],
  ['"S:" in the password', 'WIFI:P:aS:b\\;S:rahasia;S:Kopi Kita;;'],
])('says only the network name of a code with %s', (_, text) => {
  expect(explainQrText(text)).toBe('Wi-Fi, nama jaringan Kopi Kita');
});

test('resolves backslash escapes in the name', () => {
  expect(explainQrText('WIFI:S:a\\;b\\,c\\\\;P:rahasia;;')).toBe(
    'Wi-Fi, nama jaringan a;b,c\\',
  );
});

test('reads a name that contains "P:" when the password has its own field', () => {
  expect(explainQrText('WIFI:S:HP\\:Budi;P:rahasia;;')).toBe(
    'Wi-Fi, nama jaringan HP:Budi',
  );
});

test.each([
  ['no fields', 'WIFI:rahasia'],
  ['no name', 'WIFI:T:WPA;P:rahasia;;'],
  ['an empty name', 'WIFI:S:;P:rahasia;;'],
  ['no semicolon after the name', 'WIFI:S:Kopi P:rahasia;;'],
  ['another password key in the name', 'WIFI:S:Kopi PW:rahasia;;'],
  ['an escaped semicolon after the name', 'WIFI:S:Kopi\\;P:rahasia;;'],
  ['an unescaped ";S:" in the password', 'WIFI:P:a;S:rahasia;S:Kopi;;'],
])('reads no field of a code with %s', (_, text) => {
  expect(explainQrText(text)).toBe('Wi-Fi, nama jaringan tidak terbaca');
});

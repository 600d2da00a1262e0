import { explainQrText } from '../../../src/services/qr/explainQrText';

test.each([
  'Ruang rapat 2',
  ' DILARANG\r\nMEROKOK ',
  '081234567890',
  'Menu: https://example.com',
  'Hotel: lantai 3',
  'geo:-6.9,107.6',
])('returns the unstructured text %j unchanged', text => {
  expect(explainQrText(text)).toBe(text);
});

test('does not truncate a long text', () => {
  const text = 'kata '.repeat(1000);

  expect(explainQrText(text)).toBe(text);
});

test('says that a blank code has no text', () => {
  expect(explainQrText(' \0')).toBe('tanpa teks');
});

test.each([
  'https://tokosri.example\nEmail: sri@example.com',
  'SMS: ketik REG kirim ke 4444',
  'Tel: 022-123456\nAlamat: Jalan Riau 1',
])('reads %j, which only starts like a format, as plain text', text => {
  expect(explainQrText(text)).toBe(text);
});

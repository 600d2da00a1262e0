import { explainQrText } from '../../../src/services/qr/explainQrText';

test.each([
  ['a path and a query', 'https://example.com/a?next=https://bank.co.id'],
  ['a user name', 'https://bank.co.id@example.com'],
  ['several "@"', 'https://bank.co.id:443@bank.co.id@example.com'],
  ['a backslash before "@"', 'https://example.com\\@bank.co.id'],
  ['a fragment before "@"', 'https://example.com#@bank.co.id'],
  ['backslashes after the scheme', 'https:\\\\example.com'],
  ['no slashes', 'https:example.com'],
  ['uppercase letters', 'HTTPS://EXAMPLE.COM/MENU'],
  ['a port', 'http://example.com:8080'],
  ['percent-encoding', 'https://%65xample%2Ecom'],
  ['fullwidth letters', 'https://ｅｘａｍｐｌｅ。com'],
  ['a soft hyphen', 'https://exam\u00adple.com'],
  ['surrounding whitespace', ' https://example.com \r\n'],
  ['a URLTO title', 'URLTO:bank.co.id:https://example.com'],
  ['an empty URLTO title', 'urlto::https://example.com'],
  ['no URLTO title', 'URLTO:https://example.com'],
  ['a MEBKM title', 'MEBKM:TITLE:bank.co.id;URL:https\\://example.com/;;'],
])('says the real host of a link with %s', (_, text) => {
  expect(explainQrText(text)).toBe('Tautan ke example.com');
});

test('recognizes a link that starts with "www."', () => {
  expect(explainQrText('WWW.example.com/menu')).toBe(
    'Tautan ke www.example.com',
  );
});

test.each([
  'https://b\u0430nk.co.id',
  'https://b%D0%B0nk.co.id',
  'https://xn--bnk-6cd.co.id',
])('warns about the Cyrillic letter in %s', text => {
  expect(explainQrText(text)).toBe(
    'Tautan ke xn--bnk-6cd.co.id, memakai huruf khusus yang bisa menyerupai situs lain',
  );
});

test('warns about a zero-width joiner in the host', () => {
  expect(explainQrText('https://ba\u200dnk.co.id')).toContain('huruf khusus');
});

test('mentions a hyphen in the host', () => {
  expect(explainQrText('https://klik-bank.example')).toBe(
    'Tautan ke klik-bank.example, ditulis dengan tanda hubung',
  );
});

test.each(['http://192.0.2.100', 'http://0xc0000264', 'http://3221226084'])(
  'says %s as four numbers',
  text => {
    expect(explainQrText(text)).toBe(
      'Tautan ke alamat IP 192 titik 0 titik 2 titik 100',
    );
  },
);

test('keeps a message that follows a link', () => {
  expect(explainQrText('https://example.com/menu\nMeja 4')).toBe(
    'Tautan ke example.com, teks lengkap: https://example.com/menu Meja 4',
  );
});

test.each([
  ['no host', 'https://'],
  ['a sentence for a host', 'HTTP: protokol web'],
  ['an invalid port', 'https://example.com:99999'],
  ['a fullwidth slash in the host', 'https://bank.co.id／.example.com'],
  ['a host over 253 characters', `https://${'a'.repeat(250)}.com`],
  ['no URL field', 'MEBKM:TITLE:Menu;;'],
  ['another scheme', 'URLTO:Bank:intent://bank.co.id'],
])('returns a link with %s unchanged', (_, text) => {
  expect(explainQrText(text)).toBe(text);
});

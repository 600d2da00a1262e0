import {
  formatQrPhrase,
  selectQrText,
  truncateQrText,
} from '../../../src/services/qr/qrText';

describe('selectQrText', () => {
  test('returns null when no code is visible', () => {
    expect(selectQrText([], 'Meja 1')).toBeNull();
  });

  test.each([null, undefined, '', ' \r\n\t', '\0\0', '\0 \0', '\u200b'])(
    'treats the value %j as no code',
    rawValue => {
      expect(selectQrText([rawValue], null)).toBeNull();
    },
  );

  test('selects the first value that has text', () => {
    expect(selectQrText([null, ' ', 'Meja 1', 'Meja 2'], null)).toBe('Meja 1');
  });

  test('treats an emoji as text', () => {
    expect(selectQrText(['😀'], null)).toBe('😀');
  });

  test('drops trailing NUL characters', () => {
    expect(selectQrText(['Meja 2\0\0\0'], null)).toBe('Meja 2');
  });

  test('keeps the whitespace around a text', () => {
    expect(selectQrText([' Meja 2\r\n'], null)).toBe(' Meja 2\r\n');
  });

  test('keeps the previous text while it is visible', () => {
    expect(selectQrText(['Meja 1', 'Meja 2\0'], 'Meja 2')).toBe('Meja 2');
  });

  test('replaces the previous text when it is no longer visible', () => {
    expect(selectQrText(['Meja 1'], 'Meja 2')).toBe('Meja 1');
  });
});

describe('truncateQrText', () => {
  test.each(['a', '😀'])('keeps 300 code points of %s whole', character => {
    expect(truncateQrText(character.repeat(300))).toBe(character.repeat(300));
  });

  test.each(['a', '😀'])('cuts 301 code points of %s to 300', character => {
    expect(truncateQrText(character.repeat(301))).toBe(
      `${character.repeat(300)}… teks terpotong`,
    );
  });

  test('replaces lone surrogates', () => {
    expect(truncateQrText('a\ud83db\ude00')).toBe('a\ufffdb\ufffd');
  });
});

describe('formatQrPhrase', () => {
  test('prefixes the text with "QR code, "', () => {
    expect(formatQrPhrase('Ruang rapat 2')).toBe('QR code, Ruang rapat 2');
  });

  test('does not count the prefix toward the limit', () => {
    expect(formatQrPhrase('a'.repeat(301))).toBe(
      `QR code, ${'a'.repeat(300)}… teks terpotong`,
    );
  });
});

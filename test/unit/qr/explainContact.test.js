import { explainQrText } from '../../../src/services/qr/explainQrText';

function explainVcardLines(lines) {
  return explainQrText(['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n'));
}

describe('vCard', () => {
  test('says the name, the first phone number and the first address', () => {
    const explanation = explainVcardLines([
      'VERSION:3.0',
      'N:Santoso;B.',
      'FN:Budi Santoso',
      'item1.TEL;TYPE=CELL:0812-3456',
      'TEL;TYPE=WORK:022-999',
      'EMAIL:budi@example.com',
    ]);

    expect(explanation).toBe(
      'Kontak, Budi Santoso, telepon 0 8 1 2, 3 4 5 6, email budi@example.com',
    );
  });

  test.each([
    [
      'name components',
      ['N:Santoso;Budi;Adi;Dr.;S.H.'],
      'Dr. Budi Adi Santoso S.H.',
    ],
    ['an empty FN', ['FN:', 'N:;Budi;;;'], 'Budi'],
    [
      'an organization only',
      ['N:;;;;', 'ORG:PT MAJU;Gudang'],
      'PT Maju Gudang',
    ],
    ['a folded line', ['FN:Budi San', ' toso'], 'Budi Santoso'],
    [
      'escapes',
      ['FN:Budi\\, S.H.\\nNotaris\\; a\\\\n'],
      'Budi, S.H. Notaris; a\\n',
    ],
    [
      'quoted-printable text',
      ['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Andr=C3=', '=A9'],
      'André',
    ],
    [
      'base64 padding before the name',
      ['PHOTO;ENCODING=b:AAA=', 'FN:Budi'],
      'Budi',
    ],
    ['no name', ['VERSION:3.0'], 'tanpa nama'],
  ])('reads the name of a card with %s', (_, lines, expectedName) => {
    expect(explainVcardLines(lines)).toBe(`Kontak, ${expectedName}`);
  });

  test('reads a version 4.0 phone URI after a quoted parameter', () => {
    const lines = ['FN:Budi', 'TEL;VALUE=uri;LABEL="a:b":tel:+62-8;ext=5'];

    expect(explainVcardLines(lines)).toBe('Kontak, Budi, telepon plus 6 2 8');
  });

  test('accepts lowercase keys, bare line feeds and a missing END', () => {
    expect(explainQrText('begin:vcard\nfn:Budi')).toBe('Kontak, Budi');
  });
});

describe('MECARD', () => {
  test('says the given name first', () => {
    expect(explainQrText('MECARD:N:SANTOSO,BUDI;;')).toBe(
      'Kontak, Budi Santoso',
    );
  });

  test('says the first phone number and the first address', () => {
    expect(
      explainQrText('MECARD:N:Sri;TEL:0812;TEL:022;EMAIL:sri@example.com;;'),
    ).toBe('Kontak, Sri, telepon 0 8 1 2, email sri@example.com');
  });
});

test('explains a BIZCARD', () => {
  expect(
    explainQrText('BIZCARD:N:Sri;X:Utami;B:0812;E:sri@example.com;;'),
  ).toBe('Kontak, Sri Utami, telepon 0 8 1 2, email sri@example.com');
});

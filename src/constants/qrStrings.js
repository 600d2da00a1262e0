export const qrStrings = {
  phrasePrefix: 'QR code, ',
  truncationSuffix: '… teks terpotong',
};

import { readBarcodes } from 'zxing-wasm/reader';

/**
 * Resolves the text of each QR code in an RGBA `{ data, width, height }` image.
 * Call zxing-wasm's `prepareZXingModule` first, or it downloads its module.
 */
export async function decodeQrTexts(image) {
  // The default text mode spells out control characters, which phones do not.
  const codes = await readBarcodes(image, {
    formats: ['QRCode'],
    textMode: 'Plain',
  });
  return codes.map(code => code.text);
}

import { resizeCrop } from '../../../dev/pixels/resizeCrop';
import { createImage, readRows } from './fixtures';

function resizeRows(rows, overrides, size) {
  const image = createImage(rows);
  const { width, height } = image;
  const crop = { x: 0, y: 0, width, height, rotation: 0, isMirrored: false };
  return readRows(resizeCrop(image, { ...crop, ...overrides }, size));
}

const SQUARE = [
  [1, 2],
  [3, 4],
];

test('keeps the RGB order and drops alpha', () => {
  const image = { data: Uint8Array.of(10, 20, 30, 255), width: 1, height: 1 };
  const crop = { x: 0, y: 0, width: 1, height: 1, rotation: 0 };

  expect(resizeCrop(image, crop, 1)).toEqual(Uint8Array.of(10, 20, 30));
});

test('rotates clockwise', () => {
  expect(resizeRows(SQUARE, { rotation: 90 }, 2).flat()).toEqual([3, 1, 4, 2]);
});

test('mirrors after rotating', () => {
  const rows = resizeRows(SQUARE, { rotation: 90, isMirrored: true }, 2);

  expect(rows.flat()).toEqual([1, 3, 2, 4]);
});

test('reads no pixel outside the crop', () => {
  const rows = resizeRows([[255, 7, 255]], { x: 1, width: 1 }, 2);

  expect(rows.flat()).toEqual([7, 7, 7, 7]);
});

test('interpolates between pixel centers', () => {
  expect(resizeRows([[0, 100]], {}, 4)[0]).toEqual([0, 25, 75, 100]);
});

test('does not antialias', () => {
  expect(resizeRows([[255, 0, 255]], {}, 1)).toEqual([[0]]);
});

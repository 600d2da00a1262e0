import { measureLuminance } from '../../../src/services/detection/luminance';

function createInput(color) {
  return Uint8Array.from(
    { length: 300 * 300 * 3 },
    (_, index) => color[index % 3],
  );
}

test.each([
  ['black', 0, [0, 0, 0]],
  ['white', 1, [255, 255, 255]],
  ['green', 0.587, [0, 255, 0]],
  ['blue', 0.114, [0, 0, 255]],
])('measures %s as %d', (_, expected, color) => {
  expect(measureLuminance(createInput(color))).toBeCloseTo(expected);
});

test('averages over the whole input', () => {
  const input = createInput([0, 0, 0]);
  input.fill(255, input.length * 0.75);

  expect(measureLuminance(input)).toBeCloseTo(0.25);
});

import { planCrops } from '../../../src/services/detection/crops';
import { createGeometry } from './fixtures';

const CAMERA_SIZES = [
  [1280, 960],
  [960, 1280],
  [1280, 720],
  [1080, 1920],
  [1088, 1088],
  [2400, 1080],
];
const PHOTO_SIZES = [
  [1, 1],
  [2, 3],
  [320, 427],
  [960, 1440],
  [7680, 960],
  [100, 2000],
];

describe.each([...CAMERA_SIZES, ...PHOTO_SIZES])(
  'a %i × %i image',
  (width, height) => {
    const crops = planCrops(createGeometry({ width, height }));

    test('has crops in whole pixels', () => {
      const values = crops.flatMap(crop => [
        crop.x,
        crop.y,
        crop.width,
        crop.height,
      ]);

      expect(values).toEqual(values.map(Math.round));
    });

    test('has no crop outside the buffer', () => {
      for (const crop of crops) {
        expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
        expect(crop.x + crop.width).toBeLessThanOrEqual(width);
        expect(crop.y + crop.height).toBeLessThanOrEqual(height);
      }
    });

    test('has no crop that is stretched by more than 4:3', () => {
      const ratios = crops.flatMap(crop => [
        crop.width / crop.height,
        crop.height / crop.width,
      ]);

      expect(Math.max(...ratios)).toBeLessThanOrEqual(4 / 3);
    });

    test('is covered along its whole diagonal', () => {
      const uncoveredPercentages = [...Array(100).keys()].filter(percentage => {
        const x = (width * percentage) / 100;
        const y = (height * percentage) / 100;
        return !crops.some(
          crop =>
            x >= crop.x &&
            x < crop.x + crop.width &&
            y >= crop.y &&
            y < crop.y + crop.height,
        );
      });

      expect(uncoveredPercentages).toEqual([]);
    });
  },
);

describe.each(CAMERA_SIZES)('a %i × %i camera buffer', (width, height) => {
  const crops = planCrops(createGeometry({ width, height }));

  test('costs four inferences', () => {
    expect(crops).toHaveLength(4);
  });

  test('never makes the resize plugin reallocate its crop buffer', () => {
    const partialAreas = crops
      .map(crop => crop.width * crop.height)
      .filter(area => area < width * height);

    expect(new Set(partialAreas).size).toBeLessThanOrEqual(1);
  });
});

test('starts with the whole of a 4:3 frame', () => {
  const [crop] = planCrops(createGeometry({ width: 1280, height: 960 }));

  expect(crop).toMatchObject({ x: 0, y: 0, width: 1280, height: 960 });
});

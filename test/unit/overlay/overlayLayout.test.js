import fc from 'fast-check';
import { LABEL_MAP } from '../../../src/constants/labelMap';
import { projectBox } from '../../../src/services/overlay/boxLayout';
import { layOutOverlay } from '../../../src/services/overlay/overlayLayout';
import { createDetection } from '../../fakes/detections';

// The 3:4 frame covers this view at 600×800, so 100 is cropped on each side.
const PREVIEW = {
  viewSize: { width: 400, height: 800 },
  frameAspectRatio: 3 / 4,
  isMirrored: false,
};
const LABEL_AREA = { y: 100, height: 600 };
const BOX = { x: 0.25, y: 0.25, w: 0.25, h: 0.5 };

describe('a box', () => {
  test('follows the cover crop', () => {
    expect(projectBox(BOX, PREVIEW)).toEqual({
      x: 50,
      y: 200,
      width: 150,
      height: 400,
    });
  });

  test('follows the vertical crop of a view wider than the frame', () => {
    const viewSize = { width: 600, height: 600 };

    expect(projectBox(BOX, { ...PREVIEW, viewSize })).toEqual({
      x: 150,
      y: 100,
      width: 150,
      height: 400,
    });
  });

  test('is mirrored with the preview', () => {
    expect(projectBox(BOX, { ...PREVIEW, isMirrored: true }).x).toBe(200);
  });

  test('that the crop hides becomes a strip on the nearest edge', () => {
    const hiddenBox = { ...BOX, x: 0.9, w: 0.1 };

    expect(projectBox(hiddenBox, PREVIEW)).toMatchObject({ x: 388, width: 8 });
  });
});

describe('labels', () => {
  const coordinate = fc.double({ min: 0.1, max: 0.9, noNaN: true });
  const detectionLists = fc.array(
    fc
      .tuple(
        fc.constantFrom(...Object.keys(LABEL_MAP)),
        fc.record({ centerX: coordinate, centerY: coordinate }),
      )
      .map(([label, center]) => createDetection(label, center)),
    { maxLength: 20, size: 'max' },
  );

  function getLabels(detections, fontSize = 16) {
    return layOutOverlay(detections, {
      ...PREVIEW,
      labelArea: LABEL_AREA,
      fontSize,
    })
      .map(item => item.label)
      .filter(Boolean);
  }

  function checkEveryLayout(checkLabel) {
    const property = fc.property(
      detectionLists,
      fc.constantFrom(16, 32, 56),
      (detections, fontSize) => {
        const labels = getLabels(detections, fontSize);
        labels.forEach((label, index) =>
          checkLabel(label, labels.slice(0, index)),
        );
      },
    );
    fc.assert(property, { seed: 20270109 });
  }

  function getOverlapArea(a, b) {
    const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
    const height =
      Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
    return Math.max(width, 0) * Math.max(height, 0);
  }

  test('stay on screen, clear of the caption and banners', () => {
    const freeArea = { x: 0, width: PREVIEW.viewSize.width, ...LABEL_AREA };

    checkEveryLayout(label => {
      expect(getOverlapArea(label, freeArea)).toBeCloseTo(
        label.width * label.height,
      );
    });
  });

  test('never cover each other', () => {
    checkEveryLayout((label, earlierLabels) => {
      expect(
        earlierLabels.filter(other => getOverlapArea(label, other) > 0),
      ).toEqual([]);
    });
  });

  test('of identical boxes are all shown', () => {
    const detections = Array(8).fill(createDetection('person'));

    expect(getLabels(detections)).toHaveLength(8);
  });
});

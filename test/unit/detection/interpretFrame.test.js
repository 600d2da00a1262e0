import { resizeCrop } from '../../../dev/pixels/resizeCrop';
import { planCrops } from '../../../src/services/detection/crops';
import { interpretFrame } from '../../../src/services/detection/interpretFrame';
import {
  createDetectionWithBox,
  createImage,
  createOutputs,
  matchBox,
  ORIENTATIONS,
  readRows,
} from './fixtures';

// A multiple of each crop's size, so that the marker's edges stay exact.
const INPUT_SIZE = 72;
const HEAD = 255;
const BODY = 254;

function rotateRows(rows, degrees) {
  if (degrees % 360 === 0) {
    return rows;
  }
  const rotatedRows = rows[0].map((_, x) => rows.map(row => row[x]).reverse());
  return rotateRows(rotatedRows, degrees - 90);
}

/** An upright scene with an off-center marker, whose upper half is its head. */
function createScene(width, height) {
  const rows = Array.from({ length: height }, () => Array(width).fill(0));
  const [x, y] = [width / 2 - 4, height / 2 - 5];
  [HEAD, HEAD, HEAD, BODY, BODY, BODY].forEach((value, index) =>
    rows[y + index].fill(value, x, x + 3),
  );
  return rows;
}

function findBox(rows, minValue) {
  const points = rows.flatMap((row, y) =>
    row.flatMap((value, x) => (value >= minValue ? [{ x, y }] : [])),
  );
  const left = Math.min(...points.map(({ x }) => x));
  const right = Math.max(...points.map(({ x }) => x)) + 1;
  return {
    x: left / rows[0].length,
    y: points[0].y / rows.length,
    w: (right - left) / rows[0].length,
    h: (points.at(-1).y + 1 - points[0].y) / rows.length,
  };
}

/** Captures a scene as a phone would, by undoing each step of `orientation`. */
function captureScene(scene, orientation) {
  const portraitRows = rotateRows(scene, 360 - orientation.deviceRotation);
  const mirroredRows = orientation.isMirrored
    ? portraitRows.map(row => [...row].reverse())
    : portraitRows;
  const image = createImage(
    rotateRows(mirroredRows, 360 - orientation.rotation),
  );
  const geometry = { width: image.width, height: image.height, ...orientation };
  const inputs = planCrops(geometry).map(crop => ({
    crop,
    rows: readRows(resizeCrop(image, crop, INPUT_SIZE)),
  }));
  return { portraitRows, geometry, inputs };
}

function detectMarker({ geometry, inputs }) {
  const inferences = inputs.map(({ crop, rows }) => ({
    crop,
    outputs: createOutputs([
      createDetectionWithBox('person', 0.9, findBox(rows, BODY / 2)),
    ]),
  }));
  return interpretFrame({ geometry, luminance: 0.4, inferences });
}

describe.each([
  ['3:4', createScene(18, 24)],
  ['16:9', createScene(32, 18)],
])('a %s scene', (_, scene) => {
  test.each(ORIENTATIONS)(
    'is upright in each model input for %j',
    orientation => {
      for (const { rows } of captureScene(scene, orientation).inputs) {
        const head = findBox(rows, HEAD);
        const marker = findBox(rows, BODY / 2);

        expect(head.y + head.h).toBeLessThan(marker.y + marker.h * 0.6);
      }
    },
  );

  test.each(ORIENTATIONS)('gets one box on the marker for %j', orientation => {
    const capture = captureScene(scene, orientation);

    const boxes = detectMarker(capture).detections.map(({ box }) => box);

    expect(boxes).toEqual([matchBox(findBox(capture.portraitRows, BODY))]);
  });
});

test('passes on the luminance and the device rotation', () => {
  const orientation = { rotation: 90, isMirrored: false, deviceRotation: 270 };

  const result = detectMarker(captureScene(createScene(18, 24), orientation));

  expect(result).toMatchObject({ luminance: 0.4, deviceRotation: 270 });
});

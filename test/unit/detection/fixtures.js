import {
  LABEL_MAP,
  LABELS_BY_CLASS_INDEX,
} from '../../../src/constants/labelMap';

const ROTATIONS = [0, 90, 180, 270];

/** Every combination of buffer rotation, mirror and device rotation. */
export const ORIENTATIONS = ROTATIONS.flatMap(rotation =>
  [false, true].flatMap(isMirrored =>
    ROTATIONS.map(deviceRotation => ({ rotation, isMirrored, deviceRotation })),
  ),
);

export function createGeometry(overrides) {
  return {
    width: 960,
    height: 1280,
    rotation: 0,
    isMirrored: false,
    deviceRotation: 0,
    ...overrides,
  };
}

export function createDetectionWithBox(label, score, box) {
  return { label, labelId: LABEL_MAP[label], score, box };
}

function getClassIndex(label) {
  return Number(
    Object.keys(LABELS_BY_CLASS_INDEX).find(
      index => LABELS_BY_CLASS_INDEX[index] === label,
    ),
  );
}

/** Encodes detections as the model's four output tensors. */
export function createOutputs(detections) {
  return [
    detections.flatMap(({ box: { x, y, w, h } }) => [y, x, y + h, x + w]),
    detections.map(({ label }) => getClassIndex(label)),
    detections.map(({ score }) => score),
    [detections.length],
  ];
}

export function matchBox({ x, y, w, h }) {
  return {
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    w: expect.closeTo(w),
    h: expect.closeTo(h),
  };
}

/** Converts rows of gray values to an RGBA image. */
export function createImage(rows) {
  const data = Uint8Array.from(
    rows.flat().flatMap(value => [value, value, value, 255]),
  );
  return { data, width: rows[0].length, height: rows.length };
}

/** Converts a square, gray RGB model input to rows of gray values. */
export function readRows(rgbBytes) {
  const size = Math.sqrt(rgbBytes.length / 3);
  const indexes = [...Array(size).keys()];
  return indexes.map(y => indexes.map(x => rgbBytes[(y * size + x) * 3]));
}

import { decodeInference } from '../../../src/services/detection/decodeInference';
import {
  createDetectionWithBox,
  createGeometry,
  createOutputs,
  matchBox,
} from './fixtures';

const BOX = { x: 0.2, y: 0.4, w: 0.3, h: 0.4 };
const CHAIR = createDetectionWithBox('chair', 0.8, BOX);
const WHOLE_FRAME = {
  x: 0,
  y: 0,
  width: 960,
  height: 1280,
  rotation: 0,
  isMirrored: false,
};
const BOTTOM_SQUARE = { ...WHOLE_FRAME, y: 320, height: 960 };

function decodeOutputs(outputs, crop = WHOLE_FRAME) {
  return decodeInference({ crop, outputs }, createGeometry());
}

test('decodes a row of the tensors to a Detection', () => {
  const { detections } = decodeOutputs([
    [0.4, 0.2, 0.8, 0.5],
    [61],
    [0.8],
    [1],
  ]);

  expect(detections).toEqual([
    { label: 'chair', labelId: 'kursi', score: 0.8, box: matchBox(BOX) },
  ]);
});

test('maps a box from its crop to the frame', () => {
  const { detections } = decodeOutputs(createOutputs([CHAIR]), BOTTOM_SQUARE);

  expect(detections[0].box).toEqual(matchBox({ ...BOX, y: 0.55, h: 0.3 }));
});

test('reports the region of the crop', () => {
  const { region } = decodeOutputs(createOutputs([]), BOTTOM_SQUARE);

  expect(region).toEqual({ x: 0, y: 0.25, w: 1, h: 0.75 });
});

test('clips a box to the model input', () => {
  const box = { x: -0.1, y: -0.2, w: 1.3, h: 1.4 };

  const { detections } = decodeOutputs(createOutputs([{ ...CHAIR, box }]));

  expect(detections[0].box).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});

test.each([
  ['a row beyond the count', [[0, 0, 1, 1], [61], [0.8], [0]]],
  ['a class index in a gap of the table', [[0, 0, 1, 1], [11], [0.8], [1]]],
  ['a box outside the input', [[0, 1.1, 1, 1.2], [61], [0.8], [1]]],
  ['a box that is not a number', [[NaN, 0, 1, 1], [61], [0.8], [1]]],
])('ignores %s', (_, outputs) => {
  expect(decodeOutputs(outputs).detections).toEqual([]);
});

test('rejects a model that outputs its scores before its classes', () => {
  expect(() => decodeOutputs([[0, 0, 1, 1], [0.8], [61], [1]])).toThrow(
    'outputs[1] (classes) contains 0.8, expected integers',
  );
});

test('names a rotation that is not a quarter turn', () => {
  const inference = { crop: WHOLE_FRAME, outputs: createOutputs([]) };
  const geometry = createGeometry({ rotation: 45 });

  expect(() => decodeInference(inference, geometry)).toThrow('rotation is 45');
});

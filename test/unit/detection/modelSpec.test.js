import { readModelSpec } from '../../../src/services/detection/modelSpec';

function createModel({
  inputType = 'uint8',
  inputShape = [1, 320, 320, 3],
  outputType = 'float32',
  outputShapes = [[1, 25, 4], [1, 25], [1, 25], [1]],
}) {
  return {
    inputs: [{ dataType: inputType, shape: inputShape }],
    outputs: outputShapes.map(shape => ({ dataType: outputType, shape })),
  };
}

test('reads the input size and the box count from the tensors', () => {
  expect(readModelSpec(createModel({}))).toEqual({
    inputWidth: 320,
    inputHeight: 320,
    inputByteLength: 307_200,
    boxCount: 25,
  });
});

test.each([
  [
    'a float input',
    { inputType: 'float32' },
    'the dataType of inputs[0] (image) is float32, expected uint8',
  ],
  [
    'a grayscale input',
    { inputShape: [1, 96, 96, 1] },
    'is [1,96,96,1], expected [1,96,96,3]',
  ],
  [
    'an input that is not square',
    { inputShape: [1, 240, 320, 3] },
    'is [1,240,320,3], expected [1,240,240,3]',
  ],
  [
    'a classifier',
    { outputShapes: [[1, 1001]] },
    'outputs.length is 1, expected 4',
  ],
  [
    'quantized outputs',
    { outputType: 'uint8' },
    'outputs[0] (boxes) is uint8, expected float32',
  ],
  [
    'outputs in another order',
    { outputShapes: [[1, 25], [1, 25, 4], [1], [1, 25]] },
    'outputs[0] (boxes) is [1,25], expected [1,25,4]',
  ],
  [
    'fewer scores than boxes',
    { outputShapes: [[1, 25, 4], [1, 25], [1, 10], [1]] },
    'outputs[2] (scores) is [1,10], expected [1,25]',
  ],
])('names the mismatch for %s', (_, overrides, message) => {
  expect(() => readModelSpec(createModel(overrides))).toThrow(message);
});

const CHANNEL_COUNT = 3;

function assertEqual(name, actual, expected) {
  if (actual !== expected) {
    throw new Error(
      `Incompatible model: ${name} is ${actual}, expected ${expected}`,
    );
  }
}

function assertTensor(name, tensor, dataType, shape) {
  assertEqual(`the dataType of ${name}`, tensor.dataType, dataType);
  assertEqual(`the shape of ${name}`, `[${tensor.shape}]`, `[${shape}]`);
}

/**
 * Reads a model's sizes from its `{ dataType, shape }` tensor descriptions.
 * Throws unless it is a four-output detector with a square uint8 RGB input.
 */
export function readModelSpec({ inputs, outputs }) {
  assertEqual('inputs.length', inputs.length, 1);
  assertEqual('outputs.length', outputs.length, 4);

  const inputSize = inputs[0].shape[1] ?? 'size';
  const inputShape = [1, inputSize, inputSize, CHANNEL_COUNT];
  assertTensor('inputs[0] (image)', inputs[0], 'uint8', inputShape);

  const boxCount = outputs[0].shape[1] ?? 'boxCount';
  assertTensor('outputs[0] (boxes)', outputs[0], 'float32', [1, boxCount, 4]);
  assertTensor('outputs[1] (classes)', outputs[1], 'float32', [1, boxCount]);
  assertTensor('outputs[2] (scores)', outputs[2], 'float32', [1, boxCount]);
  assertTensor('outputs[3] (count)', outputs[3], 'float32', [1]);

  return {
    inputWidth: inputSize,
    inputHeight: inputSize,
    inputByteLength: inputSize * inputSize * CHANNEL_COUNT,
    boxCount,
  };
}

import { Tensor } from '@litertjs/core';

/** Runs one inference, and returns the output tensors as number arrays. */
export async function runModel(model, rgbBytes) {
  // Tensors live in WebAssembly memory, which is not garbage-collected.
  const input = new Tensor(rgbBytes, model.getInputDetails()[0].shape);
  let outputs = [];
  try {
    outputs = await model.run(input);
    return outputs.map(output => Array.from(output.toTypedArray()));
  } finally {
    [input, ...outputs].forEach(tensor => tensor.delete());
  }
}

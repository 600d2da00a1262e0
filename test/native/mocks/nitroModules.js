// Follows fast-tflite's HybridTfliteModel.cpp and its asset loaders.
import { isArrayBuffer } from 'node:util/types';
import { createImage } from './image';
import { phone } from './phone';
import { findUprightMarker } from './scene';
import { markAsHost } from './workletRuntime';

const CHAIR_CLASS_INDEX = 61;
const MARKER_SCORE = 0.9;

/** A detector that reports an upright marker as a chair, and nothing else. */
function createInterpreter({ inputSize, inputDataType, boxCount }) {
  const inputTensor = new Uint8Array(inputSize * inputSize * 3);
  const outputShapes = [[1, boxCount, 4], [1, boxCount], [1, boxCount], [1]];
  // Every inference returns the same buffers.
  const outputTensors = [boxCount * 4, boxCount, boxCount, 1].map(
    length => new Float32Array(length),
  );

  function readInputImage() {
    return createImage(inputSize, inputSize, (x, y) => {
      const offset = (y * inputSize + x) * 3;
      return [0, 1, 2].map(channel => inputTensor[offset + channel]);
    });
  }

  function writeOutputs(marker) {
    const [boxes, classIndexes, scores, count] = outputTensors;
    outputTensors.forEach(tensor => tensor.fill(0));
    if (marker) {
      boxes.set([marker.top, marker.left, marker.bottom, marker.right]);
      classIndexes[0] = CHAIR_CLASS_INDEX;
      scores[0] = MARKER_SCORE;
      count[0] = 1;
    }
  }

  function runSync(inputs) {
    if (inputs.length !== 1 || !isArrayBuffer(inputs[0])) {
      throw new Error('TfliteModel.runSync(...): expected one ArrayBuffer');
    }
    // TfLiteTensorCopyFromBuffer refuses another size, and nobody checks it.
    if (inputs[0].byteLength === inputTensor.byteLength) {
      inputTensor.set(new Uint8Array(inputs[0]));
    }
    const image = readInputImage();
    phone.modelInputs.push(image);
    phone.onInference();
    writeOutputs(findUprightMarker(image));
    return outputTensors.map(tensor => tensor.buffer);
  }

  // A HybridObject keeps its members on its prototype.
  return Object.create({
    inputs: [{ dataType: inputDataType, shape: [1, inputSize, inputSize, 3] }],
    outputs: outputShapes.map(shape => ({ dataType: 'float32', shape })),
    runSync,
  });
}

async function loadAsset(url) {
  phone.modelLoadCount += 1;
  if (!url.startsWith('file://')) {
    throw new Error(`MalformedURLException: no protocol: ${url}`);
  }
  await new Promise(resolve => setTimeout(resolve, phone.modelLoadDurationMs));
  if (phone.modelLoadError) {
    throw phone.modelLoadError;
  }
  return new ArrayBuffer(0);
}

function createModel(_modelData, delegates) {
  if (!Array.isArray(delegates)) {
    throw new Error(`TfliteModule.createModel(...): delegates is ${delegates}`);
  }
  return createInterpreter(phone);
}

const HYBRID_OBJECTS = {
  AssetLoader: { loadAsset },
  TfliteModule: { createModel },
};

export const nitroModulesProxy = {
  version: require('react-native-nitro-modules/package.json').version,
  createHybridObject: name => HYBRID_OBJECTS[name],
  box: hybridObject => markAsHost({ unbox: () => hybridObject }),
};

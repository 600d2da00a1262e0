import {
  findField,
  followOffset,
  readByteVector,
  readInt32Vector,
  readMapInteger,
  readTableVector,
} from './flatBuffer';

// Field indexes in TensorFlow Lite's schema.fbs.
const MODEL_SUBGRAPHS = 2;
const SUBGRAPH_TENSORS = 0;
const SUBGRAPH_OPERATORS = 3;
const OPERATOR_OUTPUTS = 2;
const OPERATOR_CUSTOM_OPTIONS = 5;
const TENSOR_SHAPE = 0;

/** Returns a copy with `shape` appended, and the tensor's shape set to it. */
function appendShape(bytes, tensor, shape) {
  const vector = Buffer.from(Int32Array.of(shape.length, ...shape).buffer);
  const extendedBytes = Buffer.concat([bytes, vector]);
  const field = findField(bytes, tensor, TENSOR_SHAPE);
  if (field === null) {
    throw new Error('An output tensor has no shape field');
  }
  extendedBytes.writeUInt32LE(bytes.length - field, field);
  return extendedBytes;
}

/**
 * Returns the bytes of a .tflite file with its detection outputs' shapes set.
 * TensorFlow's converter leaves them empty. The phone's runtime computes them,
 * but LiteRT.js allocates the declared size and then writes out of bounds.
 */
export function declareOutputShapes(bytes) {
  if (bytes.toString('latin1', 4, 8) !== 'TFL3') {
    throw new Error('The file is not a TensorFlow Lite model');
  }
  const [subgraph] = readTableVector(
    bytes,
    followOffset(bytes, 0),
    MODEL_SUBGRAPHS,
  );
  const operator = readTableVector(bytes, subgraph, SUBGRAPH_OPERATORS).at(-1);
  const options = readByteVector(bytes, operator, OPERATOR_CUSTOM_OPTIONS);
  if (!options.includes('max_detections')) {
    // Not TFLite_Detection_PostProcess. readModelSpec reports any mismatch.
    return bytes;
  }

  const boxCount =
    readMapInteger(options, 'max_detections') *
    readMapInteger(options, 'max_classes_per_detection');
  const shapes = [[1, boxCount, 4], [1, boxCount], [1, boxCount], [1]];
  const tensors = readTableVector(bytes, subgraph, SUBGRAPH_TENSORS);
  const alignedBytes = Buffer.concat([bytes], Math.ceil(bytes.length / 4) * 4);
  return readInt32Vector(bytes, operator, OPERATOR_OUTPUTS).reduce(
    (result, tensorIndex, outputIndex) =>
      appendShape(result, tensors[tensorIndex], shapes[outputIndex]),
    alignedBytes,
  );
}

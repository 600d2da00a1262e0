import { ByteBuffer, SIZEOF_INT } from 'flatbuffers';
import { toObject } from 'flatbuffers/js/flexbuffers';

// Vtable offsets of fields in TensorFlow Lite's schema.fbs. ByteBuffer's `__`
// methods are the interface that code generated from a schema calls.
const MODEL_SUBGRAPHS = 8;
const SUBGRAPH_TENSORS = 4;
const SUBGRAPH_OPERATORS = 10;
const OPERATOR_OUTPUTS = 8;
const OPERATOR_CUSTOM_OPTIONS = 14;
const TENSOR_SHAPE = 4;

/** Returns the byte position of each element in a table's vector field. */
function findElements(buffer, table, field, elementSize = SIZEOF_INT) {
  const offset = buffer.__offset(table, field);
  if (offset === 0) {
    return [];
  }
  const start = buffer.__vector(table + offset);
  const length = buffer.__vector_len(table + offset);
  if (start + length * elementSize > buffer.capacity()) {
    throw new Error('The file is truncated or corrupt');
  }
  return Array.from({ length }, (_, index) => start + index * elementSize);
}

function findTables(buffer, table, field) {
  return findElements(buffer, table, field).map(position =>
    buffer.__indirect(position),
  );
}

/** Returns null unless `operator` is TFLite_Detection_PostProcess. */
function readBoxCount(buffer, operator) {
  const optionBytes = Uint8Array.from(
    findElements(buffer, operator, OPERATOR_CUSTOM_OPTIONS, 1),
    position => buffer.readUint8(position),
  );
  // Another operator's options are absent, or in a format of its own.
  if (!new TextDecoder().decode(optionBytes).includes('max_detections')) {
    return null;
  }
  const options = toObject(optionBytes.buffer);
  return options.max_detections * options.max_classes_per_detection;
}

/** A vector cannot grow in place, so `tensor` gets a new one at the file's end. */
function appendShape(buffer, tensor, shape) {
  const offset = buffer.__offset(tensor, TENSOR_SHAPE);
  if (offset === 0) {
    throw new Error('An output tensor has no shape field');
  }
  const vector = [shape.length, ...shape];
  const start = Math.ceil(buffer.capacity() / SIZEOF_INT) * SIZEOF_INT;
  const extendedBuffer = ByteBuffer.allocate(
    start + vector.length * SIZEOF_INT,
  );
  extendedBuffer.bytes().set(buffer.bytes());
  vector.forEach((value, index) =>
    extendedBuffer.writeInt32(start + index * SIZEOF_INT, value),
  );
  const fieldPosition = tensor + offset;
  extendedBuffer.writeInt32(fieldPosition, start - fieldPosition);
  return extendedBuffer;
}

/**
 * Returns the bytes of a .tflite file with its detection outputs' shapes set.
 * TensorFlow's converter leaves them empty. The phone's runtime computes them,
 * but LiteRT.js allocates the declared size and then writes out of bounds.
 */
export function declareOutputShapes(bytes) {
  let buffer = new ByteBuffer(bytes);
  if (!buffer.__has_identifier('TFL3')) {
    throw new Error('The file is not a TensorFlow Lite model');
  }
  const [subgraph] = findTables(buffer, buffer.__indirect(0), MODEL_SUBGRAPHS);
  const operator = findTables(buffer, subgraph, SUBGRAPH_OPERATORS).at(-1);
  if (operator === undefined) {
    throw new Error('The file is truncated or corrupt');
  }
  const boxCount = readBoxCount(buffer, operator);
  if (boxCount === null) {
    // readModelSpec reports any mismatch.
    return bytes;
  }

  const shapes = [[1, boxCount, 4], [1, boxCount], [1, boxCount], [1]];
  const tensors = findTables(buffer, subgraph, SUBGRAPH_TENSORS);
  const outputTensors = findElements(buffer, operator, OPERATOR_OUTPUTS).map(
    position => tensors[buffer.readInt32(position)],
  );
  for (const [index, shape] of shapes.entries()) {
    buffer = appendShape(buffer, outputTensors[index], shape);
  }
  return buffer.bytes();
}

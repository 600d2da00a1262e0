// The few FlatBuffers reads that declareOutputShapes needs. A position is a
// byte index into a Buffer, and an offset is relative to its own position.

const OFFSET_BYTES = 4;

export function followOffset(bytes, position) {
  return position + bytes.readUInt32LE(position);
}

/** Returns the position of a table's field, or null if the field is absent. */
export function findField(bytes, table, fieldIndex) {
  const vtable = table - bytes.readInt32LE(table);
  const entry = 4 + 2 * fieldIndex;
  const isListed = entry < bytes.readUInt16LE(vtable);
  const offset = isListed ? bytes.readUInt16LE(vtable + entry) : 0;
  return offset === 0 ? null : table + offset;
}

function findVector(bytes, table, fieldIndex) {
  const field = findField(bytes, table, fieldIndex);
  if (field === null) {
    return { start: 0, length: 0 };
  }
  const vector = followOffset(bytes, field);
  return { start: vector + OFFSET_BYTES, length: bytes.readUInt32LE(vector) };
}

function findElements(bytes, table, fieldIndex) {
  const { start, length } = findVector(bytes, table, fieldIndex);
  return Array.from({ length }, (_, index) => start + index * OFFSET_BYTES);
}

export function readTableVector(bytes, table, fieldIndex) {
  return findElements(bytes, table, fieldIndex).map(position =>
    followOffset(bytes, position),
  );
}

export function readInt32Vector(bytes, table, fieldIndex) {
  return findElements(bytes, table, fieldIndex).map(position =>
    bytes.readInt32LE(position),
  );
}

export function readByteVector(bytes, table, fieldIndex) {
  const { start, length } = findVector(bytes, table, fieldIndex);
  return bytes.subarray(start, start + length);
}

/** Reads the unsigned integer stored under `key` in a FlexBuffers map. */
export function readMapInteger(bytes, key) {
  const followBackOffset = (position, width) =>
    position - bytes.readUIntLE(position, width);
  const rootWidth = bytes.at(-1);
  const valueWidth = 2 ** (bytes.at(-2) % 4);
  const values = followBackOffset(bytes.length - 2 - rootWidth, rootWidth);
  const readValue = index =>
    bytes.readUIntLE(values + index * valueWidth, valueWidth);

  // The values are preceded by the keys' offset, their width and their count.
  const keys = followBackOffset(values - 3 * valueWidth, valueWidth);
  const keyWidth = readValue(-2);
  for (let index = 0; index < readValue(-1); index++) {
    const start = followBackOffset(keys + index * keyWidth, keyWidth);
    if (bytes.toString('utf8', start, bytes.indexOf(0, start)) === key) {
      return readValue(index);
    }
  }
  throw new Error(`The FlexBuffers map has no key ${key}`);
}

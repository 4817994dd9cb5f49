// A Marian binary file is a list of named items, as defined by src/common/binary.cpp in
// https://github.com/browsermt/marian-dev
import { encodeInt32, encodeUint64 } from './numbers.js';

const BINARY_FILE_VERSION = 1;
const DATA_ALIGNMENT = 256;

export function encodeCString(text) {
  return Buffer.from(`${text}\0`);
}

function getPaddingLength(byteLength) {
  return (DATA_ALIGNMENT - (byteLength % DATA_ALIGNMENT)) % DATA_ALIGNMENT;
}

/**
 * Layout: version, item count, item headers, names, shapes, padding length,
 * padding, item data.
 */
export function encodeMarianModel(items) {
  const names = items.map(({ name }) => encodeCString(name));
  const dataBlocks = items.map(({ data }) =>
    Buffer.concat([data, Buffer.alloc(getPaddingLength(data.length))]),
  );
  const itemHeaders = items.flatMap(({ type, shape }, index) => [
    encodeUint64(names[index].length),
    encodeUint64(type),
    encodeUint64(shape.length),
    encodeUint64(dataBlocks[index].length),
  ]);
  const header = Buffer.concat([
    encodeUint64(BINARY_FILE_VERSION),
    encodeUint64(items.length),
    ...itemHeaders,
    ...names,
    ...items.flatMap(({ shape }) => shape.map(encodeInt32)),
  ]);
  const paddingLength = getPaddingLength(
    header.length + BigUint64Array.BYTES_PER_ELEMENT,
  );
  return Buffer.concat([
    header,
    encodeUint64(paddingLength),
    Buffer.alloc(paddingLength),
    ...dataBlocks,
  ]);
}

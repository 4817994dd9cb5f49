// Format: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md
import {
  encodeFloat32,
  encodeInt32,
  encodeUint32,
  encodeUint64,
} from './numbers.js';

const GGUF_VERSION = 3;
const DATA_ALIGNMENT = 32;
const TENSOR_TYPE_FLOAT32 = 0;
const VALUE_TYPE_ARRAY = 9;
const VALUE_TYPES = {
  uint32: { id: 4, encodeValue: encodeUint32 },
  int32: { id: 5, encodeValue: encodeInt32 },
  float32: { id: 6, encodeValue: encodeFloat32 },
  string: { id: 8, encodeValue: encodeString },
};

/** Encodes text as its UTF-8 byte length followed by the bytes. */
function encodeString(text) {
  const bytes = Buffer.from(text);
  return Buffer.concat([encodeUint64(bytes.length), bytes]);
}

function padToAlignment(buffer) {
  const length = Math.ceil(buffer.length / DATA_ALIGNMENT) * DATA_ALIGNMENT;
  return Buffer.concat([buffer], length);
}

/** If value is an array, typeName is the type of its elements. */
function encodeMetadataEntry([key, typeName, value]) {
  const { id, encodeValue } = VALUE_TYPES[typeName];
  if (!Array.isArray(value)) {
    return Buffer.concat([
      encodeString(key),
      encodeUint32(id),
      encodeValue(value),
    ]);
  }
  return Buffer.concat([
    encodeString(key),
    encodeUint32(VALUE_TYPE_ARRAY),
    encodeUint32(id),
    encodeUint64(value.length),
    ...value.map(encodeValue),
  ]);
}

/** dataOffset is in bytes, relative to the start of the tensor data section. */
function encodeTensorInfo({ name, shape }, dataOffset) {
  return Buffer.concat([
    encodeString(name),
    encodeUint32(shape.length),
    ...shape.map(encodeUint64),
    encodeUint32(TENSOR_TYPE_FLOAT32),
    encodeUint64(dataOffset),
  ]);
}

/** Layout: header, metadata entries, tensor infos, padding, tensor data. */
export function encodeGguf(metadata, tensors) {
  const tensorInfos = [];
  const dataBlocks = [];
  let dataOffset = 0;
  for (const tensor of tensors) {
    const dataBlock = padToAlignment(
      Buffer.concat(tensor.values.map(encodeFloat32)),
    );
    tensorInfos.push(encodeTensorInfo(tensor, dataOffset));
    dataBlocks.push(dataBlock);
    dataOffset += dataBlock.length;
  }
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
    ...metadata.map(encodeMetadataEntry),
    ...tensorInfos,
  ]);
  return Buffer.concat([padToAlignment(header), ...dataBlocks]);
}

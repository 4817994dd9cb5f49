// Binary encoding of numbers, all little-endian, and a repeatable random sequence.

export function encodeUint32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32LE(value);
  return buffer;
}

export function encodeInt32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeInt32LE(value);
  return buffer;
}

export function encodeUint64(value) {
  const buffer = Buffer.alloc(8);
  buffer.writeBigUInt64LE(BigInt(value));
  return buffer;
}

export function encodeFloat32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeFloatLE(value);
  return buffer;
}

export const RANDOM_MODULUS = 2 ** 31 - 1;

/** Returns a MINSTD generator of integers in (0, RANDOM_MODULUS). */
export function createRandomGenerator() {
  let state = 1;
  return () => {
    state = (state * 48271) % RANDOM_MODULUS;
    return state;
  };
}

/*
 * The format of japanese/dictionary.bin. Integers are unsigned and little-endian; a quantized cost is one byte, cost / 64.
 *
 * Header, 32 bits a field: version, classCount, recordCount, the NAMED_CLASSES, and the offset of each section:
 *   segmentFlags     one byte a class
 *   connectionCosts  quantized, at leftClass * classCount + the preceding word's rightClass
 *   katakanaCosts    quantized, at previousCode * 256 + nextCode
 *   predictionCosts  quantized, one a record; 255 is never predicted
 *   characters       16-bit code units
 *   classPairs       16-bit leftClass and rightClass
 *   recordOffsets    32 bits, recordCount + 1 offsets into records
 *   records          reading length (8 bits), reading codes, then until the next record each entry's
 *                    class pair index (16), cost (16), text length in bytes (8) and text
 *
 * A reading code is the code unit minus 0x3000. In a text, a byte from 0x40 up is a reading code, and a lower byte starts
 * a big-endian 16-bit index into characters.
 */
import { getReadingCodes } from './readingCodes.mjs';
import { getSegmentFlags, NAMED_CLASSES } from './wordClasses.mjs';

const FORMAT_VERSION = 1;
const COST_STEP = 64;
const KANA = /[\u3040-\u30ff]/;

function quantizeCosts(costs) {
  return Uint8Array.from(costs, cost =>
    Math.min(255, Math.round(cost / COST_STEP)),
  );
}

function transposeMatrix(values, size) {
  return values.map(
    (_, index) => values[(index % size) * size + Math.floor(index / size)],
  );
}

/** Returns the index of `value` in the insertion order of `table`, adding it when absent. */
function internValue(table, value, maxSize) {
  if (!table.has(value)) {
    table.set(value, table.size);
  }
  if (table.size > maxSize) {
    throw new RangeError(`table has more than ${maxSize} values`);
  }
  return table.get(value);
}

function encodeRecords(records) {
  const characters = new Map();
  const classPairs = new Map();
  const encodeCodeUnit = unit => {
    if (KANA.test(unit)) {
      return getReadingCodes(unit);
    }
    const index = internValue(characters, unit.charCodeAt(0), 0x4000);
    return [index >> 8, index & 0xff];
  };

  const bytes = [];
  const offsets = [0];
  for (const { reading, entries } of records) {
    bytes.push(reading.length, ...getReadingCodes(reading));
    for (const { leftClass, rightClass, cost, text } of entries) {
      const classPair = leftClass | (rightClass << 16);
      const pairIndex = internValue(classPairs, classPair, 0x10000);
      const textBytes = text.split('').flatMap(encodeCodeUnit);
      bytes.push(pairIndex & 0xff, pairIndex >> 8, cost & 0xff, cost >> 8);
      bytes.push(textBytes.length, ...textBytes);
    }
    offsets.push(bytes.length);
  }
  return [
    Uint16Array.from(characters.keys()),
    Uint32Array.from(classPairs.keys()),
    Uint32Array.from(offsets),
    Uint8Array.from(bytes),
  ];
}

export function encodeDictionary(records, grammar, katakanaCosts) {
  const { classNames, connectionCosts } = grammar;
  const sections = [
    Uint8Array.from(classNames, getSegmentFlags),
    quantizeCosts(transposeMatrix(connectionCosts, classNames.length)),
    quantizeCosts(katakanaCosts),
    quantizeCosts(records.map(record => record.predictionCost)),
    ...encodeRecords(records),
  ];
  const header = [
    FORMAT_VERSION,
    classNames.length,
    records.length,
    ...Object.values(NAMED_CLASSES).map(name => classNames.indexOf(name)),
  ];
  let offset = 4 * (header.length + sections.length);
  for (const section of sections) {
    header.push(offset);
    offset += section.byteLength;
  }
  return Buffer.concat(
    [Uint32Array.from(header), ...sections].map(({ buffer }) =>
      Buffer.from(buffer),
    ),
  );
}

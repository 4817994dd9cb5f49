import { readFile } from 'node:fs/promises';

import { cropBox } from '../image/cropBox.js';
import { loadPaddleModel } from '../onnx.js';

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 96;
const BLANK_INDEX = 0;
// The model underrates spaces, so one is inserted even when the blank class is likelier.
const SPACE_THRESHOLD = 0.05;

function findMaxIndex(values) {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}

/** Greedy CTC decoding. The last class of `alphabet` is the space. */
function decodeSymbols({ data, dims: [, stepCount, classCount] }, alphabet) {
  const symbols = [];
  let previousIndex = BLANK_INDEX;
  let hasPendingSpace = false;
  for (let step = 0; step < stepCount; step++) {
    const row = data.subarray(step * classCount, (step + 1) * classCount);
    const index = findMaxIndex(row);
    if (index === BLANK_INDEX || index === classCount - 1) {
      hasPendingSpace ||= row[classCount - 1] > SPACE_THRESHOLD;
    } else if (index === previousIndex) {
      const symbol = symbols.at(-1);
      symbol.confidence = Math.max(symbol.confidence, row[index]);
    } else {
      symbols.push({
        text: alphabet[index],
        confidence: row[index],
        isAfterSpace: hasPendingSpace && symbols.length > 0,
      });
      hasPendingSpace = false;
    }
    previousIndex = index;
  }
  return symbols;
}

/** Pads on the right with mid grey, as the model's training batches were. */
function padCrop(crop) {
  const width = Math.max(MIN_INPUT_WIDTH, Math.ceil(crop.width / 16 + 1) * 16);
  const data = new Uint8Array(width * crop.height * 3).fill(128);
  const rowLength = crop.width * 3;
  for (let y = 0; y < crop.height; y++) {
    data.set(
      crop.data.subarray(y * rowLength, (y + 1) * rowLength),
      y * width * 3,
    );
  }
  return { data, width, height: crop.height };
}

/**
 * Loads PP-OCRv4, which reads Chinese, unaccented Latin and digits, as a function from an image
 * and a box to symbols `{text, confidence, isAfterSpace}`.
 */
export async function createPaddleReader({ recognitionPath, dictionaryPath }) {
  const runModel = await loadPaddleModel(recognitionPath);
  const dictionary = await readFile(dictionaryPath, 'utf8');
  const alphabet = ['', ...dictionary.split('\n')];

  return async function readWithPaddle(image, box) {
    const crop = cropBox(image, box, INPUT_HEIGHT / box.height);
    return decodeSymbols(await runModel(padCrop(crop)), alphabet);
  };
}

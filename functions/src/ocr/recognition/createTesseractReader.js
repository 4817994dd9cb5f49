import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

// The core is used without tesseract.js, whose one worker per model costs about 80 MB each.
import loadTesseractCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';

// Values from tesseract/publictypes.h.
const OEM_LSTM_ONLY = 1;
const PSM_RAW_LINE = 13;
const RIL_SYMBOL = 4;

const IMAGE_FILE = '/input';
const CONFIG_FILE = '/config';
const CONFIG = [
  // The Japanese, Chinese and Korean data would otherwise load their vertical variants too.
  'tessedit_load_sublangs ~none',
  'tessedit_do_invert 0',
  'user_defined_dpi 300',
].join('\n');

// A symbol's confidence is 100 plus 5 times its log probability, less a penalty that is larger
// outside the dictionary. These are the confidences of a certain symbol.
const MAX_CONFIDENCE = 99.58;
const MAX_CONFIDENCE_WITHOUT_DICTIONARY = 99.05;

function toProbability(confidence, { hasDictionary }) {
  const maxConfidence = hasDictionary
    ? MAX_CONFIDENCE
    : MAX_CONFIDENCE_WITHOUT_DICTIONARY;
  return Math.min(1, Math.exp((confidence - maxConfidence) / 5));
}

function encodePgm({ data, width, height }) {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);
}

function loadModel(core, { code, dataPath, family }) {
  const dataFile = `/${code}.traineddata`;
  core.FS.writeFile(dataFile, gunzipSync(readFileSync(dataPath)));
  const api = new core.TessBaseAPI();
  if (api.Init('/', code, OEM_LSTM_ONLY, CONFIG_FILE) !== 0) {
    throw new Error(`Tesseract could not load ${dataPath}`);
  }
  api.SetPageSegMode(PSM_RAW_LINE);
  // This keeps spaces out from between Korean syllables, but misplaces right-to-left ones.
  api.SetVariable(
    'preserve_interword_spaces',
    family === 'rightToLeft' ? '0' : '1',
  );
  core.FS.unlink(dataFile);
  return api;
}

function removeInvisible(text) {
  return text.replace(/\p{Bidi_Control}/gu, '').trim();
}

function collectSymbols(core, api, model) {
  const lineText = removeInvisible(api.GetUTF8Text());
  const symbols = [];
  if (lineText === '') {
    return symbols;
  }
  const iterator = api.GetIterator();
  let offset = 0;
  do {
    const text = removeInvisible(iterator.GetUTF8Text(RIL_SYMBOL));
    const index = lineText.indexOf(text, offset);
    if (text !== '' && index !== -1) {
      symbols.push({
        text,
        confidence: toProbability(iterator.Confidence(RIL_SYMBOL), model),
        isAfterSpace: lineText[index - 1] === ' ',
      });
      offset = index + text.length;
    }
  } while (iterator.Next(RIL_SYMBOL));
  core.destroy(iterator);
  return symbols;
}

/**
 * Loads Tesseract as a function from a greyscale image of one line, and a model, to symbols
 * `{text, confidence, isAfterSpace}`. Each model loads on first use.
 */
export async function createTesseractReader() {
  // Tesseract's diagnostics can quote recognized text, which must not reach the logs.
  const core = await loadTesseractCore({ printErr: () => {} });
  core.FS.writeFile(CONFIG_FILE, CONFIG);
  const apisByCode = new Map();

  return function readWithTesseract(lineImage, model) {
    if (!apisByCode.has(model.code)) {
      apisByCode.set(model.code, loadModel(core, model));
    }
    const api = apisByCode.get(model.code);
    core.FS.writeFile(IMAGE_FILE, encodePgm(lineImage));
    api.SetImageFile(1, 0);
    api.Recognize(null);
    return collectSymbols(core, api, model);
  };
}

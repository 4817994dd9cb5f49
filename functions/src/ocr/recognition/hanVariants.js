import { Converter } from 'opencc-js/cn2t';

import { HAN_CHARACTER } from './symbols.js';

// Each variant's legacy encoding lists the characters that its text ordinarily uses.
const ENCODINGS = { jp: 'shift_jis', tw: 'big5' };
const LEAD_BYTE_RANGES = { jp: [0x88, 0xea], tw: [0xa4, 0xc6] };

const HIGH_CONFIDENCE = 0.99;
const MIN_SIMPLIFIED_FRACTION = 0.12;

const variants = new Map();

function loadVariant(name) {
  const decoder = new TextDecoder(ENCODINGS[name]);
  const [firstLeadByte, lastLeadByte] = LEAD_BYTE_RANGES[name];
  const characters = new Set();
  for (let leadByte = firstLeadByte; leadByte <= lastLeadByte; leadByte++) {
    for (let trailByte = 0x40; trailByte <= 0xfe; trailByte++) {
      characters.add(decoder.decode(Uint8Array.of(leadByte, trailByte)));
    }
  }
  return { characters, convert: Converter({ from: 'cn', to: name }) };
}

/** True when Paddle is sure of several forms that Traditional Chinese does not use. */
export function isSimplifiedChinese(paddleSymbols) {
  const simplifiedSymbols = paddleSymbols.filter(
    ({ text, confidence }) =>
      confidence > HIGH_CONFIDENCE && toHanVariant(text, 'tw') !== text,
  );
  return (
    simplifiedSymbols.length > paddleSymbols.length * MIN_SIMPLIFIED_FRACTION
  );
}

/**
 * Paddle knows few Japanese and Traditional forms, and reads the others as their Simplified
 * forms. Returns `character` as written in the variant `name`, 'jp' or 'tw'.
 */
export function toHanVariant(character, name) {
  if (!HAN_CHARACTER.test(character)) {
    return character;
  }
  if (!variants.has(name)) {
    variants.set(name, loadVariant(name));
  }
  const { characters, convert } = variants.get(name);
  return characters.has(character) ? character : convert(character);
}

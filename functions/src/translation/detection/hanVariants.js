// Each national standard lists the Han characters in common use in its language, and Node's
// decoders hold those lists: GB 2312, Big5 and the first level of JIS X 0208.
const STANDARDS = {
  'zh-Hans': { encoding: 'gbk', leadBytes: [0xb0, 0xf7], firstTrail: 0xa1 },
  'zh-Hant': { encoding: 'big5', leadBytes: [0xa4, 0xc6], firstTrail: 0x40 },
  ja: { encoding: 'euc-jp', leadBytes: [0xb0, 0xcf], firstTrail: 0xa1 },
};
const LAST_TRAIL_BYTE = 0xfe;
const HAN_CHARACTER = /\p{sc=Han}/gu;

const characterSets = new Map();

function decodeCharacterSet({ encoding, leadBytes, firstTrail }) {
  const bytes = [];
  for (let lead = leadBytes[0]; lead <= leadBytes[1]; lead++) {
    for (let trail = firstTrail; trail <= LAST_TRAIL_BYTE; trail++) {
      // The space keeps an unassigned pair from shifting the pairs after it.
      bytes.push(lead, trail, 0x20);
    }
  }
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)));
}

/** Counts the Han characters of `text` that are not in common use in `languageCode`. */
export function countForeignHanCharacters(text, languageCode) {
  if (!characterSets.has(languageCode)) {
    characterSets.set(
      languageCode,
      decodeCharacterSet(STANDARDS[languageCode]),
    );
  }
  const characterSet = characterSets.get(languageCode);
  const characters = text.match(HAN_CHARACTER) ?? [];
  return characters.filter(character => !characterSet.has(character)).length;
}

/** Returns those of Simplified Chinese, Traditional Chinese and Japanese that fit `text` best. */
export function findHanLanguages(text) {
  if (/[\p{sc=Hira}\p{sc=Kana}]/u.test(text)) {
    return ['ja'];
  }
  const codes = Object.keys(STANDARDS);
  const counts = codes.map(code => countForeignHanCharacters(text, code));
  return codes.filter((_code, index) => counts[index] === Math.min(...counts));
}

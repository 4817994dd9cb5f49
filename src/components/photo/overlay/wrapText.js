// Advances in ems, rounded up from Inter SemiBold and the system fonts. React Native cannot
// measure text before it is drawn.
const ADVANCES = [
  [
    /[\u0300-\u036F\u064B-\u065F\u0E31\u0E34-\u0E3A\u0E47-\u0E4E\u0941-\u094D]/,
    0,
  ],
  [/[ ijlI.,:;'’!|]/, 0.28],
  [/[frt()\-/]/, 0.4],
  [/[mwMW%@—…жшщюыфЖШЩЮЫФ]/, 0.92],
  [/[\u1100-\u11FF\u2E80-\uD7FF\uF900-\uFF60]|[^\0-\uFFFF]/u, 1],
  [/[\u0600-\u06FF]/, 0.52],
  [/[\u0980-\u0DFF]/, 0.8],
  [/\p{Lu}/u, 0.72],
];
const DEFAULT_ADVANCE = 0.6;

// A line may break after a space or hyphen, and around a Han, kana or Thai character. Closing
// punctuation, small kana and combining marks stay with the character before them.
const UNSPACED = '\\u0E00-\\u0E7F\\u3000-\\u30FF\\u3400-\\u9FFF\\uFF01-\\uFF60';
const UNBREAKABLE_UNIT = new RegExp(
  `(?:[「（เแโใไ]?[${UNSPACED}][\\p{M}、。！？」）ーっゃゅょッャュョะาำ]*|[^\\s${UNSPACED}-]*-+|[^\\s${UNSPACED}]+) *`,
  'gu',
);

function measureText(text) {
  let width = 0;
  for (const character of text) {
    width +=
      ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ??
      DEFAULT_ADVANCE;
  }
  return width;
}

/** Splits `text` at its break opportunities into `{text, width, inkWidth}`, in ems. */
export function splitIntoUnits(text) {
  return (text.replace(/\s+/g, ' ').match(UNBREAKABLE_UNIT) ?? []).map(
    unit => ({
      text: unit,
      width: measureText(unit),
      inkWidth: measureText(unit.trimEnd()),
    }),
  );
}

/** Fills lines of at most `maxWidth` ems. The returned `width` is larger if a unit does not fit. */
export function wrapUnits(units, maxWidth) {
  const lines = [];
  let lineWidth = 0;
  let width = 0;
  for (const unit of units) {
    if (lines.length === 0 || lineWidth + unit.inkWidth > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += unit.text;
    width = Math.max(width, lineWidth + unit.inkWidth);
    lineWidth += unit.width;
  }
  return { lines: lines.map(line => line.trimEnd()), width };
}

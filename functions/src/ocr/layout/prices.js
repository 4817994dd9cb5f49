const CURRENCY = String.raw`(?:\p{Sc}|[円元원đd]|บาท|руб\.?|zł|Kč|kr|RM|VN[DĐ]|[kK])`;
const NUMBER = String.raw`\d[\d.,]*`;

const PRICE_ONLY = new RegExp(
  String.raw`^[\s\p{P}]*${CURRENCY}?\s*\d[\d\s\p{P}]*${CURRENCY}?[\s\p{P}]*$`,
  'u',
);
const TRAILING_PRICE = new RegExp(
  String.raw`(?:${CURRENCY}\s?${NUMBER}|${NUMBER}\s?${CURRENCY}|\d[.,]\d{2,3}|[〇一二三四五六七八九十百千]円)$`,
  'u',
);

/** True for a line that is only a number or an amount of money. */
export function isPrice({ text }) {
  return PRICE_ONLY.test(text);
}

export function endsWithPrice({ text }) {
  return TRAILING_PRICE.test(text);
}

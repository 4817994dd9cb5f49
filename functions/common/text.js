const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** The length that every text limit is measured in, on the app and on the server. */
export function countCodePoints(text) {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

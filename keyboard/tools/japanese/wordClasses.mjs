/** The classes that the cores assign to text outside the lexicon, in the order of the dictionary header. */
export const NAMED_CLASSES = {
  noun: '名詞,一般,*,*,*,*,*',
  number: '名詞,数,アラビア数字,*,*,*,*',
  symbol: '記号,一般,*,*,*,*,*',
  fullStop: '記号,句点,*,*,*,*,。',
  openingBracket: '記号,括弧開,*,*,*,*,*',
  closingBracket: '記号,括弧閉,*,*,*,*,*',
};

const JOINS_PREVIOUS = 1;
const JOINS_NEXT = 2;

const DEPENDENT_CLASS =
  /^(助詞|助動詞|(名詞|動詞|形容詞),接尾|(動詞|形容詞),非自立|名詞,非自立,(助動詞語幹|形容動詞語幹|一般,\*,\*,\*,[のん]$)|動詞,自立,\*,\*,サ変・スル|記号,(句点|読点|括弧閉))/;
const PREFIX_CLASS = /^(接頭詞|名詞,数|記号,括弧開)/;

const INCOMPLETE_FORM =
  /,(連用タ接続|連用ゴザイ接続|未然|仮定|ガル接続|体言接続特殊)/;

/** Whether `className` is an inflected form that needs an ending, such as 走っ or 楽しかっ. */
export function isIncompleteForm(className) {
  return INCOMPLETE_FORM.test(className);
}

/** Returns the bits that tell whether a word of `className` shares a segment (bunsetsu) with its neighbours. */
export function getSegmentFlags(className) {
  return (
    (DEPENDENT_CLASS.test(className) ? JOINS_PREVIOUS : 0) |
    (PREFIX_CLASS.test(className) ? JOINS_NEXT : 0)
  );
}

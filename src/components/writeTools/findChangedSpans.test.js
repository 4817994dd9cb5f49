import { findChangedSpans } from './findChangedSpans';

test.each([
  ['Can you send it?', 'Could you please send it?', ['Could', 'please'], 2],
  [
    'Send it. Thanks',
    'Send it. Thank you very much',
    ['Thank you very much'],
    1,
  ],
  ['Please just send it', 'Please send it', [], 1],
  ['駅はどこですか？', '駅はどちらですか？', ['ちら'], 1],
  ['Cảm ơn bạn'.normalize('NFD'), 'Cảm ơn anh', ['anh'], 1],
  ['Great 👨‍👩‍👧', 'Great 👨‍👩‍👦', ['👨‍👩‍👦'], 1],
  ['No change.', 'No change.', [], 0],
])(
  'marks what changed from %s to %s',
  (oldText, newText, expectedTexts, expectedCount) => {
    const { spans, changeCount } = findChangedSpans(oldText, newText);

    expect(spans.filter(span => span.isChanged).map(span => span.text)).toEqual(
      expectedTexts,
    );
    expect(changeCount).toBe(expectedCount);
  },
);

test('the spans make up the new text, line breaks included', () => {
  const newText = 'Dear Sam,\n\nSee you  at five.';

  expect(
    findChangedSpans('Hi Sam, see you at five.', newText)
      .spans.map(span => span.text)
      .join(''),
  ).toBe(newText);
});

test('marks two long unrelated texts as one change', () => {
  expect(
    findChangedSpans('一'.repeat(5000), '二'.repeat(5000)).changeCount,
  ).toBe(1);
});

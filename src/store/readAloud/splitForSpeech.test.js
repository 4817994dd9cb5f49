import fc from 'fast-check';

import { splitForSpeech } from './splitForSpeech';

const removeSpaces = text => text.replace(/\s/g, '');

test('keeps a short text whole', () => {
  expect(splitForSpeech('Hello. How are you?')).toEqual([
    'Hello. How are you?',
  ]);
});

test.each([
  ['It costs 3.50 at example.com.', ' And more.'],
  ['今日は休みです。', '明日また来てください。'],
  ['هل هذا صحيح؟', ' نعم هذا صحيح.'],
])(
  'starts a long text with its first sentence, %s',
  (sentence, laterSentence) => {
    expect(splitForSpeech(sentence + laterSentence.repeat(20))[0]).toBe(
      sentence,
    );
  },
);

test('loses no character and keeps each chunk well formed and within the server’s limit', () => {
  const unit = fc.constantFrom(
    'word',
    ' ',
    '. ',
    '\n',
    '語'.repeat(200),
    '😀'.repeat(170),
    '。',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), text => {
      const chunks = splitForSpeech(text);
      expect(removeSpaces(chunks.join(''))).toBe(removeSpaces(text));
      expect(
        chunks.filter(chunk => chunk.length > 1000 || !chunk.isWellFormed()),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

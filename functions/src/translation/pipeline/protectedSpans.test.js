import { expect, test } from 'vitest';

import { maskProtectedSpans } from './protectedSpans.js';

test.each([
  ['See https://example.com/Ab9?x=Q.', ['https://example.com/Ab9?x=Q']],
  ['(www.example.de) or example.org', ['www.example.de', 'example.org']],
  ['Mail mia.k@example.com, or @mia_K.', ['mia.k@example.com', '@mia_K']],
  ['詳細はhttps://example.com/aを見て', ['https://example.com/a']],
  ['mia@example.comに連絡して', ['mia@example.com']],
  ['連絡先はmia@example.comです', ['mia@example.com']],
  ['https://example.com/wiki/東京。次', ['https://example.com/wiki/東京']],
  ['https://example.com/?q=東京 を見て', ['https://example.com/?q=東京']],
  ['I 👨‍👩‍👧🇯🇵 you #blessed', ['👨‍👩‍👧🇯🇵', '#blessed']],
  ['Dear {{7}}, welcome', ['{{7}}']],
  ['That is ok.so we go at 5 to gate #3', []],
])('masks the spans of %j', (text, expectedSpans) => {
  expect(maskProtectedSpans(text).spans).toEqual(expectedSpans);
});

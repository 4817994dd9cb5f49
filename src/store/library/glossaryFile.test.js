import fc from 'fast-check';

import { formatGlossaryFile, parseGlossaryFile } from './glossaryFile';
import { cleanTerm } from './glossaryRules';

const EXPECTED_TERMS = [
  ['deck', 'スライド'],
  ['invoice', '請求書'],
];

function parseEntries(text) {
  return parseGlossaryFile(text).rows.map(row => row.entry);
}

function parseTerms(text) {
  return parseEntries(text).map(entry => [entry.sourceTerm, entry.targetTerm]);
}

test.each([
  ['commas', 'deck,スライド\ninvoice,請求書'],
  ['tabs', 'deck\tスライド\ninvoice\t請求書'],
  ['semicolons and CRLF', 'deck;スライド\r\ninvoice;請求書\r\n'],
  [
    'a byte-order mark and a header',
    '\uFEFFSource,Target\ndeck,スライド\ninvoice,請求書',
  ],
  [
    'a header in another order',
    'Translation,Term\nスライド,deck\n請求書,invoice',
  ],
  [
    'a title above the header',
    'Product terms,\n,\nTerm,Translation\ndeck,スライド\ninvoice,請求書',
  ],
  ['blank rows and padding', '\n deck , スライド \n,\n\ninvoice,請求書,,\n'],
  ['a blank first column', ',deck,スライド\n,invoice,請求書'],
  ['Excel’s separator line', 'sep=;\ndeck;スライド\ninvoice;請求書'],
  ['quoted cells', '"deck","スライド"\n"invoice","請求書"'],
])('reads a file with %s', (_description, text) => {
  expect(parseTerms(text)).toEqual(EXPECTED_TERMS);
});

test('keeps a comma inside a semicolon-separated term', () => {
  expect(parseTerms('yes, please;sí, por favor\nno;no')[0]).toEqual([
    'yes, please',
    'sí, por favor',
  ]);
});

test('keeps quotation marks in an unquoted TSV file', () => {
  expect(parseTerms('"Pro" plan\tplan "Pro"')).toEqual([
    ['"Pro" plan', 'plan "Pro"'],
  ]);
});

test('reads the language tags of a DeepL file', () => {
  expect(parseEntries('deck,簡報,EN-US,ZH-HANT')).toMatchObject([
    { sourceLang: 'en', targetLang: 'zh-Hant' },
  ]);
});

test('takes the languages from a header that names them', () => {
  expect(parseEntries('English,日本語\ndeck,スライド')).toMatchObject([
    { sourceLang: 'en', targetLang: 'ja', sourceTerm: 'deck' },
  ]);
});

test.each([
  ['a missing translation', 'a,b\ndeck,', 'EMPTY_TERM'],
  ['an overlong term', `a,b\n${'x'.repeat(101)},y`, 'TERM_TOO_LONG'],
  ['an unknown language', 'a,b\ndeck,x,en,xx', 'UNKNOWN_LANGUAGE'],
])('rejects the row with %s', (_description, text, error) => {
  expect(parseGlossaryFile(text).rows[1]).toMatchObject({
    rowNumber: 2,
    error,
  });
});

test.each([
  ['text in another encoding', 'caf\uFFFD,coffee', 'NOT_TEXT'],
  ['a single column', 'deck\ninvoice', 'NO_TERMS'],
  ['no content', '', 'NO_TERMS'],
  [
    'an unclosed quotation mark',
    'a,b\n"deck,スライド\ninvoice,請求書',
    'BROKEN_QUOTES',
  ],
])('rejects a file with %s', (_description, text, error) => {
  expect(parseGlossaryFile(text)).toMatchObject({ error });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'exports %s as text, not as a formula',
  sourceTerm => {
    const text = formatGlossaryFile([
      {
        sourceTerm,
        targetTerm: 'x',
        sourceLang: 'en',
        targetLang: 'es',
        enabled: true,
      },
    ]);

    expect(text).toContain(`"'${sourceTerm}"`);
  },
);

test('imports an export unchanged', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'ab =+-@\'",;\t\n語é', 'sep='),
    minLength: 1,
    maxLength: 8,
  });
  const term = text.map(cleanTerm).filter(Boolean);
  const entry = fc.record(
    {
      sourceTerm: term,
      targetTerm: term,
      sourceLang: fc.constantFrom('en', 'zh-Hant'),
      targetLang: fc.constantFrom('ja', 'nb'),
      note: text.map(note => note.trim() || null),
      enabled: fc.boolean(),
    },
    { noNullPrototype: true },
  );

  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), entries => {
      expect(parseEntries(formatGlossaryFile(entries))).toEqual(entries);
    }),
    { seed: 1, numRuns: 500 },
  );
});

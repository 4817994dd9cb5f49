import { AUTO_LANGUAGE, LANGUAGE_CODES } from '@tolka/common';

import { createI18n, RESOURCES } from '.';

// Japanese and Vietnamese have only the `other` plural form.
const OPTIONAL_PLURAL_SUFFIX = /_(one|many)$/;

/** Returns `[key, placeholder names]` for every string under `node`. */
function listStrings(node, path = '') {
  if (typeof node === 'string') {
    const placeholders = [...node.matchAll(/{{(\w+)/g)].map(match => match[1]);
    return OPTIONAL_PLURAL_SUFFIX.test(path)
      ? []
      : [[path, [...new Set(placeholders)].sort()]];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listStrings(child, `${path}/${key}`),
  );
}

test.each(['es', 'ja', 'vi'])(
  '%s has the same keys and placeholders as English',
  interfaceLang => {
    expect(Object.fromEntries(listStrings(RESOURCES[interfaceLang]))).toEqual(
      Object.fromEntries(listStrings(RESOURCES.en)),
    );
  },
);

test('every language has a name', () => {
  expect(Object.keys(RESOURCES.en.languages)).toEqual([
    AUTO_LANGUAGE,
    ...LANGUAGE_CODES,
  ]);
});

test.each([
  ['en', 1, '1 translation'],
  ['en', 1200, '1,200 translations'],
  ['es', 2, '2 traducciones'],
  ['ja', 1, '1件の翻訳'],
])('formats a count in %s for %d', (interfaceLang, count, expectedText) => {
  expect(
    createI18n(interfaceLang).t('translate:translationCount', { count }),
  ).toBe(expectedText);
});

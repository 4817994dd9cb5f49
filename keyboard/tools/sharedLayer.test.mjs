// The native cores reimplement glossary matching and the limits. These tests keep them consistent.
import fs from 'node:fs';

import * as common from '@tolka/common';
import { expect, test } from 'vitest';

function readKeyboardFile(path) {
  return fs.readFileSync(new URL(`../${path}`, import.meta.url), 'utf8');
}

function findLimits(path, pattern) {
  return [...readKeyboardFile(path).matchAll(pattern)].map(
    ([, name, value]) => [
      name.replace(/([a-z])([A-Z])/g, '$1_$2').toUpperCase(),
      Number(value),
    ],
  );
}

test.each(JSON.parse(readKeyboardFile('test-vectors/shared/glossary.json')))(
  'glossary vector: $name',
  ({ text, terms, expectedTerms }) => {
    const entries = terms.map(sourceTerm => ({ sourceTerm }));

    const matches = common.findMatchingEntries(text, entries);

    expect(matches.map(entry => entry.sourceTerm)).toEqual(expectedTerms);
  },
);

test.each([
  [
    'kotlin/src/main/kotlin/app/tolka/shared/Limits.kt',
    /const val (\w+) = (\d+)/g,
  ],
  ['swift/Sources/TolkaShared/Model/Limits.swift', /static let (\w+) = (\d+)/g],
])('%s has the limits of the server', (path, pattern) => {
  const limits = findLimits(path, pattern);

  expect(limits).not.toEqual([]);
  expect(limits).toEqual(limits.map(([name]) => [name, common[name]]));
});

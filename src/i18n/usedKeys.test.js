import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { RESOURCES } from '.';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_OR_CONTEXT_SUFFIX = /_(zero|one|other|ios|android)$/;

const SOURCES = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(name => /(?<!\.test)\.js$/.test(name))
  .map(name => ({
    name,
    code: readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'),
  }));

function listKeys(node) {
  return Object.entries(node).flatMap(([key, child]) =>
    typeof child === 'string'
      ? key.replace(PLURAL_OR_CONTEXT_SUFFIX, '')
      : listKeys(child).map(childKey => `${key}.${childKey}`),
  );
}

// Each is `namespace:key`.
const ENGLISH_KEYS = new Set(
  listKeys(RESOURCES.en).map(key => key.replace('.', ':')),
);

function findCaptures(code, pattern) {
  return [...code.matchAll(pattern)].map(match => match[1]);
}

const KEY_PREFIXES = SOURCES.flatMap(({ code }) =>
  findCaptures(code, /keyPrefix: '(\w+)'/g),
);

/** Returns what `t(key)` can refer to in `code`, given its calls of useTranslation. */
function qualifyKey(key, code) {
  const prefixes = [
    ...code.matchAll(
      /useTranslation\((?:'(\w+)')?(?:, \{\s*keyPrefix: '([\w.]+)')?/g,
    ),
  ].map(
    ([, namespace = 'common', keyPrefix]) =>
      `${namespace}:${keyPrefix ? `${keyPrefix}.` : ''}`,
  );
  return key.includes(':') ? [key] : prefixes.map(prefix => prefix + key);
}

function findMissingKeys({ name, code }) {
  return findCaptures(code, /(?:\bt\(|messageKey:)\s*'([\w.:]+)'/g)
    .filter(
      key =>
        !qualifyKey(key, code).some(candidate => ENGLISH_KEYS.has(candidate)),
    )
    .map(key => `${name}: ${key}`);
}

/** Returns a pattern for the keys that a string or template literal can evaluate to. */
function toKeyPattern(literal) {
  return literal.replace(/\./g, '\\.').replace(/\$\{.*?\}/g, '[\\w.-]+');
}

test('every literal key in the code is in English', () => {
  expect(SOURCES.flatMap(findMissingKeys)).toEqual([]);
});

test('every English key is used in the code', () => {
  const literals = SOURCES.flatMap(({ code }) => [
    ...findCaptures(code, /['"]([\w.:]+)['"]/g),
    ...findCaptures(code, /`((?:[\w.:]|\$\{[^}`]*\})+)`/g).filter(template =>
      /[a-z]{3}/.test(template.replace(/\$\{.*?\}/g, '')),
    ),
  ]);
  const usedKeyPattern = new RegExp(
    `(^|:)((${KEY_PREFIXES.join('|')})\\.)?(${[...new Set(literals)].map(toKeyPattern).join('|')})$`,
  );

  expect(
    [...ENGLISH_KEYS].filter(
      key => !key.startsWith('languages:') && !usedKeyPattern.test(key),
    ),
  ).toEqual([]);
});

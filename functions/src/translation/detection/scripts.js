import { getLanguage, LANGUAGES } from '@tolka/common';

// Japanese and both forms of Chinese share the Han characters, so they form one group.
const HAN_SCRIPTS = ['Jpan', 'Hans', 'Hant'];
const UNICODE_SCRIPTS = { Han: ['Han', 'Hira', 'Kana'], Kore: ['Hang'] };
const WIDE_CHARACTER = /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}]/gu;
const WIDE_CHARACTER_WEIGHT = 2.5;

/** Returns the language's ISO 15924 script, or `Han` for Japanese and Chinese. */
export function getScriptGroup(languageCode) {
  const { script } = getLanguage(languageCode);
  return HAN_SCRIPTS.includes(script) ? 'Han' : script;
}

const patternsByGroup = new Map(
  LANGUAGES.map(({ code }) => {
    const group = getScriptGroup(code);
    const scripts = UNICODE_SCRIPTS[group] ?? [group];
    const classes = scripts.map(script => `\\p{sc=${script}}`).join('');
    return [group, new RegExp(`[${classes}]+`, 'gu')];
  }),
);

/** Returns the length of `text` with each CJK character weighted as several Latin letters. */
export function getWeightedLength(text) {
  const wideCount = text.match(WIDE_CHARACTER)?.length ?? 0;
  return text.length + wideCount * (WIDE_CHARACTER_WEIGHT - 1);
}

export function hasScript(text, group) {
  return text.search(patternsByGroup.get(group)) !== -1;
}

/** Returns the script group of most of `text`, or null if it has no letter of a supported one. */
export function findDominantScript(text) {
  const [dominant] = [...patternsByGroup]
    .map(([group, pattern]) => ({
      group,
      length: getWeightedLength(text.match(pattern)?.join('') ?? ''),
    }))
    .sort((first, second) => second.length - first.length);
  return dominant.length > 0 ? dominant.group : null;
}

// Mozc resolves these by waiting for the next key; here a rule applies as soon as its last letter is typed.
const EXCLUDED_INPUT = /^(n|www|z[hjkl]|z?[^a-z-]|z-)$/;

const EXTRA_RULES = {
  tch: 'っch',
  mb: 'んb',
  mp: 'んp',
  っww: 'www',
  wwww: 'wwww',
};

/** Returns a map from a suffix of the composition to its replacement, from Mozc's `[input, output, pending]` rules. */
export function createRomajiTable(romajiRules) {
  return Object.fromEntries([
    ...romajiRules
      .filter(([input]) => !EXCLUDED_INPUT.test(input))
      .map(([input, output, pending = '']) => [input, output + pending]),
    ...[...'bcdfghjklmpqrstvwxz'].map(letter => [`n${letter}`, `ん${letter}`]),
    ...Object.entries(EXTRA_RULES),
  ]);
}

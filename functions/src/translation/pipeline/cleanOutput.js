const ENTITY = /&(?:amp|lt|gt|quot|apos|nbsp|#39|#x27);/g;
const ENTITY_CHARACTERS = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&#39;': "'",
  '&#x27;': "'",
  '&nbsp;': '\u00A0',
};

// Each `addition` is removed unless the source has the `sourceMark` that could account for it.
const ADDITIONS = [
  {
    sourceMark: /[:：]/,
    addition:
      /^(?:(?:sure|certainly|of course)[,!.]\s*)?(?:here(?:['’]s| is) [^:\n]{0,40}(?:translation|version|text)[^:\n]{0,30}|(?:\w+ )?translation):\s*/i,
    replacement: '',
  },
  {
    sourceMark: /[(（:：]/,
    addition: /(?:\n\s*\(?| \()(?:translator['’]s )?note:[^]*$/i,
    replacement: '',
  },
  {
    sourceMark: /```/,
    addition: /^```(?:\w*\n)?([^]*)```$/,
    replacement: '$1',
  },
  {
    sourceMark: /["“”„«»「」『』]|^['‘]/,
    addition: /^["“„«「]([^"“”„«»「」]*)["”“»」]$/,
    replacement: '$1',
  },
];

export function decodeEntities(text) {
  return text.replace(ENTITY, entity => ENTITY_CHARACTERS[entity]);
}

/** Removes what an engine added around its output: a preamble, note, fence, quotes or entities. */
export function cleanOutput(output, sourceText) {
  const hasSourceEntities = sourceText.search(ENTITY) !== -1;
  let text = (hasSourceEntities ? output : decodeEntities(output)).trim();
  for (const { sourceMark, addition, replacement } of ADDITIONS) {
    if (!sourceMark.test(sourceText)) {
      text = text.replace(addition, replacement).trim();
    }
  }
  return text;
}

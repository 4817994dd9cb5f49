import {
  maskProtectedSpans,
  restoreProtectedSpans,
} from '../pipeline/protectedSpans.js';

// Each library loads on first use. A language is listed only where its romanization is dependable.
const ROMANIZERS = {
  ja: {
    // A counter's reading depends on the number before it: 5時 is "5-ji", not "5 toki".
    scriptRun: /((?:\d{0,12}[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー])+)/u,
    isUnspaced: true,
    load: async () => (await import('./romanizeJapanese.js')).romanizeJapanese,
  },
  'zh-Hans': {
    scriptRun: /(\p{sc=Han}+)/u,
    isUnspaced: true,
    load: async () => (await import('pinyin-pro')).pinyin,
  },
  ko: {
    scriptRun: /(\p{sc=Hang}+)/u,
    load: async () => (await import('koroman')).romanize,
  },
  ru: {
    scriptRun: /(\p{sc=Cyrl}+)/u,
    async load() {
      const { translate, WIKIPEDIA } = await import('iuliia');
      return text => translate(text, WIKIPEDIA);
    },
  },
};

const LATIN_PUNCTUATION = {
  '。': '. ',
  '、': ', ',
  '，': ', ',
  '！': '! ',
  '？': '? ',
  '：': ': ',
  '；': '; ',
  '・': ' ',
  '「': ' “',
  '」': '” ',
  '（': ' (',
  '）': ') ',
};

function applyLatinSpacing(text) {
  return text
    .replace(/[。、，！？：；・「」（）]/g, mark => LATIN_PUNCTUATION[mark])
    .replace(/[ \u3000]+/g, ' ')
    .replace(/ (?=[.,!?:;”)]|$)|(?<=^|[“(]) /gm, '');
}

function capitalizeSentences(text) {
  return text.replace(/(?<=^|[.!?] )\p{Ll}/gmu, letter => letter.toUpperCase());
}

/** Returns `text` in Latin letters, or null where no dependable romanization exists. */
export async function romanizeText(text, languageCode) {
  const romanizer = ROMANIZERS[languageCode];
  if (!romanizer?.scriptRun.test(text)) {
    return null;
  }
  const { scriptRun, isUnspaced, load } = romanizer;
  const romanizeRun = await load();
  const masked = maskProtectedSpans(text);
  // split() puts the captured runs of the script at the odd indexes.
  const pieces = await Promise.all(
    masked.text
      .split(scriptRun)
      .map((piece, index) => (index % 2 === 1 ? romanizeRun(piece) : piece)),
  );
  if (pieces.includes(null)) {
    return null;
  }
  const romanization = isUnspaced
    ? applyLatinSpacing(pieces.join(' '))
    : pieces.join('');
  return restoreProtectedSpans(capitalizeSentences(romanization), masked.spans);
}

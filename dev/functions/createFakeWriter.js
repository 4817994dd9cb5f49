import {
  joinSentences,
  splitSentences,
} from '../../functions/src/translation/pipeline/sentences.js';
import { findPhrase, getLookupKey, markAsSample } from './phrasebook.js';

const REPORT_REQUEST = 'Can you send the report by Friday?';

// English phrasebook sentences; the phrasebook gives their form in the text's language.
const REWRITES = {
  [`${REPORT_REQUEST} Thanks!`]: {
    polish: 'Could you please send the report by Friday? Thank you.',
    formal: 'Could you please send the report by Friday? Thank you in advance.',
    friendly: `Hi! ${REPORT_REQUEST} Thank you so much!`,
    concise: 'Please send the report by Friday.',
    confident: 'I need the report by Friday. Thank you.',
    apologetic: `Sorry to bother you. ${REPORT_REQUEST} Thanks!`,
  },
  'Where is the station?': {
    polish: 'Excuse me. Where is the station?',
    formal: 'Could you please tell me where the station is?',
    friendly: 'Hello! Where is the station? Thanks!',
    apologetic: 'Sorry to bother you. Where is the station?',
  },
  'Send me the deck.': {
    polish: 'Could you please send me the deck?',
    formal: 'Could you please send me the deck? Thank you in advance.',
    friendly: 'Hi! Send me the deck. Thanks!',
    apologetic: 'Sorry to bother you. Could you please send me the deck?',
  },
};

const REPLIES = {
  'Shall we have dinner on Friday?': [
    'Sure! What time shall we meet?',
    'I can’t on Friday. How about Saturday?',
    'Let me check and I’ll let you know.',
  ],
  [`${REPORT_REQUEST} Thanks!`]: [
    'Sure! No problem.',
    'I can’t on Friday. How about Saturday?',
    'Let me check and I’ll let you know.',
  ],
};

const SAMPLE_REPLIES = [
  'Sounds good!',
  'Thank you very much.',
  'Let me check and I’ll let you know.',
];

/** Sentences that the phrasebook lacks stay as they are. */
function convertText(text, sourceLang, targetLang) {
  const sentences = splitSentences(text).map(sentence => {
    const phrase = findPhrase(sentence, sourceLang)?.[targetLang];
    if (!phrase || sourceLang === targetLang) {
      return sentence;
    }
    const fullStop = targetLang === 'ja' ? '。' : '.';
    return /\p{P}$/u.test(phrase) ? phrase : phrase + fullStop;
  });
  return joinSentences(sentences, targetLang);
}

function findSample(samples, { text, languageCode }) {
  const key = getLookupKey(convertText(text, languageCode, 'en'));
  return Object.entries(samples).find(
    ([englishText]) => getLookupKey(englishText) === key,
  )?.[1];
}

function suggestReplies(request) {
  const { languageCode } = request;
  const localize = reply => convertText(reply, 'en', languageCode);
  const replies = findSample(REPLIES, request);
  if (replies) {
    return replies.map(localize);
  }
  // In a language that the phrasebook lacks, a reply can only quote the message.
  const hasLanguage = Boolean(findPhrase('Yes', 'en')[languageCode]);
  return SAMPLE_REPLIES.map((reply, index) =>
    markAsSample(
      `reply ${index + 1}`,
      hasLanguage ? localize(reply) : request.text,
    ),
  );
}

function rewriteText(request) {
  const { mode, tone, text, languageCode, protectedTerms } = request;
  const style = tone ?? mode;
  const rewrite = findSample(REWRITES, request)?.[style];
  return rewrite && protectedTerms.length === 0
    ? convertText(rewrite, 'en', languageCode)
    : markAsSample(style, text);
}

/** Rewrites and answers a few sentences, and returns anything else marked as sample output. */
export function createFakeWriter() {
  return {
    write: async request =>
      request.mode === 'reply'
        ? suggestReplies(request)
        : [rewriteText(request)],
  };
}

// The n-gram detector is unreliable on a few short words, which are usually frequent ones.
// The lists are model-written.
const WORDS_BY_LANGUAGE = {
  de: 'der die das den dem ein eine einen und oder ist sind bin hat habe haben ich du sie wir mir mich dich mein dein nicht kein mit von zu zum zur für auf im wo was wie wann wer kann gut sehr auch hier bis noch',
  en: 'the an and or is are was be have has do does it you your we they he she my this that not to of for with at on from what where when how who can will good very here now up all',
  es: 'el la los las un una y es son está estoy hay tengo tiene yo tu tú te se su mi lo no sin con del al para por que qué cómo dónde cuándo cuánto muy más bien aquí hoy este esta esto ya',
  fr: 'le la les un une des du et ou est sont suis ai je tu il elle nous vous mon ma ton votre ce pas ne avec pour sur dans au à que qui où quel comment très plus bien ici ça',
  it: 'il lo la gli le un una è sono sei ho hai io ti mi ci si mio tuo non con per di del della che chi come dove quando quanto molto più bene qui oggi questo anche',
  pt: 'os um uma é são está estou tem tenho eu você ele ela meu minha seu não sem com do da dos em na para por que como onde quando quanto muito mais bem aqui hoje isso',
};

const wordSetsByLanguage = new Map(
  Object.entries(WORDS_BY_LANGUAGE).map(([code, words]) => [
    code,
    new Set(words.split(' ')),
  ]),
);

/** The listed languages are also those that an unidentifiable text is most often in. */
export function isWidespreadLanguage(languageCode) {
  return wordSetsByLanguage.has(languageCode);
}

/** Returns the fraction of the lower-case `words` that are frequent in `languageCode`. */
export function getFrequentWordRatio(words, languageCode) {
  const wordSet = wordSetsByLanguage.get(languageCode);
  return words.filter(word => wordSet?.has(word)).length / words.length;
}

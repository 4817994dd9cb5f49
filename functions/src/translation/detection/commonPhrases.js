// The n-gram detector is unreliable on one or two words, and these are the ones most often typed.
const PHRASES_BY_LANGUAGE = {
  cs: 'ahoj, děkuji, dobrý den, prosím',
  de: 'hallo, danke, bitte, tschüss, nein, entschuldigung, ausgang, eingang',
  en: 'hello, hi, hey, thanks, please, yes, sorry, excuse me, bye, goodbye, help, exit',
  es: 'hola, gracias, adiós, adios, sí, perdón, disculpe, ayuda, salida, vale',
  fi: 'kiitos, moi, anteeksi, kyllä',
  fr: 'bonjour, bonsoir, salut, merci, oui, au revoir, sortie, désolé',
  hu: 'szia, köszönöm, igen',
  id: 'halo, terima kasih, maaf, tolong',
  it: 'ciao, grazie, prego, buongiorno, arrivederci, scusa, uscita',
  nl: 'hoi, bedankt, alsjeblieft, doei, uitgang',
  pl: 'cześć, dziękuję, proszę, przepraszam',
  pt: 'olá, oi, obrigado, obrigada, tchau, não, saída',
  ro: 'bună, mulțumesc',
  ru: 'привет, спасибо, пожалуйста, нет, пока, выход',
  sv: 'hej, tack, hej då, förlåt',
  tr: 'merhaba, teşekkürler, lütfen, evet, hayır',
  uk: 'привіт, дякую, будь ласка, ні',
  vi: 'xin chào, chào, chào bạn, cảm ơn, xin lỗi, vâng, tạm biệt',
};

const languagesByPhrase = new Map(
  Object.entries(PHRASES_BY_LANGUAGE).flatMap(([code, phrases]) =>
    phrases.split(', ').map(phrase => [phrase, code]),
  ),
);

/** Returns the language of the lower-case `words` if they are one common phrase, else undefined. */
export function findPhraseLanguage(words) {
  return languagesByPhrase.get(words.join(' '));
}

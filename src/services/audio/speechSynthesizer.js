import Tts from 'react-native-tts';

/** The library's rate is 0.5 at normal speed, and about 0.75 at double speed. */
function toLibraryRate(rate) {
  return rate < 1 ? rate / 2 : (rate + 1) / 4;
}

async function speakUtterance(text, signal) {
  const subscriptions = [];
  try {
    await new Promise((resolve, reject) => {
      const stop = () => resolve(Tts.stop());
      subscriptions.push(
        { remove: () => signal.removeEventListener('abort', stop) },
        Tts.addListener('tts-finish', resolve),
        Tts.addListener('tts-error', () =>
          reject(new Error('speech synthesis failed')),
        ),
        // A tts-cancel before tts-start belongs to the previous utterance.
        Tts.addListener('tts-start', () =>
          subscriptions.push(Tts.addListener('tts-cancel', resolve)),
        ),
      );
      signal.addEventListener('abort', stop);
      Tts.speak(text).catch(reject);
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

/** The phone's own voices. */
export const speechSynthesizer = {
  /** Resolves to `[{id, name, locale}]`, best first: the installed voices that work offline. */
  async listVoices() {
    try {
      await Tts.getInitStatus();
    } catch {
      return [];
    }
    return (await Tts.voices())
      .filter(voice => !voice.notInstalled && !voice.networkConnectionRequired)
      .sort((first, second) => second.quality - first.quality)
      .map(({ id, name, language }) => ({ id, name, locale: language }));
  },

  /** Speaks with `voiceId`, or else the phone's default for `locale`, until the end or an abort. */
  async speak(text, { locale, voiceId, rate, signal }) {
    await Promise.all([
      voiceId ? Tts.setDefaultVoice(voiceId) : Tts.setDefaultLanguage(locale),
      Tts.setDefaultRate(toLibraryRate(rate)),
      Tts.setIgnoreSilentSwitch('ignore'),
    ]);
    if (!signal.aborted) {
      await speakUtterance(text, signal);
    }
  },
};

import { getLanguage } from '@tolka/common';

const WORD_INTERVAL_MS = 220;
const FIRST_WORD_DELAY_MS = 400;
const SPOKEN_CHARACTER_MS = 60;

/** What the preview's microphone can hear. The dev translator knows each sentence. */
export const SAMPLE_SENTENCES = [
  {
    en: 'Hi, how are you?',
    es: 'Hola, ¿cómo estás?',
    ja: 'こんにちは、お元気ですか？',
  },
  {
    en: 'Is there a pharmacy nearby?',
    es: '¿Hay una farmacia cerca?',
    ja: '近くに薬局はありますか？',
  },
  {
    en: 'Yes, there’s one next to the market.',
    es: 'Sí, hay una al lado del mercado.',
    ja: 'はい、市場の隣にあります。',
  },
  {
    en: 'Could you tell me which platform the train to Kyoto leaves from?',
    es: '¿Podría decirme de qué andén sale el tren a Kioto?',
    ja: '京都行きの電車は何番線から出ますか？',
  },
];

function getScriptedText(script, locale) {
  const languageCode = Object.keys(script).find(
    code => getLanguage(code).locale === locale,
  );
  return script[languageCode] ?? script.en;
}

/** Makes the fake recognizer hear `script` (language code → text) word by word, unless it is null. */
function createScriptedRecognizer(recognizer, script) {
  const { recognize } = recognizer;
  return Object.assign(recognizer, {
    script,
    recognize(options) {
      const segment = recognize(options);
      const text = recognizer.script
        ? getScriptedText(recognizer.script, options.locale)
        : '';
      const words = text.match(/\S+\s*/g) ?? [];
      const timers = words.map((_word, index) =>
        setTimeout(
          () => {
            recognizer.hear(words.slice(0, index + 1).join(''));
            recognizer.setLevel(0.3 + 0.7 * Math.random());
          },
          FIRST_WORD_DELAY_MS + index * WORD_INTERVAL_MS,
        ),
      );
      segment.result.then(() => timers.forEach(clearTimeout));
      return segment;
    },
  });
}

/** Plays the server's audio in the browser. */
function createBrowserPlayer(player) {
  return {
    ...player,
    async play(audio, options) {
      const element = new Audio(
        `data:${audio.mimeType};base64,${audio.audioBase64}`,
      );
      element.playbackRate = options.rate;
      element.onended = player.finish;
      // A browser without an audio device rejects play().
      element.play().catch(() => {
        if (!options.signal.aborted) {
          player.finish();
        }
      });
      await player.play(audio, options);
      element.pause();
    },
  };
}

/** The phone's voice is silent here, and takes about as long as speaking would. */
function createTimedSynthesizer(synthesizer) {
  return {
    ...synthesizer,
    async speak(text, options) {
      const timer = setTimeout(
        synthesizer.finish,
        (text.length * SPOKEN_CHARACTER_MS) / options.rate,
      );
      await synthesizer.speak(text, options);
      clearTimeout(timer);
    },
  };
}

/** With `isSpeechManual`, nothing is heard and no playback ends until a test says so. */
export function createPreviewVoiceServices(services, { isSpeechManual }) {
  if (isSpeechManual) {
    return {};
  }
  return {
    audioPlayer: createBrowserPlayer(services.audioPlayer),
    audioRecorder: {
      ...services.audioRecorder,
      record(options) {
        options.onLevel(services.speechRecognizer.script ? 0.7 : 0);
        return services.audioRecorder.record(options);
      },
    },
    speechRecognizer: createScriptedRecognizer(
      services.speechRecognizer,
      SAMPLE_SENTENCES[0],
    ),
    speechSynthesizer: createTimedSynthesizer(services.speechSynthesizer),
  };
}

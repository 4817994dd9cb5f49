const PHONE_VOICES = [
  { id: 'phone-en-us', name: 'English (US)', locale: 'en-US' },
  { id: 'phone-es-es', name: 'Español (España)', locale: 'es-ES' },
  { id: 'phone-es-mx', name: 'Español (México)', locale: 'es-MX' },
  { id: 'phone-ja-jp', name: '日本語', locale: 'ja-JP' },
  { id: 'phone-vi-vn', name: 'Tiếng Việt', locale: 'vi-VN' },
];

/** Returns `{played, isPlaying, finish, output}`. Each output lasts until `finish()` or its abort. */
function createFakeOutput() {
  let finishCurrent = null;
  const played = [];
  return {
    played,
    isPlaying: () => finishCurrent !== null,
    finish: () => finishCurrent?.(),
    output(entry, signal) {
      played.push(entry);
      return new Promise(resolve => {
        function finish() {
          signal.removeEventListener('abort', finish);
          finishCurrent = null;
          resolve();
        }
        finishCurrent = finish;
        signal.addEventListener('abort', finish);
      });
    },
  };
}

/** `hear(text)` delivers a partial result; `endSegment(failure)` ends as a pause or an error does. */
function createFakeRecognizer(unsupportedLocales) {
  let segment = null;
  const recognizer = {
    unsupportedLocales,
    getLocale: () => segment?.locale ?? null,
    hear(text) {
      segment.text = text;
      segment.onPartialText(text);
    },
    setLevel: level => segment?.onLevel(level),
    endSegment(failure) {
      segment?.resolve({ text: segment.text, failure });
      segment = null;
    },
    recognize(options) {
      const result = new Promise(resolve => {
        segment = { ...options, resolve, text: '' };
      });
      if (recognizer.unsupportedLocales.includes(options.locale)) {
        recognizer.endSegment('RECOGNITION_UNSUPPORTED');
      }
      const stop = () => recognizer.endSegment();
      return { result, stop, cancel: stop };
    },
  };
  return recognizer;
}

function createFakeRecorder() {
  let reportLevel = null;
  return {
    isRecording: () => reportLevel !== null,
    setLevel: level => reportLevel?.(level),
    record({ onLevel }) {
      reportLevel = onLevel;
      let stop;
      const result = new Promise(resolve => {
        stop = () => {
          reportLevel = null;
          resolve({
            recording: {
              audioBase64: btoa('sample recording'),
              mimeType: 'audio/mp4',
            },
          });
        };
      });
      return { result, stop, cancel: stop };
    },
  };
}

export function createFakeVoiceServices({
  phoneVoices = PHONE_VOICES,
  unrecognizedLocales = [],
}) {
  const playerOutput = createFakeOutput();
  const synthesizerOutput = createFakeOutput();
  return {
    audioPlayer: {
      ...playerOutput,
      play: (audio, { rate, signal }) =>
        playerOutput.output({ ...audio, rate }, signal),
    },
    audioRecorder: createFakeRecorder(),
    speechRecognizer: createFakeRecognizer(unrecognizedLocales),
    speechSynthesizer: {
      ...synthesizerOutput,
      listVoices: async () => phoneVoices,
      speak: (text, { signal, ...options }) =>
        synthesizerOutput.output({ text, ...options }, signal),
    },
  };
}

import Voice from '@react-native-voice/voice';

// After this long without a final result, the last partial result is used.
const FINAL_RESULT_TIMEOUT_MS = 1200;
const MAX_VOLUME = 10;

// Numbers up to 13 are Android's SpeechRecognizer.ERROR_*; the larger ones and the names are iOS's.
const SILENCE_CODES = ['6', '7', '203', '1110'];
const FAILURES_BY_CODE = {
  1: 'RECOGNITION_OFFLINE',
  2: 'RECOGNITION_OFFLINE',
  3: 'INTERRUPTED',
  12: 'RECOGNITION_UNSUPPORTED',
  13: 'RECOGNITION_UNSUPPORTED',
  audio: 'INTERRUPTED',
  unsupported_locale: 'RECOGNITION_UNSUPPORTED',
};

function getFailure({ code, message }) {
  // iOS reports the recognizer's own errors as "NUMBER/description".
  const errorCode = code === 'recognition_fail' ? message.split('/')[0] : code;
  return SILENCE_CODES.includes(errorCode)
    ? undefined
    : (FAILURES_BY_CODE[errorCode] ?? 'RECOGNITION_FAILED');
}

function recognizeSegment(platform, { locale, onPartialText, onLevel }) {
  let text = '';
  let hasEnded = false;
  let finalResultTimer;
  let resolveResult;
  const result = new Promise(resolve => {
    resolveResult = resolve;
  });

  async function endRecognition(failure) {
    if (!hasEnded) {
      hasEnded = true;
      clearTimeout(finalResultTimer);
      // destroy() also removes the listeners, which start() would otherwise not replace.
      await Promise.allSettled([Voice.destroy()]);
      resolveResult({ text, failure });
    }
  }

  function updateText({ value }) {
    if (!hasEnded && value?.[0]) {
      text = value[0];
      onPartialText(text);
    }
  }

  async function startRecognition() {
    if (!(await Voice.isAvailable())) {
      await endRecognition('RECOGNITION_UNSUPPORTED');
    } else if (!hasEnded) {
      await Voice.start(locale, { REQUEST_PERMISSIONS_AUTO: false });
    }
  }

  // Android sends the end of speech and then one final result; iOS sends results and then the end.
  const isAndroid = platform === 'android';
  Voice.onSpeechPartialResults = updateText;
  Voice.onSpeechResults = event => {
    updateText(event);
    if (isAndroid) {
      endRecognition();
    }
  };
  Voice.onSpeechEnd = () => {
    if (!isAndroid) {
      endRecognition();
    }
  };
  Voice.onSpeechError = ({ error }) => endRecognition(getFailure(error));
  Voice.onSpeechVolumeChanged = ({ value }) => onLevel(value / MAX_VOLUME);
  startRecognition().catch(() => endRecognition('RECOGNITION_FAILED'));

  return {
    result,
    stop() {
      if (!hasEnded) {
        finalResultTimer ??= setTimeout(
          () => endRecognition(),
          FINAL_RESULT_TIMEOUT_MS,
        );
        Voice.stop().catch(() => endRecognition());
      }
    },
    cancel: () => endRecognition(),
  };
}

export function createSpeechRecognizer(platform) {
  return {
    /**
     * Recognizes one segment of speech, which the phone may end at a pause. Returns
     * `{result, stop, cancel}`; `result` resolves to `{text, failure}` and never rejects.
     */
    recognize: options => recognizeSegment(platform, options),
  };
}

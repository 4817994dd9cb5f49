import { getLanguage } from '@tolka/common';

export const SpeechProblem = Object.freeze({
  NOTHING_HEARD: 'NOTHING_HEARD',
  INTERRUPTED: 'INTERRUPTED',
  RECOGNITION_OFFLINE: 'RECOGNITION_OFFLINE',
  RECOGNITION_UNSUPPORTED: 'RECOGNITION_UNSUPPORTED',
  RECOGNITION_FAILED: 'RECOGNITION_FAILED',
});

// Transcription models invent a phrase for silence, so a quieter recording is not sent.
const MIN_SPEECH_LEVEL = 0.25;
const UNSPACED_SCRIPTS = ['Jpan', 'Hans', 'Hant'];

/**
 * Listens until `stop()` or `cancel()`, across the pauses at which the phone ends recognition.
 * If recognition fails before the first word and `canTranscribe`, it records audio instead.
 * `result` resolves to `{text, recording, failure}`. `onChange` receives `{text}`
 * or `{isRecording}`, and `onLevel` a number from 0 to 1.
 */
export function startDictation(
  { speechRecognizer, audioRecorder },
  { languageCode, canTranscribe, onChange, onLevel },
) {
  const { locale, script } = getLanguage(languageCode);
  const separator = UNSPACED_SCRIPTS.includes(script) ? '' : ' ';
  let input;
  let isStopped = false;
  let peakLevel = 0;

  function handleLevel(level) {
    peakLevel = Math.max(peakLevel, level);
    onLevel(Math.min(Math.max(level, 0), 1));
  }

  async function recognizeSegments() {
    let settledText = '';
    let segment;
    do {
      input = speechRecognizer.recognize({
        locale,
        onPartialText: partialText =>
          onChange({ text: settledText + partialText }),
        onLevel: handleLevel,
      });
      segment = await input.result;
      if (segment.text.trim()) {
        settledText += segment.text.trim() + separator;
        onChange({ text: settledText });
      }
    } while (!isStopped && !segment.failure);
    return { text: settledText.trim(), failure: segment.failure };
  }

  async function recordAudio() {
    onChange({ isRecording: true });
    peakLevel = 0;
    input = audioRecorder.record({ onLevel: handleLevel });
    const { recording, failure } = await input.result;
    return peakLevel >= MIN_SPEECH_LEVEL ? { recording, failure } : { failure };
  }

  async function captureSpeech() {
    const { text, failure } = await recognizeSegments();
    const isRecognizerUnusable =
      !text && failure && failure !== SpeechProblem.INTERRUPTED;
    return isRecognizerUnusable && canTranscribe && !isStopped
      ? recordAudio()
      : { text, failure };
  }

  return {
    result: captureSpeech(),
    stop() {
      isStopped = true;
      input.stop();
    },
    cancel() {
      isStopped = true;
      input.cancel();
    },
  };
}

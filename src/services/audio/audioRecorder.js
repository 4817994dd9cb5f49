import { FileSystem } from 'react-native-file-access';
import { createSound } from 'react-native-nitro-sound';

// Mono AAC in an MPEG-4 container: 60 s take about 240 KB.
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 32_000,
};
const METERING_INTERVAL_SECONDS = 0.1;
const SILENCE_DBFS = -60;
const LOUD_SPEECH_DBFS = -10;

async function recordFile(filePath, stopRequest, onLevel) {
  const recorder = createSound();
  recorder.setSubscriptionDuration(METERING_INTERVAL_SECONDS);
  recorder.addRecordBackListener(({ currentMetering }) =>
    onLevel(
      (currentMetering - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS),
    ),
  );
  try {
    await recorder.startRecorder(filePath, AUDIO_SETTINGS, true);
    await stopRequest;
    await recorder.stopRecorder();
  } finally {
    recorder.removeRecordBackListener();
  }
  return {
    audioBase64: await FileSystem.readFile(filePath, 'base64'),
    mimeType: 'audio/mp4',
  };
}

export function createAudioRecorder(withAudioFile) {
  return {
    /** Returns `{result, stop, cancel}`; `result` resolves to `{recording}` or `{failure}`. */
    record({ onLevel }) {
      let stop;
      const stopRequest = new Promise(resolve => {
        stop = resolve;
      });
      const result = withAudioFile('m4a', filePath =>
        recordFile(filePath, stopRequest, onLevel),
      ).then(
        recording => ({ recording }),
        () => ({ failure: 'RECOGNITION_FAILED' }),
      );
      return { result, stop, cancel: stop };
    },
  };
}

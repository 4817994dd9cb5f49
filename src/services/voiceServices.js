import { Platform } from 'react-native';

import { createAudioPlayer } from './audio/audioPlayer';
import { createAudioRecorder } from './audio/audioRecorder';
import { createSpeechRecognizer } from './audio/speechRecognizer';
import { speechSynthesizer } from './audio/speechSynthesizer';
import { createTemporaryAudioFiles } from './audio/temporaryAudioFiles';

export function createVoiceServices() {
  const withAudioFile = createTemporaryAudioFiles();
  return {
    audioPlayer: createAudioPlayer(withAudioFile),
    audioRecorder: createAudioRecorder(withAudioFile),
    speechRecognizer: createSpeechRecognizer(Platform.OS),
    speechSynthesizer,
  };
}

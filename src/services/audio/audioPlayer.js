import { FileSystem } from 'react-native-file-access';
import Sound from 'react-native-sound';

const EXTENSIONS = { 'audio/mpeg': 'mp3', 'audio/wav': 'wav' };

function loadSound(filePath) {
  return new Promise((resolve, reject) => {
    const sound = new Sound(filePath, '', error =>
      error
        ? reject(new Error('the audio file could not be loaded'))
        : resolve(sound),
    );
  });
}

function playSound(sound, { rate, signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => {
      sound.stop();
      resolve();
    });
    // Recording changes the iOS audio session; Playback uses the speaker and ignores the silent switch.
    Sound.setCategory('Playback');
    sound.play(isSuccess =>
      isSuccess ? resolve() : reject(new Error('playback failed')),
    );
    // Set earlier, the speed would start Android's player, and play() would never call back.
    sound.setSpeed(rate);
  });
}

export function createAudioPlayer(withAudioFile) {
  return {
    /** Resolves when the audio ends or `signal` aborts. */
    play: ({ audioBase64, mimeType }, { rate, signal }) =>
      withAudioFile(EXTENSIONS[mimeType], async filePath => {
        await FileSystem.writeFile(filePath, audioBase64, 'base64');
        const sound = await loadSound(filePath);
        try {
          if (!signal.aborted) {
            await playSound(sound, { rate, signal });
          }
        } finally {
          sound.release();
        }
      }),
  };
}

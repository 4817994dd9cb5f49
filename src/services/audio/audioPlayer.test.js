import Sound from 'react-native-sound';

import { flushPromises } from '../../../dev/testing/flushPromises';
import { createAudioPlayer } from './audioPlayer';

jest.mock('react-native-file-access', () => ({
  FileSystem: { writeFile: async () => {} },
}));
jest.mock('react-native-sound', () => jest.fn());

/** Starts playback on a Sound that loads with `loadError`, and records the library calls in order. */
async function startPlayback(loadError = null) {
  const calls = [];
  const playback = { calls, controller: new AbortController() };
  Sound.setCategory = category => calls.push(`category ${category}`);
  Sound.mockImplementation((_filePath, _basePath, onLoad) => {
    queueMicrotask(() => onLoad(loadError));
    return {
      play(onEnd) {
        calls.push('play');
        playback.end = onEnd;
      },
      setSpeed: rate => calls.push(`speed ${rate}`),
      stop: () => calls.push('stop'),
      release: () => calls.push('release'),
    };
  });
  const player = createAudioPlayer((extension, task) =>
    task(`/audio.${extension}`),
  );
  playback.result = Promise.allSettled([
    player.play(
      { audioBase64: 'AAAA', mimeType: 'audio/mpeg' },
      { rate: 1.5, signal: playback.controller.signal },
    ),
  ]);
  await flushPromises();
  return playback;
}

test('selects the Playback category, sets the speed only after starting, and releases the sound', async () => {
  const { calls, end, result } = await startPlayback();

  end(true);
  await result;

  expect(calls).toEqual(['category Playback', 'play', 'speed 1.5', 'release']);
});

test('stops synchronously on an abort', async () => {
  const { calls, controller } = await startPlayback();

  controller.abort();

  expect(calls.at(-1)).toBe('stop');
});

test('rejects audio that cannot be loaded', async () => {
  const { result } = await startPlayback({ code: -1 });

  expect(await result).toMatchObject([{ status: 'rejected' }]);
});

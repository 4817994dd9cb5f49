import { screen } from '@testing-library/react-native';
import { LANGUAGE_CODES } from '@tolka/common';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { SPEECH_HANDLERS } from '../../../dev/testing/voiceActions';
import {
  getHoldToSpeakCaption,
  getVoiceSample,
} from '../../i18n/spokenPhrases';

const WITH_THAI = { storedSlices: { preferences: { frequentLang: 'th' } } };

function renderRoute(name, options) {
  return renderApp({ route: [name], handlers: SPEECH_HANDLERS, ...options });
}

test('choosing a voice plays the sample with it', async () => {
  const { services } = await renderRoute('ReadAloudVoice');

  await pressControl('radio', 'Low');

  expect(services.api.getRequests('speak')).toMatchObject([
    { text: getVoiceSample('es'), voiceId: 'server-low' },
  ]);
});

test('choosing a speed plays the sample at that rate', async () => {
  const { services } = await renderRoute('ReadAloudSpeed');

  await pressControl('radio', /0\.75×/);

  expect(services.audioPlayer.played).toMatchObject([{ rate: 0.75 }]);
});

test('the speak button becomes a stop button', async () => {
  const { services } = await renderRoute('ReadAloudSpeed');
  await pressButton('Read aloud');

  await pressButton('Stop reading');

  expect(services.audioPlayer.isPlaying()).toBe(false);
});

test('leaving the screen stops playback', async () => {
  const { services } = await renderRoute('ReadAloudSpeed');
  await pressButton('Read aloud');

  await pressButton('Back');

  expect(services.audioPlayer.isPlaying()).toBe(false);
});

test('the voice list says when a language has no voice', async () => {
  await renderRoute('ReadAloudVoice', WITH_THAI);

  expect(
    await screen.findByText('No voice for this language'),
  ).toBeOnTheScreen();
});

test('the speak button names a language that has no voice', async () => {
  await renderRoute('ReadAloudSpeed', WITH_THAI);

  await pressButton('Read aloud');

  expect(
    await screen.findByText(/There’s no voice for Thai\./),
  ).toBeOnTheScreen();
});

test('every language has a sample and a microphone caption', () => {
  expect(
    LANGUAGE_CODES.filter(
      code => !getVoiceSample(code) || !getHoldToSpeakCaption(code),
    ),
  ).toEqual([]);
});

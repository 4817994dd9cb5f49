import { expect, test } from 'vitest';

import { openPhone } from '../support/openPhone.mjs';
import { withLanguages } from '../support/sampleRecords.mjs';
import {
  hearSpeech,
  holdMicrophone,
  saySentence,
  waitForPlayback,
} from '../support/voiceActions.mjs';

async function openTab(name, options) {
  const phone = await openPhone({ isSpeechManual: true, ...options });
  await phone.page.waitForFunction(
    () => window.tolka.store.getState().session.capabilities.voices.length > 0,
  );
  await phone.tapTab(name);
  return phone;
}

test('acceptance check 9: Polish with the formal tone gives a rewrite with Replace and Copy', async () => {
  const phone = await openPhone(withLanguages('en', 'es'));
  await phone.page
    .getByLabel('Text to translate')
    .fill('Where is the station?');

  await phone.tapButton('Polish');
  await phone.tapTab('Tone');
  await phone.page.getByRole('radio', { name: 'Formal' }).click();

  await phone.findText('¿Podría decirme dónde está la estación, por favor?');
  await phone.findText('1/5 today');
  const sheet = phone.page.locator('[aria-modal=true]');
  await sheet.getByRole('button', { name: 'Copy' }).waitFor();
  await sheet.getByRole('button', { name: 'Replace' }).waitFor();
});

test('acceptance check 10: speaker B’s Spanish appears as an English bubble and is read aloud', async () => {
  const phone = await openTab('Conversation');

  await saySentence(phone, 'Español', 'Hola, ¿cómo estás?');

  await phone.findText('Hi, how are you?');
  await waitForPlayback(phone);
  await phone.findText('1/20 today');
  expect(await phone.getRequests('speak')).toMatchObject([
    { text: 'Hi, how are you?', languageCode: 'en' },
  ]);
});

test('dragging away from the microphone cancels', async () => {
  const phone = await openTab('Voice');
  await holdMicrophone(phone, 'English');
  await hearSpeech(phone, 'I need a taxi.');

  await phone.page.mouse.move(10, 300, { steps: 3 });
  await phone.findText('Release to cancel');
  await phone.page.mouse.up();

  await phone.findText('Say it, and hear it translated');
  expect(await phone.getRequests('translate')).toEqual([]);
});

test('speech that the server transcribes counts as one translation', async () => {
  const phone = await openTab('Voice', { unrecognizedLocales: ['en-US'] });
  await phone.setUsage({ translationsUsed: 19 });

  await holdMicrophone(phone, 'English');
  await phone.page.evaluate(() => {
    window.tolka.services.audioRecorder.setLevel(0.8);
    window.tolka.services.clock.now = () => Date.now() + 2000;
  });
  await phone.page.mouse.up();

  await phone.findText('Hola, ¿cómo estás?');
  await phone.findText('20/20 today');
});

test('the preview’s microphone says its sample sentence', async () => {
  const phone = await openTab('Voice', { isSpeechManual: false });

  await holdMicrophone(phone, 'English');
  await phone.findText('Hi, how are you?');
  await phone.page.mouse.up();

  await phone.findText('Hola, ¿cómo estás?');
  await phone.page.waitForFunction(
    () => window.tolka.services.audioPlayer.played.length === 1,
  );
});

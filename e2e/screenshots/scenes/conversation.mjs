import {
  hearSpeech,
  holdMicrophone,
  saySentence,
  waitForPlayback,
} from '../../support/voiceActions.mjs';

const TURNS = [
  ['Español', 'Hola, ¿cómo estás?'],
  ['English', 'Fine, thanks. Is there a pharmacy nearby?'],
  ['Español', 'Sí, hay una al lado del mercado.'],
];

function defineScene(act, options) {
  return {
    options: { isSpeechManual: true, ...options },
    async prepare(phone) {
      await phone.setUsage({ translationsUsed: 9 });
      await phone.tapTab('Conversation');
      await act?.(phone);
    },
  };
}

async function converse(phone) {
  for (const [nativeName, text] of TURNS) {
    await saySentence(phone, nativeName, text);
    await waitForPlayback(phone);
  }
}

function defineOngoingScene(act) {
  return defineScene(async phone => {
    await converse(phone);
    await act(phone);
  });
}

async function startAnswering(phone) {
  await holdMicrophone(phone, 'English');
  await hearSpeech(phone, 'Thank you so');
}

export const scenes = {
  empty: defineScene(),
  turns: defineScene(converse),
  listening: defineOngoingScene(startAnswering),
  'failed-and-pending': defineOngoingScene(async phone => {
    await phone.setFault('translate', 'TIMEOUT');
    await saySentence(phone, 'English', 'Thank you so much!');
    await phone.getButton('Retry').waitFor();
    await phone.setFault('translate', 'STALL');
    await saySentence(phone, 'Español', 'De nada.');
  }),
  'face-to-face': defineScene(async phone => {
    await phone.tapButton('Face to face');
    await converse(phone);
  }),
  'face-to-face-listening': defineOngoingScene(async phone => {
    await phone.tapButton('Face to face');
    await startAnswering(phone);
  }),
  typing: defineScene(async phone => {
    await phone.tapButton('Type in English');
    await phone.page.locator('textarea:focus').fill('Where is the station?');
  }),
  saved: defineOngoingScene(async phone => {
    await phone.tapButton('End and save');
    await phone.navigate('History');
    await (await phone.findText(TURNS[0][1])).click();
    await phone.page
      .getByText('Conversation saved')
      .waitFor({ state: 'hidden' });
  }),
  'microphone-denied': defineScene(undefined, {
    permissions: { microphone: 'denied' },
  }),
  offline: defineScene(phone => phone.setOnline(false)),
};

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

const RIGHT_TO_LEFT_TURNS = [
  {
    speaker: 'A',
    sourceText: 'Where is the station?',
    resultText: 'أين المحطة؟',
  },
  {
    speaker: 'B',
    sourceText: 'المحطة بجانب السوق، على بعد خمس دقائق.',
    resultText: 'The station is next to the market, five minutes away.',
  },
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

async function addSampleTurns(phone) {
  for (const [nativeName, text] of TURNS) {
    await saySentence(phone, nativeName, text);
    await waitForPlayback(phone);
  }
}

function defineOngoingScene(act) {
  return defineScene(async phone => {
    await addSampleTurns(phone);
    await act(phone);
  });
}

async function startAnswering(phone) {
  await holdMicrophone(phone, 'English');
  await hearSpeech(phone, 'Thank you so');
}

export const scenes = {
  empty: defineScene(),
  turns: defineScene(addSampleTurns),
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
    await addSampleTurns(phone);
  }),
  'face-to-face-listening': defineOngoingScene(async phone => {
    await phone.tapButton('Face to face');
    await startAnswering(phone);
  }),
  'face-to-face-empty': defineScene(phone => phone.tapButton('Face to face')),
  'face-to-face-failed': defineScene(async phone => {
    await phone.tapButton('Face to face');
    await phone.setFault('translate', 'TIMEOUT');
    await saySentence(phone, ...TURNS[0]);
    await phone.getButton('Retry').waitFor();
  }),
  'face-to-face-denied': defineScene(phone => phone.tapButton('Face to face'), {
    permissions: { microphone: 'denied' },
  }),
  'right-to-left': defineScene(async phone => {
    const sessionId = 'right-to-left';
    await phone.saveRecords('saveConversationSession', [
      { id: sessionId, langA: 'en', langB: 'ar' },
    ]);
    await phone.saveRecords(
      'saveConversationTurn',
      RIGHT_TO_LEFT_TURNS.map((turn, index) => ({
        ...turn,
        sessionId,
        createdAt: index,
      })),
    );
    await phone.navigate('SavedConversation', { sessionId });
    await phone.tapButton('Continue conversation');
  }),
  'saved-deleted': defineScene(phone =>
    phone.navigate('SavedConversation', { sessionId: 'deleted' }),
  ),
  limit: defineOngoingScene(async phone => {
    await startAnswering(phone);
    await phone.setUsage({ translationsUsed: 20 });
    await phone.page.mouse.up();
  }),
  'offline-with-turns': defineOngoingScene(phone => phone.setOnline(false)),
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

import { withLanguages } from '../../support/sampleRecords.mjs';
import {
  hearSpeech,
  holdMicrophone,
  saySentence,
  waitForPlayback,
} from '../../support/voiceActions.mjs';

const TICKET_REQUEST = 'A ticket to Kyoto, please.';
const PLATFORM_QUESTION =
  'Could you tell me which platform the train to Kyoto leaves from';

function defineScene(act, options) {
  return {
    options: { ...withLanguages('en', 'ja'), isSpeechManual: true, ...options },
    async prepare(phone) {
      await phone.setUsage({ translationsUsed: 8 });
      await phone.tapTab('Voice');
      await act?.(phone);
    },
  };
}

async function translateSpeech(phone) {
  await saySentence(phone, 'English', TICKET_REQUEST);
  await waitForPlayback(phone);
}

async function speakFor(phone, elapsedMs) {
  await holdMicrophone(phone, 'English');
  await hearSpeech(phone, PLATFORM_QUESTION);
  await phone.page.evaluate(offsetMs => {
    window.tolka.services.clock.now = () => Date.now() + offsetMs;
  }, elapsedMs);
}

// The clock is frozen, because a slow tap would count as a hold.
async function lockMicrophone(phone) {
  await phone.page.evaluate(() => {
    const timeMs = Date.now();
    window.tolka.services.clock.now = () => timeMs;
  });
  await phone.tapButton('Speak English');
}

function defineFailureScene(arrange) {
  return defineScene(async phone => {
    await arrange(phone);
    await saySentence(phone, 'English', TICKET_REQUEST);
  });
}

export const scenes = {
  empty: defineScene(),
  listening: defineScene(async phone => {
    await translateSpeech(phone);
    await speakFor(phone, 12_000);
  }),
  result: defineScene(translateSpeech),
  correcting: defineScene(async phone => {
    await translateSpeech(phone);
    await phone.page
      .getByLabel('What you said')
      .fill('Two tickets to Kyoto, please.');
  }),
  'hands-free': defineScene(async phone => {
    await lockMicrophone(phone);
    await hearSpeech(phone, 'Could you tell me');
  }),
  countdown: defineScene(phone => speakFor(phone, 53_000)),
  cancelling: defineScene(async phone => {
    await speakFor(phone, 4000);
    await phone.page.mouse.move(10, 300, { steps: 3 });
  }),
  'recording-for-server': defineScene(
    phone => holdMicrophone(phone, 'English'),
    { unrecognizedLocales: ['en-US'] },
  ),
  translating: defineFailureScene(phone =>
    phone.setFault('translate', 'STALL'),
  ),
  offline: defineFailureScene(phone => phone.setOnline(false)),
  timeout: defineFailureScene(phone => phone.setFault('translate', 'TIMEOUT')),
  limit: defineScene(async phone => {
    await speakFor(phone, 0);
    await phone.setUsage({ translationsUsed: 20 });
    await phone.page.mouse.up();
  }),
  'nothing-heard': defineScene(async phone => {
    await lockMicrophone(phone);
    await phone.tapButton('Stop and translate');
  }),
  interrupted: defineScene(async phone => {
    await speakFor(phone, 0);
    await phone.page.evaluate(() =>
      window.tolka.services.speechRecognizer.endSegment('INTERRUPTED'),
    );
  }),
  'microphone-denied': defineScene(undefined, {
    permissions: { microphone: 'denied' },
  }),
  'recognition-denied': defineScene(undefined, {
    permissions: { speechRecognition: 'denied' },
  }),
};

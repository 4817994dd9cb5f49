// Every flow that uses quota survives a fault with its text intact, and is counted once.
import { describe, expect, test } from 'vitest';

import {
  dropResponse,
  expireToken,
  goOfflineDuring,
  killAfterRequest,
  readUsage,
  selectRecords,
  stallRequest,
  withholdResponse,
} from '../support/faults.mjs';
import { openPhone } from '../support/openPhone.mjs';
import { withLanguages } from '../support/sampleRecords.mjs';
import { sendShare } from '../support/shares.mjs';
import { saySentence } from '../support/voiceActions.mjs';

const QUESTION = 'Where is the station?';
const TRANSLATION = '駅はどこですか？';
const OPTIONS = { ...withLanguages('en', 'ja'), isSpeechManual: true };

async function openTab(name) {
  const phone = await openPhone(OPTIONS);
  await phone.getUid();
  await phone.tapTab(name);
  return phone;
}

function typeQuestion(phone) {
  return phone.page.getByLabel('Text to translate').fill(QUESTION);
}

function sayQuestion(phone) {
  return saySentence(phone, 'English', QUESTION);
}

/** Waits for `resultText`, and expects `translationsUsed` on the server and one record. */
async function expectOneResult(phone, expected = {}) {
  const {
    resultText = TRANSLATION,
    translationsUsed = 1,
    selectorName = 'selectTranslations',
  } = expected;
  await phone.findText(resultText);
  expect(await readUsage(phone)).toMatchObject({ translationsUsed });
  expect(await selectRecords(phone, selectorName)).toHaveLength(1);
}

describe('text', () => {
  test('resumes by itself after the network drops', async () => {
    const phone = await openTab('Translate');
    await goOfflineDuring(phone, 'translate', () => typeQuestion(phone));
    await phone.findText('No connection');

    await phone.setOnline(true);

    await expectOneResult(phone);
  });

  test('offers Retry after a stall', async () => {
    const phone = await openTab('Translate');
    await stallRequest(phone, 'translate', () => typeQuestion(phone));
    await phone.findText('Translation is taking too long');

    await phone.tapButton('Retry');

    await expectOneResult(phone);
  });

  test('is translated without an error when the token has expired', async () => {
    const phone = await openTab('Translate');

    await expireToken(phone, 'translate', () => typeQuestion(phone));

    await expectOneResult(phone);
  });

  test('times out when the renewal of its token stalls', async () => {
    const phone = await openTab('Translate');

    await stallRequest(phone, 'token?*', () =>
      expireToken(phone, 'translate', () => typeQuestion(phone)),
    );

    await phone.findText('Translation is taking too long');
  });

  test('is finished after the app is killed', async () => {
    const phone = await openTab('Translate');

    await killAfterRequest(phone, 'translate', () => typeQuestion(phone));

    await expectOneResult(phone);
  });
});

describe('a photo', () => {
  test('is counted once after a stalled upload and a lost response', async () => {
    const phone = await openTab('Camera');
    await stallRequest(
      phone,
      'ocr',
      () => phone.tapButton('Take photo'),
      60_000,
    );
    await dropResponse(phone, 'translate', () => phone.tapButton('Retry'));

    await phone.tapButton('Retry');

    await expectOneResult(phone, { resultText: '7 text blocks' });
  });
});

describe('a share', () => {
  test('that used the day’s last translation is retried without the paywall', async () => {
    const phone = await openPhone({ platform: 'android' });
    await phone.setUsage({ translationsUsed: 19 });
    await dropResponse(phone, 'translate', () =>
      sendShare(phone, { text: TRANSLATION }),
    );
    await phone.page.waitForFunction(
      () => window.tolka.store.getState().session.quota.translationsUsed === 20,
    );

    await phone.tapButton('Retry');

    await expectOneResult(phone, {
      resultText: QUESTION,
      translationsUsed: 20,
    });
  });
});

describe('speech', () => {
  test('is kept and counted once after a lost response', async () => {
    const phone = await openTab('Voice');
    await dropResponse(phone, 'translate', () => sayQuestion(phone));

    await phone.tapButton('Retry');

    await expectOneResult(phone);
  });

  test('in a conversation is kept and counted once after the system ends the app', async () => {
    const phone = await openTab('Conversation');
    await withholdResponse(phone, 'translate', () => sayQuestion(phone));
    await phone.restart();
    await phone.tapTab('Conversation');

    await phone.tapButton('Retry');

    await expectOneResult(phone, { selectorName: 'selectAllTurns' });
  });
});

describe('a rewrite', () => {
  test('is counted once after a lost response', async () => {
    const phone = await openTab('Translate');
    await typeQuestion(phone);
    await phone.tapButton('Polish');
    await phone.tapTab('Tone');
    await dropResponse(phone, 'writeTool', () =>
      phone.page.getByRole('radio', { name: 'Formal' }).click(),
    );

    await phone.tapButton('Retry');

    await phone.getButton('Replace').waitFor();
    expect(await readUsage(phone)).toMatchObject({ writeToolsUsed: 1 });
  });
});

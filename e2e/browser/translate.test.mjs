import { expect, test } from 'vitest';

import { openPhone } from '../support/openPhone.mjs';
import { withLanguages } from '../support/sampleRecords.mjs';

const ENGLISH_TO_JAPANESE = withLanguages('en', 'ja');
const PAUSE_MS = 700;

function getInput(phone) {
  return phone.page.getByLabel('Text to translate');
}

function getHistoryRows(phone) {
  return phone.page.evaluate(() =>
    window.tolka.records.selectTranslations(window.tolka.store.getState()),
  );
}

test('acceptance check 1: a guest translates text, and it is counted and recorded', async () => {
  const phone = await openPhone(ENGLISH_TO_JAPANESE);

  await getInput(phone).fill('Where is the station?');

  await phone.findText('駅はどこですか？');
  await phone.findText('1/20 today');
  expect(await getHistoryRows(phone)).toMatchObject([
    { kind: 'text', resultText: '駅はどこですか？' },
  ]);
});

test('acceptance check 2: at the daily limit the paywall opens and no request is sent', async () => {
  const phone = await openPhone(ENGLISH_TO_JAPANESE);
  await phone.setUsage({ translationsUsed: 20 });

  await getInput(phone).fill('Where is the station?');

  await phone.findText('Translate without limits');
  expect(await phone.getRequests('translate')).toEqual([]);
});

test('pauses while typing one sentence cost one translation and one History row', async () => {
  const phone = await openPhone(ENGLISH_TO_JAPANESE);

  await getInput(phone).pressSequentially('Where');
  await phone.page.waitForTimeout(PAUSE_MS);
  await getInput(phone).pressSequentially(' is');
  await phone.page.waitForTimeout(PAUSE_MS);
  await getInput(phone).pressSequentially(' the station?');

  await phone.findText('駅はどこですか？');
  await phone.findText('1/20 today');
  expect(await getHistoryRows(phone)).toHaveLength(1);
});

test('the draft and its translation survive a restart', async () => {
  const phone = await openPhone(ENGLISH_TO_JAPANESE);
  await getInput(phone).fill('Where is the station?');
  await phone.findText('駅はどこですか？');

  await phone.restart();

  await phone.findText('Eki wa doko desu ka?');
  expect(await getInput(phone).inputValue()).toBe('Where is the station?');
});

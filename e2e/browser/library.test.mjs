import { expect, test } from 'vitest';

import { openPhone } from '../support/openPhone.mjs';
import {
  createSampleTranslations,
  withLanguages,
} from '../support/sampleRecords.mjs';

async function addTerm(phone, sourceTerm, targetTerm) {
  await phone.tapButton('Add term');
  await phone.page.getByLabel('Term', { exact: true }).fill(sourceTerm);
  await phone.page.getByLabel('Always translate as').fill(targetTerm);
  await phone.tapButton('Save');
}

async function openGlossaryWithDeck() {
  const phone = await openPhone(withLanguages('en', 'ja'));
  await phone.tapButton('Glossary');
  await addTerm(phone, 'deck', 'スライド');
  await phone.page.getByText('New term').waitFor({ state: 'detached' });
  return phone;
}

test('acceptance check 3: a translation contains the required glossary term', async () => {
  const phone = await openGlossaryWithDeck();
  await phone.tapButton('Back');

  await phone.page.getByLabel('Text to translate').fill('Send me the deck.');

  expect(await (await phone.findText(/送って/)).textContent()).toContain(
    'スライド',
  );
});

test('acceptance check 4: a duplicate term is rejected', async () => {
  const phone = await openGlossaryWithDeck();

  await addTerm(phone, 'deck', '資料');

  expect(await phone.page.getByRole('alert').textContent()).toBe(
    'Term already saved',
  );
});

test('acceptance check 12: a row deleted by a swipe stays deleted after a restart', async () => {
  const phone = await openPhone();
  await phone.saveRecords(
    'saveTranslation',
    createSampleTranslations().slice(0, 3),
  );
  await phone.tapButton('History');

  await phone.swipeLeft('Thank you very much.', 100);
  await phone.tapButton('Delete');
  await phone.restart();

  await phone.findText('2 translations');
  expect(await phone.page.getByText('Thank you very much.').count()).toBe(0);
});

import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/screenActions';
import {
  chooseTargetLanguage,
  renderShareApp,
} from '../../../dev/testing/shareActions';
import { editDraft, selectDraftText } from '../../store/draft/draft';
import { saveGlossaryEntry } from '../../store/records';

const GREETING = { text: 'Guten Abend' };
const EDITABLE_GREETING = { ...GREETING, isEditable: true };
const RESULT_TEXT = '[en] Guten Abend';
const LONG_TEXT = 'ä'.repeat(5001);

test('translates shared text into the native language without a tap', async () => {
  const app = await renderShareApp();

  await app.share(GREETING);

  expect(screen.getByText('Guten Abend')).toBeOnTheScreen();
  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  expect(app.getRows()).toMatchObject([
    { kind: 'share', sourceLang: 'auto', resultText: RESULT_TEXT },
  ]);
});

test.each([
  [
    'a subject',
    { subject: 'Hallo', text: 'Guten Abend' },
    'Hallo\nGuten Abend',
  ],
  [
    'a link',
    { text: 'Lies das https://example.com/a' },
    'Lies das https://example.com/a',
  ],
  ['a .txt file', { files: [{ text: 'Eier\nReis' }] }, 'Eier\nReis'],
])('translates a share with %s', async (_name, request, expectedText) => {
  const app = await renderShareApp();

  await app.share(request);

  expect(app.getRows()).toMatchObject([{ sourceText: expectedText }]);
});

test('uses the frequent target when the text is in the native language', async () => {
  const app = await renderShareApp();
  app.failNextCall('translate', 'SAME_LANGUAGE');

  await app.share({ text: 'Good evening' });

  expect(screen.getByText('[es] Good evening')).toBeOnTheScreen();
});

test('keeps a chosen target that is the language of the text', async () => {
  const app = await renderShareApp();
  await app.share(GREETING);
  app.failNextCall('translate', 'SAME_LANGUAGE');

  await chooseTargetLanguage('German');

  expect(screen.getByText('Already in target language')).toBeOnTheScreen();
});

test('changes the target in place and drops the outdated response', async () => {
  const app = await renderShareApp();
  const respond = app.holdNextCall('translate');
  await app.share(GREETING);

  await chooseTargetLanguage('French');
  await respond();

  expect(screen.getByText('[fr] Guten Abend')).toBeOnTheScreen();
  expect(app.getRows()).toMatchObject([{ targetLang: 'fr' }]);
});

test('translates the result back on a swap, and restores the text on a second one', async () => {
  const app = await renderShareApp();
  app.failNextCall('translate', 'SAME_LANGUAGE');
  await app.share({ text: 'Good evening' });

  await pressButton('Swap languages');
  expect(screen.getByText('[en] [es] Good evening')).toBeOnTheScreen();
  await pressButton('Swap languages');

  expect(screen.getByText('Good evening')).toBeOnTheScreen();
});

test('sends the matching glossary entries on a cold start', async () => {
  const firstRun = await renderShareApp();
  await firstRun.dispatch(
    saveGlossaryEntry({
      sourceLang: 'de',
      targetLang: 'en',
      sourceTerm: 'Abend',
      targetTerm: 'night',
    }),
  );
  await firstRun.unmount();
  firstRun.sender.share(GREETING);

  const app = await renderShareApp({ services: firstRun.services });

  await screen.findByText(RESULT_TEXT);
  expect(app.api.getRequests('translate')).toMatchObject([
    { glossary: [{ targetTerm: 'night' }] },
  ]);
});

test('copies the translation in one tap', async () => {
  const app = await renderShareApp();
  await app.share(GREETING);

  await pressButton('Copy');

  expect(await app.services.clipboard.getText()).toBe(RESULT_TEXT);
});

test('leaves the draft alone unless the user chooses Open', async () => {
  const app = await renderShareApp();
  await app.dispatch(editDraft('My own draft'));
  await app.share(GREETING);

  await pressButton('Close');

  expect(selectDraftText(app.store.getState())).toBe('My own draft');
});

test('opens the result in Translate without a second request or row', async () => {
  const app = await renderShareApp();
  await app.share(GREETING);

  await pressButton('Open in Tolka');

  expect(app.getRouteName()).toBe('Translate');
  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  expect(app.api.getRequests('translate')).toHaveLength(1);
  expect(app.getRows()).toHaveLength(1);
});

test('keeps one History row when the same text is shared again', async () => {
  const app = await renderShareApp();
  await app.share(GREETING);

  await app.share(GREETING);

  expect(app.getRows()).toHaveLength(1);
});

test('says that nothing was saved while history is off', async () => {
  const app = await renderShareApp({
    storedSlices: { preferences: { isHistoryEnabled: false } },
  });

  await app.share(GREETING);

  expect(screen.getByText('Not saved, as History is off')).toBeOnTheScreen();
});

test('saves the result to the phrasebook', async () => {
  const app = await renderShareApp();
  await app.share(GREETING);

  await pressButton('Save to phrasebook');

  expect(app.getRows()).toMatchObject([{ favourite: true }]);
});

test('replaces the selection in an editable field', async () => {
  const app = await renderShareApp();
  await app.share(EDITABLE_GREETING);

  await pressButton('Replace');

  expect(app.sender.replacedTexts).toEqual([RESULT_TEXT]);
  expect(app.getRouteName()).toBe('Translate');
});

test('offers no Replace for a read-only selection', async () => {
  const app = await renderShareApp();

  await app.share(GREETING);

  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
});

test('keeps the result for Copy when the field no longer accepts a replacement', async () => {
  const app = await renderShareApp();
  await app.share(EDITABLE_GREETING);
  app.sender.stopWaiting();

  await pressButton('Replace');

  expect(screen.getByText(/That text field has closed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled();
});

test.each([
  [{ text: 'https://example.com/a' }, 'That’s just a link'],
  [{ mimeType: 'application/pdf', files: [{}] }, 'Tolka can’t translate this'],
  [{ files: [{}] }, 'Couldn’t read this file'],
])('explains %j and sends no request', async (request, expectedTitle) => {
  const app = await renderShareApp();

  await app.share(request);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(app.api.getRequests('translate')).toEqual([]);
});

test('opens text over the limit in Translate, whole, for trimming', async () => {
  const app = await renderShareApp();
  await app.share({ text: LONG_TEXT });
  expect(screen.getByText(/It has 5,001 characters/)).toBeOnTheScreen();

  await pressButton('Trim in Tolka');

  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
    LONG_TEXT,
  );
  expect(app.api.getRequests('translate')).toEqual([]);
});

test.each([
  ['TIMEOUT', 'Translation is taking too long'],
  ['OFFLINE', 'No connection'],
  ['REFUSED', 'Couldn’t translate this text'],
])('keeps the text for Retry after %s', async (reason, expectedTitle) => {
  const app = await renderShareApp();
  app.failNextCall('translate', reason);
  await app.share(GREETING);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
});

test('translates on reconnection after a share made offline', async () => {
  const app = await renderShareApp({ isOnline: false });
  await app.share(GREETING);

  await act(async () => app.services.network.setOnline(true));

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
});

test('opens the paywall at the daily limit and sends no request', async () => {
  const app = await renderShareApp({ quota: { translationsUsed: 20 } });

  await app.share(GREETING);

  expect(app.getRouteName()).toBe('Paywall');
  expect(app.api.getRequests('translate')).toEqual([]);
});

test('translates the kept text after an upgrade', async () => {
  const app = await renderShareApp({ quota: { translationsUsed: 20 } });
  await app.share(GREETING);

  await act(async () => app.api.upgradeToPro());
  await pressButton('Close');

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
});

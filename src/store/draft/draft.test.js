import { startTestStore } from '../../../dev/testing/startTestStore';
import { setHistoryEnabled } from '../preferences';
import { saveGlossaryEntry, selectTranslations } from '../records';
import { selectQuota } from '../session';
import {
  editDraft,
  selectDraftFailure,
  selectDraftResult,
  selectDraftText,
} from './draft';
import { openText, setDraftFavourite, swapLanguages } from './draftActions';
import { TYPING_PAUSE_MS } from './feature';

const DECK_ENTRY = {
  sourceLang: 'en',
  targetLang: 'es',
  sourceTerm: 'deck',
  targetTerm: 'presentación',
};

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-03-01T12:00:00Z'),
  });
});

async function startDraft(options) {
  const { store, services, stop } = await startTestStore(options);
  return {
    store,
    services,
    stop,
    select: selector => selector(store.getState()),
    getRequests: () => services.api.getRequests('translate'),
    async typeAndPause(text) {
      store.dispatch(editDraft(text));
      await jest.advanceTimersByTimeAsync(TYPING_PAUSE_MS);
    },
  };
}

function countDraftIds(requests) {
  return new Set(requests.map(request => request.draftId)).size;
}

test('sends one request for keystrokes less than the pause apart', async () => {
  const { store, typeAndPause, getRequests } = await startDraft();
  store.dispatch(editDraft('Whe'));
  await jest.advanceTimersByTimeAsync(TYPING_PAUSE_MS / 2);

  await typeAndPause('Where');

  expect(getRequests()).toMatchObject([{ text: 'Where' }]);
});

test('makes one draft and one History row of a sentence typed with pauses', async () => {
  const { typeAndPause, getRequests, select } = await startDraft();

  await typeAndPause('Where');
  await typeAndPause('Where is');
  await typeAndPause('Where is the bank?');

  expect(countDraftIds(getRequests())).toBe(1);
  expect(select(selectTranslations)).toMatchObject([
    { sourceText: 'Where is the bank?' },
  ]);
});

test('starts a new draft after the text is cleared', async () => {
  const { typeAndPause, getRequests } = await startDraft();
  await typeAndPause('Where is the bank?');

  await typeAndPause('');
  await typeAndPause('Where is the bar?');

  expect(countDraftIds(getRequests())).toBe(2);
});

test('starts a new draft when the text is wholly replaced', async () => {
  const { typeAndPause, getRequests } = await startDraft();
  await typeAndPause('Where is the bank?');

  await typeAndPause('How much is it?');

  expect(countDraftIds(getRequests())).toBe(2);
});

test('continues the draft when an input method converts its reading', async () => {
  const { typeAndPause, getRequests } = await startDraft();

  await typeAndPause('えき');
  await typeAndPause('駅');

  expect(countDraftIds(getRequests())).toBe(1);
});

test('ignores a slow response to older text', async () => {
  const translate = ({ text }) =>
    new Promise(resolve =>
      setTimeout(resolve, text === 'red' ? 100 : 3000, {
        resultText: `${text}!`,
      }),
    );
  const { typeAndPause, select } = await startDraft({
    handlers: { translate },
  });

  await typeAndPause('red bicycle');
  await typeAndPause('red');
  await jest.advanceTimersByTimeAsync(3000);

  expect(select(selectDraftResult).resultText).toBe('red!');
});

test('does not overwrite a saved translation with further edits', async () => {
  const { store, typeAndPause, select } = await startDraft();
  await typeAndPause('Good morning');
  store.dispatch(setDraftFavourite(true));

  await typeAndPause('Good morning to you');

  expect(select(selectTranslations).map(row => row.sourceText)).toEqual([
    'Good morning to you',
    'Good morning',
  ]);
});

test('lets the draft that used the last translation be finished', async () => {
  const { typeAndPause, select } = await startDraft({
    quota: { translationsUsed: 19 },
  });

  await typeAndPause('Where');
  await typeAndPause('Where is the bank?');

  expect(select(selectDraftResult).sourceText).toBe('Where is the bank?');
});

test('sends no request for a new draft at the limit', async () => {
  const { typeAndPause, getRequests, select } = await startDraft({
    quota: { translationsUsed: 20 },
  });

  await typeAndPause('Where');

  expect(getRequests()).toEqual([]);
  expect(select(selectDraftFailure).reason).toBe('QUOTA_EXCEEDED');
});

test('answers a repeat at the limit from its own results', async () => {
  const { store, getRequests, select } = await startDraft({
    quota: { translationsUsed: 19 },
  });
  await store.dispatch(openText('Thank you'));

  await store.dispatch(openText('Thank you'));

  expect(getRequests()).toHaveLength(1);
  expect(select(selectDraftResult).resultText).toBe('[es] Thank you');
});

test('resets the quota at UTC midnight while the app is open', async () => {
  const { select } = await startDraft({ quota: { translationsUsed: 20 } });

  await jest.advanceTimersByTimeAsync(12 * 60 * 60 * 1000);

  expect(select(selectQuota)).toMatchObject({
    day: '2027-03-02',
    translationsUsed: 0,
  });
});

test('sends only the enabled glossary entries that occur in the text', async () => {
  const { store, getRequests } = await startDraft();
  store.dispatch(saveGlossaryEntry(DECK_ENTRY));
  store.dispatch(
    saveGlossaryEntry({ ...DECK_ENTRY, sourceTerm: 'send', enabled: false }),
  );
  store.dispatch(saveGlossaryEntry({ ...DECK_ENTRY, sourceTerm: 'invoice' }));

  await store.dispatch(openText('Send me the deck.'));

  expect(getRequests()[0].glossary).toEqual([
    { sourceLang: 'en', sourceTerm: 'deck', targetTerm: 'presentación' },
  ]);
});

test('translates the result back on a swap', async () => {
  const { store, getRequests } = await startDraft();
  await store.dispatch(openText('Thank you'));

  await store.dispatch(swapLanguages());

  expect(getRequests()[1]).toMatchObject({
    text: '[es] Thank you',
    sourceLang: 'es',
    targetLang: 'en',
  });
});

test('restores the draft after a restart', async () => {
  const { services, stop, typeAndPause } = await startDraft();
  await typeAndPause('Thank you');
  stop();

  const { select } = await startDraft({ services });

  expect(select(selectDraftText)).toBe('Thank you');
});

test('continues a counted draft after a restart', async () => {
  const firstRun = await startDraft({ quota: { translationsUsed: 19 } });
  await firstRun.typeAndPause('Where is');
  firstRun.stop();
  const { typeAndPause, getRequests, select } = await startDraft({
    services: firstRun.services,
  });

  await typeAndPause('Where is the bank?');

  expect(countDraftIds(getRequests())).toBe(1);
  expect(select(selectTranslations)).toMatchObject([
    { sourceText: 'Where is the bank?' },
  ]);
});

test('stores no text while history is off', async () => {
  const { store, services, stop, typeAndPause, getRequests } =
    await startDraft();
  store.dispatch(setHistoryEnabled(false));

  await typeAndPause('Thank you');
  stop();

  expect([...services.storage.items.values()].join()).not.toContain(
    'Thank you',
  );
  expect(getRequests()[0].canStoreText).toBe(false);
});

test('clears the server cache on reconnecting after history was turned off offline', async () => {
  const { store, services } = await startDraft({ isOnline: false });
  store.dispatch(setHistoryEnabled(false));

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.api.getRequests('clearCache')).toHaveLength(1);
});

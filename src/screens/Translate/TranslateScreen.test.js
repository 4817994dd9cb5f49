import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { ApiError } from '../../api/ApiError';
import {
  saveGlossaryEntry,
  saveTranslation,
  selectTranslations,
} from '../../store/records';

const DECK_ENTRY = {
  sourceLang: 'en',
  targetLang: 'es',
  sourceTerm: 'deck',
  targetTerm: 'presentación',
};

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Text to translate'), text);
}

async function translateText(text) {
  typeText(text);
  await pressButton('Translate');
}

function failWith(reason, details) {
  return {
    handlers: {
      translate: () => Promise.reject(new ApiError(reason, details)),
    },
  };
}

function respondWith(response) {
  return { handlers: { translate: () => response } };
}

test('translates typed text without a tap', async () => {
  await renderApp();

  typeText('Good evening');

  expect(await screen.findByText('[es] Good evening')).toBeOnTheScreen();
});

test('pastes and translates in one tap', async () => {
  const { services } = await renderApp();
  services.clipboard.setText('Good evening');

  await pressButton('Paste and translate');

  expect(screen.getByText('[es] Good evening')).toBeOnTheScreen();
});

test('keeps the draft when the clipboard is empty', async () => {
  await renderApp();
  typeText('Good evening');

  await pressButton('Paste and translate');

  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
    'Good evening',
  );
});

test('shows the usage that the server reports', async () => {
  await renderApp({ quota: { translationsUsed: 6 } });

  await translateText('Good evening');

  expect(screen.getByText('7/20 today')).toBeOnTheScreen();
});

test('shows no quota chip to a Pro user', async () => {
  await renderApp({ isPro: true });

  expect(screen.queryByText(/today/)).toBeNull();
});

test('copies the translation', async () => {
  const { services } = await renderApp();
  await translateText('Good evening');

  await pressButton('Copy');

  expect(await services.clipboard.getText()).toBe('[es] Good evening');
});

test('shares the translation', async () => {
  const { services } = await renderApp();
  await translateText('Good evening');

  await pressButton('Share');

  expect(services.shareSheet.sharedTexts).toEqual(['[es] Good evening']);
});

test('saves the translation to the phrasebook', async () => {
  const { store } = await renderApp();
  await translateText('Good evening');

  await pressButton('Save to phrasebook');

  expect(selectTranslations(store.getState())).toMatchObject([
    { favourite: true },
  ]);
});

test('keeps text over the limit in the box and blocks it', async () => {
  await renderApp();

  typeText('a'.repeat(5001));

  expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
});

test('counts an emoji as one character', async () => {
  await renderApp();

  typeText('🎉');

  expect(screen.getByText('1 / 5,000')).toBeOnTheScreen();
});

test.each([
  ['TIMEOUT', 'Translation is taking too long'],
  ['REFUSED', 'Couldn’t translate this text'],
  ['ENGINE_UNAVAILABLE', 'Translation is unavailable right now'],
  ['SAME_LANGUAGE', 'Already in target language'],
])('explains the failure %s', async (reason, expectedTitle) => {
  await renderApp(failWith(reason));

  await translateText('Good evening');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('translates on Retry after a timeout', async () => {
  const { services } = await renderApp(failWith('TIMEOUT'));
  await translateText('Good evening');
  services.api.handlers.translate = () => ({ resultText: 'Buenas noches' });

  await pressButton('Retry');

  expect(screen.getByText('Buenas noches')).toBeOnTheScreen();
});

test('swaps to the native language when the text is already in the target language', async () => {
  const { services } = await renderApp(
    failWith('SAME_LANGUAGE', { detectedLang: 'es' }),
  );
  await translateText('Buenas noches');

  await pressButton('Swap to English');

  expect(services.api.getRequests('translate').at(-1)).toMatchObject({
    text: 'Buenas noches',
    sourceLang: 'es',
    targetLang: 'en',
  });
});

test('disables translation while offline', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'No connection' })).toBeDisabled();
});

test('recovers by itself from a first launch with no network', async () => {
  const { services } = await renderApp({ isOnline: false });
  typeText('Good evening');
  await screen.findByText('Reconnect to translate this text.');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('[es] Good evening')).toBeOnTheScreen();
});

test('does not reopen a dismissed paywall while the user types', async () => {
  const { getRouteName, navigate } = await renderApp({
    quota: { translationsUsed: 20 },
  });
  await translateText('Good evening');
  await waitFor(() => expect(getRouteName()).toBe('Paywall'));
  await navigate('Tabs', undefined, { pop: true });
  typeText('');

  typeText('Good night');

  expect(
    await screen.findByText('You’ve used today’s free translations'),
  ).toBeOnTheScreen();
  expect(getRouteName()).toBe('Translate');
});

test('underlines a glossary term that the translation lacks', async () => {
  const { dispatch } = await renderApp(
    respondWith({ resultText: 'Envíame el mazo.', missingTerms: [DECK_ENTRY] }),
  );
  await dispatch(saveGlossaryEntry(DECK_ENTRY));

  await translateText('Send me the deck.');

  expect(screen.getByText('Glossary term not used')).toBeOnTheScreen();
  expect(
    screen.getAllByText('deck', { includeHiddenElements: true })[0],
  ).toHaveStyle({ textDecorationLine: 'underline' });
});

test('sets the paragraph direction from the language of the translation', async () => {
  await renderApp({
    ...respondWith({ resultText: 'WiFi مجاني؟' }),
    storedSlices: { preferences: { targetLang: 'ar' } },
  });

  await translateText('Is the WiFi free?');

  expect(screen.getByText('WiFi مجاني؟')).toHaveStyle({
    writingDirection: 'rtl',
  });
});

test('translates again when the target language changes', async () => {
  await renderApp();
  await translateText('Good evening');
  await pressButton('Target language: Spanish');

  fireEvent.press(await screen.findByRole('radio', { name: 'German' }));

  expect(await screen.findByText('[de] Good evening')).toBeOnTheScreen();
});

test('finds a language by its own name, ignoring accents', async () => {
  await renderApp();
  await pressButton('Target language: Spanish');

  fireEvent.changeText(
    await screen.findByLabelText('Search languages'),
    'tieng viet',
  );

  expect(screen.getByRole('radio')).toHaveAccessibleName('Vietnamese');
});

test('lists only the languages that the engines serve', async () => {
  await renderApp({
    handlers: {
      getCapabilities: () => ({
        languages: ['en', 'es'],
        voices: [],
        transcriptionLanguages: [],
      }),
    },
  });

  await pressButton('Target language: Spanish');

  await screen.findByText('All languages');
  expect(screen.queryByRole('radio', { name: 'German' })).toBeNull();
});

test('reopens a recent translation without a request', async () => {
  const { dispatch, services } = await renderApp();
  await dispatch(
    saveTranslation({
      targetLang: 'de',
      sourceText: 'Good evening',
      resultText: 'Guten Abend',
    }),
  );

  await pressButton(/Guten Abend/);

  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
    'Good evening',
  );
  expect(services.api.getRequests('translate')).toEqual([]);
});

import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import { selectAppearance } from '../../store/preferences';
import { saveTranslation, selectTranslations } from '../../store/records';

const SETTINGS_ROUTE = ['Tabs', { screen: 'Settings' }];

async function turnHistoryOff() {
  const app = await renderApp({ route: SETTINGS_ROUTE });
  await app.dispatch(
    saveTranslation({
      targetLang: 'es',
      sourceText: 'Hello',
      resultText: 'Hola',
    }),
  );
  await pressControl('switch', 'Save history');
  return app;
}

test('shows today’s usage on the free plan', async () => {
  await renderApp({
    route: SETTINGS_ROUTE,
    quota: { translationsUsed: 7, writeToolsUsed: 2 },
  });

  expect(screen.getByText('7/20')).toBeOnTheScreen();
  expect(screen.getByText('2/5')).toBeOnTheScreen();
});

test('changes the appearance', async () => {
  const { store } = await renderApp({ route: SETTINGS_ROUTE });
  await pressButton(/Appearance/);

  await pressControl('radio', 'Dark');

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('shows the interface in the native language', async () => {
  await renderApp({ route: ['DefaultLanguages'] });
  await pressButton('Your language: English');
  await fillField('Search languages', 'japanese');

  await pressControl('radio', 'Japanese');

  expect(await screen.findByText('既定の言語')).toBeOnTheScreen();
});

test('keeps saved rows when history is turned off and the user keeps them', async () => {
  const { store } = await turnHistoryOff();

  await pressButton('Keep it');

  expect(selectTranslations(store.getState())).toHaveLength(1);
});

test('deletes saved rows when history is turned off and the user agrees', async () => {
  const { store } = await turnHistoryOff();

  await pressButton('Delete history');

  await waitFor(() => expect(selectTranslations(store.getState())).toEqual([]));
});

test('shows the licence of the Japanese dictionary', async () => {
  await renderApp({ route: ['Licences'] });

  await pressButton(/Mozc dictionary/);

  expect(await screen.findByText(/Nara Institute/)).toBeOnTheScreen();
});

test('clears the words that the keyboard has learned', async () => {
  const { services } = await renderApp({ route: ['Privacy'] });
  await pressButton('Clear learned words');

  await pressButton('Clear words');

  expect(
    services.fakeKeyboard.readValue('prefs.json').learnedWordsResetAtMs,
  ).toBeGreaterThan(0);
});

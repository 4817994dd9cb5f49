import {
  act,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { fillField, pressButton } from '../../dev/testing/screenActions';
import { saveGlossaryEntry, saveTranslation } from '../store/records';

const LANGUAGE_PAIR = { sourceLang: 'en', targetLang: 'es' };

async function renderAppWithRecords(route) {
  const app = await renderApp();
  await app.dispatch(
    saveTranslation({
      ...LANGUAGE_PAIR,
      kind: 'text',
      sourceText: 'bill',
      resultText: 'cuenta',
    }),
  );
  await app.dispatch(
    saveGlossaryEntry({
      ...LANGUAGE_PAIR,
      sourceTerm: 'invoice',
      targetTerm: 'factura',
    }),
  );
  await app.navigate(...route);
  return app;
}

/** Returns the pressable views and text inputs that a screen reader can reach. */
function findControls() {
  return screen.root.findAll(
    node =>
      typeof node.type === 'string' &&
      (node.type === 'TextInput' || Boolean(node.props.onClick)) &&
      node.props.accessible !== false &&
      !isHiddenFromAccessibility(node),
  );
}

function expectRoleAndName(control) {
  const { role, accessibilityRole } = control.props;
  expect(
    control.type === 'TextInput' ? 'textbox' : (role ?? accessibilityRole),
  ).toBeDefined();
  expect(control).toHaveAccessibleName();
}

function countAnnouncements(message) {
  return AccessibilityInfo.announceForAccessibility.mock.calls.filter(
    ([text]) => text === message,
  ).length;
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test.each([
  ...['Translate', 'Camera', 'Voice', 'Conversation', 'Settings'].map(name => [
    name,
    ['Tabs', { screen: name }],
  ]),
  ...[
    'Onboarding',
    'KeyboardSetup',
    'KeyboardSettings',
    'KeyboardLayouts',
    'History',
    'Glossary',
    'DefaultLanguages',
    'Privacy',
    'Account',
    'Paywall',
    'DeleteAccount',
  ].map(name => [name, [name]]),
  ['SignIn', ['SignIn', { mode: 'password' }]],
  ['the glossary sheet', ['Glossary', { newEntry: LANGUAGE_PAIR }]],
])('every control of %s has a role and a name', async (_name, route) => {
  await renderAppWithRecords(route);

  const controls = findControls();

  expect(controls).not.toHaveLength(0);
  controls.forEach(expectRoleAndName);
});

test('an open sheet hides the screen under it', async () => {
  await renderApp();

  await pressButton('Target language: Spanish');

  expect(screen.queryByLabelText('Text to translate')).toBeNull();
});

test('closing a sheet exposes the screen again', async () => {
  await renderApp();
  await pressButton('Target language: Spanish');

  await pressButton('Close');

  expect(screen.getByLabelText('Text to translate')).toBeOnTheScreen();
});

test('a second sheet hides the first', async () => {
  await renderApp({ route: ['Glossary', { newEntry: LANGUAGE_PAIR }] });

  await pressButton('Target language: Spanish');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('returning to a screen does not announce its result again', async () => {
  const app = await renderApp({
    handlers: {
      translate: () => ({
        resultText: 'hola',
        detectedLang: 'en',
        missingTerms: [],
      }),
    },
  });
  await fillField('Text to translate', 'hello');
  await screen.findByText('hola');

  await app.navigate('History');
  await pressButton('Back');

  expect(countAnnouncements('hola')).toBe(1);
});

test('a covered screen announces nothing', async () => {
  const app = await renderApp({ route: ['Privacy'] });

  await act(async () => app.services.network.setOnline(false));

  expect(countAnnouncements('You’re offline')).toBe(0);
});

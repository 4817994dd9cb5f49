import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';

function startOnboarding({ stepIndex = 0, ...options } = {}) {
  return renderApp({
    storedSlices: { onboarding: { isComplete: false, stepIndex } },
    ...options,
  });
}

async function visitSettings({ appState, fakeKeyboard }, changes) {
  await act(async () => appState.setActive(false));
  fakeKeyboard.changeSettings(changes);
  await act(async () => appState.setActive(true));
}

test('preselects the language of the device', async () => {
  await startOnboarding({ locale: 'de-CH' });

  expect(
    screen.getAllByRole('radio', { checked: true })[0],
  ).toHaveAccessibleName('German');
});

test('leads to Translate with the chosen target language', async () => {
  await startOnboarding();
  await pressButton('Continue');
  await fillField('Search languages', 'korean');
  await pressControl('radio', 'Korean');
  await pressButton('Continue');

  await pressButton('Skip');

  expect(
    screen.getByRole('button', { name: 'Target language: Korean' }),
  ).toBeOnTheScreen();
});

test('goes to the previous step on the Android back button', async () => {
  const { services } = await startOnboarding({
    stepIndex: 1,
    platform: 'android',
  });

  await act(async () => services.backButton.press());

  expect(screen.getByText('What’s your language?')).toBeOnTheScreen();
});

test('resumes at the keyboard step after the app is killed in Settings', async () => {
  const { services, unmount } = await startOnboarding({ stepIndex: 1 });
  await pressButton('Continue');
  await pressButton('Open settings');
  await unmount();

  await renderApp({ services });

  expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
});

test.each([
  ['ios', 'Why Full access?'],
  ['android', 'About Android’s warning'],
])('explains the system’s prompt on %s', async (platform, expectedHeading) => {
  await startOnboarding({ stepIndex: 2, platform });

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test('opens the system settings', async () => {
  const { services } = await startOnboarding({ stepIndex: 2 });

  await pressButton('Open settings');

  expect(services.fakeKeyboard.openedSettingsCount).toBe(1);
});

test('ticks the first row on return from enabling the keyboard', async () => {
  const { services } = await startOnboarding({ stepIndex: 2 });

  await visitSettings(services, { isEnabled: true });

  expect(await screen.findByLabelText('Turn on Tolka: Done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Allow Full access: Not yet')).toBeOnTheScreen();
});

test('ticks Full access once the keyboard has appeared with it on iOS', async () => {
  const { services } = await startOnboarding({ stepIndex: 2 });
  await visitSettings(services, { isEnabled: true, hasFullAccess: true });

  services.fakeKeyboard.appear();

  expect(
    await screen.findByLabelText('Allow Full access: Done'),
  ).toBeOnTheScreen();
});

test('opens the picker on return from enabling the keyboard on Android', async () => {
  const { services } = await startOnboarding({
    stepIndex: 2,
    platform: 'android',
  });

  await visitSettings(services, { isEnabled: true });

  await waitFor(() => expect(services.fakeKeyboard.shownPickerCount).toBe(1));
});

test('offers no setup card after a finished setup', async () => {
  await startOnboarding({
    stepIndex: 2,
    platform: 'android',
    keyboardStatus: { isEnabled: true, isSelected: true },
  });

  await pressButton('Start translating');

  expect(screen.getByLabelText('Text to translate')).toBeOnTheScreen();
  expect(screen.queryByText('Set up keyboard')).toBeNull();
});

test('reopens the keyboard step from the card after a skip', async () => {
  const { getRouteName } = await startOnboarding();
  await pressButton('Skip');

  await pressButton('Set up keyboard');

  expect(getRouteName()).toBe('KeyboardSetup');
});

test('dismisses the setup card', async () => {
  await renderApp();

  await pressButton('Dismiss');

  expect(screen.queryByText('Set up keyboard')).toBeNull();
});

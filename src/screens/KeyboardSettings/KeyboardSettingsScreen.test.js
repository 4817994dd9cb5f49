import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { updateEnabledLayouts } from '../../store/extensions';

async function renderSettings(layoutIds = ['en'], options) {
  const app = await renderApp({ route: ['KeyboardSettings'], ...options });
  await app.dispatch(updateEnabledLayouts(() => layoutIds));
  const { fakeKeyboard } = app.services;
  return {
    ...app,
    fakeKeyboard,
    readPrefs: () => fakeKeyboard.readValue('prefs.json'),
  };
}

test('opens from the Settings row that counts the enabled layouts', async () => {
  const app = await renderSettings(['en', 'vi'], {
    route: ['Tabs', { screen: 'Settings' }],
  });

  await pressButton(/2 on/);

  expect(app.getRouteName()).toBe('KeyboardSettings');
});

test('enables a layout at the end of the order', async () => {
  const app = await renderSettings();
  await pressButton('Add or remove layouts');

  await pressControl('checkbox', /Japanese · Flick/);

  expect(app.readPrefs().enabledLayouts).toEqual(['en', 'ja-flick']);
});

test('activates another layout when the active one is disabled', async () => {
  const app = await renderSettings(['en', 'es']);
  await pressButton('Add or remove layouts');

  await pressControl('checkbox', /^English/);

  expect(app.readPrefs()).toMatchObject({
    enabledLayouts: ['es'],
    activeLayout: 'es',
  });
});

test('refuses to disable the only enabled layout', async () => {
  const app = await renderSettings();
  await pressButton('Add or remove layouts');

  await pressControl('checkbox', /^English/);

  expect(screen.getByText('Keep at least one layout on')).toBeOnTheScreen();
  expect(app.readPrefs().enabledLayouts).toEqual(['en']);
});

test.each([
  ['Move Español up', ['es', 'en', 'fr']],
  ['Move Español down', ['en', 'fr', 'es']],
])('%s stores the new order', async (label, expectedLayouts) => {
  const app = await renderSettings(['en', 'es', 'fr']);

  await pressButton(label);

  expect(app.readPrefs().enabledLayouts).toEqual(expectedLayouts);
});

test('names the arrangement from the keys of the layout', async () => {
  await renderSettings(['fr']);

  expect(screen.getByText('French · AZERTY')).toBeOnTheScreen();
});

test('hides the Vietnamese options while that layout is disabled', async () => {
  await renderSettings();

  expect(screen.queryByText('Vietnamese typing')).toBeNull();
});

test.each([
  ['radio', /^VNI/, { vietnameseMethod: 'vni' }],
  ['radio', /^Traditional/, { tonePlacement: 'traditional' }],
  ['switch', 'Autocorrect', { isAutocorrectEnabled: false }],
  ['switch', 'Back-translation', { isBackTranslationEnabled: true }],
  ['switch', 'Vibrate on key press', { isHapticsEnabled: false }],
  ['switch', 'Sound on key press', { isSoundEnabled: true }],
])(
  'the %s %s stores %j for the keyboard',
  async (role, name, expectedPrefs) => {
    const app = await renderSettings(['vi']);

    await pressControl(role, name);

    expect(app.readPrefs()).toMatchObject(expectedPrefs);
  },
);

test('keeps the stored value on screen when a change cannot be saved', async () => {
  const app = await renderSettings();
  app.fakeKeyboard.isStorageFull = true;

  await pressControl('switch', 'Autocorrect');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Autocorrect' })).toBeChecked();
});

test.each([
  ['ios', { isEnabled: false }, 'Off'],
  ['ios', { isEnabled: true }, 'No Full access'],
  ['ios', { isEnabled: true, hasFullAccess: true }, 'Enabled'],
  ['android', { isEnabled: true }, 'Not selected'],
  ['android', { isEnabled: true, isSelected: true }, 'Enabled'],
])(
  'on %s, the status %j reads "%s"',
  async (platform, status, expectedText) => {
    const app = await renderSettings(['en'], { platform });
    app.fakeKeyboard.changeSettings(status);
    app.fakeKeyboard.appear();

    await act(async () => app.services.appState.setActive(true));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

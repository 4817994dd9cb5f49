import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/screenActions';
import {
  createImageShare,
  renderShareApp,
} from '../../dev/testing/shareActions';
import { personalDataCleared } from '../store/account/personalDataCleared';
import { navigationRef } from './navigationRef';

const GREETING = { text: 'Guten Abend' };
const RESULT_TEXT = '[en] Guten Abend';
const BEFORE_ONBOARDING = { onboarding: { isComplete: false } };

function getStackNames() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

function requestOpen({ services }, resultText) {
  services.fakeKeyboard.requestOpen({
    id: '0b9f6a52-3c1d-4e57-8a44-5d2f7c9e1b30',
    kind: 'share',
    sourceLang: 'auto',
    targetLang: 'fr',
    sourceText: 'Guten Abend',
    resultText,
    createdAtMs: services.clock.now(),
  });
  return act(async () => services.appState.setActive(true));
}

test('translates a share from a cold start once, signing the guest in first', async () => {
  const app = await renderShareApp({ initialShare: GREETING });

  expect(await screen.findByText(RESULT_TEXT)).toBeOnTheScreen();
  expect(app.api.getRequests('translate')).toHaveLength(1);
  expect(app.getRows()).toHaveLength(1);
});

test('holds a share until onboarding is complete', async () => {
  const app = await renderShareApp({
    initialShare: GREETING,
    storedSlices: BEFORE_ONBOARDING,
  });
  expect(app.getRouteName()).toBe('Onboarding');
  expect(app.api.getRequests('translate')).toEqual([]);

  await pressButton('Skip');

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  expect(getStackNames()).toEqual(['Tabs', 'Share']);
});

test('waits for a guest sign-in that is still in progress', async () => {
  const app = await renderShareApp();
  let finishSignIn;
  const signingIn = new Promise(resolve => {
    finishSignIn = resolve;
  });
  app.api.session.ensureSignedIn = () => signingIn;
  await app.share(GREETING);
  expect(app.api.getRequests('translate')).toEqual([]);

  await act(async () => finishSignIn());

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
});

test('handles a payload that is delivered twice once', async () => {
  const app = await renderShareApp();
  const payload = {
    mimeType: 'text/plain',
    extraData: { id: 'share-1', ...GREETING },
  };
  await act(async () => app.sender.emitPayload(payload));
  await pressButton('Close');

  await act(async () => app.sender.emitPayload(payload));

  expect(getStackNames()).toEqual(['Tabs']);
});

test('does not show a share again when the activity is recreated', async () => {
  const firstRun = await renderShareApp();
  await firstRun.share(createImageShare('menu'));
  await firstRun.unmount();

  await renderShareApp({ services: firstRun.services });

  expect(getStackNames()).toEqual(['Tabs']);
  expect(firstRun.sender.copiedUris.size).toBe(0);
});

test('replaces an open share with a new one and deletes its copies', async () => {
  const app = await renderShareApp();
  await app.share(createImageShare('menu', 'sign'));
  await pressButton('Open in Tolka');

  await app.share(GREETING);

  expect(screen.getByText(RESULT_TEXT)).toBeOnTheScreen();
  expect(getStackNames()).toEqual(['Tabs', 'Share']);
  expect(app.sender.copiedUris.size).toBe(0);
});

test.each([
  ['Close', () => pressButton('Close')],
  [
    'the back button',
    ({ services }) => act(async () => services.backButton.press()),
  ],
])(
  '%s returns to the sender and restores the previous screen',
  async (_name, close) => {
    const app = await renderShareApp({ route: ['History'] });
    await app.share(GREETING);

    await close(app);

    expect(app.sender.returnCount).toBe(1);
    expect(app.getRouteName()).toBe('History');
  },
);

test('discards the share when personal data is cleared', async () => {
  const app = await renderShareApp();
  const respond = app.holdNextCall('translate');
  await app.share(createImageShare('menu'));

  await app.dispatch(personalDataCleared());
  await respond();

  expect(getStackNames()).toEqual(['Tabs']);
  expect(app.getRows()).toEqual([]);
  expect(app.sender.copiedUris.size).toBe(0);
});

test('opens a result continued from the iOS share sheet without a request', async () => {
  const app = await renderShareApp({ platform: 'ios', route: ['History'] });

  await requestOpen(app, 'Bonsoir');

  expect(await screen.findByText('Bonsoir')).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('Translate');
  expect(app.api.getRequests('translate')).toEqual([]);
});

test('translates untranslated text from the iOS share sheet after onboarding', async () => {
  const app = await renderShareApp({
    platform: 'ios',
    storedSlices: BEFORE_ONBOARDING,
  });
  await requestOpen(app, '');

  await pressButton('Skip');

  expect(await screen.findByText('[fr] Guten Abend')).toBeOnTheScreen();
});

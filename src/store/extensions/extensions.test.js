import { flushPromises } from '../../../dev/testing/flushPromises';
import {
  createInboxRow,
  startExtensionsApp,
} from '../../../dev/testing/startExtensionsApp';
import defaultPrefs from '../../../keyboard/test-vectors/shared/default-prefs.json';
import stateVector from '../../../keyboard/test-vectors/shared/state.json';
import { personalDataCleared } from '../account/personalDataCleared';
import { setHistoryEnabled, setNativeLang } from '../preferences';
import { saveGlossaryEntry } from '../records';
import {
  clearLearnedWords,
  openKeyboardSettings,
  selectIsKeyboardReady,
  selectKeyboardPrefs,
  updateEnabledLayouts,
  updateKeyboardPrefs,
} from './index';

const ENTRY = {
  sourceLang: 'en',
  targetLang: 'ja',
  sourceTerm: 'deck',
  targetTerm: 'スライド',
};

describe('shared state', () => {
  test('has the fields that the native cores decode', async () => {
    const app = await startExtensionsApp();

    expect(Object.keys(app.readState()).sort()).toEqual(
      Object.keys(stateVector.value).sort(),
    );
  });

  test('holds only the enabled glossary entries', async () => {
    const app = await startExtensionsApp();

    await app.dispatch(saveGlossaryEntry(ENTRY));
    await app.dispatch(
      saveGlossaryEntry({ ...ENTRY, sourceTerm: 'slide', enabled: false }),
    );

    expect(app.readState().glossary).toEqual([ENTRY]);
  });

  test('names the served languages in the interface language', async () => {
    const capabilities = {
      languages: ['de'],
      voices: [],
      transcriptionLanguages: [],
    };

    const app = await startExtensionsApp({
      locale: 'ja-JP',
      handlers: { getCapabilities: () => capabilities },
    });

    expect(app.readState().languages).toEqual([
      {
        code: 'de',
        name: 'ドイツ語',
        nativeName: 'Deutsch',
        isRightToLeft: false,
      },
    ]);
  });

  test('follows an upgrade', async () => {
    const app = await startExtensionsApp();

    app.services.api.upgradeToPro();
    await flushPromises();

    expect(app.readState().plan).toBe('pro');
  });

  test('gives a renewing plan no end, since the app may not run at the renewal', async () => {
    const app = await startExtensionsApp({ isPro: true });

    app.services.api.state.subscription.set({ status: 'active' });
    await flushPromises();

    expect(app.readState().planRenewsAtMs).toBe(Number.MAX_SAFE_INTEGER);
  });

  test('gives a cancelled plan the end of its period', async () => {
    const app = await startExtensionsApp({ isPro: true });

    app.services.api.state.subscription.set({ status: 'canceled' });
    await flushPromises();

    expect(app.readState()).toMatchObject(app.services.api.state.plan.get());
  });

  test('is absent before the first guest sign-in', async () => {
    expect(
      (await startExtensionsApp({ isOnline: false })).readState(),
    ).toBeNull();
  });

  test('is written again on activation after a failed write', async () => {
    const app = await startExtensionsApp();
    app.keyboard.isStorageFull = true;
    await app.dispatch(setHistoryEnabled(false));
    app.keyboard.isStorageFull = false;

    await app.activate();

    expect(app.readState().isHistoryEnabled).toBe(false);
  });
});

describe('accounts', () => {
  const credentials = { userId: 'guest-uid', refreshToken: 'token' };

  test('publishes the credentials of the signed-in user', async () => {
    const app = await startExtensionsApp();

    app.services.credentials.set(credentials);
    await flushPromises();

    expect(app.keyboard.readValue('credentials.json')).toEqual(credentials);
  });

  test('removes the credentials on sign-out', async () => {
    const app = await startExtensionsApp();
    app.services.credentials.set(credentials);
    await flushPromises();

    app.services.credentials.set(null);
    await flushPromises();

    expect(app.keyboard.readValue('credentials.json')).toBeNull();
  });

  test('clearing personal data removes queued rows and resets the keyboard', async () => {
    const app = await startExtensionsApp();
    app.keyboard.addInboxRow(createInboxRow());
    app.keyboard.changePrefs({ translateOn: true });

    await app.dispatch(personalDataCleared());

    expect(app.keyboard.listNames()).toEqual(['prefs.json']);
    expect(app.select(selectKeyboardPrefs).translateOn).toBe(false);
    expect(app.select(selectKeyboardPrefs).learnedWordsResetAtMs).not.toBe(0);
  });
});

describe('keyboard status', () => {
  test.each([
    ['android', { isEnabled: true }, false],
    ['android', { isEnabled: true, isSelected: true }, true],
    ['ios', { isEnabled: true }, false],
    ['ios', { isEnabled: true, hasFullAccess: true }, true],
  ])(
    'on %s with %j, ready is %s',
    async (platform, keyboardStatus, isReady) => {
      const app = await startExtensionsApp({ platform, keyboardStatus });

      expect(app.select(selectIsKeyboardReady)).toBe(isReady);
    },
  );

  test('forgets Full Access that was switched off in Settings', async () => {
    const app = await startExtensionsApp({
      keyboardStatus: { isEnabled: true, hasFullAccess: true },
    });

    await app.dispatch(openKeyboardSettings());
    app.keyboard.changeSettings({ hasFullAccess: false });
    await app.activate();

    expect(app.select(selectIsKeyboardReady)).toBe(false);
  });
});

describe('keyboard prefs', () => {
  test('default to the values of the native cores', async () => {
    expect((await startExtensionsApp()).select(selectKeyboardPrefs)).toEqual(
      defaultPrefs,
    );
  });

  test('keep a change made on the keyboard when the app changes another field', async () => {
    const app = await startExtensionsApp();
    app.keyboard.changePrefs({ targetLang: 'ja' });

    await app.dispatch(updateKeyboardPrefs({ vietnameseMethod: 'vni' }));

    expect(app.select(selectKeyboardPrefs)).toMatchObject({
      targetLang: 'ja',
      vietnameseMethod: 'vni',
    });
  });

  test('enable the layout of the native language', async () => {
    const app = await startExtensionsApp();

    await app.dispatch(setNativeLang('ja'));

    expect(app.keyboard.readValue('prefs.json')).toEqual({
      enabledLayouts: ['ja-flick', 'en'],
      activeLayout: 'ja-flick',
    });
  });

  test('keep layouts that the user chose when the native language changes', async () => {
    const app = await startExtensionsApp();
    await app.dispatch(updateEnabledLayouts(() => ['ko']));

    await app.dispatch(setNativeLang('ja'));

    expect(app.select(selectKeyboardPrefs)).toMatchObject({
      enabledLayouts: ['ko'],
      activeLayout: 'ko',
    });
  });

  test('keep the last enabled layout', async () => {
    const app = await startExtensionsApp();

    await app.dispatch(updateEnabledLayouts(() => []));

    expect(app.select(selectKeyboardPrefs).enabledLayouts).toEqual(['en']);
  });

  test('report a failed write', async () => {
    const app = await startExtensionsApp();
    app.keyboard.isStorageFull = true;

    expect(await app.dispatch(clearLearnedWords())).toBe(false);
  });
});

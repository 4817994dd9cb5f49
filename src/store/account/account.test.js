import { FAKE_PASSWORD } from '../../../dev/fakes/accountApi';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { ApiError } from '../../api/ApiError';
import {
  saveConversationSession,
  saveConversationTurn,
  saveGlossaryEntry,
  saveTranslation,
} from '../records';
import {
  createEntry,
  createTranslation,
  GUEST,
} from '../../../dev/testing/createDevice';
import { syncRecords } from '../sync/syncRecords';
import { exportPersonalData, signInWithPassword, signOutAccount } from '.';
import { GUEST_MERGE_KEY } from './storageKeys';

const SIGN_IN = signInWithPassword({
  email: 'traveller@example.com',
  password: FAKE_PASSWORD,
});

function startWithMergeFailure(reason) {
  const mergeGuestAccount = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(reason))
    .mockResolvedValue({});
  return startTestStore({ account: GUEST, handlers: { mergeGuestAccount } });
}

describe('the guest merge', () => {
  test('sends the token of the guest once', async () => {
    const { store, services } = await startTestStore({ account: GUEST });

    await store.dispatch(SIGN_IN);
    await store.dispatch(syncRecords());

    expect(services.api.getRequests('mergeGuestAccount')).toMatchObject([
      { guestIdToken: 'token-of-guest' },
    ]);
  });

  test('is completed after a restart when it was interrupted', async () => {
    const { store, services, stop } = await startWithMergeFailure('TIMEOUT');
    await store.dispatch(SIGN_IN);
    stop();

    const restarted = await startTestStore({ services });
    await restarted.store.dispatch(syncRecords());

    expect(
      services.api.getRequests('mergeGuestAccount').length,
    ).toBeGreaterThan(1);
    expect(services.storage.items.has(GUEST_MERGE_KEY)).toBe(false);
  });

  test('is retried with a newly issued token, since one lasts only an hour', async () => {
    const { store, services } = await startWithMergeFailure('TIMEOUT');
    await store.dispatch(SIGN_IN);
    services.api.account.exchangeRefreshToken = async () => 'new-token';

    await store.dispatch(syncRecords());

    expect(services.api.getRequests('mergeGuestAccount').at(-1)).toMatchObject({
      guestIdToken: 'new-token',
    });
  });

  test('is not repeated with an invalid token', async () => {
    const { store, services } = await startWithMergeFailure('INVALID_ARGUMENT');

    await store.dispatch(SIGN_IN);
    await store.dispatch(syncRecords());

    expect(services.api.getRequests('mergeGuestAccount')).toHaveLength(1);
  });
});

test('signing out leaves no record or guest token in storage', async () => {
  const { store, services } = await startWithMergeFailure('TIMEOUT');
  store.dispatch(saveTranslation(createTranslation()));
  await store.dispatch(SIGN_IN);

  await store.dispatch(signOutAccount());

  expect(
    [...services.storage.items.keys()].filter(key => !key.startsWith('state/')),
  ).toEqual([]);
});

test('the export holds every record, with readable times and no sync metadata', async () => {
  const { store, services } = await startTestStore({ account: GUEST });
  store.dispatch(saveTranslation(createTranslation({ createdAt: 0 })));
  store.dispatch(saveGlossaryEntry(createEntry('deck')));
  const { id } = store.dispatch(
    saveConversationSession({ langA: 'en', langB: 'es' }),
  );
  store.dispatch(
    saveConversationTurn({
      sessionId: id,
      speaker: 'A',
      sourceText: 'Hi',
      resultText: 'Hola',
    }),
  );

  await store.dispatch(exportPersonalData());

  const [{ text }] = services.documents.sharedFiles;
  expect(JSON.parse(text)).toMatchObject({
    account: { uid: 'guest', plan: 'free' },
    translations: [
      { sourceText: 'Good morning', createdAt: '1970-01-01T00:00:00.000Z' },
    ],
    glossary: [{ sourceTerm: 'deck' }],
    conversations: [{ langA: 'en', turns: [{ resultText: 'Hola' }] }],
  });
  expect(text).not.toContain('revisionId');
});

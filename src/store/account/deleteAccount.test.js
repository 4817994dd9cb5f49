import { flushPromises } from '../../../dev/testing/flushPromises';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { ApiError } from '../../api/ApiError';
import { flushRecords, saveTranslation, selectTranslations } from '../records';
import {
  ACCOUNT,
  createTranslation,
  GUEST,
} from '../../../dev/testing/createDevice';
import { selectToast } from '../toast';
import { deleteAccount } from '.';

/** `handleDeletion(endSession)` is the server's handler. The phone holds one History row. */
async function startPhone(handleDeletion) {
  const phone = await startTestStore({ account: ACCOUNT });
  const { api } = phone.services;
  const endSession = () => api.state.account.set(null);
  api.handlers.deleteAccount = () => handleDeletion(endSession);
  phone.store.dispatch(saveTranslation(createTranslation()));
  await phone.store.dispatch(flushRecords());
  return { ...phone, endSession };
}

async function killDuringDeletion() {
  const phone = await startPhone(() => new Promise(() => {}));
  phone.store.dispatch(deleteAccount());
  await flushPromises();
  phone.stop();
  return phone;
}

async function countRowsAfterRestart(services) {
  const { store } = await startTestStore({ services });
  await flushPromises();
  return selectTranslations(store.getState()).length;
}

test('clears the phone when only the response was lost', async () => {
  const { store } = await startPhone(endSession => {
    endSession();
    throw new ApiError('TIMEOUT');
  });

  await store.dispatch(deleteAccount());

  expect(selectTranslations(store.getState())).toEqual([]);
});

test('clears the phone at the next start when the server deleted the account', async () => {
  const { services } = await killDuringDeletion();

  services.api.state.account.set(GUEST);

  expect(await countRowsAfterRestart(services)).toBe(0);
});

test('deletes nothing at the next start when the request never arrived', async () => {
  const { services } = await killDuringDeletion();

  expect(await countRowsAfterRestart(services)).toBe(1);
  expect(services.api.getRequests('deleteAccount')).toHaveLength(1);
});

test('does not take a revoked session for a completed deletion', async () => {
  const { store, services } = await startPhone(() => ({}));
  services.api.account.renewSession = async () => false;

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({
    reason: 'UNAUTHENTICATED',
  });
  expect(selectTranslations(store.getState())).toHaveLength(1);
});

test('a session that ends elsewhere is announced and keeps the records', async () => {
  const { store, endSession } = await startPhone();

  endSession();
  await flushPromises();

  expect(selectToast(store.getState()).messageKey).toBe(
    'account:sessionEnded.title',
  );
  expect(selectTranslations(store.getState())).toHaveLength(1);
});

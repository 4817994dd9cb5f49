import { normalizeEmail } from '@tolka/common';

import { ApiError, FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { selectIsOnline } from '../network';
import { runWithSyncSuspended } from '../sync/syncRecords';
import { completeGuestMerge, prepareGuestMerge } from './guestMerge';

// Covers the mail server's connection, greeting and transfer timeouts.
const REQUEST_CODE_TIMEOUT_MS = 35_000;

/** Runs `authenticate`, then merges the guest. Rejects with an ApiError if signing in fails. */
function switchAccount(authenticate) {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) {
      throw new ApiError(FailureReason.OFFLINE);
    }
    await dispatch(prepareGuestMerge());
    await dispatch(
      runWithSyncSuspended(async () => {
        await authenticate();
        // The person is signed in either way, and each sync retries a merge that failed.
        await Promise.allSettled([dispatch(completeGuestMerge())]);
      }),
    );
  };
}

export function requestLoginCode({ email, languageCode }) {
  return callServer(
    'requestCode',
    { email: normalizeEmail(email), languageCode },
    { timeoutMs: REQUEST_CODE_TIMEOUT_MS },
  );
}

/** With `password`, the code also creates or resets the account's password. */
export function signInWithCode({ email, code, password }) {
  return (dispatch, _getState, { api }) =>
    dispatch(
      switchAccount(async () => {
        const { customToken } = await dispatch(
          callServer('verifyCode', {
            email: normalizeEmail(email),
            code,
            password,
          }),
        );
        await api.account.signInWithToken(customToken);
      }),
    );
}

export function signInWithPassword({ email, password }) {
  return (dispatch, _getState, { api }) =>
    dispatch(
      switchAccount(() =>
        api.account.signInWithPassword(normalizeEmail(email), password),
      ),
    );
}

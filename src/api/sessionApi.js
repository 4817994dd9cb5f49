import { SubscriptionStatus } from '@tolka/common';
import { onIdTokenChanged, signInAnonymously } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';

import { runAuthRequest } from './authRequests';

export function createSessionApi({ auth, firestore }) {
  let guestSignIn = null;

  async function signInGuestIfNeeded() {
    await auth.authStateReady();
    if (!auth.currentUser) {
      guestSignIn ??= signInAnonymously(auth).finally(() => {
        guestSignIn = null;
      });
      await guestSignIn;
    }
  }

  function watchDocument(path, onData) {
    return onSnapshot(
      doc(firestore, path),
      // Data can arrive marked as cached; its confirmation changes only the metadata.
      { includeMetadataChanges: true },
      snapshot => {
        // Without a connection the SDK reports a document it has never read as missing.
        if (!snapshot.metadata.fromCache) {
          onData(snapshot.data() ?? {});
        }
      },
      // A listener fails when its user signs out; the next user's listener replaces it.
      () => {},
    );
  }

  return {
    /** Calls `onAccount` with `{uid, isGuest, email}`, or null when nobody is signed in. */
    watchAccount(onAccount) {
      return onIdTokenChanged(auth, user =>
        onAccount(
          user && {
            uid: user.uid,
            isGuest: user.isAnonymous,
            email: user.email,
          },
        ),
      );
    },

    /** Signs in as a guest unless a user is signed in. Concurrent calls share one guest. */
    ensureSignedIn: () => runAuthRequest(signInGuestIfNeeded()),

    watchPlan(uid, onPlan) {
      return watchDocument(`users/${uid}`, ({ plan = 'free', planRenewsAt }) =>
        onPlan({ plan, planRenewsAtMs: planRenewsAt?.toMillis() ?? null }),
      );
    },

    watchSubscription(uid, onSubscription) {
      return watchDocument(
        `subscriptions/${uid}`,
        ({ status = SubscriptionStatus.NONE, store = null, planId = null }) =>
          onSubscription({ status, store, planId }),
      );
    },

    watchQuota(uid, day, onQuota) {
      return watchDocument(
        `users/${uid}/quotas/${day}`,
        ({ translationsUsed, writeToolsUsed }) =>
          onQuota({ day, translationsUsed, writeToolsUsed }),
      );
    },
  };
}

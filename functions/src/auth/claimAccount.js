import { randomBytes } from 'node:crypto';

import { assertAccountNotDeleted } from '../users/accountDeletion.js';
import { findUser } from '../users/authUsers.js';

async function createAccount({ auth, firestore }, properties, caller) {
  const guest = caller.isGuest ? await findUser(auth, caller.uid) : undefined;
  if (!guest || guest.email) {
    return auth.createUser(properties);
  }
  await assertAccountNotDeleted(firestore, guest.uid);
  return auth.updateUser(guest.uid, properties);
}

/** Revokes every credential of whoever registered the address without confirming it. */
function getRevocationProperties(user) {
  return {
    // The Admin SDK cannot clear a password, so it is replaced by a random one.
    password: randomBytes(32).toString('base64url'),
    providersToUnlink: user.providerData
      .map(provider => provider.providerId)
      .filter(providerId => providerId !== 'password'),
  };
}

/**
 * Returns the uid of the account for `email`, whose owner the caller has just proved to be. A new
 * address is linked to a guest caller, who so keeps their uid. `password`, if given, replaces the
 * account's password and ends its other sessions.
 */
export async function claimAccount(dependencies, { email, password }, caller) {
  const { auth, firestore } = dependencies;
  const properties = {
    email,
    emailVerified: true,
    ...(password && { password }),
  };
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) {
    return (await createAccount(dependencies, properties, caller)).uid;
  }
  await assertAccountNotDeleted(firestore, user.uid);
  if (password || !user.emailVerified) {
    await auth.updateUser(user.uid, {
      ...(!user.emailVerified && getRevocationProperties(user)),
      ...properties,
    });
    await auth.revokeRefreshTokens(user.uid);
  }
  return user.uid;
}

/** Returns the Auth record of `uid`, or undefined if there is none. */
export async function findUser(auth, uid) {
  const { users } = await auth.getUsers([{ uid }]);
  return users[0];
}

/** Returns false if `uid` is a guest or no longer exists. Every other account has an address. */
export async function isRegisteredAccount(auth, uid) {
  return Boolean((await findUser(auth, uid))?.email);
}

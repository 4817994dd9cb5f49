/** `{version, uid, refreshToken}` of a guest who has yet to be merged into the account. */
export const GUEST_MERGE_KEY = 'account/guestMerge';

/** `{version, uid}` of an account whose deletion was requested, with an unknown outcome. */
export const DELETION_KEY = 'account/deletion';

/**
 * The ways through the sign-in screen. Every mode but `password` continues with an e-mailed code,
 * which also confirms the address before a new password is set.
 */
export const SIGN_IN_MODES = {
  code: { passwordKind: null, alternativeMode: 'password' },
  password: { passwordKind: 'current', alternativeMode: 'code' },
  create: { passwordKind: 'new', alternativeMode: null },
  reset: { passwordKind: 'new', alternativeMode: null },
};

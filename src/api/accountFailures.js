/** The `reason` of an ApiError that only signing in can cause. */
export const SignInFailure = Object.freeze({
  WRONG_CREDENTIALS: 'WRONG_CREDENTIALS',
  EMAIL_UNCONFIRMED: 'EMAIL_UNCONFIRMED',
  ACCOUNT_DISABLED: 'ACCOUNT_DISABLED',
});

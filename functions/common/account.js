export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;

export const LOGIN_CODE_PATTERN = new RegExp(`^\\d{${LOGIN_CODE_LENGTH}}$`);

// One mailbox only: no display name, comment, quoting or list separator.
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~.-]+@(?:[a-z\d-]+\.)+[a-z\d-]{2,}$/;

/** Returns the form in which addresses are compared and stored. */
export function normalizeEmail(email) {
  return email.normalize('NFKC').trim().toLowerCase();
}

export function isValidEmail(email) {
  const address = normalizeEmail(email);
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address);
}

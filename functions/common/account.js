export const LOGIN_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_EMAIL_LENGTH = 254;

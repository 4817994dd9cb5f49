import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../callable/ServiceError.js';
import { createSmtpMailer } from './createSmtpMailer.js';

export const MAILER_SECRET_NAMES = ['SMTP_PASSWORD'];

const REQUIRED_NAMES = ['SMTP_HOST', 'SMTP_USER', 'SMTP_PASSWORD', 'MAIL_FROM'];
const STARTTLS_PORT = 587;
const IMPLICIT_TLS_PORT = 465;

function readSmtpSettings(environment) {
  const missingNames = REQUIRED_NAMES.filter(name => !environment[name]);
  if (missingNames.length > 0) {
    throw new ServiceError(
      ErrorReason.MAIL_UNAVAILABLE,
      `${missingNames.join(', ')} must be set`,
    );
  }
  const port = Number(environment.SMTP_PORT || STARTTLS_PORT);
  return {
    from: environment.MAIL_FROM,
    transport: {
      host: environment.SMTP_HOST,
      port,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: true,
      auth: { user: environment.SMTP_USER, pass: environment.SMTP_PASSWORD },
    },
  };
}

/** Reads the settings when sending, because secrets are absent while a deploy loads the code. */
export function createMailerFromEnvironment(environment = process.env) {
  return {
    async send(message) {
      await createSmtpMailer(readSmtpSettings(environment)).send(message);
    },
  };
}

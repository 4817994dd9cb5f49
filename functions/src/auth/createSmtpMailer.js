import { ErrorReason } from '@tolka/common';

import { ServiceError } from '../callable/ServiceError.js';

const SMTP_TIMEOUT_MS = 10_000;

/**
 * Returns `{send({to, subject, text, html})}`. `transport` holds nodemailer's SMTP options.
 * `send` throws MAIL_UNAVAILABLE when the server is unreachable or refuses the message.
 */
export function createSmtpMailer({ from, transport }) {
  return {
    async send(message) {
      const { createTransport } = await import('nodemailer');
      try {
        await createTransport({
          connectionTimeout: SMTP_TIMEOUT_MS,
          greetingTimeout: SMTP_TIMEOUT_MS,
          socketTimeout: SMTP_TIMEOUT_MS,
          ...transport,
        }).sendMail({ from, ...message });
      } catch (error) {
        // The server's reply can quote the recipient, so only the error code is passed on.
        throw new ServiceError(
          ErrorReason.MAIL_UNAVAILABLE,
          `SMTP delivery failed with ${error.code}`,
        );
      }
    },
  };
}

import { createSmtpMailer } from '../../functions/src/auth/createSmtpMailer.js';
import { HOST, PORTS } from '../stack/addresses.mjs';

/** Sends to the dev stack's SMTP server, whose messages the dev inbox shows. */
export function createDevMailer() {
  return createSmtpMailer({
    from: 'Tolka <no-reply@tolka.test>',
    transport: { host: HOST, port: PORTS.smtp, ignoreTLS: true },
  });
}

import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createMailerFromEnvironment } from './createMailerFromEnvironment.js';
import { createSmtpMailer } from './createSmtpMailer.js';
import { composeLoginCodeMail } from './loginCodeMail.js';

const HOST = '127.0.0.1';
const MESSAGE = {
  to: 'traveller@example.com',
  ...composeLoginCodeMail('012345', 'ja'),
};

async function startSmtpServer(options = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  const { port } = listener.address();
  const mailer = createSmtpMailer({
    from: 'no-reply@example.com',
    transport: { host: HOST, port },
  });
  return { port, messages, mailer };
}

test('delivers non-ASCII mail over SMTP', async () => {
  const { mailer, messages } = await startSmtpServer();

  await mailer.send(MESSAGE);

  expect(messages).toMatchObject([
    { to: { text: MESSAGE.to }, subject: MESSAGE.subject, text: MESSAGE.text },
  ]);
});

test('reports a refused recipient without quoting the address', async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) =>
      callback(new Error(`unknown user ${address}`)),
  });

  await expect(mailer.send(MESSAGE)).rejects.toMatchObject({
    reason: 'MAIL_UNAVAILABLE',
    message: 'SMTP delivery failed with EENVELOPE',
  });
});

test('the production mailer sends nothing to a server without TLS', async () => {
  const { port, messages } = await startSmtpServer({ allowInsecureAuth: true });
  const mailer = createMailerFromEnvironment({
    SMTP_HOST: HOST,
    SMTP_PORT: String(port),
    SMTP_USER: 'user',
    SMTP_PASSWORD: 'password',
    MAIL_FROM: 'no-reply@example.com',
  });

  await expect(mailer.send(MESSAGE)).rejects.toThrow('ETLS');
  expect(messages).toEqual([]);
});

test('the production mailer names its missing settings', async () => {
  const mailer = createMailerFromEnvironment({
    SMTP_USER: 'user',
    SMTP_PASSWORD: 'password',
  });

  await expect(mailer.send(MESSAGE)).rejects.toThrow(
    'SMTP_HOST, MAIL_FROM must be set',
  );
});

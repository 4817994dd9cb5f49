import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getUrl, HOST, PORTS } from './addresses.mjs';

const MAX_MESSAGE_COUNT = 200;

/** Accepts mail over SMTP and serves it, newest first, as JSON at /messages on the inbox port. */
export async function startMailServer() {
  let messages = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      simpleParser(stream).then(({ to, subject, text }) => {
        messages = [{ to: to.text, subject, text }, ...messages].slice(
          0,
          MAX_MESSAGE_COUNT,
        );
        callback();
      }, callback);
    },
  });
  const inboxServer = createServer((_request, response) => {
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': getUrl('preview'),
    });
    response.end(JSON.stringify(messages));
  });

  await Promise.all([
    once(smtpServer.listen(PORTS.smtp, HOST), 'listening'),
    once(inboxServer.listen(PORTS.inbox, HOST), 'listening'),
  ]);

  return async function stopMailServer() {
    inboxServer.close().closeAllConnections();
    await new Promise(resolve => smtpServer.close(resolve));
  };
}

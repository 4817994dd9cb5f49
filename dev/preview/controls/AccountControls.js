import { useEffect, useState } from 'react';

import { readInbox, TEST_LOGINS, TEST_PASSWORD } from '../../testLogins.mjs';
import { Section } from './inputs';

const INBOX_POLL_INTERVAL_MS = 1500;
const LISTED_MESSAGE_COUNT = 3;

function useInbox() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const timer = setInterval(
      () => readInbox().then(setMessages, () => setMessages([])),
      INBOX_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages.slice(0, LISTED_MESSAGE_COUNT);
}

export function AccountControls() {
  const messages = useInbox();
  return (
    <Section title="Accounts and inbox">
      <p>
        Test logins: {TEST_LOGINS.map(({ email }) => email).join(', ')}.
        Password: <strong>{TEST_PASSWORD}</strong>
      </p>
      {messages.length === 0 && <p>Login codes appear here.</p>}
      {messages.map(({ to, subject }) => (
        <p key={`${to} ${subject}`}>
          <strong>{subject}</strong>
          <br />
          {to}
        </p>
      ))}
    </Section>
  );
}

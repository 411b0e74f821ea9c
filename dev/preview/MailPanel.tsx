import { useEffect, useState } from 'react';
import type { CaughtMessage } from '../backend/inbox';

const POLL_MS = 1000;
const MESSAGES_SHOWN = 3;

function useCaughtMail(): CaughtMessage[] {
  const [messages, setMessages] = useState<CaughtMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () =>
        fetch('/caught-mail')
          .then(reply => reply.json())
          .then(setMessages, () => {}),
      POLL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages;
}

const openInTab = (html: string) =>
  open(
    URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })),
  );

// The e-mails and text messages that the server has sent. None leaves this machine.
export function MailPanel() {
  const messages = useCaughtMail().slice(0, MESSAGES_SHOWN);
  return (
    <section aria-live="polite">
      <h2>Caught mail</h2>
      {messages.length === 0 && (
        <p>Sign in with any address, and its code appears here.</p>
      )}
      {messages.map(({ to, text, html, receivedAt }, index) => (
        <article key={index}>
          <div>
            <code>{/\b\d{6}\b/.exec(text)?.[0]}</code>
            <p>
              {to} · {new Date(receivedAt).toLocaleTimeString()}
            </p>
          </div>
          {html && <button onClick={() => openInTab(html)}>View</button>}
        </article>
      ))}
    </section>
  );
}

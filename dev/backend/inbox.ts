import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen } from '../../server/src/http/listen';

/** An e-mail, or a text message: then `to` is a number and `html` is null. */
export interface CaughtMessage {
  to: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Takes what Kannel's `sendsms` takes. */
  smsUrl: string;
  /** Lists the caught messages as JSON, newest first. */
  mailUrl: string;
  stop(): Promise<void>;
}

/** A mail server and an SMS gateway on loopback that deliver nothing and keep everything. */
export async function startInbox(): Promise<Inbox> {
  const messages: CaughtMessage[] = [];
  const keep = (message: Omit<CaughtMessage, 'receivedAt'>) =>
    messages.unshift({ ...message, receivedAt: new Date().toISOString() });

  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          keep({ to: address, subject, text, html: html || null });
        }
        done();
      }, done);
    },
  });
  // A sender that drops its connection is no fault of the catcher.
  smtp.on('error', () => {});
  const smtpSocket = smtp.listen(0, '127.0.0.1');
  await once(smtpSocket, 'listening');

  const web = await listen('127.0.0.1', 0);
  web.answerWith(
    express()
      .get('/cgi-bin/sendsms', ({ query }, response) => {
        const [to, text] = [String(query.to), String(query.text)];
        keep({ to, subject: text, text, html: null });
        response.status(202).send('0: Accepted for delivery');
      })
      .use((_request, response) => {
        response.json(messages);
      }),
  );

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpSocket.address() as AddressInfo).port}`,
    smsUrl: `${web.url}/cgi-bin/sendsms`,
    mailUrl: web.url,
    async stop() {
      await web.close(0);
      await new Promise<void>(resolve => smtp.close(resolve));
    },
  };
}

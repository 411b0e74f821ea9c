import { createTransport } from 'nodemailer';
import { SECOND } from '../time';
import type { Mailer } from './senders';

export function createSmtpMailer(url: string, from: string): Mailer {
  // The app gives up after 30 s, and should hear of a silent mail server before then.
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 15 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return {
    async send(address, mail) {
      await transport.sendMail({
        ...mail,
        from,
        to: { name: '', address },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}

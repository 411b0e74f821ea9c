import { SECOND } from '../time';
import type { SmsSender } from './senders';

/** `gatewayUrl` is a `sendsms` address with its own parameters, such as the user name. */
export function createKannelSms(gatewayUrl: string): SmsSender {
  return {
    async send(to, text) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      // UCS-2, because the default alphabet has no "ó". Each of our texts still fits one message.
      url.searchParams.set('coding', '2');
      const reply = await fetch(url, {
        signal: AbortSignal.timeout(20 * SECOND),
      });
      await reply.body?.cancel();
      if (!reply.ok) {
        throw new Error(`The SMS gateway answered ${reply.status}`);
      }
    },
  };
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { HOUR, MINUTE, SECOND } from '../time';

/** Time enough for 500 MB on a poor connection. */
export const LONGEST_REQUEST_MS = 6 * HOUR;

export interface Listener {
  url: string;
  answerWith(handler: RequestListener): void;
  /** Takes no more connections, and gives the requests under way `graceMs` to finish. */
  close(graceMs: number): Promise<void>;
}

export async function listen(host: string, port: number): Promise<Listener> {
  const server = createServer({
    requestTimeout: LONGEST_REQUEST_MS,
    // Longer than a proxy's usual 60 s, so that it never reuses a connection as we close it.
    keepAliveTimeout: 75 * SECOND,
  });
  // The longest silence is that of a course being generated.
  server.setTimeout(6 * MINUTE);

  let underWay = 0;
  const hangUpIfDone = () => {
    if (!server.listening && underWay === 0) {
      server.closeAllConnections();
    }
  };
  server.on('request', (_request, response) => {
    underWay += 1;
    if (!server.listening) {
      response.setHeader('Connection', 'close');
    }
    response.on('close', () => {
      underWay -= 1;
      hangUpIfDone();
    });
  });

  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    answerWith: handler => server.on('request', handler),
    async close(graceMs) {
      const closed = once(server.close(), 'close');
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      hangUpIfDone();
      await closed;
      clearTimeout(deadline);
    },
  };
}

import { once } from 'node:events';
import { createServer, request as httpRequest } from 'node:http';

/**
 * One phone's way to the server. It lists the calls that get through, such as "PUT /assets/…",
 * and asks `lose` about each: the answer `request` or `reply` drops the connection at that point.
 */
export async function startRelay(serverUrl) {
  const relay = { calls: [], lose: () => null };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const call = `${method} ${url}`;
    const lost = await relay.lose(call, headers);
    if (lost === 'request') {
      response.destroy();
      return;
    }
    relay.calls.push({ call, bytes: Number(headers['content-length'] ?? 0) });
    const onward = httpRequest(serverUrl + url, {
      method,
      headers: { ...headers, connection: 'close' },
    });
    onward.on('error', () => response.destroy());
    onward.on('response', reply =>
      lost === 'reply'
        ? response.destroy()
        : reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    response.on('close', () => onward.destroy());
    request.pipe(onward);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}

export const BACKUP_REQUEST = /^PUT \/courses\/.*\/backup/;

/** For `relay.lose`. */
export const losing = (what, pattern) => call => pattern.test(call) && what;

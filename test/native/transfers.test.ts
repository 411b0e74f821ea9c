import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { DeviceEventEmitter } from 'react-native';
import { transfers } from '../../src/device/native/transfers';
import { caches, newFile } from './phone/sandbox';

const heard = jest.fn();
const server = createServer(async (request, response) => {
  if (request.url !== '/silent') {
    heard(request.method, request.headers.authorization, await text(request));
    response.writeHead(Number(request.url.slice(1))).end('reply');
  }
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.close().closeAllConnections();
});

const requestTo = (route, more) => ({
  url: `http://127.0.0.1:${server.address().port}/${route}`,
  headers: { Authorization: 'Bearer token' },
  path: newFile('clip.mp4', '0123456789'),
  signal: new AbortController().signal,
  onBytes: jest.fn(),
  start: 0,
  end: 4,
  ...more,
});

test.each([
  [0, 4, '0123', 202],
  [8, 10, '89', 409],
])(
  'uploads bytes %i to %i and leaves no part behind',
  async (start, end, sent, status) => {
    const request = requestTo(status, { start, end });
    expect(await transfers.upload(request)).toEqual({ status, body: 'reply' });
    expect(heard).toHaveBeenCalledWith('PUT', 'Bearer token', sent);
    expect(request.onBytes).toHaveBeenLastCalledWith(sent.length);
    expect(readdirSync(caches)).toEqual([]);
  },
);

test('sends nothing for a missing file', async () => {
  await expect(
    transfers.upload(requestTo(200, { path: `${caches}/gone` })),
  ).rejects.toThrow();
  expect(heard).not.toHaveBeenCalled();
});

test.each([200, 410])(
  'downloads over the file, with status %i',
  async status => {
    const request = requestTo(status);
    expect(await transfers.download(request)).toEqual({ status });
    expect(heard).toHaveBeenCalledWith('GET', 'Bearer token', '');
    expect(readFileSync(request.path, 'utf8')).toBe('reply');
    expect(request.onBytes).toHaveBeenLastCalledWith(5);
    expect(
      DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress'),
    ).toBe(0);
  },
);

test.each(['upload', 'download'])(
  'an aborted %s hangs up, and no other starts',
  async method => {
    const controller = new AbortController();
    const { signal } = controller;
    const outcome = transfers[method](requestTo('silent', { signal })).catch(
      () => 'failed',
    );
    const [, response] = await once(server, 'request');
    controller.abort();
    await once(response, 'close');
    expect(await outcome).toBe('failed');

    await expect(
      transfers[method](requestTo(200, { signal })),
    ).rejects.toThrow();
    expect(heard).not.toHaveBeenCalled();
  },
);

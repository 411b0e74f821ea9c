import { CloudError } from '../../src/cloud/CloudError';
import { readReply } from '../../src/cloud/replies';
import { hardestStage } from '../../src/cloud/results/authorResults';
import {
  cleanEmail,
  cleanOneTimeCode,
  cleanPhone,
  cleanShareCode,
} from '../../src/cloud/typedValues';
import { watchCall } from '../../src/cloud/watchCall';
import { createWorkQueue } from '../../src/cloud/workQueue';
import { createStore } from '../../src/scene/store';

describe('the time limit', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startSilentCall() {
    const call = {};
    call.failure = watchCall([], watch => {
      Object.assign(call, watch);
      return new Promise((_, reject) =>
        watch.signal.addEventListener('abort', reject),
      );
    }).catch(error => error.code);
    return call;
  }

  test('is 30 s without progress, however long the call has run', async () => {
    const call = startSilentCall();
    for (let round = 0; round < 10; round++) {
      jest.advanceTimersByTime(29_999);
      call.progressed();
    }
    expect(call.signal.aborted).toBe(false);
    jest.advanceTimersByTime(30_000);
    expect(await call.failure).toBe('timeout');

    call.progressed();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is followed by growing pauses, and jobs do not pile up meanwhile', async () => {
    jest.setSystemTime(0);
    const startedAtSecond = [];
    async function hang() {
      startedAtSecond.push(Date.now() / 1000);
      throw new CloudError(await startSilentCall().failure);
    }
    const state = createStore({ isOnline: true, session: {} });
    const queue = createWorkQueue({ state }, () =>
      Promise.all([hang, hang].map(queue.add)),
    );
    const stop = queue.start();
    await jest.advanceTimersByTimeAsync(200_000);
    stop();
    expect(startedAtSecond).toEqual([0, 30, 62, 92, 126, 156, 194]);
  });
});

test.each([
  ["a guest network's page", 200, '<html>Welcome</html>', 'unreachable'],
  ["a proxy's error page", 502, '<html>Bad Gateway</html>', 'unreachable'],
  ["a proxy's size limit", 413, '<html>Too Large</html>', 'too_large'],
  ['a refusal', 410, '{"error":{"code":"link_revoked"}}', 'link_revoked'],
])('%s is told apart from an answer', (_, status, body, code) => {
  expect(() => readReply({ status, body })).toThrow(
    expect.objectContaining({ code }),
  );
});

test.each([
  [' Ana@Shop.Test\u200B ', 'ana@shop.test', cleanEmail],
  ['123 456', '123456', cleanOneTimeCode],
  ['0049 (0)151 234-5678', '+491512345678', cleanPhone],
  ['abcd–efgh ', 'ABCDEFGH', cleanShareCode],
  ['benchstep://s/ABCDEFGH', 'ABCDEFGH', cleanShareCode],
  [
    'Open "Pumps": https://shop.test/s/ABCDEFGH?from=chat.',
    'ABCDEFGH',
    cleanShareCode,
  ],
])('%j is read as %s', (typed, value, clean) => {
  expect(clean(typed)).toBe(value);
});

test.each([
  ['', 'account.email.invalid', cleanEmail],
  ['12345', 'account.code.invalid', cleanOneTimeCode],
  ['0151 2345678', 'account.phone.invalid', cleanPhone],
  ['ABCD-EFG0', 'sharing.import.invalid', cleanShareCode],
])('%j is refused with %s', (typed, key, clean) => {
  expect(() => clean(typed)).toThrow(key);
});

test('the hardest stage has the most wrong taps for each run, or else takes longest', () => {
  const crowded = { runs: 40, wrongTaps: 20, averageActiveMs: 9000 };
  const tricky = { runs: 4, wrongTaps: 8, averageActiveMs: 1000 };
  const slow = { ...tricky, averageActiveMs: 2000 };
  const unreached = { runs: 0, wrongTaps: 0, averageActiveMs: 0 };
  expect(hardestStage([unreached, crowded, tricky])).toBe(tricky);
  expect(hardestStage([tricky, slow])).toBe(slow);
  expect(hardestStage([tricky, unreached])).toBeUndefined();
});

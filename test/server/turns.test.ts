import { setImmediate as nextTurn } from 'node:timers/promises';
import { createTurns } from '../../server/src/limits/turns';

test('an account’s extra work waits for its own, even failed, and never for another’s', async () => {
  const inTurn = createTurns(2);
  const running = new Map();
  const start = (account, name) =>
    inTurn(
      account,
      () => new Promise((finish, fail) => running.set(name, { finish, fail })),
    ).catch(() => {});
  const started = async () => {
    await nextTurn();
    return [...running.keys()];
  };

  ['a1', 'a2', 'a3', 'a4'].forEach(name => start('ana', name));
  start('ben', 'b1');
  expect(await started()).toEqual(['a1', 'a2', 'b1']);

  running.get('a2').fail(new Error('Refused'));
  expect(await started()).toEqual(['a1', 'a2', 'b1', 'a3']);
  start('ana', 'a5');
  running.get('a1').finish();
  expect(await started()).toEqual(['a1', 'a2', 'b1', 'a3', 'a4']);
});

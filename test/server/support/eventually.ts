import { setTimeout as pause } from 'node:timers/promises';

/** Repeats `check` until it stops throwing. */
export async function eventually(check) {
  const deadline = Date.now() + 90_000;
  for (;;) {
    try {
      return await check();
    } catch (failure) {
      if (Date.now() > deadline) {
        throw failure;
      }
      await pause(25);
    }
  }
}

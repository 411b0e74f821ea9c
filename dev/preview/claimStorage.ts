const PATIENCE_MS = 1500;

/** Resolves once no other tab has the database, which the browser lets only one tab open. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  const waiting = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise(claimed => {
    void navigator.locks.request('benchstep storage', () => {
      clearTimeout(waiting);
      claimed();
      // Held until the page goes.
      return new Promise(() => {});
    });
  });
}

import { useEffect, useState } from 'react';
import { pause } from './timing';

/** Longer than a screen's closing transition, after which its renderer is torn down. */
const TEARDOWN_MS = 600;

let lastTurn = Promise.resolve();

/**
 * True once every earlier navigator is gone. One that is being torn down frees what a new one needs:
 * the renderer's globals on Android, and every material on iOS.
 */
export function useNavigatorTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(false);

  useEffect(() => {
    let hasLeft = false;
    let endTurn = () => {};
    lastTurn = lastTurn.then(async () => {
      if (!hasLeft) {
        await new Promise<void>(resolve => {
          endTurn = resolve;
          setHasTurn(true);
        });
        await pause(TEARDOWN_MS);
      }
    });
    return () => {
      hasLeft = true;
      endTurn();
    };
  }, []);

  return hasTurn;
}

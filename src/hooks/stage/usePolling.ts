import { useEffect } from 'react';
import { useStableCallback } from '../common/useStableCallback';

/** Asks again `pauseMs` after each answer, and drops an answer that comes after unmounting. */
export function usePolling<Answer>(
  pauseMs: number,
  ask: () => Promise<Answer>,
  onAnswer: (answer: Answer) => void,
): void {
  const askNow = useStableCallback(ask);
  const hear = useStableCallback(onAnswer);
  useEffect(() => {
    let isMounted = true;
    let timer: ReturnType<typeof setTimeout>;
    async function poll() {
      const answer = await askNow();
      if (isMounted) {
        hear(answer);
        timer = setTimeout(poll, pauseMs);
      }
    }
    void poll();
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [pauseMs, askNow, hear]);
}

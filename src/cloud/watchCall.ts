import {
  CloudError,
  requireNotCancelled,
  type FailureCode,
} from './CloudError';

const PATIENCE_MS = 30_000;

export interface CallWatch {
  signal: AbortSignal;
  /** Starts the wait afresh. */
  progressed(): void;
}

/** Ends a call that is cancelled by one of the signals, or that stays too long without progress. */
export async function watchCall<Result>(
  signals: readonly AbortSignal[],
  call: (watch: CallWatch) => Promise<Result>,
  patienceMs = PATIENCE_MS,
): Promise<Result> {
  signals.forEach(requireNotCancelled);
  const controller = new AbortController();
  let endedBy: FailureCode | undefined;
  const end = (code: FailureCode) => () => {
    endedBy ??= code;
    controller.abort();
  };
  const cancel = end('cancelled');
  const startTimer = () => setTimeout(end('timeout'), patienceMs);
  let timer: ReturnType<typeof startTimer> | null = startTimer();
  const progressed = () => {
    // Progress events are throttled, so the last one can come after the answer.
    if (timer !== null) {
      clearTimeout(timer);
      timer = startTimer();
    }
  };

  signals.forEach(signal => signal.addEventListener('abort', cancel));
  try {
    return await call({ signal: controller.signal, progressed });
  } catch (error) {
    throw endedBy ? new CloudError(endedBy) : error;
  } finally {
    clearTimeout(timer);
    timer = null;
    signals.forEach(signal => signal.removeEventListener('abort', cancel));
  }
}

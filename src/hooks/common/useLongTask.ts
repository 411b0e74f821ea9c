import { useState } from 'react';
import type { OnProgress } from '../../course/pacing';
import { useShowError } from './useErrors';
import { useStableCallback } from './useStableCallback';

/** Runs work that reports progress, one at a time. `progress` is null while nothing runs. */
export function useLongTask<Input = void>(
  work: (input: Input, onProgress: OnProgress) => Promise<void>,
) {
  const [progress, setProgress] = useState<number | null>(null);
  const showError = useShowError();
  const start = useStableCallback((input: Input) => {
    if (progress === null) {
      setProgress(0);
      work(input, setProgress)
        .catch(showError)
        .finally(() => setProgress(null));
    }
  });
  return { start, progress };
}

import { useEffect, useState } from 'react';

const BATCH_INTERVAL_MS = 150;

/** Starts at `batchSize` and grows by it until it covers `totalCount`, so that no single render mounts a long list. */
export function useIncrementalCount(
  totalCount: number,
  batchSize: number,
): number {
  const [count, setCount] = useState(batchSize);
  useEffect(() => {
    if (count < totalCount) {
      const timer = setTimeout(
        () => setCount(count + batchSize),
        BATCH_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [count, totalCount, batchSize]);
  return count;
}

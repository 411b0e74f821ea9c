import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

/** Reads once for each key and never from the cache, for what must not start from stale data. */
export function useFreshRead<Data>(
  key: readonly unknown[],
  read: () => Promise<Data>,
) {
  return useQuery({
    queryKey: ['fresh', useId(), ...key],
    queryFn: read,
    gcTime: 0,
  });
}

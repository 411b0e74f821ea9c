import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { failedWith } from '../../cloud/CloudError';
import type { Session } from '../../cloud/connection';
import { useAppActive } from '../common/useAppActive';
import { useConnection } from './useCloud';

const SERVER = 'server';

/** Options for a read from the server, which is repeated whenever its screen comes into view. */
export function useServerRead(part: readonly unknown[]) {
  const { isOnline, session } = useConnection();
  const isFocused = useIsFocused();
  const isActive = useAppActive();
  return {
    session,
    options: {
      queryKey: [SERVER, session?.user.id, ...part],
      enabled: isOnline && isFocused && isActive && session !== null,
      staleTime: 0,
      retry: (failures: number, error: unknown) =>
        failures < 1 && failedWith(error, 'unreachable'),
    },
  };
}

/** Reads from the server for the signed-in account. Offline or signed out, it waits. */
export function useServerQuery<Data>(
  part: readonly unknown[],
  read: (session: Session) => Promise<Data>,
) {
  const { session, options } = useServerRead(part);
  return useQuery<Data>({
    ...options,
    queryFn: session ? () => read(session) : skipToken,
  });
}

/** Call it after changing something on the server, so that what is in view reads it again. */
export function useServerChanged(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(
    () => client.invalidateQueries({ queryKey: [SERVER] }),
    [client],
  );
}

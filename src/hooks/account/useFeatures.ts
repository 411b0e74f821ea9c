import { useQuery } from '@tanstack/react-query';
import type { Features } from '../../course/api/account';
import { useCloud, useConnection } from './useCloud';

/** The optional services that the server has; undefined until it has said. */
export function useFeatures(): Features | undefined {
  const { openApi } = useCloud().connection;
  return useQuery({
    queryKey: ['features'],
    queryFn: () => openApi.call<Features>('GET', '/features'),
    enabled: useConnection().isOnline,
    retry: true,
  }).data;
}

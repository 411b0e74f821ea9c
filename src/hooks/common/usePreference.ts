import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from './useDevice';
import { useShowError } from './useErrors';
import { useStableCallback } from './useStableCallback';

/** A remembered choice. It is undefined only for the moment before it has been read. */
export function usePreference<Value>(
  name: string,
  fallback: Value,
): [Value | undefined, (value: Value) => void] {
  const { preferences } = useDevice();
  const client = useQueryClient();
  const showError = useShowError();
  const queryKey = ['preference', name];
  const { data, isError } = useQuery({
    queryKey,
    queryFn: async (): Promise<Value> =>
      JSON.parse((await preferences.get(name)) ?? 'null') ?? fallback,
    gcTime: Infinity,
  });
  const choose = useStableCallback((value: Value) => {
    client.setQueryData(queryKey, value);
    preferences.set(name, JSON.stringify(value)).catch(showError);
  });
  return [isError ? fallback : data, choose];
}

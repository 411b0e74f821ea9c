import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded } from '../common/Loaded';
import { Screen } from './Screen';

interface LoadedScreenProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

const frame = (state: ReactNode) => <Screen>{state}</Screen>;

// A screen that is still loading, or failed to, has its Back button all the same.
export function LoadedScreen<Data>(props: LoadedScreenProps<Data>) {
  return <Loaded {...props} frame={frame} />;
}

import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDevice } from '../../hooks/common/useDevice';
import { useAppLanguage } from '../../hooks/common/useLanguage';
import { prepareStorage } from '../../storage/prepareStorage';
import { Loaded } from '../common/Loaded';
import { Backdrop } from './Backdrop';

interface LaunchProps {
  children: ReactNode;
}

const frame = (state: ReactNode) => <Backdrop centered>{state}</Backdrop>;

// Holds the app back until storage is ready and the language is known.
export function Launch({ children }: LaunchProps) {
  const device = useDevice();
  const hasLanguage = useAppLanguage();
  const storage = useQuery({
    queryKey: ['launch'],
    queryFn: () => prepareStorage(device).then(() => true),
  });
  return (
    <Loaded query={storage} frame={frame}>
      {() => (hasLanguage ? children : <Backdrop />)}
    </Loaded>
  );
}

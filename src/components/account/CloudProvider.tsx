import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { openCloud } from '../../cloud/openCloud';
import { CloudContext } from '../../hooks/account/useCloud';
import { useDevice } from '../../hooks/common/useDevice';
import { i18n } from '../../i18n';
import { Backdrop } from '../layout/Backdrop';

interface CloudProviderProps {
  children: ReactNode;
}

// Gives the screens the account, and runs what goes on behind them.
export function CloudProvider({ children }: CloudProviderProps) {
  const device = useDevice();
  const { data: cloud } = useQuery({
    queryKey: ['cloud'],
    queryFn: () => openCloud(device, { language: () => i18n.language }),
  });
  useEffect(() => cloud?.start(), [cloud]);
  return cloud ? (
    <CloudContext value={cloud}>{children}</CloudContext>
  ) : (
    <Backdrop />
  );
}

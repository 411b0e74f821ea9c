import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { openCloud } from '../../cloud/openCloud';
import { CloudContext } from '../../hooks/account/useCloud';
import { useDevice } from '../../hooks/common/useDevice';
import { useCloudRecordsChanged } from '../../hooks/sharing/useAccountCourseQuery';
import { i18n } from '../../i18n';
import { Backdrop } from '../layout/Backdrop';
import { IncomingLinks } from '../sharing/IncomingLinks';

interface CloudProviderProps {
  children: ReactNode;
}

const language = () => i18n.language;

// Gives the screens the account, and runs what goes on behind them.
export function CloudProvider({ children }: CloudProviderProps) {
  const device = useDevice();
  const onRecordsChanged = useCloudRecordsChanged();
  const { data: cloud } = useQuery({
    queryKey: ['cloud'],
    queryFn: () => openCloud(device, { language, onRecordsChanged }),
  });
  useEffect(() => cloud?.start(), [cloud]);
  if (!cloud) {
    return <Backdrop />;
  }
  return (
    <CloudContext value={cloud}>
      {children}
      <IncomingLinks />
    </CloudContext>
  );
}

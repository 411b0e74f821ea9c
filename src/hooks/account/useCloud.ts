import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cloud } from '../../cloud/openCloud';
import { useProvided } from '../common/useProvided';
import { useStore } from '../common/useStore';

export const CloudContext = createContext<Cloud | null>(null);

export function useCloud(): Cloud {
  return useProvided(CloudContext);
}

/** Whether the phone is online, and who is signed in. */
export function useConnection() {
  return useStore(useCloud().connection.state, state => state);
}

/** Props for a button that needs the server: offline, it is disabled and says why. */
export function useNeedsConnection() {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  return isOnline ? {} : { disabled: true, note: t('common.offline') };
}

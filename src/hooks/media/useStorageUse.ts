import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { clearCache, measureStorage } from '../../storage/media/usage';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';
import { useToast } from '../common/useToast';
import { MEDIA_KEY } from './useMediaFiles';

export function useStorageUse() {
  const { t } = useTranslation();
  const device = useDevice();
  const client = useQueryClient();
  const toast = useToast();
  const usage = useQuery({
    queryKey: ['storageUse'],
    queryFn: () => measureStorage(device),
    staleTime: 0,
  });
  const clearing = useMutation({
    mutationFn: () => clearCache(device),
    onSuccess: () => toast(t('media.storage.cleared')),
    onError: useShowError(),
    async onSettled() {
      await usage.refetch();
      // Their paths point into the cache.
      await client.resetQueries({ queryKey: [MEDIA_KEY] });
    },
  });
  return { usage, clearing };
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  confirmPhone,
  deleteAccount,
  fetchAccount,
  proposePhone,
  removePhone,
} from '../../cloud/account';
import { useShowError } from '../common/useErrors';
import { useToast } from '../common/useToast';
import { useCloud } from './useCloud';
import { shownInline, useCloudTask } from './useCloudTask';
import { useServerChanged, useServerQuery } from './useServerQuery';

export function useAccount() {
  return useServerQuery(['account'], fetchAccount);
}

export function usePhoneNumber() {
  const serverChanged = useServerChanged();
  return {
    propose: useCloudTask(proposePhone, shownInline),
    confirm: useCloudTask(
      (session, code: string) =>
        confirmPhone(session, code).then(serverChanged),
      shownInline,
    ),
    remove: useCloudTask(session => removePhone(session).then(serverChanged)),
  };
}

export function useSignOut(): () => void {
  const { signOut } = useCloud().connection;
  return useMutation({ mutationFn: signOut, onError: useShowError() }).mutate;
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { connection } = useCloud();
  const toast = useToast();
  return useCloudTask(async session => {
    await deleteAccount(connection, session);
    toast(t('account.delete.done'));
  });
}

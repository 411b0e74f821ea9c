import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { backupStatus, linkStatus } from '../../cloud/backup/status';
import { findBackupRecord } from '../../storage/cloud/backups';
import { useCloud, useConnection } from '../account/useCloud';
import { useCloudTask } from '../account/useCloudTask';
import { useShowError } from '../common/useErrors';
import { useAccountCourseQuery } from './useAccountCourseQuery';

function useKey(courseId: string) {
  const { user } = useConnection();
  return user && { accountId: user.id, courseId };
}

/** How a course stands with the current account's backup and link. */
export function useBackupState(courseId: string) {
  const { backups } = useCloud();
  const key = useKey(courseId);
  const record =
    useAccountCourseQuery(courseId, 'backup', findBackupRecord).data ?? null;
  const attempt = useSyncExternalStore(backups.subscribe, () =>
    key ? backups.attemptAt(key) : undefined,
  );
  return {
    ...attempt,
    record,
    status: backupStatus(record, attempt),
    linkStatus: linkStatus(record),
  } as const;
}

export function useBackupActions(courseId: string) {
  const { backups } = useCloud();
  const key = useKey(courseId);
  const showError = useShowError();
  const { start } = useCloudTask(
    session => backups.backUp(session, courseId),
    error => {
      // A failed attempt shows in the backup's status.
      if (!key || error !== backups.attemptAt(key)?.error) {
        showError(error);
      }
    },
  );
  const { mutate: cancel } = useMutation({
    mutationFn: async () => key && backups.cancel(key),
    onError: showError,
  });
  return { start, cancel };
}

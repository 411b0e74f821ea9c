import { deleteBackup, refreshBackups } from '../../cloud/backup/backupList';
import { restoreBackup } from '../../cloud/backup/restore';
import { listBackupRecords } from '../../storage/cloud/backups';
import { useCloudTask } from '../account/useCloudTask';
import { useServerChanged, useServerQuery } from '../account/useServerQuery';
import { ALL_COURSES, useCourseChanged } from '../course/useCourseData';
import {
  useAccountCourseQuery,
  useCloudRecordsChanged,
} from './useAccountCourseQuery';

/** The account's backups. Reading them also brings the phone's records up to date. */
export function useBackupList() {
  const recordsChanged = useCloudRecordsChanged();
  return useServerQuery(['backups'], session =>
    refreshBackups(session).finally(recordsChanged),
  );
}

/** The courses whose backup was asked for and has not gone through. */
export function useUnfinishedBackups() {
  const { data } = useAccountCourseQuery(
    ALL_COURSES,
    'backups',
    (database, { accountId }) => listBackupRecords(database, accountId),
  );
  return (data ?? []).filter(
    ({ wantedRevision, conflictVersion }) =>
      wantedRevision !== null || conflictVersion !== null,
  );
}

export function useRestore() {
  const courseChanged = useCourseChanged();
  return useCloudTask(async (session, courseId: string, task) => {
    await restoreBackup(session, courseId, task);
    await courseChanged(courseId);
  });
}

export function useDeleteBackup() {
  const serverChanged = useServerChanged();
  return useCloudTask((session, courseId: string) =>
    deleteBackup(session, courseId).then(serverChanged),
  );
}

import type { BackupRecord } from '../../storage/cloud/backups';
import { failedWith, isTemporary } from '../CloudError';
import type { BackupAttempt } from './backupQueue';

export type BackupStatus =
  | 'none'
  | 'running'
  | 'pending'
  | 'failed'
  | 'conflict'
  | 'changed'
  | 'current';

export function backupStatus(
  record: BackupRecord | null,
  { progress, error }: BackupAttempt = {},
): BackupStatus {
  if (progress !== undefined) {
    return 'running';
  }
  if (!record) {
    return 'none';
  }
  if (record.wantedRevision !== null) {
    const willPass =
      !error || isTemporary(error) || failedWith(error, 'unauthorized');
    return willPass ? 'pending' : 'failed';
  }
  if (record.conflictVersion !== null) {
    return 'conflict';
  }
  if (record.remoteVersion === null) {
    return 'none';
  }
  return record.savedRevision === record.revision ? 'current' : 'changed';
}

/** Whether the app will go on trying unless the backup is cancelled. */
export function isRequested(status: BackupStatus): boolean {
  return status === 'running' || status === 'pending' || status === 'failed';
}

/** Whether learners get the course as it is on this phone. */
export function linkStatus(record: BackupRecord | null) {
  if (!record?.share) {
    return 'none';
  }
  const { revision, savedRevision, remoteVersion, share } = record;
  return savedRevision === revision && share.version >= (remoteVersion ?? 0)
    ? 'current'
    : 'changed';
}

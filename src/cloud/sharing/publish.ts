import type { Share } from '../../course/api/sharing';
import { findBackupRecord, markShared } from '../../storage/cloud/backups';
import { getCourse } from '../../storage/courses/courses';
import type { BackupQueue } from '../backup/backupQueue';
import { CloudError, tolerate } from '../CloudError';
import { keyOf, type Session } from '../connection';

/**
 * Backs the course up and puts that very version behind its link. It resolves to null when the
 * backup meets a conflict. Publishing is never left pending, where it could take later edits along.
 */
export async function publishCourse(
  session: Session,
  backups: BackupQueue,
  courseId: string,
): Promise<Share | null> {
  const { database } = session.device;
  const key = keyOf(session, courseId);
  const { revision } = await getCourse(database, courseId);
  await backups.backUp(session, courseId);
  const record = await findBackupRecord(database, key);
  if (record?.conflictVersion) {
    return null;
  }
  if (record?.savedRevision !== revision) {
    throw new CloudError('version_conflict');
  }
  const share = await session.api.call<Share>(
    'POST',
    `/courses/${courseId}/share`,
    { body: { remoteVersion: record.remoteVersion } },
  );
  await database.batch(markShared(key, share));
  return share;
}

export async function stopSharing(session: Session, courseId: string) {
  await session.api
    .call('DELETE', `/courses/${courseId}/share`)
    .catch(tolerate('not_found'));
  await session.device.database.batch(
    markShared(keyOf(session, courseId), null),
  );
}

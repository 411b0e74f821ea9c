import type { BackupSummary } from '../../course/api/backups';
import {
  listBackupRecords,
  markDeletedOnServer,
  markShared,
  type BackupRecord,
} from '../../storage/cloud/backups';
import { tolerate } from '../CloudError';
import { keyOf, type Session } from '../connection';
import type { Task } from '../Task';

async function fetchBackupList({ api }: Session, { signal }: Task = {}) {
  const { courses } = await api.call<{ courses: BackupSummary[] }>(
    'GET',
    '/courses',
    { signal },
  );
  return courses;
}

export async function fetchBackupSummary(
  session: Session,
  courseId: string,
  task: Task,
) {
  return (await fetchBackupList(session, task)).find(
    ({ id }) => id === courseId,
  );
}

const standingOf = ({ courseId, remoteVersion, share }: BackupRecord) =>
  JSON.stringify([courseId, remoteVersion, share]);

/** Lists the account's backups, and learns of those that another phone has shared or deleted. */
export async function refreshBackups(
  session: Session,
): Promise<BackupSummary[]> {
  const { database } = session.device;
  const readRecords = () => listBackupRecords(database, session.user.id);
  const before = new Set((await readRecords()).map(standingOf));
  const backups = await fetchBackupList(session);
  const held = new Map(backups.map(backup => [backup.id, backup]));

  function correct(record: BackupRecord) {
    const key = keyOf(session, record.courseId);
    const backup = held.get(record.courseId);
    if (!backup) {
      const wasHeld = record.remoteVersion ?? record.conflictVersion;
      return wasHeld ? markDeletedOnServer(key) : [];
    }
    const { share } = backup;
    return before.has(standingOf({ ...record, share }))
      ? []
      : markShared(key, share);
  }

  // A record that changed while the list was on its way is newer than the list.
  const settled = (await readRecords()).filter(record =>
    before.has(standingOf(record)),
  );
  await database.batch(settled.flatMap(correct));
  return backups;
}

/** Also revokes the course's link and erases its results. */
export async function deleteBackup(session: Session, courseId: string) {
  await session.api
    .call('DELETE', `/courses/${courseId}/backup`)
    .catch(tolerate('not_found'));
  await session.device.database.batch(
    markDeletedOnServer(keyOf(session, courseId)),
  );
}

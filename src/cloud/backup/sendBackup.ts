import {
  markConflict,
  markSaved,
  markServerVersion,
  type BackupRecord,
} from '../../storage/cloud/backups';
import { listUploadedAssetIds } from '../../storage/cloud/uploads';
import { keepingMedia } from '../../storage/media/cleanUp';
import { totalBytes, withScratchFolder } from '../../storage/media/folders';
import { failedWith, isRefusal } from '../CloudError';
import { keyOf, type Session } from '../connection';
import { stepOf, type Task } from '../Task';
import { fetchBackupSummary } from './backupList';
import {
  sendRequest,
  unansweredFolder,
  unansweredPath,
  writeRequest,
} from './requestFiles';
import { uploadMedia } from './uploadMedia';

const WRITING_SHARE = 0.2;

/**
 * The version that the next backup replaces. A newer one on the server may be this phone's own,
 * whose answer was lost. Repeating that request tells, as the same content is never a conflict.
 */
async function findOwnVersion(
  session: Session,
  { courseId, remoteVersion }: BackupRecord,
  { signal }: Task,
): Promise<number | null> {
  const { database, files } = session.device;
  const held = await fetchBackupSummary(session, courseId, { signal });
  const path = unansweredPath(session, courseId);
  const bytes = await files.size(path);
  if (!bytes || !held || held.remoteVersion === remoteVersion) {
    return remoteVersion;
  }
  try {
    const version = await sendRequest(
      session,
      courseId,
      { path, bytes },
      { signal },
    );
    await database.batch(markServerVersion(keyOf(session, courseId), version));
    return version;
  } catch (error) {
    if (isRefusal(error)) {
      return remoteVersion;
    }
    throw error;
  }
}

/** Media goes first and the JSON last, so the server never holds a course without its files. */
async function sendWithMedia(
  session: Session,
  courseId: string,
  { path, bytes, assets }: Awaited<ReturnType<typeof writeRequest>>,
  task: Task,
): Promise<number> {
  const { database, files } = session.device;
  const uploaded = await listUploadedAssetIds(
    database,
    keyOf(session, courseId),
  );
  const request = { path: unansweredPath(session, courseId), bytes };
  await files.makeFolder(unansweredFolder(files, courseId));
  await files.move(path, request.path);

  async function sendAfter(isMissing: (assetId: string) => boolean) {
    const media = assets.filter(({ id }) => isMissing(id));
    const mediaShare = totalBytes(media) / totalBytes([...media, request]);
    await uploadMedia(session, courseId, media, stepOf(task, 0, mediaShare));
    return sendRequest(session, courseId, request, stepOf(task, mediaShare, 1));
  }

  try {
    return await sendAfter(id => !uploaded.has(id));
  } catch (error) {
    // The server collects files that no backup has claimed for a while.
    if (failedWith(error, 'missing_assets')) {
      const missing = new Set(error.details.assetIds);
      return sendAfter(id => missing.has(id));
    }
    throw error;
  }
}

/** One attempt at a backup. It ends with the course recorded as saved, or as in conflict. */
export async function sendBackup(
  session: Session,
  record: BackupRecord,
  task: Task,
): Promise<void> {
  const { database, files } = session.device;
  const { courseId } = record;
  const key = keyOf(session, courseId);
  const remoteVersion = await findOwnVersion(session, record, task);

  async function sendFrom(folder: string) {
    const request = await writeRequest(
      session,
      { courseId, remoteVersion },
      `${folder}/backup.json`,
      stepOf(task, 0, WRITING_SHARE),
    );
    const sending = stepOf(task, WRITING_SHARE, 1);
    const version = await sendWithMedia(session, courseId, request, sending);
    await database.batch(markSaved(key, request.revision, version));
  }

  try {
    await keepingMedia(session.device, () =>
      withScratchFolder(files, sendFrom),
    );
  } catch (error) {
    if (!failedWith(error, 'version_conflict')) {
      throw error;
    }
    await database.batch(markConflict(key, error.details.remoteVersion ?? 0));
  }
  await files.remove(unansweredPath(session, courseId));
}

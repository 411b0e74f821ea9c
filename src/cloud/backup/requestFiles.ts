import { MAX_COURSE_BYTES } from '../../course/limits';
import { SCHEMA_VERSION } from '../../course/types';
import type { Files } from '../../device/files';
import { readCourse } from '../../storage/courses/readCourse';
import { appendCourseJson } from '../../storage/packages/courseJson';
import { CloudError } from '../CloudError';
import type { Session } from '../connection';
import { stepOf, type Task } from '../Task';

/** The body of a backup request. As a file, it goes out with progress and stalls nothing. */
export interface RequestFile {
  path: string;
  bytes: number;
}

/** Writes the course as it stands now. Only its list of assets stays in memory. */
export async function writeRequest(
  { device: { database, files } }: Session,
  {
    courseId,
    remoteVersion,
  }: { courseId: string; remoteVersion: number | null },
  path: string,
  task: Task,
) {
  const { course, revision } = await readCourse(
    database,
    courseId,
    stepOf(task, 0, 0.5).onProgress,
  );
  await files.appendText(
    path,
    `{"schemaVersion":${SCHEMA_VERSION},"remoteVersion":${remoteVersion},"course":`,
  );
  await appendCourseJson(files, path, course, stepOf(task, 0.5, 1).onProgress);
  await files.appendText(path, '}');
  const bytes = (await files.size(path)) ?? 0;
  if (bytes > MAX_COURSE_BYTES) {
    throw new CloudError('too_large');
  }
  return { path, bytes, revision, assets: course.assets };
}

/** Resolves to the version under which the server holds the request's course. */
export async function sendRequest(
  { api }: Session,
  courseId: string,
  { path, bytes }: RequestFile,
  { signal, onProgress }: Task,
): Promise<number> {
  const { remoteVersion } = await api.upload<{ remoteVersion: number }>(
    `/courses/${courseId}/backup`,
    {
      path,
      start: 0,
      end: bytes,
      signal,
      headers: { 'Content-Type': 'application/json' },
      onBytes: sent => onProgress?.(sent / bytes),
    },
  );
  return remoteVersion;
}

export const unansweredFolder = (files: Files, courseId: string) =>
  `${files.cacheFolder}/backups/${courseId}`;

/** Where a request lies from the moment it is sent until the server's answer has been stored. */
export const unansweredPath = ({ device, user }: Session, courseId: string) =>
  `${unansweredFolder(device.files, courseId)}/${user.id}.json`;

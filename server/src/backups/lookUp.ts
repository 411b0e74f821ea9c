import type { Request, Response } from 'express';
import type { EntityManager } from 'typeorm';
import { userIdOf } from '../accounts/sessions';
import { readDocument } from '../database/readDocument';
import { ApiError } from '../http/ApiError';
import { idInPath } from '../http/input';
import { Backups, type BackupRow, type CourseKey } from './tables';

/** The course that a `/courses/{id}` request means: always one of the caller's own. */
export function courseKeyOf(request: Request, response: Response): CourseKey {
  return { ownerId: userIdOf(response), courseId: idInPath(request) };
}

const noBackup = () => new ApiError('not_found', 'This course has no backup');

/** Reads the named columns of a backup, and answers 404 if there is none. */
export async function requireBackup<Column extends keyof BackupRow>(
  manager: EntityManager,
  course: CourseKey,
  ...columns: Column[]
): Promise<Pick<BackupRow, Column>> {
  const backup = await manager.findOne(Backups, {
    where: course,
    select: Object.fromEntries(
      ['courseId', ...columns].map(column => [column, true]),
    ),
  });
  if (!backup) {
    throw noBackup();
  }
  return backup;
}

export async function requireDocument(
  manager: EntityManager,
  course: CourseKey,
): Promise<Buffer> {
  const document = await readDocument(manager, Backups, course);
  if (!document) {
    throw noBackup();
  }
  return document;
}

export function versionConflict(remoteVersion: number): ApiError {
  return new ApiError(
    'version_conflict',
    `The server holds version ${remoteVersion} of this course`,
    { details: { remoteVersion } },
  );
}

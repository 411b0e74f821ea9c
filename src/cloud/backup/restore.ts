import type { Backup } from '../../course/api/backups';
import { copyCourse } from '../../course/copies';
import { titleOfCopy } from '../../course/text';
import {
  markRestored,
  markServerVersion,
  markShared,
  markWanted,
} from '../../storage/cloud/backups';
import { markUploaded } from '../../storage/cloud/uploads';
import { writeCourse } from '../../storage/courses/writeCourse';
import { CloudError } from '../CloudError';
import { keyOf, type Session } from '../connection';
import { downloadCourse } from '../downloadCourse';
import type { Task } from '../Task';
import { fetchBackupSummary } from './backupList';

export const CONFLICT_CHOICES = ['both', 'local', 'cloud'] as const;
export type ConflictChoice = (typeof CONFLICT_CHOICES)[number];

export interface Conflict {
  courseId: string;
  /** The version that the user was asked about. */
  version: number;
}

const routesOf = (courseId: string) => ({
  course: `/courses/${courseId}/backup`,
  assets: '/assets',
});

/** Puts a backup on the phone under its own ids, in place of the course if that is here. */
export function restoreBackup(session: Session, courseId: string, task: Task) {
  const key = keyOf(session, courseId);
  return downloadCourse<Backup>(
    session,
    routesOf(courseId),
    task,
    async ({ course, remoteVersion }, onProgress) => {
      const summary = await fetchBackupSummary(session, courseId, task);
      if (!summary) {
        throw new CloudError('not_found');
      }
      await writeCourse(session.device.database, course, {
        access: 'own',
        onProgress,
        alongside: [
          ...markRestored(key, remoteVersion, summary.backedUpAt),
          ...markShared(key, summary.share),
          ...course.assets.map(({ id }) => markUploaded(key, id)),
        ],
      });
    },
  );
}

function overrule(session: Session, { courseId, version }: Conflict) {
  const key = keyOf(session, courseId);
  return [...markServerVersion(key, version), ...markWanted(key)];
}

function keepBoth(session: Session, { courseId }: Conflict, task: Task) {
  return downloadCourse<Backup>(
    session,
    routesOf(courseId),
    task,
    async ({ course, remoteVersion: version }, onProgress) =>
      writeCourse(
        session.device.database,
        {
          ...(await copyCourse(course)),
          title: titleOfCopy(course.title),
          source: 'duplicate',
        },
        {
          access: 'own',
          onProgress,
          alongside: overrule(session, { courseId, version }),
        },
      ),
  );
}

/** After `local` and `both`, a backup of the phone's course is pending. */
export const RESOLUTIONS: Record<
  ConflictChoice,
  (session: Session, conflict: Conflict, task: Task) => Promise<void>
> = {
  both: keepBoth,
  local: (session, conflict) =>
    session.device.database.batch(overrule(session, conflict)),
  cloud: (session, { courseId }, task) =>
    restoreBackup(session, courseId, task),
};

import type { SharedCourse } from '../../course/api/sharing';
import { copyCourse } from '../../course/copies';
import { newId } from '../../course/ids';
import type { Course } from '../../course/types';
import { UserError } from '../../course/UserError';
import {
  findLinkedCourseId,
  saveLink,
  type CourseLink,
} from '../../storage/cloud/courseLinks';
import { writeCourse } from '../../storage/courses/writeCourse';
import { failedWith, tolerate } from '../CloudError';
import type { Session } from '../connection';
import { downloadCourse } from '../downloadCourse';
import type { Task } from '../Task';

const stageIdsOf = ({ lessons }: Course) =>
  lessons.flatMap(({ stages }) => stages.map(({ id }) => id));

function pairStages(copy: Course, source: Course) {
  const sourceIds = stageIdsOf(source);
  return Object.fromEntries(
    stageIdsOf(copy).map((id, index) => [id, sourceIds[index]]),
  );
}

/**
 * Stores what a link holds as a read-only course with ids of its own, in place of the link's
 * earlier version, and resolves to the course's id.
 */
export async function receiveCourse(
  session: Session,
  code: string,
  task: Task,
): Promise<string> {
  const { database } = session.device;
  const courseId = (await findLinkedCourseId(database, code)) ?? newId();
  await downloadCourse<SharedCourse>(
    session,
    { course: `/shared/${code}`, assets: `/shared/${code}/assets` },
    task,
    async ({ course, version }, onProgress) => {
      const copy = await copyCourse(course);
      const sourceStageIds = pairStages(copy, course);
      await writeCourse(
        database,
        { ...copy, id: courseId, source: 'imported' },
        {
          access: 'shared',
          onProgress,
          alongside: saveLink({ courseId, code, version, sourceStageIds }),
        },
      );
    },
  ).catch(error => {
    throw failedWith(error, 'not_found')
      ? new UserError('sharing.failure.unknownCode')
      : error;
  });
  return courseId;
}

export async function checkLink(
  { api }: Session,
  { code, version }: CourseLink,
) {
  const latest = await api
    .call<{ version: number }>('GET', `/shared/${code}/version`)
    .catch(tolerate('link_revoked', 'not_found'));
  if (!latest) {
    return 'revoked';
  }
  return latest.version > version ? 'outdated' : 'current';
}

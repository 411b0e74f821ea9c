import { copyCourse } from '../../course/copies';
import { progressBetween, type OnProgress } from '../../course/pacing';
import { titleOfCopy } from '../../course/text';
import type { Database } from '../../device/database';
import { readCourse } from './readCourse';
import { writeCourse } from './writeCourse';

/** Makes an editable copy that shares the original's media files, and resolves to its id. */
export async function duplicateCourse(
  database: Database,
  courseId: string,
  onProgress?: OnProgress,
): Promise<string> {
  const { course } = await readCourse(
    database,
    courseId,
    progressBetween(0, 0.4, onProgress),
  );
  const copy = await copyCourse(course);
  await writeCourse(
    database,
    {
      ...copy,
      title: titleOfCopy(course.title),
      source: 'duplicate',
      createdAt: undefined,
      updatedAt: undefined,
    },
    { access: 'own', onProgress: progressBetween(0.5, 1, onProgress) },
  );
  return copy.id;
}

import { createCourse, createLesson } from '../../course/create';
import { checkFields } from '../../course/format/checkFields';
import { stageSchema } from '../../course/format/schema';
import { createPacer, type OnProgress } from '../../course/pacing';
import type { Asset, Course, Lesson, Stage } from '../../course/types';
import type { Database } from '../../device/database';
import { getCourse } from './courses';
import { listLessons } from './lessons';
import { decodeStageRow, type StageRow } from './stageRows';

export interface CourseSnapshot {
  course: Course;
  revision: number;
}

// Stored stages were valid when written, so their outline is enough to tell a damaged row.
const checkOutline = (parsed: unknown) =>
  checkFields<Stage>(stageSchema, parsed, []);

async function readLessons(
  database: Database,
  courseId: string,
  onProgress?: OnProgress,
): Promise<Lesson[]> {
  const summaries = await listLessons(database, courseId);
  const pace = createPacer();
  const lessons: Lesson[] = [];
  for (const summary of summaries) {
    const rows = await database.query<StageRow>(
      'SELECT title, document FROM stages WHERE course_id = ? AND lesson_id = ? ORDER BY position',
      [courseId, summary.id],
    );
    lessons.push(
      createLesson({
        ...summary,
        stages: rows.map(row => decodeStageRow(row, checkOutline)),
      }),
    );
    onProgress?.(lessons.length / summaries.length);
    await pace();
  }
  return lessons;
}

/** The shelf items whose files exist. */
export function listAssets(
  database: Database,
  courseId: string,
): Promise<Asset[]> {
  return database.query(
    `SELECT id, kind, file_name AS fileName, mime, bytes, sha256, created_at AS createdAt
     FROM assets WHERE course_id = ? AND status = 'local' ORDER BY rowid`,
    [courseId],
  );
}

/** The whole course with its whole shelf, as it stood at one revision. */
export async function readCourse(
  database: Database,
  courseId: string,
  onProgress?: OnProgress,
): Promise<CourseSnapshot> {
  const summary = await getCourse(database, courseId);
  const lessons = await readLessons(database, courseId, onProgress);
  const assets = await listAssets(database, courseId);
  // Lessons are read one by one, so an edit in between could leave a stage out or in twice.
  const { revision } = await getCourse(database, courseId);
  return revision === summary.revision
    ? { course: createCourse({ ...summary, lessons, assets }), revision }
    : readCourse(database, courseId, onProgress);
}

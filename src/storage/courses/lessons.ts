import { createLesson } from '../../course/create';
import { requireWithinLimit } from '../../course/limits';
import { cleanTitle } from '../../course/text';
import type { Alignment, Lesson } from '../../course/types';
import type { Database, Statement } from '../../device/database';
import { editCourse } from './rows';

export interface LessonRef {
  courseId: string;
  lessonId: string;
}

export interface LessonSummary extends Omit<Lesson, 'stages'> {
  stageCount: number;
}

export async function listLessons(
  database: Database,
  courseId: string,
): Promise<LessonSummary[]> {
  const rows = await database.query<
    Omit<LessonSummary, 'alignment'> & { alignment: string | null }
  >(
    `SELECT id, title, alignment,
       (SELECT COUNT(*) FROM stages WHERE course_id = lessons.course_id AND lesson_id = lessons.id) AS stageCount
     FROM lessons WHERE course_id = ? ORDER BY position`,
    [courseId],
  );
  return rows.map(row => ({
    ...row,
    alignment: JSON.parse(row.alignment ?? 'null'),
  }));
}

export function appendLessonRow(
  courseId: string,
  { id, title, alignment }: Lesson,
): Statement {
  return [
    `INSERT INTO lessons (course_id, id, title, alignment, position)
     SELECT ?, ?, ?, ?, IFNULL(MAX(position) + 1, 0) FROM lessons WHERE course_id = ?`,
    [courseId, id, title, alignment && JSON.stringify(alignment), courseId],
  ];
}

/** Resolves to the new lesson's id. */
export async function addLesson(
  database: Database,
  courseId: string,
  title: string,
): Promise<string> {
  requireWithinLimit(
    'lessons',
    (await listLessons(database, courseId)).length + 1,
  );
  const lesson = createLesson({ title: cleanTitle(title) });
  await editCourse(database, courseId, [appendLessonRow(courseId, lesson)]);
  return lesson.id;
}

export async function renameLesson(
  database: Database,
  { courseId, lessonId }: LessonRef,
  title: string,
): Promise<void> {
  await editCourse(database, courseId, [
    [
      'UPDATE lessons SET title = ? WHERE course_id = ? AND id = ?',
      [cleanTitle(title), courseId, lessonId],
    ],
  ]);
}

export function saveAlignment(
  database: Database,
  { courseId, lessonId }: LessonRef,
  alignment: Alignment | null,
): Promise<void> {
  return editCourse(database, courseId, [
    [
      'UPDATE lessons SET alignment = ? WHERE course_id = ? AND id = ?',
      [alignment && JSON.stringify(alignment), courseId, lessonId],
    ],
  ]);
}

export function deleteLesson(
  database: Database,
  { courseId, lessonId }: LessonRef,
): Promise<void> {
  return editCourse(database, courseId, [
    [
      'DELETE FROM lessons WHERE course_id = ? AND id = ?',
      [courseId, lessonId],
    ],
  ]);
}

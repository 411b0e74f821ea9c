import { newId } from '../../course/ids';
import { createPacer, type OnProgress } from '../../course/pacing';
import type { Asset, Course } from '../../course/types';
import type { Database, Statement } from '../../device/database';
import { deleteCourse, type CourseAccess } from './courses';
import { appendLessonRow } from './lessons';
import { insertStageRow } from './stageRows';

interface WriteOptions {
  access: CourseAccess;
  /** Commit with the course, or not at all. */
  alongside?: readonly Statement[];
  onProgress?: OnProgress;
}

export function insertAssetRow(
  courseId: string,
  { id, kind, fileName, mime, bytes, sha256, createdAt }: Asset,
): Statement {
  return [
    `INSERT INTO assets (course_id, id, kind, file_name, mime, bytes, sha256, status, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, 'local', ?)`,
    [
      courseId,
      id,
      kind,
      fileName,
      mime,
      bytes,
      sha256,
      createdAt ?? new Date().toISOString(),
    ],
  ];
}

function swapIn(
  course: Course,
  access: CourseAccess,
  incomingId: string,
): Statement[] {
  const { id, title, description, coverAssetId, source } = course;
  const now = new Date().toISOString();
  return [
    ['INSERT OR IGNORE INTO courses (id, access) VALUES (?, ?)', [id, access]],
    [
      `UPDATE courses SET title = ?, description = ?, cover_asset_id = ?, source = ?,
         created_at = ?, updated_at = ?, revision = revision + 1
       WHERE id = ?`,
      [
        title,
        description,
        coverAssetId,
        source,
        course.createdAt ?? now,
        course.updatedAt ?? now,
        id,
      ],
    ],
    ...['lessons', 'assets'].flatMap((table): Statement[] => [
      [`DELETE FROM ${table} WHERE course_id = ?`, [id]],
      [
        `UPDATE ${table} SET course_id = ? WHERE course_id = ?`,
        [id, incomingId],
      ],
    ]),
    ['DELETE FROM courses WHERE id = ?', [incomingId]],
  ];
}

/**
 * Stores a valid course under its own ids, replacing any with the same id: all or nothing.
 * It is written a lesson at a time under a hidden id, and appears in one last transaction.
 */
export async function writeCourse(
  database: Database,
  course: Course,
  { access, alongside = [], onProgress }: WriteOptions,
): Promise<void> {
  const courseId = newId();
  const pace = createPacer();
  try {
    await database.batch([
      ["INSERT INTO courses (id, access) VALUES (?, 'incoming')", [courseId]],
      ...course.assets.map(asset => insertAssetRow(courseId, asset)),
    ]);
    for (const [index, lesson] of course.lessons.entries()) {
      await database.batch([
        appendLessonRow(courseId, lesson),
        ...lesson.stages.map((stage, position) =>
          insertStageRow({ courseId, lessonId: lesson.id }, stage, position),
        ),
      ]);
      onProgress?.((index + 1) / course.lessons.length);
      await pace();
    }
    await database.batch([...swapIn(course, access, courseId), ...alongside]);
  } catch (error) {
    // If this fails too, the rows stay hidden and go at the next launch.
    await deleteCourse(database, courseId).catch(() => {});
    throw error;
  }
}

/** Removes what a write left behind when the app was closed in the middle of it. */
export function discardUnfinishedCourses(database: Database): Promise<void> {
  return database.batch([["DELETE FROM courses WHERE access = 'incoming'"]]);
}

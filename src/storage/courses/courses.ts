import { newId } from '../../course/ids';
import { cleanText, cleanTitle } from '../../course/text';
import type { CourseSource } from '../../course/types';
import type { Database, Statement } from '../../device/database';
import { editCourse, requireRow } from './rows';

/** Only `own` courses can be edited; `shared` ones came from a link. */
export type CourseAccess = 'own' | 'sample' | 'shared';

export interface CourseInfo {
  title: string;
  description: string;
  coverAssetId: string | null;
}

export interface CourseSummary extends CourseInfo {
  id: string;
  access: CourseAccess;
  source: CourseSource;
  createdAt: string;
  updatedAt: string;
  /** Rises with every change to the course. */
  revision: number;
  lessonCount: number;
}

const SUMMARIES = `
  SELECT id, access, title, description, cover_asset_id AS coverAssetId, source,
    created_at AS createdAt, updated_at AS updatedAt, revision,
    (SELECT COUNT(*) FROM lessons WHERE course_id = courses.id) AS lessonCount
  FROM courses WHERE access <> 'incoming'`.trim();

export function listCourses(database: Database): Promise<CourseSummary[]> {
  return database.query(`${SUMMARIES} ORDER BY updated_at DESC`);
}

export function getCourse(
  database: Database,
  courseId: string,
): Promise<CourseSummary> {
  return requireRow(database, `${SUMMARIES} AND id = ?`, [courseId]);
}

function setInfo(
  courseId: string,
  { title, description, coverAssetId }: CourseInfo,
): Statement {
  return [
    'UPDATE courses SET title = ?, description = ?, cover_asset_id = ? WHERE id = ?',
    [
      cleanTitle(title),
      cleanText(description, 'description'),
      coverAssetId,
      courseId,
    ],
  ];
}

/** Statements that commit with the course's info, or not at all. */
type Alongside = (courseId: string) => Statement[];

/** Resolves to the new course's id. */
export async function addCourse(
  database: Database,
  info: CourseInfo,
  alongside: Alongside = () => [],
): Promise<string> {
  const courseId = newId();
  await editCourse(database, courseId, [
    [
      "INSERT INTO courses (id, access, created_at) VALUES (?, 'own', ?)",
      [courseId, new Date().toISOString()],
    ],
    setInfo(courseId, info),
    ...alongside(courseId),
  ]);
  return courseId;
}

export async function saveCourseInfo(
  database: Database,
  courseId: string,
  info: CourseInfo,
  alongside: Alongside = () => [],
): Promise<void> {
  await editCourse(database, courseId, [
    setInfo(courseId, info),
    ...alongside(courseId),
  ]);
}

export function deleteCourse(
  database: Database,
  courseId: string,
): Promise<void> {
  return database.batch([['DELETE FROM courses WHERE id = ?', [courseId]]]);
}

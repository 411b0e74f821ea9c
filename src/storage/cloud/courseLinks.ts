import type { Database, Statement } from '../../device/database';

/** Where a course that was opened from a link came from. */
export interface CourseLink {
  courseId: string;
  code: string;
  version: number;
  /** The published course's stage ids, by the phone's. */
  sourceStageIds: Record<string, string | undefined>;
}

export async function findLink(
  database: Database,
  courseId: string,
): Promise<CourseLink | null> {
  const [row] = await database.query<
    Omit<CourseLink, 'sourceStageIds'> & { sourceStageIds: string }
  >(
    `SELECT course_id AS courseId, code, version, source_stage_ids AS sourceStageIds
     FROM course_links WHERE course_id = ?`,
    [courseId],
  );
  return row
    ? { ...row, sourceStageIds: JSON.parse(row.sourceStageIds) }
    : null;
}

export async function findLinkedCourseId(
  database: Database,
  code: string,
): Promise<string | undefined> {
  const [row] = await database.query<{ id: string }>(
    'SELECT course_id AS id FROM course_links WHERE code = ?',
    [code],
  );
  return row?.id;
}

export function saveLink({
  courseId,
  code,
  version,
  sourceStageIds,
}: CourseLink): Statement[] {
  return [
    // A link has one course, even when it was opened twice at the same time.
    [
      'DELETE FROM courses WHERE id <> ? AND id = (SELECT course_id FROM course_links WHERE code = ?)',
      [courseId, code],
    ],
    [
      'INSERT OR REPLACE INTO course_links (course_id, code, version, source_stage_ids) VALUES (?, ?, ?, ?)',
      [courseId, code, version, JSON.stringify(sourceStageIds)],
    ],
  ];
}

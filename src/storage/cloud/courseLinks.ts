import type { Database, Statement } from '../../device/database';
import { requireRow } from '../courses/rows';

/** Where a course that was opened from a link came from. */
export interface CourseLink {
  courseId: string;
  code: string;
  version: number;
}

/** The published course's stage ids, by the phone's. */
export type SourceStageIds = Record<string, string | undefined>;

const LINKS = 'SELECT course_id AS courseId, code, version FROM course_links';

const findLinkBy =
  (column: 'code' | 'course_id') =>
  async (database: Database, value: string): Promise<CourseLink | null> => {
    const [link] = await database.query<CourseLink>(
      `${LINKS} WHERE ${column} = ?`,
      [value],
    );
    return link ?? null;
  };

export const findLinkByCode = findLinkBy('code');
export const findLinkOfCourse = findLinkBy('course_id');

export async function readSourceStageIds(
  database: Database,
  courseId: string,
): Promise<SourceStageIds> {
  const { ids } = await requireRow<{ ids: string }>(
    database,
    'SELECT source_stage_ids AS ids FROM course_links WHERE course_id = ?',
    [courseId],
  );
  return JSON.parse(ids);
}

export function saveLink(
  { courseId, code, version }: CourseLink,
  stageIds: SourceStageIds,
): Statement[] {
  return [
    // A link has one course, even when it was opened twice at the same time.
    [
      'DELETE FROM courses WHERE id <> ? AND id = (SELECT course_id FROM course_links WHERE code = ?)',
      [courseId, code],
    ],
    [
      'INSERT OR REPLACE INTO course_links (course_id, code, version, source_stage_ids) VALUES (?, ?, ?, ?)',
      [courseId, code, version, JSON.stringify(stageIds)],
    ],
  ];
}

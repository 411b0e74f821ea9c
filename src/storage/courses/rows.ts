import { UserError } from '../../course/UserError';
import type { Database, Statement } from '../../device/database';

export async function requireRow<Row>(
  database: Database,
  sql: string,
  params: readonly string[],
): Promise<Row> {
  const [row] = await database.query<Row>(sql, params);
  if (!row) {
    throw new UserError('rules.gone');
  }
  return row;
}

/** Applies an edit atomically, and marks the course as changed. */
export function editCourse(
  database: Database,
  courseId: string,
  statements: readonly Statement[],
): Promise<void> {
  return database.batch([
    ...statements,
    [
      'UPDATE courses SET updated_at = ?, revision = revision + 1 WHERE id = ?',
      [new Date().toISOString(), courseId],
    ],
  ]);
}

export function reorder(
  database: Database,
  table: 'lessons' | 'stages',
  courseId: string,
  ids: readonly string[],
): Promise<void> {
  return editCourse(
    database,
    courseId,
    ids.map((id, position) => [
      `UPDATE ${table} SET position = ? WHERE course_id = ? AND id = ?`,
      [position, courseId, id],
    ]),
  );
}

import type { Database } from '../device/database';
import type { Run } from '../playback/run';

export interface Progress {
  /** How much of the course lies behind the learner, from 0 to 1. */
  fraction: number;
  run: Run;
}

export async function readProgress(
  database: Database,
  courseId: string,
): Promise<Progress | null> {
  const [row] = await database.query<{ fraction: number; run: string }>(
    'SELECT fraction, run FROM progress WHERE course_id = ?',
    [courseId],
  );
  return row ? { fraction: row.fraction, run: JSON.parse(row.run) } : null;
}

export function saveProgress(
  database: Database,
  courseId: string,
  { fraction, run }: Progress,
): Promise<void> {
  return database.batch([
    [
      'INSERT OR REPLACE INTO progress (course_id, fraction, run) VALUES (?, ?, ?)',
      [courseId, fraction, JSON.stringify(run)],
    ],
  ]);
}

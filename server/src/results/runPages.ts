import Joi from 'joi';
import type { EntityManager } from 'typeorm';
import type { RunPage, RunRow } from '../../../src/course/api/results';
import type { CourseKey } from '../backups/tables';
import type { Run } from './tables';

const PAGE_ROWS = 50;

/** A row's start in milliseconds, and its id. It stays valid while rows come and go. */
export const cursorSchema = Joi.string()
  .pattern(/^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  .default(null)
  .messages({ '*': 'after must be the next of an earlier page' });

type Row = Pick<Run, Exclude<keyof RunRow, 'email'>> & { email: string };
export type DetailedRow = Row &
  Pick<Run, 'stageIds' | 'stageActiveMs' | 'stageWrongTaps'>;

const COLUMNS = `run.id, learner.email, version, started_at AS "startedAt",
  finished_at AS "finishedAt", active_ms AS "activeMs", "right", asked`;
const DETAILED_COLUMNS = `${COLUMNS}, stage_ids AS "stageIds",
  stage_active_ms AS "stageActiveMs", stage_wrong_taps AS "stageWrongTaps"`;

async function readPage<PageRow extends Row>(
  manager: EntityManager,
  { ownerId, courseId }: CourseKey,
  columns: string,
  after: string | null,
) {
  const [startMs, id] = after?.split('_') ?? [];
  const found: PageRow[] = await manager.query(
    `SELECT ${columns}
     FROM runs run JOIN users learner ON learner.id = run.learner_id
     WHERE owner_id = $1 AND course_id = $2
       AND ($3::timestamptz IS NULL OR (started_at, run.id) < ($3, $4))
     ORDER BY started_at DESC, run.id DESC
     LIMIT ${PAGE_ROWS + 1}`,
    [ownerId, courseId, after && new Date(Number(startMs)), id],
  );
  const rows = found.slice(0, PAGE_ROWS);
  const last = found.length > PAGE_ROWS ? rows.at(-1) : undefined;
  return { rows, next: last ? `${last.startedAt.getTime()}_${last.id}` : null };
}

export async function runPage(
  manager: EntityManager,
  course: CourseKey,
  after: string | null,
): Promise<RunPage> {
  const { rows, next } = await readPage(manager, course, COLUMNS, after);
  const runs = rows.map(row => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
  }));
  return { runs, next };
}

/** Every run with its stages, read a page at a time. */
export async function* everyRun(
  manager: EntityManager,
  course: CourseKey,
): AsyncGenerator<DetailedRow> {
  let after: string | null = null;
  do {
    const page: { rows: DetailedRow[]; next: string | null } = await readPage(
      manager,
      course,
      DETAILED_COLUMNS,
      after,
    );
    yield* page.rows;
    after = page.next;
  } while (after !== null);
}

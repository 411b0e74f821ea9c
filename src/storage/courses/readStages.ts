import { parseStage } from '../../course/format/parseStage';
import type { Stage } from '../../course/types';
import type { Database } from '../../device/database';
import { listLessons, type LessonRef, type LessonSummary } from './lessons';
import { requireRow } from './rows';
import { decodeStageRow, type StageRow } from './stageRows';

export interface StageRef {
  courseId: string;
  stageId: string;
}

export type StageHeading = Pick<Stage, 'id' | 'title'>;

export interface StageSummary extends StageHeading {
  elementCount: number;
  triggerCount: number;
  /** One of its triggers goes to a stage that was deleted. */
  hasBrokenJump: boolean;
}

export interface LessonOutline extends LessonSummary {
  stages: StageHeading[];
}

export async function loadStage(
  database: Database,
  { courseId, stageId }: StageRef,
): Promise<Stage> {
  const row = await requireRow<StageRow>(
    database,
    'SELECT title, document FROM stages WHERE course_id = ? AND id = ?',
    [courseId, stageId],
  );
  return decodeStageRow(row, parseStage);
}

/** The first stage that shows anything, which stands in for a cover. */
export async function findCoverStageId(
  database: Database,
  courseId: string,
): Promise<string | null> {
  const [first] = await database.query<{ stageId: string }>(
    `SELECT (
       SELECT id FROM stages
       WHERE course_id = lessons.course_id AND lesson_id = lessons.id AND element_count > 0
       ORDER BY position LIMIT 1
     ) AS stageId
     FROM lessons WHERE course_id = ? AND stageId IS NOT NULL ORDER BY position LIMIT 1`,
    [courseId],
  );
  return first?.stageId ?? null;
}

function listHeadings(database: Database, courseId: string) {
  return database.query<StageHeading & { lessonId: string }>(
    'SELECT id, title, lesson_id AS lessonId FROM stages WHERE course_id = ? ORDER BY lesson_id, position',
    [courseId],
  );
}

export async function listStages(
  database: Database,
  { courseId, lessonId }: LessonRef,
): Promise<StageSummary[]> {
  const rows = await database.query<
    Omit<StageSummary, 'hasBrokenJump'> & { jumps: string }
  >(
    `SELECT id, title, element_count AS elementCount, trigger_count AS triggerCount, jump_targets AS jumps
     FROM stages WHERE course_id = ? AND lesson_id = ? ORDER BY position`,
    [courseId, lessonId],
  );
  const headings = rows.some(({ jumps }) => jumps !== '')
    ? await listHeadings(database, courseId)
    : [];
  const existing = new Set(headings.map(({ id }) => id));
  return rows.map(({ jumps, ...summary }) => ({
    ...summary,
    hasBrokenJump:
      jumps !== '' && jumps.split(' ').some(id => !existing.has(id)),
  }));
}

/** Every lesson with its stages' titles, in playing order. It reads no stage's content. */
export async function readOutline(
  database: Database,
  courseId: string,
): Promise<LessonOutline[]> {
  const [lessons, headings] = await Promise.all([
    listLessons(database, courseId),
    listHeadings(database, courseId),
  ]);
  const outline = new Map(
    lessons.map(lesson => [
      lesson.id,
      { ...lesson, stages: [] as StageHeading[] },
    ]),
  );
  for (const { id, title, lessonId } of headings) {
    outline.get(lessonId)?.stages.push({ id, title });
  }
  return [...outline.values()];
}

import type { EntityManager } from 'typeorm';
import type {
  ResultTotals,
  StageFigures,
} from '../../../src/course/api/results';
import type { CourseKey, PublishedStage } from '../backups/tables';

const UNVISITED = { runs: 0, averageActiveMs: 0, wrongTaps: 0 };

export async function resultTotals(
  manager: EntityManager,
  { ownerId, courseId }: CourseKey,
): Promise<ResultTotals> {
  const completed = 'FILTER (WHERE finished_at IS NOT NULL)';
  const [totals] = await manager.query<[ResultTotals]>(
    `SELECT count(DISTINCT learner_id)::int AS learners,
            count(DISTINCT learner_id) ${completed}::int AS "completedLearners",
            count(*)::int AS runs,
            count(*) ${completed}::int AS "completedRuns",
            avg("right"::numeric / nullif(asked, 0)) ${completed}::float8 AS "averageScore",
            avg(active_ms) ${completed}::int AS "averageActiveMs"
     FROM runs WHERE owner_id = $1 AND course_id = $2`,
    [ownerId, courseId],
  );
  return totals;
}

/** A stage keeps its id from version to version, so its figures cover them all. */
export async function stageFigures(
  manager: EntityManager,
  { ownerId, courseId }: CourseKey,
  stages: PublishedStage[],
): Promise<StageFigures[]> {
  const rows: ({ stageId: string } & typeof UNVISITED)[] = await manager.query(
    `SELECT visit.stage_id AS "stageId",
            count(*)::int AS runs,
            avg(visit.active_ms)::int AS "averageActiveMs",
            sum(visit.wrong_taps)::float8 AS "wrongTaps"
     FROM (
       SELECT unnest(stage_ids) AS stage_id, unnest(stage_active_ms) AS active_ms,
              unnest(stage_wrong_taps) AS wrong_taps
       FROM runs WHERE owner_id = $1 AND course_id = $2
     ) visit
     GROUP BY visit.stage_id`,
    [ownerId, courseId],
  );
  const visited = new Map(rows.map(row => [row.stageId, row]));
  return stages.map(stage => ({
    ...stage,
    ...(visited.get(stage.stageId) ?? UNVISITED),
  }));
}

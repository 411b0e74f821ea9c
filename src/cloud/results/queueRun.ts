import type { RunReport } from '../../course/api/results';
import type { Database } from '../../device/database';
import { summarizeRun, type Run } from '../../playback/run';
import type { CourseLink } from '../../storage/cloud/courseLinks';
import { queueReport } from '../../storage/cloud/reports';

function reportOf(
  run: Run,
  { version, sourceStageIds }: CourseLink,
): RunReport {
  const { startedAt, finishedAt } = run;
  const { activeMs, right, asked } = summarizeRun(run);
  const stages = Object.entries(run.stages).flatMap(([localId, record]) => {
    const stageId = sourceStageIds[localId];
    return stageId
      ? { stageId, activeMs: record.activeMs, wrongTaps: record.wrongTaps }
      : [];
  });
  return { version, startedAt, finishedAt, activeMs, right, asked, stages };
}

/** Queues the run so far for the link's author, if this account has agreed to that. */
export function queueRun(
  database: Database,
  accountId: string,
  link: CourseLink,
  run: Run,
): Promise<void> {
  return queueReport(
    database,
    { accountId, courseId: link.courseId },
    { runId: run.id, code: link.code, report: reportOf(run, link) },
  );
}

import Joi from 'joi';
import { v5 as derivedId } from 'uuid';
import type { RunReport } from '../../../src/course/api/results';
import { idSchema } from '../../../src/course/format/schema';
import { MAX_COUNT } from '../../../src/course/limits';
import { withAccountLock } from '../accounts/users';
import { ApiError } from '../http/ApiError';
import { countUse } from '../limits/rateLimits';
import type { Services } from '../Services';
import type { OpenLink } from '../sharing/openLink';
import { Runs } from './tables';

const MAX_INTEGER = 2 ** 31 - 1;

const amount = Joi.number().strict().min(0).max(MAX_INTEGER);
const count = amount.integer();
const duration = amount.custom(Math.round);
const moment = Joi.date().iso().min('1970-01-01').max('2200-01-01');

export const runReportSchema = Joi.object<RunReport>({
  version: count.min(1),
  startedAt: moment,
  finishedAt: moment.allow(null).optional().default(null),
  activeMs: duration,
  asked: count,
  right: count.max(Joi.ref('asked')).message('right must be at most asked'),
  stages: Joi.array()
    .max(MAX_COUNT.lessons * MAX_COUNT.stages)
    .items({ stageId: idSchema, activeMs: duration, wrongTaps: count })
    .unique('stageId'),
}).prefs({ presence: 'required' });

/** Keeps the furthest report of a run, in whatever order and however often they come. */
export async function recordRun(
  { database }: Services,
  { ownerId, courseId, learnerId, version }: OpenLink,
  runId: string,
  report: RunReport,
): Promise<void> {
  if (report.version > version) {
    throw new ApiError(
      'invalid_request',
      `Version ${report.version} has not been published`,
    );
  }
  // Learners choose their runs' ids, so the row's id also depends on who sent it, and for what.
  const id = derivedId(`${ownerId} ${courseId} ${runId}`, learnerId);
  if (!(await database.manager.existsBy(Runs, { id }))) {
    await countUse(database, 'runsByAccount', learnerId);
  }
  await withAccountLock(database, learnerId, manager =>
    manager.query(
      `INSERT INTO runs AS run (
         id, owner_id, course_id, learner_id, version, started_at, finished_at, active_ms,
         "right", asked, stage_ids, stage_active_ms, stage_wrong_taps
       )
       SELECT $1, owner_id, course_id, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13
       FROM backups WHERE owner_id = $2 AND course_id = $3 FOR KEY SHARE
       ON CONFLICT (id) DO UPDATE SET
         version = $5, finished_at = $7, active_ms = $8, "right" = $9, asked = $10,
         stage_ids = $11, stage_active_ms = $12, stage_wrong_taps = $13
       WHERE run.finished_at IS NULL
         AND (excluded.finished_at IS NOT NULL OR excluded.active_ms > run.active_ms)`,
      [
        id,
        ownerId,
        courseId,
        learnerId,
        report.version,
        report.startedAt,
        report.finishedAt,
        report.activeMs,
        report.right,
        report.asked,
        report.stages.map(({ stageId }) => stageId),
        report.stages.map(({ activeMs }) => activeMs),
        report.stages.map(({ wrongTaps }) => wrongTaps),
      ],
    ),
  );
}

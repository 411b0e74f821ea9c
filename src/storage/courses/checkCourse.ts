import { createPacer, type OnProgress } from '../../course/pacing';
import { UserError } from '../../course/UserError';
import type { Database } from '../../device/database';
import { findProblems, type Finding } from '../../playback/check/findProblems';
import {
  surveyStage,
  type StageSurvey,
} from '../../playback/check/surveyStage';
import { listShelf } from '../media/shelf';
import { loadStage, readOutline, type StageHeading } from './readStages';

export interface PlacedFinding extends Finding {
  lessonId: string;
  stage: StageHeading;
  /** Counted from 1. */
  place: { lesson: number; stage: number };
}

const STAGES_PER_REPORT = 20;

function unlessDamaged(error: unknown): null {
  if (error instanceof UserError && error.key === 'rules.damagedStage') {
    return null;
  }
  throw error;
}

/** What would stop a learner, in playing order. It reads one stage at a time. */
export async function checkCourse(
  database: Database,
  courseId: string,
  {
    signal,
    onProgress,
  }: { signal?: AbortSignal; onProgress?: OnProgress } = {},
): Promise<PlacedFinding[]> {
  const [lessons, shelf] = await Promise.all([
    readOutline(database, courseId),
    listShelf(database, courseId),
  ]);
  const route = lessons.flatMap(({ stages }) => stages.map(({ id }) => id));
  const readyAssetIds = new Set(
    shelf.filter(({ status }) => status === 'local').map(({ id }) => id),
  );

  const surveys = new Map<string, StageSurvey>();
  const pace = createPacer();
  for (const [index, stageId] of route.entries()) {
    if (signal?.aborted) {
      throw new Error('The check was cancelled');
    }
    if (index % STAGES_PER_REPORT === 0) {
      onProgress?.(index / route.length);
    }
    const stage = await loadStage(database, { courseId, stageId }).catch(
      unlessDamaged,
    );
    if (stage) {
      surveys.set(stageId, surveyStage(stage, route, readyAssetIds));
    }
    await pace();
  }

  const problems = findProblems(route, surveys);
  return lessons.flatMap((lesson, lessonIndex) =>
    lesson.stages.flatMap((stage, stageIndex) =>
      (problems.get(stage.id) ?? []).map(finding => ({
        ...finding,
        lessonId: lesson.id,
        stage,
        place: { lesson: lessonIndex + 1, stage: stageIndex + 1 },
      })),
    ),
  );
}

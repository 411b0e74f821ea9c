import {
  GENERATION_TIME_LIMIT_MS,
  type GenerationRequest,
} from '../../course/api/generation';
import { copyCourse } from '../../course/copies';
import { parseCourse } from '../../course/format/parseCourse';
import { jumpTargets } from '../../course/triggerRules';
import type { Course } from '../../course/types';
import type { Api } from '../api';
import { CloudError, tolerate } from '../CloudError';
import { watchCall } from '../watchCall';

interface DraftOptions {
  signal?: AbortSignal;
  onSecondTry(): void;
}

function isAsRequested(course: Course, request: GenerationRequest): boolean {
  const stages = course.lessons.flatMap(lesson => lesson.stages);
  const stageIds = new Set(stages.map(({ id }) => id));
  return (
    course.lessons.length === request.lessons &&
    course.lessons.every(
      lesson =>
        lesson.stages.length === request.stagesPerLesson &&
        lesson.alignment === null,
    ) &&
    course.assets.length === 0 &&
    course.coverAssetId === null &&
    stages.every(({ elements }) =>
      elements.every(({ kind }) => kind === 'text' || kind === 'shape'),
    ) &&
    stages.flatMap(jumpTargets).every(id => stageIds.has(id))
  );
}

async function askForDraft(
  api: Api,
  request: GenerationRequest,
  signal: AbortSignal,
): Promise<Course> {
  const answer = await api.call<unknown>('POST', '/ai/courses', {
    body: request,
    signal,
    patienceMs: GENERATION_TIME_LIMIT_MS,
  });
  const course = await parseCourse(answer).catch(() => null);
  if (!course || !isAsRequested(course, request)) {
    throw new CloudError('invalid_ai_output');
  }
  // With ids of its own, a draft can never replace a course that is on the phone.
  return copyCourse({
    ...course,
    source: 'ai',
    createdAt: undefined,
    updatedAt: undefined,
  });
}

/** A valid course of the requested size, not yet stored. Only invalid output earns a second try. */
export function generateDraft(
  api: Api,
  request: GenerationRequest,
  { signal, onSecondTry }: DraftOptions,
): Promise<Course> {
  return watchCall(
    signal ? [signal] : [],
    async watch => {
      const ask = () => askForDraft(api, request, watch.signal);
      const draft = await ask().catch(tolerate('invalid_ai_output'));
      if (draft) {
        return draft;
      }
      onSecondTry();
      return ask();
    },
    GENERATION_TIME_LIMIT_MS,
  );
}

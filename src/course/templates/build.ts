import { createCourse, createLesson, createStage } from '../create';
import { withinBounds } from '../edits/bounds';
import { newId } from '../ids';
import type { Course, Lesson, Stage } from '../types';
import type { CoursePlan, LessonPlan, StagePlan } from './plan';
import { TEMPLATES } from './templates';

export function buildStage(plan: StagePlan): Stage {
  const { title, instruction } = plan;
  const { advanceMode, layOut } = TEMPLATES[plan.template];
  const id = newId();
  const { elements, triggers } = layOut(plan, id);
  return createStage({
    id,
    title,
    instruction,
    advanceMode,
    elements: elements.map(withinBounds),
    triggers,
  });
}

/** A shape that recurs in the lesson is one part, so it glides once the author moves it. */
function buildLesson({ title, stages: plans }: LessonPlan): Lesson {
  const stages = plans.map(buildStage);
  const partIds = new Map<string, string>();
  for (const element of stages.flatMap(({ elements }) => elements)) {
    if (element.kind === 'shape') {
      const { name, shape, posY, rotZ } = element;
      const key = JSON.stringify([name, shape, posY, rotZ]);
      element.partId = partIds.get(key) ?? newId();
      partIds.set(key, element.partId);
    }
  }
  return createLesson({ title, stages });
}

export function buildCourse({ lessons, ...info }: CoursePlan): Course {
  return createCourse({
    ...info,
    source: 'ai',
    lessons: lessons.map(buildLesson),
  });
}

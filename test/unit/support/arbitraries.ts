import fc from 'fast-check';
import {
  createCourse,
  createElement,
  createLesson,
  createStage,
  createTrigger,
} from '../../../src/course/create';
import { newId } from '../../../src/course/ids';
import {
  ACTION_TARGETS,
  referenceFault,
  withoutSpareFields,
} from '../../../src/course/triggerRules';
import {
  ADVANCE_MODES,
  ANIMATION_KINDS,
  SHAPE_KINDS,
  TAP_ROLES,
  TRIGGER_ACTIONS,
  TRIGGER_EVENTS,
} from '../../../src/course/types';

export const SEEDED = { seed: 20270107, numRuns: 150 };

export const between = (min, max) => fc.double({ min, max, noNaN: true });

/** Picks by an index that was drawn before the list was known. */
export const nth = (list, index) => list[index % list.length];

export const elementFields = fc
  .tuple(
    fc.oneof(
      fc.record({
        kind: fc.constant('shape'),
        shape: fc.constantFrom(...SHAPE_KINDS),
      }),
      fc.record({
        kind: fc.constant('text'),
        text: fc.string({ unit: 'grapheme', maxLength: 30 }),
      }),
      fc.record({
        kind: fc.constantFrom('video', 'document'),
        assetId: fc.uuid(),
      }),
    ),
    fc.record({
      name: fc.constantFrom('Cube', 'Cube 2', '🔧'.repeat(80)),
      visible: fc.boolean(),
      animation: fc.constantFrom(...ANIMATION_KINDS),
      tapRole: fc.constantFrom(...TAP_ROLES),
      tapOrder: fc.option(fc.integer({ min: 1, max: 3 })),
    }),
  )
  .map(([content, rest]) => ({ ...content, ...rest }));

export const triggerPlan = fc.record({
  owner: fc.nat(),
  event: fc.constantFrom(...TRIGGER_EVENTS),
  action: fc.constantFrom(...TRIGGER_ACTIONS),
  target: fc.nat(),
  timerSec: fc.integer({ min: 1, max: 4 }),
});

/** The trigger that a plan describes in this stage. It may break the rules. */
export function plannedTrigger(
  { owner, target, ...plan },
  stage,
  stageIds = [stage.id],
) {
  const ownerId = nth([stage, ...stage.elements], owner).id;
  const targets =
    ACTION_TARGETS[plan.action].target === 'stage'
      ? stageIds
      : stage.elements.map(({ id }) => id);
  return createTrigger({
    ...plan,
    ownerType: ownerId === stage.id ? 'stage' : 'element',
    ownerId,
    targetId: nth(targets, target),
  });
}

const stagePlan = fc.record({
  advanceMode: fc.constantFrom(...ADVANCE_MODES),
  elements: fc.array(elementFields, { maxLength: 5 }),
  triggers: fc.array(triggerPlan, { maxLength: 10 }),
});

/** Small valid courses, dense with triggers, some of which jump to a deleted stage. */
export const validCourse = fc
  .array(stagePlan, { minLength: 1, maxLength: 4 })
  .map(plans => {
    const ids = plans.map(newId);
    const stages = plans.map((plan, index) => {
      const stage = createStage({
        ...plan,
        id: ids[index],
        title: 'Stage',
        elements: plan.elements.map(createElement),
      });
      const triggers = plan.triggers.map(trigger =>
        withoutSpareFields(plannedTrigger(trigger, stage, [...ids, newId()])),
      );
      return {
        ...stage,
        triggers: triggers.filter(trigger => !referenceFault(stage, trigger)),
      };
    });
    return createCourse({
      title: 'Course',
      lessons: [createLesson({ title: 'Lesson', stages })],
    });
  });

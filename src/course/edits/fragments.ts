import { copyStage } from '../copies';
import { createStage } from '../create';
import { newId } from '../ids';
import { ACTION_TARGETS } from '../triggerRules';
import type { Stage } from '../types';
import { deleteElements, type Fragment } from './elements';

/** The elements, with those of their triggers that need no other element. */
export function cutOut(stage: Stage, ids: readonly string[]): Fragment {
  const others = stage.elements
    .map(({ id }) => id)
    .filter(id => !ids.includes(id));
  const { elements, triggers } = deleteElements(stage, others);
  return {
    elements,
    triggers: triggers.filter(({ ownerType }) => ownerType === 'element'),
  };
}

export function withNewIds(fragment: Fragment): Fragment {
  const { elements, triggers } = copyStage(
    createStage({ title: '', ...fragment }),
  );
  return { elements, triggers };
}

/** In another course, media goes by that course's asset ids, and jumps would lead nowhere. */
export function forOtherCourse(
  { elements, triggers }: Fragment,
  assetIds: ReadonlyMap<string | null, string>,
): Fragment {
  return {
    elements: elements.map(element => ({
      ...element,
      assetId: assetIds.get(element.assetId) ?? element.assetId,
    })),
    triggers: triggers.filter(
      ({ action }) => ACTION_TARGETS[action].target !== 'stage',
    ),
  };
}

/** Makes every element a part, so that a copy of the stage shares them all and they can glide. */
export function withPartIds(stage: Stage): Stage {
  return {
    ...stage,
    elements: stage.elements.map(element =>
      element.partId ? element : { ...element, partId: newId() },
    ),
  };
}

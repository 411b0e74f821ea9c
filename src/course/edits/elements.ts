import { newId } from '../ids';
import { MAX_LENGTH, requireWithinLimit } from '../limits';
import { shorten } from '../text';
import type { Stage, StageElement, Trigger } from '../types';
import { withinBounds } from './bounds';

export type ElementChanges = Partial<Omit<StageElement, 'id' | 'kind'>>;

/** Elements that belong together, with the triggers that they own. */
export type Fragment = Pick<Stage, 'elements' | 'triggers'>;

/** "Cube" if that is free, or else "Cube 2", "Cube 3" and so on. */
function freeName(wanted: string, elements: readonly StageElement[]): string {
  const stem = wanted.replace(/ \d+$/, '');
  let name = shorten(wanted, MAX_LENGTH.name);
  for (
    let number = 2;
    elements.some(element => element.name === name);
    number++
  ) {
    name = `${shorten(stem, MAX_LENGTH.name - ` ${number}`.length)} ${number}`;
  }
  return name;
}

/** Each element becomes a part of its own, unless it is a part that this stage does not have yet. */
export function addFragment(stage: Stage, fragment: Fragment): Stage {
  requireWithinLimit(
    'elements',
    stage.elements.length + fragment.elements.length,
  );
  requireWithinLimit(
    'triggers',
    stage.triggers.length + fragment.triggers.length,
  );
  const elements = [...stage.elements];
  for (const element of fragment.elements) {
    const isNewHere =
      element.partId !== null &&
      !elements.some(({ partId }) => partId === element.partId);
    elements.push(
      withinBounds({
        ...element,
        name: freeName(element.name, elements),
        partId: isNewHere ? element.partId : newId(),
      }),
    );
  }
  return {
    ...stage,
    elements,
    triggers: [...stage.triggers, ...fragment.triggers],
  };
}

/** Takes changes by element id. Elements without any keep their identity. */
export function changeElements(
  stage: Stage,
  changesById: Record<string, ElementChanges>,
): Stage {
  const elements = stage.elements.map(element => {
    const changes = changesById[element.id];
    return changes ? { ...element, ...withinBounds(changes) } : element;
  });
  return { ...stage, elements };
}

const targetsAny = (ids: readonly string[], { targetId }: Trigger) =>
  targetId !== null && ids.includes(targetId);

/** How many triggers of other owners would go with the elements. */
export function countTriggersAimedAt(
  stage: Stage,
  ids: readonly string[],
): number {
  return stage.triggers.filter(
    trigger => targetsAny(ids, trigger) && !ids.includes(trigger.ownerId),
  ).length;
}

export function deleteElements(stage: Stage, ids: readonly string[]): Stage {
  return {
    ...stage,
    elements: stage.elements.filter(({ id }) => !ids.includes(id)),
    triggers: stage.triggers.filter(
      trigger => !targetsAny(ids, trigger) && !ids.includes(trigger.ownerId),
    ),
  };
}

import { createTrigger } from '../create';
import type { Stage, StageElement, Trigger, TriggerAction } from '../types';
import type { StagePlan } from './plan';

/** Places a plan's words and shapes, and wires their triggers. */
export type Layout = (
  plan: StagePlan,
  stageId: string,
) => Pick<Stage, 'elements' | 'triggers'>;

export function onTap(
  owner: StageElement,
  action: TriggerAction,
  target?: StageElement,
): Trigger {
  return createTrigger({
    ownerType: 'element',
    ownerId: owner.id,
    event: 'tap',
    action,
    targetId: target?.id,
  });
}

export function goOnWhenDone(stageId: string): Trigger {
  return createTrigger({
    ownerType: 'stage',
    ownerId: stageId,
    event: 'allTapsDone',
    action: 'nextStage',
  });
}

import { createTrigger } from '../create';
import { requireWithinLimit } from '../limits';
import {
  actionsFor,
  elementTargets,
  eventsFor,
  referenceFault,
  withoutSpareFields,
} from '../triggerRules';
import type { Stage, Trigger, TriggerAction, TriggerEvent } from '../types';
import { UserError } from '../UserError';
import { boundTimer } from './bounds';

const USUAL_TIMER_SEC = 5;

/** A new trigger for the author to finish. */
export function draftTrigger(
  stage: Stage,
  owner: Pick<Trigger, 'ownerType' | 'ownerId'>,
): Trigger {
  requireWithinLimit('triggers', stage.triggers.length + 1);
  const [event = 'stageStart'] = eventsFor(owner.ownerType);
  const [action = 'nextStage'] = actionsFor(stage);
  return createTrigger({ ...owner, event, action });
}

export function withEvent(draft: Trigger, event: TriggerEvent): Trigger {
  return { ...draft, event, timerSec: draft.timerSec ?? USUAL_TIMER_SEC };
}

/** Keeps the target if it suits the new action too. */
export function withAction(
  stage: Stage,
  draft: Trigger,
  action: TriggerAction,
): Trigger {
  const keepsTarget =
    action === draft.action ||
    elementTargets(stage, action).some(({ id }) => id === draft.targetId);
  return { ...draft, action, targetId: keepsTarget ? draft.targetId : null };
}

/** Replaces the trigger with the same id, keeping its place in the order, or else adds it last. */
export function putTrigger(stage: Stage, draft: Trigger): Stage {
  if (referenceFault(stage, draft)) {
    throw new UserError('rules.chooseTarget');
  }
  const trigger = withoutSpareFields({
    ...draft,
    timerSec: boundTimer(draft.timerSec ?? USUAL_TIMER_SEC),
  });
  const triggers = stage.triggers.some(({ id }) => id === trigger.id)
    ? stage.triggers.map(old => (old.id === trigger.id ? trigger : old))
    : [...stage.triggers, trigger];
  requireWithinLimit('triggers', triggers.length);
  return { ...stage, triggers };
}

export function deleteTrigger(stage: Stage, triggerId: string): Stage {
  return {
    ...stage,
    triggers: stage.triggers.filter(({ id }) => id !== triggerId),
  };
}

import {
  TRIGGER_ACTIONS,
  TRIGGER_EVENTS,
  type Stage,
  type StageElement,
  type Trigger,
  type TriggerAction,
  type TriggerEvent,
} from './types';
import type { MessageKey } from './UserError';

type TargetRule =
  | { target: 'none' }
  | { target: 'stage' }
  | {
      target: 'element';
      suits(element: StageElement): boolean;
      /** Narrows what the editor offers. A course stays valid if this stops being true. */
      isUseful?(element: StageElement): boolean;
    };

const anyElement: TargetRule = { target: 'element', suits: () => true };
const video: TargetRule = {
  target: 'element',
  suits: ({ kind }) => kind === 'video',
};

/** What each action points at. The schema, the editor and copies all read this table. */
export const ACTION_TARGETS: Record<TriggerAction, TargetRule> = {
  show: anyElement,
  hide: anyElement,
  playAnim: {
    ...anyElement,
    isUseful: ({ animation }) => animation !== 'none',
  },
  playVideo: video,
  pauseVideo: video,
  nextStage: { target: 'none' },
  gotoStage: { target: 'stage' },
};

export function eventsFor(ownerType: Trigger['ownerType']): TriggerEvent[] {
  return TRIGGER_EVENTS.filter(
    event => event !== 'tap' || ownerType === 'element',
  );
}

/** The elements that the editor offers as the action's target. */
export function elementTargets(
  { elements }: Stage,
  action: TriggerAction,
): StageElement[] {
  const rule = ACTION_TARGETS[action];
  return rule.target === 'element'
    ? elements.filter(
        element => rule.suits(element) && (rule.isUseful?.(element) ?? true),
      )
    : [];
}

export function actionsFor(stage: Stage): TriggerAction[] {
  return TRIGGER_ACTIONS.filter(
    action =>
      ACTION_TARGETS[action].target !== 'element' ||
      elementTargets(stage, action).length > 0,
  );
}

/** What is wrong with the trigger's owner or target, if anything. */
export function referenceFault(
  stage: Pick<Stage, 'id' | 'elements'>,
  { ownerType, ownerId, event, action, targetId }: Trigger,
): MessageKey | null {
  const rule = ACTION_TARGETS[action];
  if (
    ownerType === 'stage'
      ? ownerId !== stage.id
      : !stage.elements.some(({ id }) => id === ownerId)
  ) {
    return 'rules.fault.unknownOwner';
  }
  if (!eventsFor(ownerType).includes(event)) {
    return 'rules.fault.stageOwnsTap';
  }
  if (rule.target !== 'none' && targetId === null) {
    return 'rules.fault.noTarget';
  }
  const lacksTarget =
    rule.target === 'element' &&
    !stage.elements.some(
      element => element.id === targetId && rule.suits(element),
    );
  return lacksTarget ? 'rules.fault.unsuitableTarget' : null;
}

/** Clears the timer and the target where the event and the action have no use for them. */
export function withoutSpareFields(trigger: Trigger): Trigger {
  return {
    ...trigger,
    timerSec: trigger.event === 'timer' ? trigger.timerSec : null,
    targetId:
      ACTION_TARGETS[trigger.action].target === 'none'
        ? null
        : trigger.targetId,
  };
}

/** The stages that this one jumps to, whether or not they still exist. */
export function jumpTargets(stage: Stage): string[] {
  const targets = stage.triggers.flatMap(({ action, targetId }) =>
    ACTION_TARGETS[action].target === 'stage' && targetId ? [targetId] : [],
  );
  return [...new Set(targets)];
}

/** The elements marked required or, without any, those that react to a tap and are not wrong. */
export function requiredTaps(stage: Stage): StageElement[] {
  const marked = stage.elements.filter(({ tapRole }) => tapRole === 'required');
  if (marked.length > 0) {
    return marked;
  }
  const tapOwners = new Set(
    stage.triggers
      .filter(({ event }) => event === 'tap')
      .map(({ ownerId }) => ownerId),
  );
  return stage.elements.filter(
    ({ id, tapRole }) => tapOwners.has(id) && tapRole !== 'wrong',
  );
}

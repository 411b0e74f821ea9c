import {
  TRIGGER_EVENTS,
  type Stage,
  type StageElement,
  type Trigger,
  type TriggerAction,
  type TriggerEvent,
} from './types';

type TargetRule =
  | { target: 'none' }
  | { target: 'stage' }
  | { target: 'element'; suits(element: StageElement): boolean };

const anyElement: TargetRule = { target: 'element', suits: () => true };
const video: TargetRule = {
  target: 'element',
  suits: ({ kind }) => kind === 'video',
};

/** What each action points at. The schema, the editor and copies all read this table. */
export const ACTION_TARGETS: Record<TriggerAction, TargetRule> = {
  show: anyElement,
  hide: anyElement,
  playAnim: anyElement,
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

import { requiredTaps } from '../course/triggerRules';
import type { Stage, StageElement } from '../course/types';

/** `early` is a required tap out of its order; `plain` counts neither way. */
export type Verdict = 'right' | 'wrong' | 'early' | 'plain';

export function remainingTaps(
  stage: Stage,
  tappedIds: readonly string[],
): StageElement[] {
  return requiredTaps(stage).filter(({ id }) => !tappedIds.includes(id));
}

/** The required taps whose turn it is. Those without an order can be made at any time. */
export function dueTaps(
  stage: Stage,
  tappedIds: readonly string[],
): StageElement[] {
  const remaining = remainingTaps(stage, tappedIds);
  const turn = Math.min(
    ...remaining.map(({ tapOrder }) => tapOrder ?? Infinity),
  );
  return remaining.filter(
    ({ tapOrder }) => tapOrder === null || tapOrder === turn,
  );
}

export function judgeTap(
  stage: Stage,
  tappedIds: readonly string[],
  element: StageElement,
): Verdict {
  if (element.tapRole === 'wrong') {
    return 'wrong';
  }
  if (dueTaps(stage, tappedIds).includes(element)) {
    return 'right';
  }
  return remainingTaps(stage, tappedIds).includes(element) ? 'early' : 'plain';
}

export function isQuestion(stage: Stage): boolean {
  return stage.elements.some(({ tapRole }) => tapRole === 'wrong');
}

/** Whether the stage can be got both right and wrong, and so counts towards the score. */
export function isScored(stage: Stage): boolean {
  const required = requiredTaps(stage);
  const turns = new Set(required.flatMap(({ tapOrder }) => tapOrder ?? []));
  return required.length > 0 && (isQuestion(stage) || turns.size > 1);
}

export const isMistake = (verdict?: Verdict) =>
  verdict === 'wrong' || verdict === 'early';

export function reactsToTap(
  stage: Stage,
  { id, tapRole, feedback }: StageElement,
): boolean {
  return (
    tapRole !== 'none' ||
    feedback !== '' ||
    stage.triggers.some(
      ({ event, ownerId }) => event === 'tap' && ownerId === id,
    )
  );
}

import type { Stage, StageElement, Trigger } from '../course/types';
import type { Navigator } from './route';
import type { StagePlay } from './stagePlay';
import { judgeTap, remainingTaps } from './taps';

interface Prospects {
  /** The triggers that can still fire. */
  triggers: Trigger[];
  /** The required taps that can no longer be made. */
  impossibleTaps: StageElement[];
}

/** What can still happen in this visit, for a learner who taps everything that appears. */
export function prospectsOf(stage: Stage, play: StagePlay): Prospects {
  const awaitsTaps = remainingTaps(stage, play.tappedIds).length > 0;
  const tappable = new Set<string>();
  let triggers: Trigger[] = [];
  const made = () => [...play.tappedIds, ...tappable];
  const canAppear = (id: string) =>
    play.visible[id] ||
    triggers.some(
      ({ action, targetId }) => action === 'show' && targetId === id,
    );

  for (let known = -1; known < tappable.size + triggers.length;) {
    known = tappable.size + triggers.length;
    for (const element of stage.elements) {
      if (
        !tappable.has(element.id) &&
        canAppear(element.id) &&
        judgeTap(stage, made(), element) !== 'early'
      ) {
        tappable.add(element.id);
      }
    }
    const allTapsDone = awaitsTaps && remainingTaps(stage, made()).length === 0;
    triggers = stage.triggers.filter(
      ({ event, ownerId, timerSec }) =>
        ({
          tap: tappable.has(ownerId),
          timer: (timerSec ?? 0) > play.elapsedSec,
          allTapsDone,
          stageStart: false,
        })[event],
    );
  }
  return { triggers, impossibleTaps: remainingTaps(stage, made()) };
}

export function hasWayOut(
  stage: Stage,
  play: StagePlay,
  navigate: Navigator,
): boolean {
  return (
    play.exit !== null ||
    prospectsOf(stage, play).triggers.some(
      trigger => ![null, stage.id].includes(navigate(trigger)),
    )
  );
}

import type { Stage } from '../../course/types';
import type { Navigator } from '../route';
import {
  nextTimerSec,
  passTime,
  tapElement,
  type StagePlay,
} from '../stagePlay';
import { reactsToTap } from '../taps';

/** The orders of 40 taps are past counting, so the search gives up here. */
const MOST_MOVES = 2000;

/**
 * Plays the stage in every order of taps and waits, until it has met each goal: an element to
 * tap in its turn, or a destination to leave for. Gives the goals that are sure to be out of reach.
 */
export function tryEveryWay(
  stage: Stage,
  start: StagePlay,
  navigate: Navigator,
  goals: readonly string[],
): ReadonlySet<string> {
  const unmet = new Set(goals);
  const tappable = stage.elements.filter(element =>
    reactsToTap(stage, element),
  );
  const seen = new Set<string>();
  let moves = 0;

  function explore(play: StagePlay): void {
    play.tappedIds.forEach(id => unmet.delete(id));
    if (play.exit) {
      unmet.delete(play.exit.to);
      return;
    }
    const state = [
      play.elapsedSec,
      ...tappable.map(({ id }) => [
        play.visible[id],
        play.tappedIds.includes(id),
      ]),
    ].join();
    if (seen.has(state)) {
      return;
    }
    seen.add(state);
    const ways = [
      ...tappable.map(
        ({ id }) =>
          () =>
            tapElement(stage, play, id, navigate),
      ),
      () => passTime(stage, play, nextTimerSec(stage, play) ?? 0, navigate),
    ];
    for (const way of ways) {
      if (unmet.size > 0 && ++moves <= MOST_MOVES) {
        explore(way());
      }
    }
  }

  explore(start);
  return moves > MOST_MOVES ? new Set() : unmet;
}

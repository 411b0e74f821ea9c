import { navigatorFor } from '../../src/playback/route';
import {
  nextTimerSec,
  passTime,
  startStage,
  tapElement,
} from '../../src/playback/stagePlay';
import { dueTaps } from '../../src/playback/taps';

/** A visit by a learner who gets everything right: each state, with the element tapped to reach it. */
export function playThrough(stage) {
  const navigate = navigatorFor([stage.id], stage.id);
  const steps = [{ play: startStage(stage, navigate) }];
  for (;;) {
    const { play } = steps.at(-1);
    const tapped = dueTaps(stage, play.tappedIds).find(
      ({ id }) => play.visible[id],
    );
    const timerSec = nextTimerSec(stage, play);
    if (play.exit || (!tapped && !timerSec)) {
      return steps;
    }
    steps.push({
      tapped,
      play: tapped
        ? tapElement(stage, play, tapped.id, navigate)
        : passTime(stage, play, timerSec, navigate),
    });
  }
}

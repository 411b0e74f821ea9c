import { produce } from 'immer';
import type { Stage, Trigger, TriggerAction } from '../course/types';
import type { Navigator } from './route';
import { judgeTap, reactsToTap, remainingTaps, type Verdict } from './taps';

export interface TapOutcome {
  verdict: Verdict;
  feedback: string;
}

/** One visit to a stage. The records are by element id. */
export interface StagePlay {
  visible: Record<string, boolean>;
  /** How often each animation has been started; at 0 it still waits for its trigger. */
  animationRuns: Record<string, number>;
  playing: Record<string, boolean>;
  tappedIds: string[];
  elapsedSec: number;
  lastTap: TapOutcome | null;
  /** Once set, the stage takes no more input. */
  exit: { to: string; delayMs: number; isAutomatic: boolean } | null;
}

const GLANCE_MS = 1500;
const MS_PER_CHARACTER = 40;
const LONGEST_WAIT_MS = 6000;

const EFFECTS: Record<
  TriggerAction,
  ((play: StagePlay, id: string) => void) | 'navigates'
> = {
  show(play, id) {
    play.visible[id] = true;
  },
  hide(play, id) {
    play.visible[id] = false;
    play.playing[id] = false;
  },
  playAnim(play, id) {
    play.animationRuns[id] = (play.animationRuns[id] ?? 0) + 1;
  },
  playVideo(play, id) {
    play.playing[id] = true;
  },
  pauseVideo(play, id) {
    play.playing[id] = false;
  },
  nextStage: 'navigates',
  gotoStage: 'navigates',
};

/** Long enough to take in what has just appeared, or 0 if nothing has. */
function timeToSee(
  stage: Stage,
  before: StagePlay,
  after: StagePlay,
  feedback: string,
): number {
  const revealed = stage.elements.filter(
    ({ id }) =>
      after.visible[id] &&
      (!before.visible[id] ||
        after.animationRuns[id] !== before.animationRuns[id] ||
        (after.playing[id] && !before.playing[id])),
  );
  const characters = revealed.reduce(
    (sum, { text }) => sum + (text?.length ?? 0),
    feedback.length,
  );
  return revealed.length + characters === 0
    ? 0
    : Math.min(LONGEST_WAIT_MS, GLANCE_MS + characters * MS_PER_CHARACTER);
}

/** Runs the triggers in stored order, and navigation last: the first valid one wins. */
function fire(
  stage: Stage,
  play: StagePlay,
  isFired: (trigger: Trigger) => boolean,
  navigate: Navigator,
  feedback = '',
): StagePlay {
  const triggers = stage.triggers.filter(isFired);
  const after = produce(play, draft => {
    for (const { action, targetId } of triggers) {
      const effect = EFFECTS[action];
      if (effect !== 'navigates' && targetId) {
        effect(draft, targetId);
      }
    }
  });
  for (const trigger of triggers) {
    const to = navigate(trigger);
    if (to) {
      return {
        ...after,
        exit: {
          to,
          delayMs: timeToSee(stage, play, after, feedback),
          isAutomatic: trigger.event === 'stageStart',
        },
      };
    }
  }
  return after;
}

export function startStage(stage: Stage, navigate: Navigator): StagePlay {
  const waits = (id: string) =>
    stage.triggers.some(
      ({ action, targetId }) => action === 'playAnim' && targetId === id,
    );
  const atRest: StagePlay = {
    visible: Object.fromEntries(
      stage.elements.map(({ id, visible }) => [id, visible]),
    ),
    animationRuns: Object.fromEntries(
      stage.elements.map(({ id }) => [id, waits(id) ? 0 : 1]),
    ),
    playing: {},
    tappedIds: [],
    elapsedSec: 0,
    lastTap: null,
    exit: null,
  };
  return fire(stage, atRest, ({ event }) => event === 'stageStart', navigate);
}

export function tapElement(
  stage: Stage,
  play: StagePlay,
  elementId: string,
  navigate: Navigator,
): StagePlay {
  const element = stage.elements.find(({ id }) => id === elementId);
  if (
    !element ||
    !play.visible[elementId] ||
    !reactsToTap(stage, element) ||
    play.exit
  ) {
    return play;
  }
  const verdict = judgeTap(stage, play.tappedIds, element);
  const tappedIds =
    verdict === 'right' ? [...play.tappedIds, elementId] : play.tappedIds;
  const isLastTap =
    verdict === 'right' && remainingTaps(stage, tappedIds).length === 0;
  return fire(
    stage,
    { ...play, tappedIds, lastTap: { verdict, feedback: element.feedback } },
    ({ event, ownerId }) =>
      (event === 'tap' && ownerId === elementId && verdict !== 'early') ||
      (event === 'allTapsDone' && isLastTap),
    navigate,
    element.feedback,
  );
}

/** The second, from the stage's start, at which its next timer runs out. */
export function nextTimerSec(
  stage: Stage,
  { elapsedSec, exit }: StagePlay,
): number | null {
  const ahead = stage.triggers.flatMap(({ timerSec }) =>
    timerSec !== null && timerSec > elapsedSec ? timerSec : [],
  );
  return exit || ahead.length === 0 ? null : Math.min(...ahead);
}

/** Fires the timers that have run out by now, the earliest first. */
export function passTime(
  stage: Stage,
  play: StagePlay,
  elapsedSec: number,
  navigate: Navigator,
): StagePlay {
  const due = nextTimerSec(stage, play);
  if (due === null || due > elapsedSec) {
    return { ...play, elapsedSec: Math.max(play.elapsedSec, elapsedSec) };
  }
  return passTime(
    stage,
    fire(
      stage,
      { ...play, elapsedSec: due },
      ({ timerSec }) => timerSec === due,
      navigate,
    ),
    elapsedSec,
    navigate,
  );
}

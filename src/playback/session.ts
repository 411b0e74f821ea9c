import type { Stage } from '../course/types';
import { COURSE_END, navigatorFor, stageAfter, type Route } from './route';
import type { Run, StageRecord } from './run';
import { passTime, startStage, tapElement, type StagePlay } from './stagePlay';
import { isMistake, isScored, remainingTaps } from './taps';

export interface Visit {
  number: number;
  stage: Stage;
  play: StagePlay;
  /** The stage before, whose parts glide into this one. */
  cameFrom: Stage | null;
  /** Running time up to the session's `runningSince`. */
  elapsedMs: number;
}

/** A sitting with the Player. */
export interface Session {
  route: Route;
  run: Run;
  /** Rises on each move to a stage, which then waits for its `begin`. */
  visitNumber: number;
  /** The latest visit that has begun. It stays on screen until the next one does. */
  visit: Visit | null;
  /** Stages left since the learner last had a say, which a stage's start may not jump back into. */
  chain: readonly string[];
  /** Null while time stands still. */
  runningSince: number | null;
}

export type SessionEvent =
  | { type: 'begin'; stage: Stage }
  | { type: 'tap'; elementId: string }
  | { type: 'jump'; stageId: string }
  | {
      type:
        | 'next'
        | 'previous'
        | 'skip'
        | 'followExit'
        | 'tick'
        | 'pause'
        | 'resume';
    };

export function openSession(route: Route, run: Run): Session {
  return {
    route,
    run,
    visitNumber: 0,
    visit: null,
    chain: [],
    runningSince: null,
  };
}

/** The visit that is being played, if one is. */
export function liveVisit({ visit, visitNumber }: Session): Visit | null {
  return visit?.number === visitNumber ? visit : null;
}

function withRecord(
  session: Session,
  stage: Stage,
  change: (record: StageRecord) => Partial<StageRecord>,
): Session {
  const { run } = session;
  const record = run.stages[stage.id] ?? {
    activeMs: 0,
    wrongTaps: 0,
    firstTry: isScored(stage) ? 'open' : null,
  };
  return {
    ...session,
    run: {
      ...run,
      stages: { ...run.stages, [stage.id]: { ...record, ...change(record) } },
    },
  };
}

function stopClock(session: Session, now: number): Session {
  const { visit, runningSince } = session;
  if (!visit || runningSince === null) {
    return session;
  }
  const ms = Math.max(0, now - runningSince);
  const stopped = {
    ...session,
    runningSince: null,
    visit: { ...visit, elapsedMs: visit.elapsedMs + ms },
  };
  return withRecord(stopped, visit.stage, ({ activeMs }) => ({
    activeMs: activeMs + ms,
  }));
}

function moveTo(
  session: Session,
  destination: string,
  now: number,
  chain: readonly string[] = [],
): Session {
  const { run, ...left } = stopClock(session, now);
  const arrival =
    destination === COURSE_END
      ? { finishedAt: new Date(now).toISOString() }
      : { stageId: destination };
  return {
    ...left,
    run: { ...run, ...arrival },
    visitNumber: left.visitNumber + 1,
    chain,
  };
}

function begin(session: Session, stage: Stage): Session {
  const play = startStage(
    stage,
    navigatorFor(session.route, stage.id, [...session.chain, stage.id]),
  );
  const visit = {
    number: session.visitNumber,
    stage,
    play,
    cameFrom: session.visit?.stage ?? null,
    elapsedMs: 0,
  };
  return withRecord({ ...session, visit }, stage, () => ({}));
}

function scoreTap(
  session: Session,
  stage: Stage,
  { lastTap, tappedIds }: StagePlay,
): Session {
  const isMiss = isMistake(lastTap?.verdict);
  const isSolved =
    lastTap?.verdict === 'right' &&
    remainingTaps(stage, tappedIds).length === 0;
  if (!isMiss && !isSolved) {
    return session;
  }
  const outcome = isMiss ? 'wrong' : 'right';
  return withRecord(session, stage, ({ wrongTaps, firstTry }) => ({
    wrongTaps: wrongTaps + Number(isMiss),
    firstTry: firstTry === 'open' ? outcome : firstTry,
  }));
}

function playOn(
  session: Session,
  visit: Visit,
  event: SessionEvent,
  now: number,
): Session {
  const { stage, play } = visit;
  const { route } = session;
  const navigate = navigatorFor(route, stage.id);
  const withPlay = (next: StagePlay) => ({
    ...session,
    visit: { ...visit, play: next },
  });
  switch (event.type) {
    case 'tap': {
      const next = tapElement(stage, play, event.elementId, navigate);
      return next === play ? session : scoreTap(withPlay(next), stage, next);
    }
    case 'tick':
      return withPlay(
        passTime(
          stage,
          play,
          Math.floor(msInStage(session, now) / 1000),
          navigate,
        ),
      );
    case 'followExit':
      return play.exit
        ? moveTo(
            session,
            play.exit.to,
            now,
            play.exit.isAutomatic ? [...session.chain, stage.id] : [],
          )
        : session;
    case 'next':
      return moveTo(session, stageAfter(route, stage.id), now);
    case 'previous':
      // A stage that moves on by itself must not bounce the learner straight back here.
      return moveTo(
        session,
        route[route.indexOf(stage.id) - 1] ?? stage.id,
        now,
        [stage.id],
      );
    case 'pause':
      return stopClock(session, now);
    case 'resume':
      return { ...session, runningSince: session.runningSince ?? now };
    default:
      return session;
  }
}

export function msInStage(
  { visit, runningSince }: Session,
  now: number,
): number {
  return (visit?.elapsedMs ?? 0) + now - (runningSince ?? now);
}

export function advanceSession(
  session: Session,
  event: SessionEvent,
  now: number,
): Session {
  const { route, run } = session;
  const visit = liveVisit(session);
  if (run.finishedAt) {
    return session;
  }
  switch (event.type) {
    case 'begin':
      return !visit && event.stage.id === run.stageId
        ? begin(session, event.stage)
        : session;
    case 'jump':
      return moveTo(session, event.stageId, now);
    case 'skip':
      return moveTo(session, stageAfter(route, run.stageId), now);
    default:
      return visit ? playOn(session, visit, event, now) : session;
  }
}

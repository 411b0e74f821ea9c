import { newId } from '../course/ids';

/** What a learner did in one stage, over all visits. */
export interface StageRecord {
  activeMs: number;
  wrongTaps: number;
  /** Null for a stage that cannot be got wrong, and `open` until it is first solved or missed. */
  firstTry: 'right' | 'wrong' | 'open' | null;
}

/** One play-through of a course, which may span several sittings. */
export interface Run {
  id: string;
  startedAt: string;
  finishedAt: string | null;
  /** Where the learner is. */
  stageId: string;
  /** By stage id. */
  stages: Record<string, StageRecord>;
}

export const MOST_STARS = 3;

export function startRun(stageId: string, now: number): Run {
  return {
    id: newId(),
    startedAt: new Date(now).toISOString(),
    finishedAt: null,
    stageId,
    stages: {},
  };
}

/** The first-try score is `right` of `asked`. */
export function summarizeRun({ stages }: Run) {
  const records = Object.values(stages);
  const asked = records.filter(({ firstTry }) => firstTry !== null).length;
  const right = records.filter(({ firstTry }) => firstTry === 'right').length;
  return {
    activeMs: records.reduce((sum, { activeMs }) => sum + activeMs, 0),
    asked,
    right,
    stars:
      asked === 0
        ? MOST_STARS
        : 1 + Math.floor(((MOST_STARS - 1) * right) / asked),
  };
}

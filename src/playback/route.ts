import type { Trigger } from '../course/types';

/** Every stage id of a course, in playing order. */
export type Route = readonly string[];

/** A stage id, or this for the completion card. */
export const COURSE_END = 'end';

/** Where a trigger leads, or null if it is no navigation or may not be followed. */
export type Navigator = (trigger: Trigger) => string | null;

export function stageAfter(route: Route, stageId: string): string {
  return route[route.indexOf(stageId) + 1] ?? COURSE_END;
}

/** Skips jumps to deleted stages, and to those in `closed`. */
export function navigatorFor(
  route: Route,
  stageId: string,
  closed: readonly string[] = [],
): Navigator {
  return ({ action, targetId }) => {
    const jump =
      action === 'gotoStage' && targetId !== null && route.includes(targetId)
        ? targetId
        : null;
    const destination =
      action === 'nextStage' ? stageAfter(route, stageId) : jump;
    return destination !== null && closed.includes(destination)
      ? null
      : destination;
  };
}

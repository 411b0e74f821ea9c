import type { Stage } from '../types';

const UNDO_DEPTH = 20;

export interface History {
  past: Stage[];
  present: Stage;
  future: Stage[];
  /** The edit in progress, and the history as it was before it. */
  open: { key: unknown; before: History } | null;
}

export function startHistory(stage: Stage): History {
  return { past: [], present: stage, future: [], open: null };
}

/**
 * Edits in a row with the same `mergeKey`, such as the keystrokes in one field, make one step.
 * An edit that changes nothing makes none.
 */
export function record(
  history: History,
  stage: Stage,
  mergeKey?: unknown,
): History {
  const before =
    history.open && history.open.key === mergeKey
      ? history.open.before
      : { ...history, open: null };
  if (JSON.stringify(stage) === JSON.stringify(before.present)) {
    return before;
  }
  const past = [...before.past, before.present].slice(-UNDO_DEPTH);
  return {
    past,
    present: stage,
    future: [],
    open: mergeKey ? { key: mergeKey, before } : null,
  };
}

export function undo(history: History): History {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous
    ? {
        past: past.slice(0, -1),
        present: previous,
        future: [present, ...future],
        open: null,
      }
    : history;
}

export function redo(history: History): History {
  const [next, ...future] = history.future;
  return next
    ? {
        past: [...history.past, history.present],
        present: next,
        future,
        open: null,
      }
    : history;
}

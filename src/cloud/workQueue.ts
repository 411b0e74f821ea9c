import { UserError } from '../course/UserError';
import { isTemporary } from './CloudError';
import type { Connection, Session } from './connection';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

export type WorkQueue = ReturnType<typeof createWorkQueue>;

/**
 * Runs jobs one at a time. It calls `catchUp`, which adds the jobs that are still owed, at launch,
 * on reconnecting, on signing in, and after a growing pause while jobs fail for passing reasons.
 */
export function createWorkQueue(
  { state }: Connection,
  catchUp: (session: Session) => Promise<unknown>,
) {
  let lastJob: Promise<unknown> = Promise.resolve();
  let jobsLeft = 0;
  let isStarted = false;
  let needsRetry = false;
  let pauseMs = FIRST_PAUSE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function resume(): Promise<void> {
    clearTimeout(timer);
    const { session, isOnline } = state.get();
    if (session && isOnline) {
      await catchUp(session).catch(error => {
        if (!(error instanceof UserError)) {
          session.device.crashReports.report(error);
        }
      });
    }
  }

  function afterJob(failure?: unknown) {
    needsRetry ||= isTemporary(failure);
    if (--jobsLeft > 0) {
      return;
    }
    if (needsRetry && isStarted) {
      clearTimeout(timer);
      timer = setTimeout(resume, pauseMs);
    }
    pauseMs = needsRetry
      ? Math.min(pauseMs * 2, LONGEST_PAUSE_MS)
      : FIRST_PAUSE_MS;
    needsRetry = false;
  }

  return {
    add(job: () => Promise<void>): Promise<void> {
      jobsLeft++;
      const outcome = lastJob.then(job);
      lastJob = outcome.then(afterJob, afterJob);
      return outcome;
    },
    /** Catches up now, if it can. It never rejects. */
    resume,
    start(): () => void {
      isStarted = true;
      const unsubscribe = state.subscribe(resume);
      void resume();
      return () => {
        isStarted = false;
        unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}

import { CloudError, failedWith } from './CloudError';
import type { Connection, Session } from './connection';

/** Stands between the user and whatever needs an account. */
export function createSignInGate({ state }: Connection) {
  const waiting: (() => void)[] = [];
  let knowsOfSignOut = !state.get().session;

  /**
   * Runs the work. Without a session, or after a 401, it calls `openSignIn` and starts the work
   * again afterwards. It rejects as `cancelled` if nobody signs in, or somebody else does.
   */
  async function pass<Result>(
    openSignIn: () => void,
    work: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const asker = state.get().user;
    if (!state.get().session) {
      await new Promise<void>(resume => {
        waiting.push(resume);
        openSignIn();
      });
    }
    const { session } = state.get();
    if (!session || (asker && asker.id !== session.user.id)) {
      throw new CloudError('cancelled');
    }
    try {
      return await work(session);
    } catch (error) {
      if (failedWith(error, 'unauthorized')) {
        return pass(openSignIn, work);
      }
      throw error;
    }
  }

  return {
    pass,
    /** Whether a 401 has ended the session, and the user has not seen Sign-in since. */
    isSignInDue() {
      const { user, session } = state.get();
      return user !== null && !session && !knowsOfSignOut;
    },
    /** The Sign-in screen calls this when it goes, whatever the outcome. */
    signInClosed() {
      knowsOfSignOut = !state.get().session;
      waiting.splice(0).forEach(resume => resume());
    },
  };
}

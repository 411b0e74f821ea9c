import { CloudError, failedWith } from './CloudError';
import type { Connection, Session } from './connection';

export interface SignInGate {
  /**
   * Runs work that needs an account. Without one, or after a 401, it calls `openSignIn` and
   * starts the work again once the user has signed in. Leaving Sign-in rejects as `cancelled`.
   */
  pass<Result>(
    openSignIn: () => void,
    work: (session: Session) => Promise<Result>,
  ): Promise<Result>;
  /** The Sign-in screen calls this when it goes, whatever the outcome. */
  signInClosed(): void;
}

export function createSignInGate({ state }: Connection): SignInGate {
  const waiting: (() => void)[] = [];

  const pass: SignInGate['pass'] = async (openSignIn, work) => {
    if (!state.get().session) {
      await new Promise<void>(resume => {
        waiting.push(resume);
        openSignIn();
      });
    }
    const { session } = state.get();
    if (!session) {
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
  };

  return {
    pass,
    signInClosed: () => waiting.splice(0).forEach(resume => resume()),
  };
}

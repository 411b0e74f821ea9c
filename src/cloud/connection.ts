import type { SignedIn, User } from '../course/api/account';
import type { Device } from '../device/Device';
import { createStore, type ReadableStore } from '../scene/store';
import type { AccountCourse } from '../storage/cloud/AccountCourse';
import { createApi, type Api, type ApiSetup } from './api';

const SECRET_NAME = 'account';

/** What work in the cloud needs. It stays with its account, and ends when that signs out. */
export interface Session {
  user: User;
  api: Api;
  device: Device;
}

interface ConnectionState {
  isOnline: boolean;
  /** Outlasts a session that expired, so that the account's work can wait for the next. */
  user: User | null;
  session: Session | null;
}

export interface Connection {
  state: ReadableStore<ConnectionState>;
  /** For the routes that need no account. */
  openApi: Api;
  /** Follows the phone's network until the returned function is called. */
  watchNetwork(): () => void;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
}

/** Who is signed in and whether the phone is online, starting from what the keychain holds. */
export async function openConnection(
  device: Device,
  language: () => string,
): Promise<Connection> {
  const { secrets, network, crashReports } = device;
  const state = createStore<ConnectionState>({
    isOnline: true,
    user: null,
    session: null,
  });
  const isOnline = () => state.get().isOnline;
  const apiWith = (credentials?: ApiSetup['credentials']) =>
    createApi({ device, language, isOnline, credentials });
  const openApi = apiWith();
  let endSession = () => {};

  function begin({ accessToken, user }: SignedIn) {
    const calls = new AbortController();
    const onRefused = () => {
      if (state.get().session === session) {
        state.update({ session: null });
        secrets
          .set(SECRET_NAME, JSON.stringify({ user }))
          .catch(crashReports.report);
      }
    };
    const api = apiWith({ accessToken, signal: calls.signal, onRefused });
    const session = { user, api, device };
    endSession = () => {
      calls.abort();
      // Offline, the token is only forgotten, and lapses on the server by itself.
      openApi
        .call('POST', '/auth/logout', {
          headers: { Authorization: `Bearer ${accessToken}` },
        })
        .catch(() => {});
    };
    state.update({ user, session });
  }

  try {
    const { user, accessToken }: Partial<SignedIn> = JSON.parse(
      (await secrets.get(SECRET_NAME)) ?? '{}',
    );
    state.update({ user: user ?? null });
    if (user && accessToken) {
      begin({ user, accessToken });
    }
  } catch (error) {
    // A keychain that cannot be read costs a sign-in, never the launch.
    crashReports.report(error);
  }

  return {
    state,
    openApi,
    watchNetwork: () =>
      network.watch(connected => {
        if (connected !== isOnline()) {
          state.update({ isOnline: connected });
        }
      }),
    async signIn(email, code) {
      const signedIn = await openApi.call<SignedIn>('POST', '/auth/verify', {
        body: { email, code },
      });
      await secrets.set(SECRET_NAME, JSON.stringify(signedIn));
      begin(signedIn);
    },
    async signOut() {
      await secrets.remove(SECRET_NAME);
      endSession();
      state.update({ user: null, session: null });
    },
  };
}

export function keyOf({ user }: Session, courseId: string): AccountCourse {
  return { accountId: user.id, courseId };
}

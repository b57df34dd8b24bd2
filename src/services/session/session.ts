import {createStore, type StoreApi} from 'zustand/vanilla';
import {startAccount, type Account} from '../account/account';
import {openLocalStore} from '../account/localStore';
import type {SyncNotice} from '../account/syncContext';
import {createAccountApi} from '../api/accountApi';
import {requestTokens, sendAuthRequest, type AuthBody, type TokenPath} from '../api/authApi';
import {
  createAuthenticatedClient,
  type AuthenticatedClient,
  type SessionEndReason,
} from '../api/authenticatedClient';
import {createHttpClient} from '../api/httpClient';
import type {PlatformCredential, Services, SessionTokens} from '../interfaces';
import {clearDeviceSession, readDeviceSession, writeDeviceSession} from './deviceSession';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn' | 'storageError';
export type SessionNotice = SyncNotice | {type: SessionEndReason | 'entriesUnreadable'};

export interface SessionState {
  status: SessionStatus;
  /** `null` unless `status` is `signedIn`. */
  account: Account | null;
}

/** A failed request rejects with `ApiError`. Unusable device storage sets `status` to `storageError`. */
export interface SessionActions {
  retryRestore(): Promise<void>;
  /** Returns to sign-in and keeps all stored data. Recovers from tokens that cannot be read. */
  discardTokens(): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithPlatform(credential: PlatformCredential): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Also signs in. */
  confirmPasswordReset(reset: {email: string; code: string; password: string}): Promise<void>;
  /** Removes the user's data from the device, unsent changes included. Works offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface Session {
  state: StoreApi<SessionState>;
  actions: SessionActions;
  /** Stops all activity and leaves the device as it is. `retryRestore` starts again. */
  close(): Promise<void>;
}

export type SessionServices = Pick<
  Services,
  | 'config'
  | 'getCurrentTime'
  | 'httpAdapter'
  | 'keyValueStorage'
  | 'networkMonitor'
  | 'tokenStorage'
>;

interface SignedInUser {
  account: Account;
  client: AuthenticatedClient;
  endReason: SessionEndReason | 'signedOut' | null;
}

export function createSession(
  services: SessionServices,
  onNotice: (notice: SessionNotice) => void,
): Session {
  const httpClient = createHttpClient(services);
  const state = createStore<SessionState>(() => ({status: 'restoring', account: null}));
  let currentUser: SignedInUser | null = null;
  let lastTransition = Promise.resolve();

  /** Transitions read and write the same device storage, so they run one at a time. */
  function runTransition(transition: () => Promise<SessionStatus>): Promise<void> {
    lastTransition = lastTransition
      .then(transition)
      .catch((): SessionStatus => 'storageError')
      .then(status => state.setState({status, account: currentUser?.account ?? null}));
    return lastTransition;
  }

  async function openUser(tokens: SessionTokens): Promise<SessionStatus> {
    const store = await openLocalStore(services.keyValueStorage, tokens.userId, () =>
      onNotice({type: 'entriesUnreadable'}),
    );
    const client = createAuthenticatedClient({
      httpClient,
      tokenStorage: services.tokenStorage,
      initialTokens: tokens,
      onSessionEnd(reason) {
        if (user.endReason === null) {
          void endSession(user, reason).then(() => {
            if (state.getState().status === 'signedOut') {
              onNotice({type: reason});
            }
          });
        }
      },
    });
    const account = startAccount({services, store, client, onNotice});
    const user: SignedInUser = {account, client, endReason: null};
    currentUser = user;
    return 'signedIn';
  }

  /** Resolves to the closed user's latest tokens, if a user was signed in. */
  async function closeCurrentUser(): Promise<SessionTokens | undefined> {
    const user = currentUser;
    currentUser = null;
    const [tokens] = await Promise.all([user?.client.close(), user?.account.close()]);
    return tokens;
  }

  function endSession(user: SignedInUser, reason: SessionEndReason | 'signedOut'): Promise<void> {
    user.endReason = reason;
    return runTransition(async () => {
      const tokens = user === currentUser ? await closeCurrentUser() : undefined;
      if (tokens === undefined) {
        return state.getState().status;
      }
      await clearDeviceSession(services, tokens.userId, {keepData: reason === 'refreshRefused'});
      if (reason === 'signedOut') {
        // Signing out works offline. A token that cannot be revoked expires unused.
        const {refreshToken} = tokens;
        sendAuthRequest(httpClient, '/auth/logout', {refreshToken}).catch(() => undefined);
      }
      return 'signedOut';
    });
  }

  async function startSession<Path extends TokenPath>(
    path: Path,
    body: AuthBody<Path>,
  ): Promise<void> {
    const tokens = await requestTokens(httpClient, path, body);
    await runTransition(async () => {
      await closeCurrentUser();
      await writeDeviceSession(services, tokens);
      return openUser(tokens);
    });
  }

  async function deleteAccount(): Promise<void> {
    const user = currentUser;
    if (user === null) {
      throw new Error('deleteAccount requires a signed-in user');
    }
    try {
      await createAccountApi(user.client).deleteAccount();
    } catch (error) {
      // A concurrent request, or this one after a lost response, may report the deletion first.
      if (user.endReason !== 'accountDeleted') {
        throw error;
      }
    }
    await endSession(user, 'accountDeleted');
  }

  return {
    state,
    actions: {
      retryRestore: () =>
        runTransition(async () => {
          await closeCurrentUser();
          const tokens = await readDeviceSession(services);
          return tokens === null ? 'signedOut' : openUser(tokens);
        }),
      discardTokens: () =>
        runTransition(async () => {
          await closeCurrentUser();
          await services.tokenStorage.clearTokens();
          return 'signedOut';
        }),
      signUp: (email, password) => startSession('/auth/signup', {email, password}),
      signIn: (email, password) => startSession('/auth/login', {email, password}),
      signInWithPlatform: credential => startSession('/auth/platform', credential),
      requestPasswordReset: email =>
        sendAuthRequest(httpClient, '/auth/password-reset/request', {email}),
      confirmPasswordReset: reset => startSession('/auth/password-reset/confirm', reset),
      async signOut() {
        if (currentUser !== null) {
          await endSession(currentUser, 'signedOut');
        }
      },
      deleteAccount,
    },
    close: () =>
      runTransition(async () => {
        await closeCurrentUser();
        return 'restoring';
      }),
  };
}

import type {AxiosResponse} from 'axios';
import type {SessionTokens, TokenStorage} from '../interfaces';
import {ApiError} from './ApiError';
import {requestTokens} from './authApi';
import type {ApiRequest, HttpClient} from './httpClient';

export type SessionEndReason = 'refreshRefused' | 'accountDeleted';

/** Sends requests as one user. It is closed, never reused, when the signed-in user changes. */
export interface AuthenticatedClient extends HttpClient {
  /** Aborts current and future requests. Resolves with the latest tokens once none can be written. */
  close(): Promise<SessionTokens>;
}

interface AuthenticatedClientOptions {
  httpClient: HttpClient;
  tokenStorage: TokenStorage;
  initialTokens: SessionTokens;
  onSessionEnd(reason: SessionEndReason): void;
}

export function createAuthenticatedClient({
  httpClient,
  tokenStorage,
  initialTokens,
  onSessionEnd,
}: AuthenticatedClientOptions): AuthenticatedClient {
  const abortController = new AbortController();
  const {signal} = abortController;
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const {refreshToken} = tokens;
      const nextTokens = await requestTokens(httpClient, '/auth/refresh', {refreshToken}, signal);
      // Stored before use: the previous refresh token stays valid only until this one is used.
      await tokenStorage.writeTokens(nextTokens);
      tokens = nextTokens;
    } catch (error) {
      if (error instanceof ApiError && error.isRefusal) {
        onSessionEnd(error.code === 'account_deleted' ? 'accountDeleted' : 'refreshRefused');
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithToken<Body>(request: ApiRequest): Promise<AxiosResponse<Body>> {
    const headers = {...request.headers, Authorization: `Bearer ${tokens.accessToken}`};
    try {
      return await httpClient.sendRequest<Body>({...request, headers, signal});
    } catch (error) {
      if (error instanceof ApiError && error.code === 'account_deleted') {
        onSessionEnd('accountDeleted');
      }
      throw error;
    }
  }

  return {
    async sendRequest<Body>(request: ApiRequest) {
      const sentTokens = tokens;
      try {
        return await sendWithToken<Body>(request);
      } catch (error) {
        if (!isAccessTokenRejection(error)) {
          throw error;
        }
        if (tokens === sentTokens) {
          pendingRefresh ??= refreshTokens();
          await pendingRefresh;
        }
        return sendWithToken<Body>(request);
      }
    },
    getClockOffsetMs: httpClient.getClockOffsetMs,
    async close() {
      abortController.abort();
      await Promise.allSettled([pendingRefresh]);
      return tokens;
    },
  };
}

function isAccessTokenRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'account_deleted';
}

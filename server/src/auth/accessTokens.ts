import {createSigner, createVerifier} from 'fast-jwt';
import type {Clock} from '../clock.js';
import {ProblemError} from '../http/ProblemError.js';

export interface AccessTokens {
  sign(userId: string): string;
  /** Throws `unauthorized` unless the signature is valid. */
  verify(token: string): {userId: string; isExpired: boolean};
}

const LIFETIME_SECONDS = 15 * 60;

/** Every request verifies a token. fast-jwt does so synchronously; jose uses the thread pool. */
export function createAccessTokens(key: string, clock: Clock): AccessTokens {
  const signClaims = createSigner({key, algorithm: 'HS256', noTimestamp: true});
  const verifySignature = createVerifier({key, algorithms: ['HS256'], ignoreExpiration: true});
  const getEpochSeconds = (): number => Math.floor(clock().getTime() / 1000);
  return {
    sign: userId => signClaims({sub: userId, exp: getEpochSeconds() + LIFETIME_SECONDS}),
    verify(token) {
      try {
        const {sub, exp}: {sub: string; exp: number} = verifySignature(token);
        return {userId: sub, isExpired: exp <= getEpochSeconds()};
      } catch {
        throw new ProblemError('unauthorized', 'The access token is missing or invalid');
      }
    },
  };
}

import {errors, jwtVerify, SignJWT} from 'jose';
import type {Clock} from '../clock.js';
import {ProblemError} from '../http/ProblemError.js';

export interface AccessTokens {
  sign(userId: string): Promise<string>;
  /** Throws `unauthorized` unless the signature is valid. */
  verify(token: string): Promise<{userId: string; isExpired: boolean}>;
}

const ALGORITHM = 'HS256';
const LIFETIME_SECONDS = 15 * 60;

export function createAccessTokens(tokenSecret: string, clock: Clock): AccessTokens {
  const key = Buffer.from(tokenSecret);
  return {
    sign: userId =>
      new SignJWT()
        .setProtectedHeader({alg: ALGORITHM})
        .setSubject(userId)
        .setExpirationTime(Math.floor(clock().getTime() / 1000) + LIFETIME_SECONDS)
        .sign(key),

    async verify(token) {
      try {
        const {payload} = await jwtVerify<{sub: string}>(token, key, {
          algorithms: [ALGORITHM],
          currentDate: clock(),
        });
        return {userId: payload.sub, isExpired: false};
      } catch (error) {
        // jose checks the signature before the claims.
        if (error instanceof errors.JWTExpired && error.payload.sub !== undefined) {
          return {userId: error.payload.sub, isExpired: true};
        }
        throw new ProblemError('unauthorized', 'The access token is missing or invalid');
      }
    },
  };
}

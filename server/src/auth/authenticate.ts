import type {Database} from '../database/database.js';
import {ProblemError} from '../http/ProblemError.js';
import type {Authenticate} from '../http/router.js';
import {createAccountDeletedError} from '../profile/lockUser.js';
import type {AccessTokens} from './accessTokens.js';

/** A deleted user gets `account_deleted` even with an expired token, so the app clears the device. */
export function createAuthenticate(database: Database, accessTokens: AccessTokens): Authenticate {
  return async (authorization, {detectsDeletedUser}) => {
    const {userId, isExpired} = accessTokens.verify(authorization.replace(/^Bearer /i, ''));
    if (isExpired || !detectsDeletedUser) {
      await database
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(createAccountDeletedError);
    }
    if (isExpired) {
      throw new ProblemError('unauthorized', 'The access token has expired');
    }
    return userId;
  };
}

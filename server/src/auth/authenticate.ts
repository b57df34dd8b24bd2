import type {Database} from '../database/database.js';
import {ProblemError} from '../http/ProblemError.js';
import type {Authenticate} from '../http/router.js';
import {createAccountDeletedError} from '../profile/lockUser.js';
import type {AccessTokens} from './accessTokens.js';

export function createAuthenticate(database: Database, accessTokens: AccessTokens): Authenticate {
  return async (authorization = '') => {
    const {userId, isExpired} = await accessTokens.verify(authorization.replace(/^Bearer /i, ''));
    await database
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(createAccountDeletedError);
    if (isExpired) {
      throw new ProblemError('unauthorized', 'The access token has expired');
    }
    return userId;
  };
}

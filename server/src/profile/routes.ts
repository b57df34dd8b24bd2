import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import {defineRoute, type Route} from '../http/route.js';
import {clampUpdatedAt, isStaleWrite} from '../sync/lastWriteWins.js';
import {profileEndpoints, type Profile} from './endpoints.js';
import {createAccountDeletedError, lockUser} from './lockUser.js';

async function getProfile(database: Database, userId: string): Promise<Profile> {
  const user = await database
    .selectFrom('users')
    .select([
      'id',
      'email',
      'taxBand',
      'otherIncome',
      'companyPlanned',
      'isScottishTaxpayer',
      'createdAt',
      'updatedAt',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createAccountDeletedError);
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    updatedAt: user.updatedAt.toISOString(),
  };
}

export function createProfileRoutes({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Route[] {
  return [
    defineRoute(profileEndpoints.getProfile, ({userId}) => getProfile(database, userId)),

    defineRoute(profileEndpoints.putProfile, ({userId, body}) =>
      database.transaction().execute(async transaction => {
        await lockUser(transaction, userId);
        const stored = await getProfile(transaction, userId);
        const storedUpdatedAt = new Date(stored.updatedAt);
        if (isStaleWrite(body.updatedAt, storedUpdatedAt)) {
          return stored;
        }
        await transaction
          .updateTable('users')
          .set({...body, updatedAt: clampUpdatedAt(body.updatedAt, storedUpdatedAt, clock())})
          .where('id', '=', userId)
          .execute();
        return getProfile(transaction, userId);
      }),
    ),

    // Every table that holds user data cascades from `users`.
    defineRoute(profileEndpoints.deleteAccount, async ({userId}) => {
      await database.deleteFrom('users').where('id', '=', userId).execute();
    }),
  ];
}

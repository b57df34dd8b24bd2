import {randomBytes, randomUUID} from 'node:crypto';
import {addDays} from 'date-fns';
import {z} from 'zod';
import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import {ProblemError} from '../http/ProblemError.js';
import {hashSecret} from './secrets.js';

// A token is `<familyId>.<secret>`. A family is one sign-in, and stores the hash of its newest
// token only.

export interface RefreshGrant {
  userId: string;
  refreshToken: string;
}

type RefreshDependencies = Pick<Dependencies, 'database' | 'clock' | 'tokenSecret'>;

const IDLE_LIFETIME_DAYS = 180;
const familyIdSchema = z.uuid();

function getFamilyId(refreshToken: string): string | undefined {
  return familyIdSchema.safeParse(refreshToken.split('.')[0]).data;
}

export async function createRefreshToken(
  {database, clock, tokenSecret}: RefreshDependencies,
  userId: string,
): Promise<RefreshGrant> {
  const familyId = randomUUID();
  const refreshToken = `${familyId}.${randomBytes(32).toString('base64url')}`;
  await database
    .insertInto('refreshTokenFamilies')
    .values({
      id: familyId,
      userId,
      currentTokenHash: hashSecret(tokenSecret, 'refreshToken', refreshToken),
      expiresAt: addDays(clock(), IDLE_LIFETIME_DAYS),
    })
    .execute();
  return {userId, refreshToken};
}

/**
 * Exchanges a token for its successor. The successor is a function of the token, so a retry after
 * a lost response gets the same one, until that is used. Any older token revokes the family.
 */
export async function rotateRefreshToken(
  {database, clock, tokenSecret}: RefreshDependencies,
  refreshToken: string,
): Promise<RefreshGrant> {
  const familyId = getFamilyId(refreshToken);
  if (familyId !== undefined) {
    const successor = `${familyId}.${hashSecret(tokenSecret, 'refreshTokenSuccessor', refreshToken)}`;
    const tokenHash = hashSecret(tokenSecret, 'refreshToken', refreshToken);
    const successorHash = hashSecret(tokenSecret, 'refreshToken', successor);
    const family = await database
      .updateTable('refreshTokenFamilies')
      .set({currentTokenHash: successorHash, expiresAt: addDays(clock(), IDLE_LIFETIME_DAYS)})
      .where('id', '=', familyId)
      .where('currentTokenHash', 'in', [tokenHash, successorHash])
      .where('expiresAt', '>', clock())
      .returning('userId')
      .executeTakeFirst();
    if (family) {
      return {userId: family.userId, refreshToken: successor};
    }
    await revokeRefreshTokenFamily(database, refreshToken);
  }
  throw new ProblemError('invalid_refresh_token', 'refreshToken is invalid, expired or revoked');
}

export async function revokeRefreshTokenFamily(
  database: Database,
  refreshToken: string,
): Promise<void> {
  const familyId = getFamilyId(refreshToken);
  if (familyId !== undefined) {
    await database.deleteFrom('refreshTokenFamilies').where('id', '=', familyId).execute();
  }
}

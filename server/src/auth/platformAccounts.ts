import {sql} from 'kysely';
import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import {ProblemError} from '../http/ProblemError.js';
import type {PlatformCredential} from './endpoints.js';
import type {PlatformIdentity} from './identityTokenVerifier.js';
import {createRefreshToken, type RefreshGrant} from './refreshTokens.js';

/** An identity is its provider and subject. It never joins an account with the same address. */
async function findOrCreateUser(
  transaction: Database,
  provider: PlatformCredential['provider'],
  {subject, email}: PlatformIdentity,
  now: Date,
): Promise<string> {
  await sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`.execute(
    transaction,
  );
  const identity = await transaction
    .selectFrom('platformIdentities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  if (identity) {
    return identity.userId;
  }

  const {id: userId} = await transaction
    .insertInto('users')
    .values({email: email?.toLowerCase() ?? '', createdAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.insertInto('platformIdentities').values({provider, subject, userId}).execute();
  return userId;
}

export async function logInWithPlatform(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'tokenSecret' | 'identityTokenVerifier'>,
  credential: PlatformCredential,
): Promise<RefreshGrant> {
  const {database, clock, identityTokenVerifier} = dependencies;
  const identity = await identityTokenVerifier.verifyIdentityToken(credential, clock());
  if (identity === null) {
    throw new ProblemError('invalid_identity_token', 'identityToken is invalid or expired');
  }
  return database.transaction().execute(async transaction => {
    const userId = await findOrCreateUser(transaction, credential.provider, identity, clock());
    return createRefreshToken({...dependencies, database: transaction}, userId);
  });
}

import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import {ProblemError} from '../http/ProblemError.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {createRefreshToken, type RefreshGrant} from './refreshTokens.js';

export interface Credentials {
  email: string;
  password: string;
}

type AccountDependencies = Pick<Dependencies, 'database' | 'clock' | 'tokenSecret'>;

function createInvalidCredentialsError(): ProblemError {
  return new ProblemError('invalid_credentials', 'email and password do not match an account');
}

export function findPasswordAccount(
  database: Database,
  email: string,
): Promise<{id: string; passwordHash: string | null} | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
}

export async function signUp(
  dependencies: AccountDependencies,
  {email, password}: Credentials,
): Promise<RefreshGrant> {
  const passwordHash = await hashPassword(password);
  return dependencies.database.transaction().execute(async transaction => {
    const user = await transaction
      .insertInto('users')
      .values({email, passwordHash, createdAt: dependencies.clock()})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ProblemError('email_taken', 'email is already in use'));
    return createRefreshToken({...dependencies, database: transaction}, user.id);
  });
}

export async function logIn(
  dependencies: AccountDependencies,
  {email, password}: Credentials,
): Promise<RefreshGrant> {
  const user = await findPasswordAccount(dependencies.database, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordValid) {
    throw createInvalidCredentialsError();
  }
  return dependencies.database.transaction().execute(async transaction => {
    // A password reset during the verification must not leave a session of the old password.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createInvalidCredentialsError);
    return createRefreshToken({...dependencies, database: transaction}, user.id);
  });
}

import {randomInt} from 'node:crypto';
import {addMinutes} from 'date-fns';
import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import {ProblemError} from '../http/ProblemError.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import type {Mail} from './mailer.js';
import {findPasswordAccount, type Credentials} from './passwordAccounts.js';
import {hashPassword} from './passwords.js';
import {createRefreshToken, type RefreshGrant} from './refreshTokens.js';
import {hashSecret} from './secrets.js';

export const SEND_RESET_CODE_TASK = 'sendResetCode';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 15;
const MAX_SEND_ATTEMPTS = 5;

function createResetMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Quoin password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in the Quoin app within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for a code, you can ignore this email. Your password has not changed.',
    ].join('\n\n'),
  };
}

/** Queues a job for an unknown address too, so that timing does not reveal an account. */
export async function requestPasswordReset(database: Database, email: string): Promise<void> {
  const user = await findPasswordAccount(database, email);
  await enqueueJob(
    database,
    SEND_RESET_CODE_TASK,
    {userId: user?.id ?? null},
    {maxAttempts: MAX_SEND_ATTEMPTS, priority: -10},
  );
}

/** Replaces the user's reset code and mails it. Does nothing if the user has been deleted. */
export async function sendResetCode(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'tokenSecret' | 'mailer'>,
  userId: string,
): Promise<void> {
  const {database, clock, tokenSecret, mailer} = dependencies;
  const user = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) {
    return;
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const columns = {
    codeHash: hashSecret(tokenSecret, 'resetCode', `${user.email} ${code}`),
    expiresAt: addMinutes(clock(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insertInto('passwordResetCodes')
    .values({userId, ...columns})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(columns))
    .execute();
  await mailer.sendMail(createResetMail(user.email, code));
}

export function confirmPasswordReset(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'tokenSecret'>,
  {email, code, password}: Credentials & {code: string},
): Promise<RefreshGrant> {
  const {database, clock, tokenSecret} = dependencies;
  return database.transaction().execute(async transaction => {
    const {userId} = await transaction
      .deleteFrom('passwordResetCodes')
      .where('codeHash', '=', hashSecret(tokenSecret, 'resetCode', `${email} ${code}`))
      .where('expiresAt', '>', clock())
      .returning('userId')
      .executeTakeFirstOrThrow(
        () => new ProblemError('invalid_reset_code', 'code is incorrect, expired or already used'),
      );
    await transaction
      .updateTable('users')
      .set({passwordHash: await hashPassword(password)})
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('refreshTokenFamilies').where('userId', '=', userId).execute();
    return createRefreshToken({...dependencies, database: transaction}, userId);
  });
}

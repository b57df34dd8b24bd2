import type {Transaction} from 'kysely';
import type {Tables} from '../database/tables.js';
import {ProblemError} from '../http/ProblemError.js';

export function createAccountDeletedError(): ProblemError {
  return new ProblemError('account_deleted', 'The account has been deleted');
}

/** Serialises one user's writes, across replicas, until `transaction` ends. */
export async function lockUser(transaction: Transaction<Tables>, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createAccountDeletedError);
}

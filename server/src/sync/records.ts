import type {Database} from '../database/database.js';
import {ProblemError} from '../http/ProblemError.js';
import {lockUser} from '../profile/lockUser.js';

export function createNotFoundError(recordId: string): ProblemError {
  return new ProblemError('not_found', `Record not found: id=${recordId}`);
}

/** Throws `not_found` if `record` exists and belongs to another user. */
export function assertOwnership(
  record: {id: string; userId: string} | undefined,
  userId: string,
): void {
  if (record && record.userId !== userId) {
    throw createNotFoundError(record.id);
  }
}

export async function assertNotDeleted(
  database: Database,
  userId: string,
  recordIds: string[],
): Promise<void> {
  const tombstone = await database
    .selectFrom('tombstones')
    .select('recordId')
    .where('userId', '=', userId)
    .where('recordId', 'in', recordIds)
    .executeTakeFirst();
  if (tombstone) {
    throw new ProblemError('record_deleted', `Record has been deleted: id=${tombstone.recordId}`);
  }
}

/** An unknown id gets a tombstone too, so the delete wins over a create that is still in flight. */
export function deleteRecord(
  database: Database,
  table: 'properties' | 'mortgages',
  userId: string,
  recordId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    const record = await transaction
      .selectFrom(table)
      .select(['id', 'userId'])
      .where('id', '=', recordId)
      .executeTakeFirst();
    assertOwnership(record, userId);
    await transaction
      .deleteFrom(table)
      .where('id', '=', recordId)
      .where('userId', '=', userId)
      .execute();
    await transaction
      .insertInto('tombstones')
      .values({userId, recordId})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

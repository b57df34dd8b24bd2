import {isDeepStrictEqual} from 'node:util';
import type {Database} from '../database/database.js';
import type {RateTable} from './endpoints.js';

/**
 * Stores the versions that the database lacks, all or none. Several replicas may call it at once.
 * A stored version is immutable, so that a replica of an older release cannot undo a correction.
 */
export async function storeRateTables(database: Database, rateTables: RateTable[]): Promise<void> {
  await database.transaction().execute(async transaction => {
    for (const rateTable of rateTables) {
      const {taxYear, version} = rateTable;
      await transaction
        .insertInto('rateTables')
        .values({taxYear, version, content: JSON.stringify(rateTable)})
        .onConflict(conflict => conflict.doNothing())
        .execute();
      const stored = await transaction
        .selectFrom('rateTables')
        .select('content')
        .where('taxYear', '=', taxYear)
        .where('version', '=', version)
        .executeTakeFirstOrThrow();
      if (!isDeepStrictEqual(stored.content, rateTable)) {
        throw new Error(
          `Rate table differs from the stored one; increment version: taxYear=${taxYear}, version=${version}`,
        );
      }
    }
  });
}

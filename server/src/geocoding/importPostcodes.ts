import {pipeline} from 'node:stream/promises';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import type {PostcodeRecord} from './postcode.js';

const BATCH_ROW_COUNT = 5000;

/**
 * Replaces the `postcodes` table with `records`, and returns the row count. The rows load into a
 * new table inside one transaction, so lookups use the old table until the commit, and any error
 * leaves it in place.
 */
export async function importPostcodes(
  pool: pg.Pool,
  records: AsyncIterable<PostcodeRecord>,
  onProgress: (rowCount: number) => void,
): Promise<number> {
  let rowCount = 0;

  // The readers validate each field against a pattern, so none needs CSV quoting.
  async function* formatBatches(): AsyncIterable<string> {
    let batch = '';
    for await (const {postcode, authorityCode, easting, northing} of records) {
      batch += `${postcode},${authorityCode ?? ''},${easting ?? ''},${northing ?? ''}\n`;
      rowCount += 1;
      if (rowCount % BATCH_ROW_COUNT === 0) {
        yield batch;
        batch = '';
        onProgress(rowCount);
      }
    }
    if (rowCount === 0) {
      throw new Error('The file contains no postcodes in Great Britain: rowCount=0');
    }
    yield batch;
  }

  const client = await pool.connect();
  try {
    await client.query('begin; create table imported_postcodes (like postcodes)');
    await pipeline(
      formatBatches,
      client.query(copyFrom('copy imported_postcodes from stdin with (format csv, freeze)')),
    );
    await client.query(`
      alter table imported_postcodes add primary key (postcode);
      analyze imported_postcodes;
      drop table postcodes;
      alter table imported_postcodes rename to postcodes;
      alter index imported_postcodes_pkey rename to postcodes_pkey;
      commit
    `);
    return rowCount;
  } finally {
    // Closing the connection rolls back an unfinished transaction, even in the middle of a COPY.
    client.release(true);
  }
}

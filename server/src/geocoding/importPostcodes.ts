import {pipeline} from 'node:stream/promises';
import type pg from 'pg';
import {from as copyFrom} from 'pg-copy-streams';
import type {PostcodeRecord} from './postcode.js';

/** The readers validate each field against a pattern, so none needs CSV quoting. */
function formatRow({postcode, authorityCode, easting, northing}: PostcodeRecord): string {
  return `${postcode},${authorityCode ?? ''},${easting ?? ''},${northing ?? ''}\n`;
}

/**
 * Replaces the `postcodes` table with `batches`, and returns the row count. The rows load into a
 * new table inside one transaction, so lookups use the old table until the commit, and any error
 * leaves it in place.
 */
export async function importPostcodes(
  pool: pg.Pool,
  batches: AsyncIterable<PostcodeRecord[]>,
  onProgress: (rowCount: number) => void,
): Promise<number> {
  let rowCount = 0;

  async function* formatBatches(): AsyncIterable<string> {
    for await (const records of batches) {
      yield records.map(formatRow).join('');
      rowCount += records.length;
      onProgress(rowCount);
    }
    if (rowCount === 0) {
      throw new Error('The file contains no postcodes in Great Britain: rowCount=0');
    }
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

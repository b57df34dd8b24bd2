import {resolve} from 'node:path';
import {connectDatabase} from '../src/database/database.js';
import {importPostcodes} from '../src/geocoding/importPostcodes.js';
import {readPostcodeFile} from '../src/geocoding/readPostcodeFile.js';
import {createLogger} from '../src/logger.js';
import {queueValuationUpdates} from '../src/valuations/jobs.js';

const USAGE = 'Usage: DATABASE_URL=<url> npm run import:postcodes --prefix server -- <file>';
const PROGRESS_ROW_COUNT = 100_000;

let printedRowCount = 0;

function printProgress(rowCount: number): void {
  if (rowCount >= printedRowCount + PROGRESS_ROW_COUNT) {
    printedRowCount = rowCount;
    console.log(`Read ${rowCount} postcodes`);
  }
}

const [inputPath] = process.argv.slice(2);
const databaseUrl = process.env.DATABASE_URL;
if (!inputPath || !databaseUrl) {
  console.error(USAGE);
  process.exit(1);
}

const {database, pool} = connectDatabase(databaseUrl, createLogger('warn'));
try {
  const batches = readPostcodeFile(resolve(process.env.INIT_CWD ?? '.', inputPath));
  console.log(`Imported ${await importPostcodes(pool, batches, printProgress)} postcodes`);
  await queueValuationUpdates(database, null);
  console.log('Queued every property for geocoding');
} catch (error) {
  console.error(`Import failed: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
} finally {
  await pool.end();
}

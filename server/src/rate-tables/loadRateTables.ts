import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {z} from 'zod';
import {rateTableSchema, type RateTable} from './endpoints.js';

const RATE_TABLE_DIRECTORY = fileURLToPath(new URL('../../config/rate-tables', import.meta.url));

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    return JSON.parse(await readFile(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read rate table: file=${filePath}: ${String(error)}`, {cause: error});
  }
}

async function loadRateTable(filePath: string): Promise<RateTable> {
  const result = rateTableSchema.safeParse(await readJsonFile(filePath));
  if (!result.success) {
    throw new Error(`Invalid rate table: file=${filePath}\n${z.prettifyError(result.error)}`);
  }
  const {taxYear} = result.data;
  if (path.basename(filePath, '.json') !== taxYear.replace('/', '-')) {
    throw new Error(`File name does not match taxYear: file=${filePath}, taxYear=${taxYear}`);
  }
  return result.data;
}

/** Reads and validates every JSON file in `directory`. Rejects if one is invalid or none exists. */
export async function loadRateTables(directory = RATE_TABLE_DIRECTORY): Promise<RateTable[]> {
  const fileNames = (await readdir(directory)).filter(name => name.endsWith('.json')).sort();
  if (fileNames.length === 0) {
    throw new Error(`No rate table found: directory=${directory}`);
  }
  return Promise.all(fileNames.map(fileName => loadRateTable(path.join(directory, fileName))));
}

import {createReadStream} from 'node:fs';
import {pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {parse} from 'csv-parse';

/** `pipeline` destroys its last stream with the error, so the consumer of that stream gets it. */
function ignoreError(): void {}

/** Streams the rows of `input`. A row with a different field count from the first is an error. */
export function parseCsv(input: Readable): AsyncIterable<string[]> {
  return pipeline(input, parse({bom: true, skipEmptyLines: true}), ignoreError);
}

/** Streams a `.csv` or `.csv.gz` file. */
export function openCsvFile(path: string): Readable {
  const file = createReadStream(path);
  return path.endsWith('.gz') ? pipeline(file, createGunzip(), ignoreError) : file;
}

export function readCsvFile(path: string): AsyncIterable<string[]> {
  return parseCsv(openCsvFile(path));
}

export function getColumnIndex(header: string[], namePattern: RegExp): number {
  const columnIndex = header.findIndex(name => namePattern.test(name));
  if (columnIndex === -1) {
    throw new Error(`CSV header has no column that matches ${namePattern}`);
  }
  return columnIndex;
}

import type {Readable} from 'node:stream';
import {text as readText} from 'node:stream/consumers';
import {openPromise as openZipFile, type Entry, type ZipFile} from 'yauzl';
import {getColumnIndex, openCsvFile} from '../data-sources/parseCsv.js';
import {parsePostcodeFields} from './parsePostcodeFields.js';
import type {PostcodeRecord} from './postcode.js';
import {readRowBatches} from './readRowBatches.js';

const CODE_POINT_METADATA_PATTERN = /(^|\/)Doc\/metadata\.txt$/i;
const CODE_POINT_ROW_COUNT_PATTERN = /^\s*([A-Z]{1,2})\s+(\d+)\s*$/gm;
const ONS_DIRECTORY_PATTERN = /(^|\/)Data\/[^/]+_UK\.csv$/i;

/** Code-Point Open has no region column, but each English health authority is inside one region. */
const REGION_CODE_BY_HEALTH_AUTHORITY: Record<string, string> = {
  E18000001: 'E12000001',
  E18000002: 'E12000002',
  E18000003: 'E12000003',
  E18000004: 'E12000004',
  E18000005: 'E12000005',
  E18000006: 'E12000006',
  E18000007: 'E12000007',
  E18000008: 'E12000008',
  E18000009: 'E12000008',
  E18000010: 'E12000009',
};

function getEntry(entries: Entry[], namePattern: RegExp): Entry {
  const entry = entries.find(({fileName}) => namePattern.test(fileName));
  if (!entry) {
    throw new Error(`ZIP archive has no entry that matches ${namePattern}`);
  }
  return entry;
}

function parseCodePointRow(row: string[]): PostcodeRecord | null {
  const [postcode, , easting, northing, , , healthAuthorityCode = '', , authorityCode] = row;
  const regionCode = REGION_CODE_BY_HEALTH_AUTHORITY[healthAuthorityCode];
  return parsePostcodeFields({postcode, authorityCode, regionCode, easting, northing});
}

/** Reads each area that the metadata lists, and verifies its row count. */
async function* readCodePointOpen(
  zipFile: ZipFile,
  entries: Entry[],
): AsyncIterable<PostcodeRecord[]> {
  const metadataEntry = getEntry(entries, CODE_POINT_METADATA_PATTERN);
  const metadata = await readText(await zipFile.openReadStreamPromise(metadataEntry));

  for (const [, area, expectedRowCount] of metadata.matchAll(CODE_POINT_ROW_COUNT_PATTERN)) {
    const entry = getEntry(entries, new RegExp(`(^|/)Data/CSV/${area}\\.csv$`, 'i'));
    let rowCount = 0;
    for await (const rows of readRowBatches(await zipFile.openReadStreamPromise(entry))) {
      rowCount += rows.length;
      yield rows.map(parseCodePointRow).filter(record => record !== null);
    }
    if (rowCount !== Number(expectedRowCount)) {
      throw new Error(
        `Row count differs from the metadata: file=${entry.fileName}, rowCount=${rowCount}, ` +
          `expected=${expectedRowCount}`,
      );
    }
  }
}

/** Column names changed in 2025, and the authority column's name contains the boundary year. */
function createOnsRowParser(header: string[]): (row: string[]) => PostcodeRecord | null {
  const postcodeIndex = getColumnIndex(header, /^pcd[s7]?$/i);
  const authorityIndex = getColumnIndex(header, /^(lad\d\dcd|oslaua|laua)$/i);
  const eastingIndex = getColumnIndex(header, /^(os)?east1m$/i);
  const northingIndex = getColumnIndex(header, /^(north1m|osnrth1m)$/i);
  return row =>
    parsePostcodeFields({
      postcode: row[postcodeIndex],
      authorityCode: row[authorityIndex],
      regionCode: undefined,
      easting: row[eastingIndex],
      northing: row[northingIndex],
    });
}

async function* readOnsDirectory(input: Readable): AsyncIterable<PostcodeRecord[]> {
  let parseRow: ReturnType<typeof createOnsRowParser> | undefined;
  for await (const rows of readRowBatches(input)) {
    parseRow ??= createOnsRowParser(rows.shift() ?? []);
    yield rows.map(parseRow).filter(record => record !== null);
  }
}

async function* readArchive(path: string): AsyncIterable<PostcodeRecord[]> {
  const zipFile = await openZipFile(path, {lazyEntries: true, autoClose: false});
  try {
    const entries: Entry[] = [];
    for await (const entry of zipFile.eachEntry()) {
      entries.push(entry);
    }
    const onsEntry = entries.find(({fileName}) => ONS_DIRECTORY_PATTERN.test(fileName));
    yield* onsEntry
      ? readOnsDirectory(await zipFile.openReadStreamPromise(onsEntry))
      : readCodePointOpen(zipFile, entries);
  } finally {
    zipFile.close();
  }
}

/**
 * Streams, in batches, OS Code-Point Open (`.zip`) or the ONS Postcode Directory (`.zip`, `.csv`,
 * `.csv.gz`).
 */
export async function* readPostcodeFile(path: string): AsyncIterable<PostcodeRecord[]> {
  yield* /\.zip$/i.test(path) ? readArchive(path) : readOnsDirectory(openCsvFile(path));
}

import {join} from 'node:path';
import {gzipSync, strToU8, zipSync} from 'fflate';
import {afterAll, describe, expect, it} from 'vitest';
import {geocodePostcode} from '../../src/geocoding/geocodePostcode.js';
import {importPostcodes} from '../../src/geocoding/importPostcodes.js';
import {listPossiblePostcodes} from '../../src/geocoding/postcode.js';
import {readPostcodeFile} from '../../src/geocoding/readPostcodeFile.js';
import {writeTemporaryFiles} from '../support/temporaryFiles.js';
import {createTestDatabase} from '../support/testDatabase.js';

const ONS_HEADER = 'pcds,doterm,lad26cd,east1m,north1m';
const ONS_ROW = '"ZZ1 1AA","","E08000003","384756","398553"';
const CODE_POINT_ROW = '"ZZ1 1AA",10,384756,398553,"E92000001","","E18000002","","E08000003",""';
const EXPECTED_ROW = {
  postcode: 'ZZ1 1AA',
  authorityCode: 'E08000003',
  easting: 384_756,
  northing: 398_553,
};

const {database, pool, close} = await createTestDatabase();
afterAll(close);

function buildOnsCsv(...rows: string[]): string {
  return [ONS_HEADER, ...rows, ''].join('\r\n');
}

function buildCodePointZip(metadata: string, ...rows: string[]): Uint8Array {
  return zipSync({
    'Doc/metadata.txt': strToU8(`ORDNANCE SURVEY\r\nCOPYRIGHT DATE: 20251020\r\n${metadata}\r\n`),
    'Data/CSV/zz.csv': strToU8(rows.join('\r\n')),
  });
}

async function importFile(
  fileName: string,
  contents: string | Uint8Array,
  onProgress: (rowCount: number) => void = () => {},
): Promise<number> {
  const directory = await writeTemporaryFiles({[fileName]: contents});
  return importPostcodes(pool, readPostcodeFile(join(directory, fileName)), onProgress);
}

function listPostcodes(): Promise<unknown[]> {
  return database.selectFrom('postcodes').selectAll().orderBy('postcode').execute();
}

describe('importPostcodes', () => {
  it.each([
    ['codepo_gb.zip', buildCodePointZip('      ZZ\t1', CODE_POINT_ROW)],
    ['onspd.csv', buildOnsCsv(ONS_ROW)],
    ['byte-order-mark.csv', `\uFEFF${buildOnsCsv(ONS_ROW)}`],
    ['onspd.csv.gz', gzipSync(strToU8(buildOnsCsv(ONS_ROW)))],
    ['onspd.zip', zipSync({'Data/ONSPD_AUG_2026_UK.csv': strToU8(buildOnsCsv(ONS_ROW))})],
    ['before-2025.csv', 'PCD,OSEAST1M,OSNRTH1M,OSLAUA\nZZ11AA,384756,0398553,E08000003'],
  ])('replaces the table with %s', async (fileName, contents) => {
    await importFile('previous.csv', buildOnsCsv('"ZZ2 2BB","","E08000003","1","1"'));

    await importFile(fileName, contents);

    expect(await listPostcodes()).toEqual([EXPECTED_ROW]);
  });

  it('makes a postcode outside the bundled sectors locatable', async () => {
    await importFile('onspd.csv', buildOnsCsv(ONS_ROW));

    expect((await geocodePostcode(database, 'ZZ1 1AA')).coordinates).toEqual({
      lat: 53.48347,
      lng: -2.23118,
    });
  });

  it('keeps a terminated postcode', async () => {
    await importFile('onspd.csv', buildOnsCsv('"ZZ1 1AA","200509","E08000003","384756","398553"'));

    expect(await listPostcodes()).toEqual([EXPECTED_ROW]);
  });

  it.each(['GIR 0AA', 'NPT 0AA', 'BT7 1NN'])('skips %s', async postcode => {
    const csv = buildOnsCsv(ONS_ROW, `"${postcode}","","N09000003","333000","373000"`);

    expect(await importFile('onspd.csv', csv)).toBe(1);
  });

  it.each(['"ZZ1 1AA","","L99999999","",""', '"ZZ1 1AA","","","0","0"'])(
    'stores the unknown values of %s as null',
    async row => {
      await importFile('onspd.csv', buildOnsCsv(row));

      expect(await listPostcodes()).toEqual([
        {postcode: 'ZZ1 1AA', authorityCode: null, easting: null, northing: null},
      ]);
    },
  );

  it('reports progress during a file of several chunks', async () => {
    const sectors = Array.from({length: 26}, (_, index) => `ZZ${index} 1`);
    const rows = sectors.flatMap(listPossiblePostcodes).map(postcode => `${postcode},,,1,1`);
    const rowCounts: number[] = [];

    await importFile('onspd.csv', buildOnsCsv(...rows), rowCount => rowCounts.push(rowCount));

    expect(rowCounts[0]).toBeLessThan(10_400);
    expect(rowCounts.at(-1)).toBe(10_400);
  });

  it('names a file that does not exist', async () => {
    const records = readPostcodeFile(join(await writeTemporaryFiles({}), 'missing.csv'));

    await expect(importPostcodes(pool, records, () => {})).rejects.toThrow(/ENOENT.*missing\.csv/);
  });

  const otherRow = '"ZZ2 2BB","","E08000003","1","1"';
  it.each([
    ['no rows', 'bad.csv', buildOnsCsv(), 'contains no postcodes'],
    ['an unknown header', 'bad.csv', 'name,age\nx,1', 'no column that matches'],
    [
      'a truncated row',
      'bad.csv',
      buildOnsCsv(otherRow, '"ZZ2 2BD",""'),
      'fieldCount=2, expected=5',
    ],
    ['a duplicate', 'bad.csv', buildOnsCsv(otherRow, otherRow), 'could not create unique index'],
    ['a bad coordinate', 'bad.csv', buildOnsCsv('ZZ2 2BB,,,east,1'), 'coordinate=east'],
    ['a bad authority', 'bad.csv', buildOnsCsv('ZZ2 2BB,,"a\\b",1,1'), 'authorityCode=a\\b'],
    ['a comma in a field', 'bad.csv', buildOnsCsv('ZZ2 2BB,,"a,b",1,1'), 'fieldCount=6'],
    ['an unclosed quote', 'bad.csv', buildOnsCsv('ZZ2 2BB,,,1,"39'), 'coordinate="39'],
    [
      'truncated gzip',
      'bad.csv.gz',
      gzipSync(strToU8(buildOnsCsv(otherRow))).slice(0, -9),
      'end of file',
    ],
    [
      'a missing row',
      'bad.zip',
      buildCodePointZip('ZZ\t2', CODE_POINT_ROW),
      'rowCount=1, expected=2',
    ],
    [
      'a missing area',
      'bad.zip',
      buildCodePointZip('ZY\t1', CODE_POINT_ROW),
      'no entry that matches',
    ],
    ['no ZIP structure', 'bad.zip', '<html></html>', 'not a zip file'],
  ])('keeps the old table when the file has %s', async (_name, fileName, contents, message) => {
    await importFile('previous.csv', buildOnsCsv(ONS_ROW));

    await expect(importFile(fileName, contents)).rejects.toThrow(message);
    expect(await listPostcodes()).toEqual([EXPECTED_ROW]);
  });
});

import {execFile} from 'node:child_process';
import {readdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {beforeEach, describe, expect, it} from 'vitest';
import {importStockSeries} from '../../src/stock-series/importStockSeries.js';
import {loadStockSeries} from '../../src/stock-series/seriesFiles.js';
import {writeTemporaryFiles} from '../support/temporaryFiles.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/importStockSeries.ts', import.meta.url));
const ALL_ROWS = ['GLOBAL', 'SP500', 'FTSE100'].flatMap(symbol => [
  `${symbol},2026-03-02,100`,
  `${symbol},2026-03-03,101`,
]);
const NEW_GLOBAL_ROWS = ['GLOBAL,2026-03-03,50', 'GLOBAL,2026-03-04,51'];

let temporaryDirectory: string;
let outputDirectory: string;

beforeEach(async () => {
  temporaryDirectory = await writeTemporaryFiles({});
  outputDirectory = path.join(temporaryDirectory, 'output');
});

async function writeInputFile(rows: string[]): Promise<string> {
  const filePath = path.join(temporaryDirectory, 'input.csv');
  await writeFile(filePath, ['symbol,date,adjClose', ...rows].join('\n'));
  return filePath;
}

async function importRows(rows: string[]): Promise<void> {
  await importStockSeries({
    filePath: await writeInputFile(rows),
    outputDirectory,
    today: '2026-03-04',
  });
}

async function loadPrices(): Promise<Record<string, number[]>> {
  const allSeries = await loadStockSeries(outputDirectory, 'Example Data');
  return Object.fromEntries(allSeries.map(series => [series.symbol, series.adjCloses]));
}

describe('importStockSeries', () => {
  it('writes one file per symbol and no temporary file', async () => {
    await importRows(ALL_ROWS);

    expect((await readdir(outputDirectory)).sort()).toEqual([
      'FTSE100.csv',
      'GLOBAL.csv',
      'SP500.csv',
    ]);
  });

  it('replaces the whole of an imported series and keeps the others', async () => {
    await importRows(ALL_ROWS);

    await importRows(NEW_GLOBAL_ROWS);

    expect(await loadPrices()).toEqual({GLOBAL: [50, 51], SP500: [100, 101], FTSE100: [100, 101]});
  });

  it('keeps every stored series when one series of the file is invalid', async () => {
    await importRows(ALL_ROWS);

    const result = importRows([...NEW_GLOBAL_ROWS, 'SP500,2026-03-04,100', 'SP500,2026-03-05,101']);

    await expect(result).rejects.toThrow('symbol=SP500 date=2026-03-05 is after today=2026-03-04');
    expect(await loadPrices()).toEqual({
      GLOBAL: [100, 101],
      SP500: [100, 101],
      FTSE100: [100, 101],
    });
  });
});

describe('loadStockSeries', () => {
  it('labels each series with sourceName', async () => {
    await importRows(ALL_ROWS);

    const allSeries = await loadStockSeries(outputDirectory, 'Example Data');

    expect(allSeries.map(series => series.sourceName)).toEqual(Array(3).fill('Example Data'));
  });

  it('rejects and names a missing file', async () => {
    await importRows(ALL_ROWS);
    await rm(path.join(outputDirectory, 'SP500.csv'));

    await expect(loadPrices()).rejects.toThrow(/SP500\.csv: ENOENT/);
  });

  it('rejects and names an invalid file', async () => {
    await importRows(ALL_ROWS);
    await writeFile(path.join(outputDirectory, 'SP500.csv'), 'date,close\n2026-03-02,n/a');

    await expect(loadPrices()).rejects.toThrow('SP500.csv: Line 2: adjClose="n/a"');
  });
});

describe('the import:stock-series command', () => {
  function runCommand(): Promise<{stdout: string}> {
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', SCRIPT_PATH, 'input.csv', '--directory', 'output'],
      {env: {...process.env, INIT_CWD: temporaryDirectory}},
    );
  }

  it('imports a file relative to the directory that npm was invoked in', async () => {
    await writeInputFile(['GLOBAL,2020-03-02,100', 'GLOBAL,2020-03-03,101']);

    const {stdout} = await runCommand();

    expect(stdout).toContain('GLOBAL: 2 prices, 2020-03-02 to 2020-03-03');
  });

  it('exits with status 1 and prints the cause for an invalid file', async () => {
    await writeInputFile(['GLOBAL,2020-03-02,0']);

    await expect(runCommand()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Line 2: adjClose="0"'),
    });
  });
});

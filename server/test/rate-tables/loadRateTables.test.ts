import {describe, expect, it} from 'vitest';
import rates2026 from '../../config/rate-tables/2026-27.json' with {type: 'json'};
import {loadRateTables} from '../../src/rate-tables/loadRateTables.js';
import {writeTemporaryFiles} from '../support/temporaryFiles.js';

describe('loadRateTables', () => {
  it('accepts the tables that the server ships', async () => {
    const rateTables = await loadRateTables();

    expect(rateTables.slice(0, 3).map(table => table.taxYear)).toEqual([
      '2025/26',
      '2026/27',
      '2027/28',
    ]);
  });

  it.each([
    ['a missing field', {personalAllowance: undefined}, 'personalAllowance'],
    ['a misspelt field', {personalAlowance: 12_570}, 'personalAlowance'],
    ['a rate above 100%', {financeCostReductionPct: 200}, 'financeCostReductionPct'],
    ['UK limits in the wrong order', {basicRateLimit: 200_000}, 'additionalRateThreshold'],
    ['years that are not consecutive', {taxYear: '2026/28'}, 'consecutive'],
    ['the tax year of another file', {taxYear: '2027/28'}, 'File name does not match taxYear'],
    [
      'Scottish bands in the wrong order',
      {scotland: {...rates2026.scotland, bands: rates2026.scotland.bands.toReversed()}},
      'upperLimit must ascend',
    ],
    [
      'an explicit Scottish rate that no band has',
      {
        scotland: {
          ...rates2026.scotland,
          propertyRatesPct: {basic: 20, higher: 40, additional: 48},
        },
      },
      'propertyRatesPct',
    ],
  ])('rejects a table with %s', async (_, overrides, expectedMessage) => {
    const content = JSON.stringify({...rates2026, ...overrides});
    const directory = await writeTemporaryFiles({'2026-27.json': content});

    await expect(loadRateTables(directory)).rejects.toThrow(expectedMessage);
  });

  it('names a file that is not JSON', async () => {
    const directory = await writeTemporaryFiles({'2026-27.json': '{'});

    await expect(loadRateTables(directory)).rejects.toThrow('2026-27.json');
  });

  it('rejects a directory without tables', async () => {
    const directory = await writeTemporaryFiles({});

    await expect(loadRateTables(directory)).rejects.toThrow('No rate table found');
  });
});

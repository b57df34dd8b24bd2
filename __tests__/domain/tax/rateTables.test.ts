import {getNextTaxYear, getTaxYear, selectRateTable} from '../../../src/domain/tax/rateTables';
import {RATE_TABLES, RATES_2026} from '../../../test/rateTables';

describe('getTaxYear', () => {
  it.each([
    ['2027-01-10', '2026/27'],
    ['2027-04-05', '2026/27'],
    ['2027-04-06', '2027/28'],
    ['2027-12-31', '2027/28'],
    ['2099-04-06', '2099/00'],
  ])('assigns %s to %s', (date, expected) => {
    expect(getTaxYear(date)).toBe(expected);
  });
});

describe('getNextTaxYear', () => {
  it('advances both years', () => {
    expect(getNextTaxYear('2029/30')).toBe('2030/31');
  });
});

describe('selectRateTable', () => {
  it('returns the table of the requested year', () => {
    expect(selectRateTable(RATE_TABLES, '2026/27')?.taxYear).toBe('2026/27');
  });

  it('returns the newest table for a later year', () => {
    expect(selectRateTable(RATE_TABLES, '2031/32')?.taxYear).toBe('2027/28');
  });

  it('returns the oldest table for an earlier year', () => {
    expect(selectRateTable(RATE_TABLES, '2020/21')?.taxYear).toBe('2025/26');
  });

  it('prefers the highest version of a year', () => {
    expect(selectRateTable([RATES_2026, {...RATES_2026, version: 2}], '2026/27')?.version).toBe(2);
  });

  it('returns null without tables', () => {
    expect(selectRateTable([], '2026/27')).toBeNull();
  });
});

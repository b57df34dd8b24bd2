import type {IsoDate, RateTable} from '../types';

const FIRST_DAY_OF_TAX_YEAR = '04-06';

function formatTaxYear(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(-2)}`;
}

function getStartYear(taxYear: string): number {
  return Number(taxYear.slice(0, 4));
}

/** Returns the tax year that contains `date`, such as `2026/27`. Tax years compare as strings. */
export function getTaxYear(date: IsoDate): string {
  const year = Number(date.slice(0, 4));
  return formatTaxYear(date.slice(5) >= FIRST_DAY_OF_TAX_YEAR ? year : year - 1);
}

export function getNextTaxYear(taxYear: string): string {
  return formatTaxYear(getStartYear(taxYear) + 1);
}

export function getTaxYearStartDate(taxYear: string): IsoDate {
  return `${getStartYear(taxYear)}-${FIRST_DAY_OF_TAX_YEAR}`;
}

/**
 * Returns the newest table that is not later than `taxYear`, or else the oldest table.
 * Returns `null` only if `rateTables` is empty. Compare `taxYear` to detect a substitute.
 */
export function selectRateTable(
  rateTables: readonly RateTable[],
  taxYear: string,
): RateTable | null {
  const newestFirst = [...rateTables].sort(
    (a, b) => getStartYear(b.taxYear) - getStartYear(a.taxYear) || b.version - a.version,
  );
  return newestFirst.find(table => table.taxYear <= taxYear) ?? newestFirst.at(-1) ?? null;
}

import {addDaysToDate, addMonthsToDate, countWholeMonths, MONTHS_PER_YEAR} from './dates';
import {calculateBalance} from './mortgage';
import {roundToPounds, sumBy} from './rounding';
import type {IsoDate, Mortgage, MortgageFields} from './types';

export interface ErcPeriod {
  /** `null` for the first period, which also covers any earlier date. */
  start: IsoDate | null;
  end: IsoDate;
}

export interface ErcReduction {
  /** The last day of the current charge. */
  lastDate: IsoDate;
  /** Whole pounds, on the day after `lastDate`. */
  reducedErc: number;
}

/** The last entry of `ercPctByYear` ends on `fixEnd`; the first also covers any earlier date. */
export function getErcPct(mortgage: MortgageFields, date: IsoDate): number {
  const {ercPctByYear, fixEnd} = mortgage;
  if (fixEnd === null || date > fixEnd) {
    return 0;
  }
  const yearsBeforeFixEnd = Math.floor(countWholeMonths(date, fixEnd) / MONTHS_PER_YEAR);
  return ercPctByYear[Math.max(0, ercPctByYear.length - 1 - yearsBeforeFixEnd)] ?? 0;
}

/** Returns the early repayment charge for redeeming the mortgage on `date`. */
export function calculateErc(mortgage: MortgageFields, date: IsoDate): number {
  return (calculateBalance(mortgage, date) * getErcPct(mortgage, date)) / 100;
}

/** Returns the dates that the entry at `yearIndex` of a `yearCount`-year ERC schedule covers. */
export function getErcPeriod(fixEnd: IsoDate, yearIndex: number, yearCount: number): ErcPeriod {
  const getEnd = (index: number): IsoDate =>
    addMonthsToDate(fixEnd, (index + 1 - yearCount) * MONTHS_PER_YEAR);
  return {
    start: yearIndex === 0 ? null : addDaysToDate(getEnd(yearIndex - 1), 1),
    end: getEnd(yearIndex),
  };
}

/** Returns the rate that every mortgage charges on `date`, or `null` if there is no single rate. */
export function getSharedErcPct(mortgages: Mortgage[], date: IsoDate): number | null {
  const [ratePct = 0, ...otherRatesPct] = mortgages.map(mortgage => getErcPct(mortgage, date));
  return ratePct > 0 && otherRatesPct.every(other => other === ratePct) ? ratePct : null;
}

/** Lists the last day of each year of the mortgage's charge schedule. */
function listErcYearEnds({fixEnd, ercPctByYear}: Mortgage): IsoDate[] {
  return fixEnd === null
    ? []
    : ercPctByYear.map((_, yearIndex) => getErcPeriod(fixEnd, yearIndex, ercPctByYear.length).end);
}

/** Finds the first step down in the charge from `saleDate`. Amortisation alone is not a step. */
export function findErcReduction(mortgages: Mortgage[], saleDate: IsoDate): ErcReduction | null {
  const calculateErcAtRatesOf = (date: IsoDate): number =>
    roundToPounds(
      sumBy(
        mortgages,
        mortgage => (calculateBalance(mortgage, saleDate) * getErcPct(mortgage, date)) / 100,
      ),
    );
  const currentErc = calculateErcAtRatesOf(saleDate);
  const lastDate = mortgages
    .flatMap(listErcYearEnds)
    .filter(yearEnd => yearEnd >= saleDate)
    .sort()
    .find(yearEnd => calculateErcAtRatesOf(addDaysToDate(yearEnd, 1)) < currentErc);
  if (lastDate === undefined) {
    return null;
  }
  const nextDate = addDaysToDate(lastDate, 1);
  const reducedErc = sumBy(mortgages, mortgage => calculateErc(mortgage, nextDate));
  return {lastDate, reducedErc: roundToPounds(reducedErc)};
}

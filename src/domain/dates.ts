import {addDays, addMonths, lightFormat, parseISO} from 'date-fns';
import type {IsoDate} from './types';

export const MONTHS_PER_YEAR = 12;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalDate(date), monthCount));
}

// The functions below run once per record, so they use integer arithmetic instead of date-fns.

/** Returns `year * 12 + zero-based month` for a `YYYY-MM-DD` or `YYYY-MM` string. */
export function getMonthIndex(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4)) * MONTHS_PER_YEAR + Number(dateOrMonth.slice(5, 7)) - 1;
}

export function getFirstDateOfMonth(monthIndex: number): IsoDate {
  const month = String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${Math.floor(monthIndex / MONTHS_PER_YEAR)}-${month}-01`;
}

/** The result is negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Counts the months from `start` to `end`, rounding a partial month down. */
export function countWholeMonths(start: IsoDate, end: IsoDate): number {
  const isLastMonthPartial = end.slice(8) < start.slice(8);
  return getMonthIndex(end) - getMonthIndex(start) - (isLastMonthPartial ? 1 : 0);
}

/** Counts the months from `start` to `end`, rounding a partial month up. */
export function countStartedMonths(start: IsoDate, end: IsoDate): number {
  const hasExtraDays = end.slice(8) > start.slice(8);
  return getMonthIndex(end) - getMonthIndex(start) + (hasExtraDays ? 1 : 0);
}

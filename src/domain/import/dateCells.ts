import {isExists} from 'date-fns';
import {addMonthsToDate, MONTHS_PER_YEAR} from '../dates';
import {parseDecimal} from '../parsing';
import type {IsoDate} from '../types';
import type {CellReading} from './types';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
/** A local time, or midnight UTC. Another time with a zone may fall on a different UK date. */
const TIME_OF_DAY = /[t ](\d{1,2}:\d{2}(:\d{2})?( ?[ap]m)?|00:00:00(\.0+)?(z|\+00:00)?)$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/;
const DATE_LAYOUTS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[-/. ]+(?<month>\d{1,2}|[a-z]{3,})[-/., ]+(?<year>\d{2}|\d{4})$/,
  /^(?<month>[a-z]{3,})[. ]+(?<day>\d{1,2})[, ]+(?<year>\d{4})$/,
];
const NUMERIC_DAY_AND_MONTH = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d/;
/** A spreadsheet's day count, which starts from 1900 or 1904 depending on the workbook. */
const SERIAL_NUMBER = /^\d{5}$/;
const YEAR_COUNT = /^(\d{1,2}(?:[.,]\d+)?) ?(?:years?|yrs?)?$/i;

export interface DateContext {
  /** A two-digit year is the latest matching year up to this one. */
  latestYear: number;
  /** Whether another date in the file can only be read with the month first. */
  hasMonthFirstDates: boolean;
}

function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;
}

function parseYear(text: string, latestYear: number): number {
  return text.length === 2 ? latestYear - ((latestYear - Number(text)) % 100) : Number(text);
}

function parseDate(cell: string, latestYear: number): IsoDate | null {
  const text = cell
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '$1');
  const parts = DATE_LAYOUTS.find(layout => layout.test(text))?.exec(text)?.groups;
  if (!parts?.year || !parts.month || !parts.day) {
    return null;
  }
  const year = parseYear(parts.year, latestYear);
  const month = parseMonth(parts.month);
  return isExists(year, month - 1, Number(parts.day))
    ? `${year}-${String(month).padStart(2, '0')}-${parts.day.padStart(2, '0')}`
    : null;
}

function getLeadingNumbers(cell: string): [number, number] | null {
  const match = NUMERIC_DAY_AND_MONTH.exec(cell);
  return match && [Number(match[1]), Number(match[2])];
}

/** `09/25/2004` is a date only with the month first. */
export function isMonthFirstDate(cell: string): boolean {
  const [first, second] = getLeadingNumbers(cell) ?? [0, 0];
  return first <= MONTHS_PER_YEAR && second > MONTHS_PER_YEAR && second <= 31;
}

function dependsOnDateOrder(cell: string): boolean {
  const numbers = getLeadingNumbers(cell);
  return numbers !== null && numbers[0] <= MONTHS_PER_YEAR && numbers[0] !== numbers[1];
}

/** Reads a date with the day first. */
export function readDate(cell: string, context: DateContext): CellReading {
  if (context.hasMonthFirstDates && dependsOnDateOrder(cell)) {
    return {errorCode: 'dateOrderAmbiguous'};
  }
  if (SERIAL_NUMBER.test(cell)) {
    return {errorCode: 'dateIsSerialNumber'};
  }
  const date = parseDate(cell, context.latestYear);
  return date === null ? {errorCode: 'dateInvalid'} : {value: date};
}

/** A number of years is ambiguous here: it may be the original term or what remains of it. */
export function readTermEnd(cell: string, context: DateContext): CellReading {
  return YEAR_COUNT.test(cell) ? {errorCode: 'termAmbiguous'} : readDate(cell, context);
}

/** Reads a number of years from `today`, or a date. */
export function readRemainingTerm(cell: string, context: DateContext, today: IsoDate): CellReading {
  const yearCount = parseDecimal(YEAR_COUNT.exec(cell)?.[1] ?? '');
  return yearCount === null
    ? readDate(cell, context)
    : {value: addMonthsToDate(today, Math.round(yearCount * MONTHS_PER_YEAR))};
}

import {parseAmount, parseDecimal} from '../parsing';
import {roundToPence} from '../rounding';
import type {CellReading} from './types';

const MULTIPLIER_BY_SUFFIX: Record<string, number> = {k: 1e3, m: 1e6};
/** `172.000` is £172,000 to some spreadsheets and £172 to others. */
const POINT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
/** `1.055,00` and `1.250.000` */
const POINT_GROUPED_AMOUNT = /^[1-9]\d{0,2}(?:(?:\.\d{3})+,\d{1,2}|(?:\.\d{3}){2,})$/;
/** The unrounded result of a formula, such as `916.666667`. */
const FRACTIONAL_PENCE = /^\d+\.\d{3,}$/;
const SCALED_AMOUNT = /^(\d+(?:\.\d+)?) ?([km])$/;

function parseSpreadsheetAmount(digits: string): number | null {
  const [, mantissa, suffix = ''] = SCALED_AMOUNT.exec(digits) ?? [];
  const multiplier = MULTIPLIER_BY_SUFFIX[suffix];
  if (multiplier !== undefined) {
    return Number(mantissa) * multiplier;
  }
  if (POINT_GROUPED_AMOUNT.test(digits)) {
    return parseAmount(digits.replace(/\./g, ''));
  }
  return FRACTIONAL_PENCE.test(digits) ? Number(digits) : parseAmount(digits);
}

/** Reads an amount, divided by `divisor`. */
export function readAmount(cell: string, divisor = 1): CellReading {
  const digits = cell.toLowerCase().replace(/£|gbp/, '').trim();
  if (POINT_BEFORE_THREE_DIGITS.test(digits)) {
    return {errorCode: 'amountAmbiguous'};
  }
  const amount = parseSpreadsheetAmount(digits);
  return amount === null
    ? {errorCode: 'amountInvalid'}
    : {value: String(roundToPence(amount / divisor))};
}

export function readMonthlyAmount(cell: string): CellReading {
  return readAmount(cell.replace(/ ?(pcm|p\/?m|(per|a) month)$/i, ''));
}

/**
 * Spreadsheets store 4.5% as 0.045. A number without a `%` is ambiguous when it is at most
 * `maximumPct` read either way. The schema reports text that is not a number.
 */
export function readPercentage(cell: string, maximumPct: number): CellReading {
  const number = parseDecimal(cell);
  const mayBeFraction = number !== null && number > 0 && number <= maximumPct / 100;
  return mayBeFraction && !cell.includes('%')
    ? {errorCode: 'percentAmbiguous'}
    : {value: String(number ?? cell)};
}

/** Reads `25` or `25%` as that part of `purchasePrice`. The deposit is empty without a price. */
export function readDepositPct(cell: string, purchasePrice: number | null): CellReading {
  const reading = readPercentage(cell, 100);
  if (reading.errorCode) {
    return reading;
  }
  const depositPct = parseDecimal(reading.value);
  // `43,000` would parse as 43, since a comma in a percentage is a decimal point.
  if (depositPct === null || /,\d{3}/.test(cell)) {
    return {errorCode: 'depositAmbiguous'};
  }
  return {
    value: purchasePrice === null ? '' : String(roundToPence((purchasePrice * depositPct) / 100)),
  };
}

export function readDeposit(cell: string, purchasePrice: number | null): CellReading {
  if (cell.endsWith('%')) {
    return readDepositPct(cell, purchasePrice);
  }
  const number = parseAmount(cell);
  const mayBePercentage = number !== null && number > 0 && number <= 100 && !cell.includes('£');
  return mayBePercentage ? {errorCode: 'depositAmbiguous'} : readAmount(cell);
}

export function readBedrooms(cell: string): CellReading {
  const count = cell.replace(/^studio$/i, '0').replace(/ ?bed(room)?s?$/i, '');
  return {value: String(parseDecimal(count) ?? count)};
}

import {LIMITS} from '../services/generated/limits';

const AMOUNT_WITH_DECIMAL_POINT = /^-?(\d+|[1-9]\d{0,2}([, ]\d{3})+)(\.\d{0,2})?$/;
const AMOUNT_WITH_DECIMAL_COMMA = /^-?(\d+|[1-9]\d{0,2}( \d{3})+),\d{1,2}$/;
const DECIMAL = /^-?(\d+(\.\d*)?|\.\d+)$/;
const POSTCODE = new RegExp(LIMITS.postcodePattern);
const INWARD_CODE_LENGTH = 3;

/**
 * Parses pounds and pence: `£250,000`, `250 000`, `850.50` or `850,50`. Returns `null` for anything
 * else, including ambiguous text such as `1.234` or `25,0000`.
 */
export function parseAmount(text: string): number | null {
  const digits = text.replace(/\s+/g, ' ').replace(/£ ?/, '').trim();
  if (AMOUNT_WITH_DECIMAL_POINT.test(digits)) {
    return Number(digits.replace(/[, ]/g, ''));
  }
  if (AMOUNT_WITH_DECIMAL_COMMA.test(digits)) {
    return Number(digits.replace(/ /g, '').replace(',', '.'));
  }
  return null;
}

/** Parses a rate or a measurement, in which any comma is a decimal point: `4.5%` or `4,5`. */
export function parseDecimal(text: string): number | null {
  const digits = text.trim().replace(/%$/, '').trim().replace(',', '.');
  return DECIMAL.test(digits) ? Number(digits) : null;
}

/** Returns a full postcode in upper case with one space, or `null` if `text` is not one. */
export function normalisePostcode(text: string): string | null {
  const compact = text.replace(/\s/g, '').toUpperCase();
  const postcode = `${compact.slice(0, -INWARD_CODE_LENGTH)} ${compact.slice(-INWARD_CODE_LENGTH)}`;
  return POSTCODE.test(postcode) ? postcode : null;
}

import {format, formatDistanceStrict} from 'date-fns';
import {toLocalDate} from '../domain/dates';
import {roundToPounds} from '../domain/rounding';
import {isBelowMinimumCover, MINIMUM_COVER} from '../domain/stress';
import type {IsoDate, IsoTimestamp} from '../domain/types';

// Hermes on iOS lacks Intl's compact notation and signDisplay, so these formats are written out.
const MINUS_SIGN = '−';
const MILLISECONDS_PER_MINUTE = 60_000;
const COMPACT_UNITS = [
  {size: 1e9, suffix: 'bn'},
  {size: 1e6, suffix: 'm'},
  {size: 1e3, suffix: 'k'},
];

function getMinusSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** `2,000` */
export function formatCount(count: number): string {
  return groupThousands(String(count));
}

/** `£248,750` or `−£48` */
export function formatPounds(amount: number): string {
  const pounds = roundToPounds(amount);
  return `${getMinusSign(pounds)}£${formatCount(Math.abs(pounds))}`;
}

/** `+£520`, `−£48` or `£0` */
export function formatSignedPounds(amount: number): string {
  return `${roundToPounds(amount) > 0 ? '+' : ''}${formatPounds(amount)}`;
}

/** The text of an amount field, which keeps any pence: `£1,250` or `£1,250.50`. */
export function formatAmountInput(amount: number): string {
  return `${amount < 0 ? '-' : ''}£${groupThousands(Math.abs(amount).toFixed(2).replace(/\.00$/, ''))}`;
}

/** `£950`, `£400k` or `£1.25m` */
export function formatCompactPounds(amount: number): string {
  const magnitude = Number(Math.abs(amount).toPrecision(3));
  const unit = COMPACT_UNITS.find(({size}) => magnitude >= size);
  return unit
    ? `${getMinusSign(amount)}£${magnitude / unit.size}${unit.suffix}`
    : formatPounds(amount);
}

/** Formats a fraction: 0.6 is `60%`. */
export function formatPercent(fraction: number, decimalCount = 0): string {
  const digits = Math.abs(fraction * 100).toFixed(decimalCount);
  return `${Number(digits) === 0 ? '' : getMinusSign(fraction)}${groupThousands(digits)}%`;
}

/** Formats an interest rate: 4.5 is `4.50%`. */
export function formatRatePct(ratePct: number): string {
  return `${ratePct.toFixed(2)}%`;
}

/** `2.04×`. A cover below MINIMUM_COVER is never rounded up to it. */
export function formatCover(cover: number): string {
  const displayedCover = isBelowMinimumCover(cover) ? Math.min(cover, MINIMUM_COVER - 0.01) : cover;
  return `${displayedCover.toFixed(2)}×`;
}

/** `20 Apr 2027`, with no-break spaces. */
export function formatDate(date: IsoDate): string {
  return format(toLocalDate(date), 'd\u00a0MMM\u00a0yyyy');
}

/** `March 2025` */
export function formatMonth(date: IsoDate): string {
  return format(toLocalDate(date), 'MMMM yyyy');
}

/** `2 hours ago`. Returns `null` for an age under one minute, which has its own wording. */
export function formatAge(timestamp: IsoTimestamp, now: Date): string | null {
  const ageMs = now.getTime() - Date.parse(timestamp);
  return ageMs < MILLISECONDS_PER_MINUTE
    ? null
    : formatDistanceStrict(new Date(timestamp), now, {addSuffix: true, roundingMethod: 'floor'});
}

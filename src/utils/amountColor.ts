import type {ColorName} from '../constants/theme';
import {roundToPounds} from '../domain/rounding';

/** Returns the colour of a signed amount, matching the sign that is displayed after rounding. */
export function getAmountColor(amount: number): ColorName {
  return roundToPounds(amount) < 0 ? 'negative' : 'positive';
}

export function getHeroAmountColor(amount: number): ColorName {
  return roundToPounds(amount) < 0 ? 'onHeroNegative' : 'onHeroPositive';
}

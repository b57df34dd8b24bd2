import type {RateTable} from '../types';
import {applyRate, calculateBandedTax} from './bands';
import type {TaxJurisdiction} from './types';

export type PurchaseTaxName = keyof RateTable['purchaseTax'];

export interface PurchaseTaxInputs {
  /** Where the property is. Defaults to `england`. */
  taxJurisdiction?: TaxJurisdiction;
  /** The total price of all linked purchases. */
  price: number;
  dwellingCount?: number;
}

export function getPurchaseTaxName(taxJurisdiction: TaxJurisdiction): PurchaseTaxName {
  switch (taxJurisdiction) {
    case 'scotland':
      return 'lbtt';
    case 'wales':
      return 'ltt';
    default:
      return 'sdlt';
  }
}

/** Calculates SDLT, LBTT or LTT on additional dwellings, or on any that a company buys. */
export function calculatePurchaseTax(
  {taxJurisdiction = 'england', price, dwellingCount = 1}: PurchaseTaxInputs,
  rateTable: RateTable,
): {purchaseTax: number} {
  const {minimumPrice, bands, supplementPct, bulkPurchase} =
    rateTable.purchaseTax[getPurchaseTaxName(taxJurisdiction)];
  if (price < minimumPrice) {
    return {purchaseTax: 0};
  }
  if (bulkPurchase !== null && dwellingCount >= bulkPurchase.minimumDwellingCount) {
    return {purchaseTax: calculateBandedTax(bulkPurchase.bands, 0, price)};
  }
  return {purchaseTax: calculateBandedTax(bands, 0, price) + applyRate(price, supplementPct)};
}

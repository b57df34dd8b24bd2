import type {RateTable} from '../types';
import type {ExplicitTaxBand, TaxJurisdiction} from './types';

export interface RateBand {
  /** `null` for the last band. */
  upperLimit: number | null;
  ratePct: number;
}

export type BandRates = Record<ExplicitTaxBand, number>;

export const EXPLICIT_TAX_BANDS: readonly ExplicitTaxBand[] = ['basic', 'higher', 'additional'];

export function applyRate(amount: number, ratePct: number): number {
  return (amount * ratePct) / 100;
}

/** Returns the tax on the part of an amount that lies between `start` and `end`. */
export function calculateBandedTax(bands: readonly RateBand[], start: number, end: number): number {
  let tax = 0;
  let lowerLimit = 0;
  for (const band of bands) {
    const upperLimit = band.upperLimit ?? Infinity;
    const amountInBand = Math.min(end, upperLimit) - Math.max(start, lowerLimit);
    tax += applyRate(Math.max(0, amountInBand), band.ratePct);
    lowerLimit = upperLimit;
  }
  return tax;
}

export function getUkBands(ratesPct: BandRates, rateTable: RateTable): RateBand[] {
  return [
    {upperLimit: rateTable.basicRateLimit, ratePct: ratesPct.basic},
    {upperLimit: rateTable.additionalRateThreshold, ratePct: ratesPct.higher},
    {upperLimit: null, ratePct: ratesPct.additional},
  ];
}

export function getIncomeBands(
  taxJurisdiction: TaxJurisdiction | undefined,
  rateTable: RateTable,
): {otherIncomeBands: RateBand[]; propertyBands: RateBand[]} {
  if (taxJurisdiction !== 'scotland') {
    return {
      otherIncomeBands: getUkBands(rateTable.incomeRatesPct, rateTable),
      propertyBands: getUkBands(rateTable.propertyRatesPct, rateTable),
    };
  }
  const {bands} = rateTable.scotland;
  return {
    otherIncomeBands: bands.map(band => ({...band, ratePct: band.incomeRatePct})),
    propertyBands: bands.map(band => ({...band, ratePct: band.propertyRatePct})),
  };
}

/** Returns the rates on rental profit that an explicit band selects. */
export function getPropertyRatesPct(
  taxJurisdiction: TaxJurisdiction | undefined,
  rateTable: RateTable,
): BandRates {
  return (taxJurisdiction === 'scotland' ? rateTable.scotland : rateTable).propertyRatesPct;
}

import type {RateTable} from '../types';
import {
  applyRate,
  calculateBandedTax,
  getIncomeBands,
  getPropertyRatesPct,
  getUkBands,
} from './bands';
import type {ExplicitTaxBand, Taxpayer} from './types';

export interface IncomeTaxInputs extends Taxpayer {
  taxablePropertyProfit?: number;
  dividends?: number;
}

export interface IncomeTaxResult {
  personalAllowance: number;
  otherIncomeTax: number;
  propertyIncomeTax: number;
  dividendTax: number;
  /** Before any finance-cost reduction. */
  totalIncomeTax: number;
}

function calculatePersonalAllowance(totalIncome: number, rateTable: RateTable): number {
  const excessIncome = Math.max(0, totalIncome - rateTable.allowanceTaperThreshold);
  const lostAllowance = applyRate(excessIncome, rateTable.allowanceTaperPct);
  return Math.max(0, Math.ceil(rateTable.personalAllowance - lostAllowance));
}

/** Returns the income that remains after the personal allowance. */
export function calculateTaxableIncome(totalIncome: number, rateTable: RateTable): number {
  return Math.max(0, totalIncome - calculatePersonalAllowance(totalIncome, rateTable));
}

/**
 * Other income, rental profit and dividends use the allowance and fill the bands in that order.
 * An explicit `taxBand` taxes all rental profit and dividends at that band's rates, on top of the
 * tax that `otherIncome` pays alone.
 */
export function calculateIncomeTax(inputs: IncomeTaxInputs, rateTable: RateTable): IncomeTaxResult {
  const {taxBand = 'auto'} = inputs;
  return taxBand === 'auto'
    ? calculateProgressiveTax(inputs, rateTable)
    : calculateFlatRateTax(inputs, taxBand, rateTable);
}

function calculateProgressiveTax(inputs: IncomeTaxInputs, rateTable: RateTable): IncomeTaxResult {
  const {taxJurisdiction, otherIncome = 0, taxablePropertyProfit = 0, dividends = 0} = inputs;
  const totalIncome = otherIncome + taxablePropertyProfit + dividends;
  const personalAllowance = calculatePersonalAllowance(totalIncome, rateTable);
  const {otherIncomeBands, propertyBands} = getIncomeBands(taxJurisdiction, rateTable);

  // Cumulative taxable income at the top of each kind of income.
  const otherIncomeEnd = Math.max(0, otherIncome - personalAllowance);
  const propertyEnd = Math.max(0, otherIncome + taxablePropertyProfit - personalAllowance);
  const dividendEnd = Math.max(0, totalIncome - personalAllowance);

  const otherIncomeTax = calculateBandedTax(otherIncomeBands, 0, otherIncomeEnd);
  const propertyIncomeTax = calculateBandedTax(propertyBands, otherIncomeEnd, propertyEnd);
  // The dividend allowance is a 0% rate: it occupies band capacity.
  const dividendTax = calculateBandedTax(
    getUkBands(rateTable.dividendRatesPct, rateTable),
    propertyEnd + rateTable.dividendAllowance,
    dividendEnd,
  );
  const totalIncomeTax = otherIncomeTax + propertyIncomeTax + dividendTax;
  return {personalAllowance, otherIncomeTax, propertyIncomeTax, dividendTax, totalIncomeTax};
}

function calculateFlatRateTax(
  {taxJurisdiction, otherIncome, taxablePropertyProfit = 0, dividends = 0}: IncomeTaxInputs,
  taxBand: ExplicitTaxBand,
  rateTable: RateTable,
): IncomeTaxResult {
  const {personalAllowance, otherIncomeTax} = calculateProgressiveTax(
    {taxJurisdiction, otherIncome},
    rateTable,
  );
  const propertyRatePct = getPropertyRatesPct(taxJurisdiction, rateTable)[taxBand];
  const propertyIncomeTax = applyRate(taxablePropertyProfit, propertyRatePct);
  const dividendTax = applyRate(
    Math.max(0, dividends - rateTable.dividendAllowance),
    rateTable.dividendRatesPct[taxBand],
  );
  const totalIncomeTax = otherIncomeTax + propertyIncomeTax + dividendTax;
  return {personalAllowance, otherIncomeTax, propertyIncomeTax, dividendTax, totalIncomeTax};
}

/**
 * Returns the explicit band, or under `auto` the band that `otherIncome` reaches.
 * A Scottish band with no namesake counts as the nearest named band below it.
 */
export function getMarginalTaxBand(taxpayer: Taxpayer, rateTable: RateTable): ExplicitTaxBand {
  const {taxBand = 'auto', taxJurisdiction, otherIncome = 0} = taxpayer;
  if (taxBand !== 'auto') {
    return taxBand;
  }
  const taxableIncome = calculateTaxableIncome(otherIncome, rateTable);
  const {propertyBands} = getIncomeBands(taxJurisdiction, rateTable);
  const marginalRatePct =
    propertyBands.find(band => taxableIncome <= (band.upperLimit ?? Infinity))?.ratePct ?? 0;
  const ratesPct = getPropertyRatesPct(taxJurisdiction, rateTable);
  if (marginalRatePct >= ratesPct.additional) {
    return 'additional';
  }
  return marginalRatePct >= ratesPct.higher ? 'higher' : 'basic';
}

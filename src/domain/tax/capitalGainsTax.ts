import type {RateTable, TaxBand} from '../types';
import {applyRate} from './bands';
import {calculateTaxableIncome} from './incomeTax';
import type {Disposal} from './types';

export interface CapitalGainsTaxInputs extends Disposal {
  /** Income before the personal allowance, including rental profit before interest. */
  totalIncome?: number;
  taxBand?: TaxBand;
  capitalLosses?: number;
  exemptAmountUsed?: number;
  earlierTaxableGains?: number;
}

export interface CapitalGainsTaxResult {
  /** Negative for a loss. */
  gain: number;
  taxableGain: number;
  gainAtLowerRate: number;
  gainAtHigherRate: number;
  capitalGainsTax: number;
}

export function calculateGain(disposal: Disposal): number {
  const {purchaseCosts = 0, saleCosts = 0, improvementCosts = 0} = disposal;
  return disposal.salePrice - disposal.purchasePrice - purchaseCosts - saleCosts - improvementCosts;
}

/** Returns how much gain can pay the lower rate. Scottish taxpayers use the UK band here too. */
function calculateLowerRateCapacity(inputs: CapitalGainsTaxInputs, rateTable: RateTable): number {
  const {taxBand = 'auto', totalIncome = 0, earlierTaxableGains = 0} = inputs;
  if (taxBand !== 'auto') {
    return taxBand === 'basic' ? Infinity : 0;
  }
  const taxableIncome = calculateTaxableIncome(totalIncome, rateTable);
  return Math.max(0, rateTable.basicRateLimit - taxableIncome - earlierTaxableGains);
}

/** Calculates an individual's tax on the sale of a let residential property. */
export function calculateCapitalGainsTax(
  inputs: CapitalGainsTaxInputs,
  rateTable: RateTable,
): CapitalGainsTaxResult {
  const {capitalLosses = 0, exemptAmountUsed = 0} = inputs;
  const {annualExemptAmount, lowerRatePct, higherRatePct} = rateTable.capitalGainsTax;
  const gain = calculateGain(inputs);
  const unusedExemptAmount = Math.max(0, annualExemptAmount - exemptAmountUsed);
  const taxableGain = Math.max(0, gain - capitalLosses - unusedExemptAmount);
  const gainAtLowerRate = Math.min(taxableGain, calculateLowerRateCapacity(inputs, rateTable));
  const gainAtHigherRate = taxableGain - gainAtLowerRate;
  return {
    gain,
    taxableGain,
    gainAtLowerRate,
    gainAtHigherRate,
    capitalGainsTax:
      applyRate(gainAtLowerRate, lowerRatePct) + applyRate(gainAtHigherRate, higherRatePct),
  };
}

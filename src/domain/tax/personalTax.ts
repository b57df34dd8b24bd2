import type {RateTable} from '../types';
import {applyRate} from './bands';
import {calculateIncomeTax} from './incomeTax';
import type {RentalAmounts, Taxpayer} from './types';

export interface PersonalTaxInputs extends Taxpayer, RentalAmounts {
  /** Dividends that the taxpayer receives with or without the personally owned properties. */
  dividends?: number;
  lossesBroughtForward?: number;
  financeCostsBroughtForward?: number;
}

export interface PersonalTaxResult {
  usesPropertyAllowance: boolean;
  taxablePropertyProfit: number;
  /** The Section 24 credit. */
  financeCostReduction: number;
  financeCostsCarriedForward: number;
  lossesCarriedForward: number;
  /** On all income, after `financeCostReduction`. */
  totalIncomeTax: number;
  /** `totalIncomeTax` minus the tax due without the properties. */
  incrementalTax: number;
  netProfitAfterTax: number;
}

/** Half a penny. Two amounts of tax that differ by less are equal. */
const TAX_TOLERANCE = 0.005;

/** Calculates a year's tax on pooled, personally owned properties under Section 24. */
export function calculatePersonalTax(
  inputs: PersonalTaxInputs,
  rateTable: RateTable,
): PersonalTaxResult {
  const {annualRent, annualCosts = 0, taxBand = 'auto'} = inputs;
  const withActualCosts = calculateTaxOnBasis(inputs, 'actualCosts', rateTable);
  if (taxBand !== 'auto') {
    return withActualCosts;
  }

  const withAllowance = calculateTaxOnBasis(inputs, 'propertyAllowance', rateTable);
  const saving = withActualCosts.totalIncomeTax - withAllowance.totalIncomeTax;
  const isRentExempt = annualRent <= rateTable.propertyAllowance && annualCosts <= annualRent;
  const prefersAllowance = isRentExempt ? saving > -TAX_TOLERANCE : saving > TAX_TOLERANCE;
  return prefersAllowance ? withAllowance : withActualCosts;
}

function calculateTaxOnBasis(
  inputs: PersonalTaxInputs,
  basis: 'actualCosts' | 'propertyAllowance',
  rateTable: RateTable,
): PersonalTaxResult {
  const {annualRent, annualCosts = 0, annualInterest = 0, otherIncome = 0} = inputs;
  const {lossesBroughtForward = 0, financeCostsBroughtForward = 0, taxBand = 'auto'} = inputs;
  const usesPropertyAllowance = basis === 'propertyAllowance';

  const profit = usesPropertyAllowance
    ? Math.max(0, annualRent - rateTable.propertyAllowance)
    : annualRent - annualCosts;
  const taxablePropertyProfit = Math.max(0, profit - lossesBroughtForward);
  const taxWithProfit = calculateIncomeTax({...inputs, taxablePropertyProfit}, rateTable);
  const taxWithoutProfit = calculateIncomeTax({...inputs, taxablePropertyProfit: 0}, rateTable);

  // The property allowance replaces the reduction and forfeits this year's interest.
  const financeCosts = financeCostsBroughtForward + (usesPropertyAllowance ? 0 : annualInterest);
  const adjustedTotalIncome =
    taxBand === 'auto'
      ? Math.max(0, otherIncome + taxablePropertyProfit - taxWithProfit.personalAllowance)
      : taxablePropertyProfit;
  const relievedFinanceCosts = usesPropertyAllowance
    ? 0
    : Math.min(financeCosts, taxablePropertyProfit, adjustedTotalIncome);
  const financeCostReduction = Math.min(
    applyRate(relievedFinanceCosts, rateTable.financeCostReductionPct),
    taxBand === 'auto' ? taxWithProfit.totalIncomeTax : taxWithProfit.propertyIncomeTax,
  );

  const totalIncomeTax = taxWithProfit.totalIncomeTax - financeCostReduction;
  const incrementalTax =
    taxBand === 'auto'
      ? totalIncomeTax - taxWithoutProfit.totalIncomeTax
      : taxWithProfit.propertyIncomeTax - financeCostReduction;
  return {
    usesPropertyAllowance,
    taxablePropertyProfit,
    financeCostReduction,
    financeCostsCarriedForward: financeCosts - relievedFinanceCosts,
    lossesCarriedForward: Math.max(0, lossesBroughtForward - profit),
    totalIncomeTax,
    incrementalTax,
    netProfitAfterTax: annualRent - annualCosts - annualInterest - incrementalTax,
  };
}

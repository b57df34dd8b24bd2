import type {RateTable} from '../types';
import {applyRate} from './bands';
import {calculateGain} from './capitalGainsTax';
import {calculateIncomeTax} from './incomeTax';
import type {Disposal, RentalAmounts, Taxpayer} from './types';

export interface CompanyStatus {
  /** Other companies under the same control. They share the two profit limits. */
  associatedCompanyCount?: number;
  isCloseInvestmentHoldingCompany?: boolean;
}

export interface CorporationTaxResult {
  marginalRelief: number;
  /** After `marginalRelief`. */
  corporationTax: number;
}

export type CompanyTaxInputs = Taxpayer & RentalAmounts & CompanyStatus;

export interface CompanyTaxResult extends CorporationTaxResult {
  /** Negative for a loss. */
  companyProfit: number;
  dividend: number;
  /** Income tax with the dividend minus income tax without it. */
  incrementalIncomeTax: number;
  totalTax: number;
  netProfitAfterTax: number;
  lossesCarriedForward: number;
}

export interface CompanyGainResult {
  gain: number;
  incrementalCorporationTax: number;
}

export function calculateCorporationTax(
  inputs: CompanyStatus & {profit: number},
  rateTable: RateTable,
): CorporationTaxResult {
  const {associatedCompanyCount = 0, isCloseInvestmentHoldingCompany = false} = inputs;
  const rates = rateTable.corporationTax;
  const profit = Math.max(0, inputs.profit);
  const lowerLimit = rates.lowerLimit / (1 + associatedCompanyCount);
  const upperLimit = rates.upperLimit / (1 + associatedCompanyCount);

  if (isCloseInvestmentHoldingCompany || profit >= upperLimit) {
    return {marginalRelief: 0, corporationTax: applyRate(profit, rates.mainRatePct)};
  }
  if (profit <= lowerLimit) {
    return {marginalRelief: 0, corporationTax: applyRate(profit, rates.smallProfitsRatePct)};
  }
  const marginalRelief = rates.marginalReliefFraction * (upperLimit - profit);
  return {marginalRelief, corporationTax: applyRate(profit, rates.mainRatePct) - marginalRelief};
}

/** Calculates a year's tax when a company owns the properties and pays out all of its profit. */
export function calculateCompanyTax(
  inputs: CompanyTaxInputs,
  rateTable: RateTable,
): CompanyTaxResult {
  const {annualRent, annualCosts = 0, annualInterest = 0} = inputs;
  const companyProfit = annualRent - annualCosts - annualInterest;
  const {marginalRelief, corporationTax} = calculateCorporationTax(
    {...inputs, profit: companyProfit},
    rateTable,
  );
  const dividend = Math.max(0, companyProfit - corporationTax);
  const incrementalIncomeTax =
    calculateIncomeTax({...inputs, dividends: dividend}, rateTable).totalIncomeTax -
    calculateIncomeTax({...inputs, dividends: 0}, rateTable).totalIncomeTax;
  const totalTax = corporationTax + incrementalIncomeTax;
  return {
    companyProfit,
    marginalRelief,
    corporationTax,
    dividend,
    incrementalIncomeTax,
    totalTax,
    netProfitAfterTax: companyProfit - totalTax,
    lossesCarriedForward: Math.max(0, -companyProfit),
  };
}

/** Calculates the corporation tax that a sale adds. A capital loss does not reduce rental profit. */
export function calculateCompanyGainTax(
  inputs: Disposal & CompanyStatus & {companyProfit?: number},
  rateTable: RateTable,
): CompanyGainResult {
  const {companyProfit = 0} = inputs;
  const gain = calculateGain(inputs);
  const profitWithGain = companyProfit + Math.max(0, gain);
  const incrementalCorporationTax =
    calculateCorporationTax({...inputs, profit: profitWithGain}, rateTable).corporationTax -
    calculateCorporationTax({...inputs, profit: companyProfit}, rateTable).corporationTax;
  return {gain, incrementalCorporationTax};
}

import {addDaysToDate} from './dates';
import {calculateErc, findErcReduction, getSharedErcPct, type ErcReduction} from './erc';
import {calculateBalance} from './mortgage';
import {applyShare, type Holding} from './portfolio';
import {roundLines, roundToPounds, sumBy} from './rounding';
import {applyRate} from './tax/bands';
import {calculateCapitalGainsTax, type CapitalGainsTaxResult} from './tax/capitalGainsTax';
import {calculateCompanyGainTax, type CompanyGainResult} from './tax/companyTax';
import {
  calculatePortfolioTax,
  calculateProfitAfterInterest,
  type RentalPools,
} from './tax/portfolioTax';
import type {Disposal, Taxpayer} from './tax/types';
import type {IsoDate, RateTable} from './types';

/** Amounts for the whole property, as the user enters them. */
export interface SaleTerms {
  salePrice: number;
  agentFeePct: number;
  legalCosts: number;
  saleDate: IsoDate;
}

export interface SaleContext {
  /** The property to sell, at the user's share. */
  ownedHolding: Holding;
  /** The whole portfolio, whose profit decides the rate on the gain. */
  pools: RentalPools;
  taxpayer: Taxpayer | null;
  /** The table for the tax year of the sale. */
  rateTable: RateTable;
}

export type SaleTax =
  | {kind: 'incomeRequired'}
  | ({kind: 'capitalGainsTax'; paymentDeadline: IsoDate} & CapitalGainsTaxResult)
  | ({kind: 'corporationTax'} & CompanyGainResult);

export interface SaleLine {
  name: 'salePrice' | 'agentFee' | 'legalCosts' | 'erc' | 'redemption' | 'capitalGainsTax';
  /** Signed whole pounds. */
  amount: number;
}

/** Every amount is the user's share. */
export interface SaleResult {
  lines: SaleLine[];
  /** The sum of `lines`. Negative for a shortfall. It excludes tax unless `lines` has CGT. */
  netCash: number;
  disposal: Required<Disposal>;
  tax: SaleTax;
  /** The rate that every charged mortgage has, or `null` if there is no single rate. */
  ercPct: number | null;
  ercReduction: ErcReduction | null;
}

function calculateSaleTax(disposal: Disposal, saleDate: IsoDate, context: SaleContext): SaleTax {
  const {ownedHolding, pools, taxpayer, rateTable} = context;
  if (ownedHolding.property.ownership === 'company') {
    const companyProfit = calculateProfitAfterInterest(pools.company);
    return {
      kind: 'corporationTax',
      ...calculateCompanyGainTax({...disposal, companyProfit}, rateTable),
    };
  }
  if (taxpayer === null) {
    return {kind: 'incomeRequired'};
  }
  const {totalIncome} = calculatePortfolioTax({pools, taxpayer, rateTable});
  return {
    kind: 'capitalGainsTax',
    paymentDeadline: addDaysToDate(saleDate, rateTable.capitalGainsTax.paymentDeadlineDays),
    ...calculateCapitalGainsTax({...disposal, totalIncome, taxBand: taxpayer.taxBand}, rateTable),
  };
}

export function calculateSale(terms: SaleTerms, context: SaleContext): SaleResult {
  const {saleDate} = terms;
  const {property, positions} = context.ownedHolding;
  const mortgages = positions.map(position => position.mortgage);

  const salePrice = applyShare(terms.salePrice, property);
  const agentFee = applyRate(salePrice, terms.agentFeePct);
  const legalCosts = applyShare(terms.legalCosts, property);
  const disposal = {
    salePrice,
    purchasePrice: property.purchasePrice,
    purchaseCosts: property.purchaseCosts,
    improvementCosts: property.improvementCosts,
    saleCosts: agentFee + legalCosts,
  };
  const tax = calculateSaleTax(disposal, saleDate, context);

  const lines = roundLines<SaleLine>([
    {name: 'salePrice', amount: salePrice},
    {name: 'agentFee', amount: -agentFee},
    {name: 'legalCosts', amount: -legalCosts},
    {name: 'erc', amount: -sumBy(mortgages, mortgage => calculateErc(mortgage, saleDate))},
    {
      name: 'redemption',
      amount: -sumBy(mortgages, mortgage => calculateBalance(mortgage, saleDate)),
    },
  ]);
  if (tax.kind === 'capitalGainsTax') {
    // Rounded on its own, so that it equals the total of the tax working.
    lines.push({name: 'capitalGainsTax', amount: roundToPounds(-tax.capitalGainsTax)});
  }
  return {
    lines,
    netCash: sumBy(lines, line => line.amount),
    disposal,
    tax,
    ercPct: getSharedErcPct(mortgages, saleDate),
    ercReduction: findErcReduction(mortgages, saleDate),
  };
}

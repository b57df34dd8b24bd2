import {addDaysToDate, addMonthsToDate, MONTHS_PER_YEAR} from './dates';
import {calculateBalance, calculateErc, getErcPct} from './mortgage';
import {applyShare, type Holding} from './portfolio';
import {roundToPounds, sumBy} from './rounding';
import {roundLines} from './saleTaxWorking';
import {applyRate} from './tax/bands';
import {calculateCapitalGainsTax, type CapitalGainsTaxResult} from './tax/capitalGainsTax';
import {calculateCompanyGainTax, type CompanyGainResult} from './tax/companyTax';
import {
  calculatePortfolioTax,
  calculateProfitAfterInterest,
  type RentalPools,
} from './tax/portfolioTax';
import type {Disposal, Taxpayer} from './tax/types';
import type {IsoDate, Mortgage, RateTable} from './types';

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

export interface ErcReduction {
  /** The last day of the current charge. */
  lastDate: IsoDate;
  /** Whole pounds, on the day after `lastDate`. */
  reducedErc: number;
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

function getSharedErcPct(mortgages: Mortgage[], date: IsoDate): number | null {
  const [ratePct = 0, ...otherRatesPct] = mortgages.map(mortgage => getErcPct(mortgage, date));
  return ratePct > 0 && otherRatesPct.every(other => other === ratePct) ? ratePct : null;
}

/** Lists the last day of each year of the mortgage's charge schedule. */
function listErcYearEnds({fixEnd, ercPctByYear}: Mortgage): IsoDate[] {
  return fixEnd === null
    ? []
    : ercPctByYear.map((_, yearIndex) => addMonthsToDate(fixEnd, -yearIndex * MONTHS_PER_YEAR));
}

/** Finds the first step down in the charge from `saleDate`. Amortisation alone is not a step. */
function findErcReduction(mortgages: Mortgage[], saleDate: IsoDate): ErcReduction | null {
  const calculateErcAtRatesOf = (date: IsoDate): number =>
    roundToPounds(
      sumBy(mortgages, mortgage =>
        applyRate(calculateBalance(mortgage, saleDate), getErcPct(mortgage, date)),
      ),
    );
  const currentErc = calculateErcAtRatesOf(saleDate);
  const lastDate = mortgages
    .flatMap(listErcYearEnds)
    .filter(yearEnd => yearEnd >= saleDate)
    .sort()
    .find(yearEnd => calculateErcAtRatesOf(addDaysToDate(yearEnd, 1)) < currentErc);
  if (lastDate === undefined) {
    return null;
  }
  const nextDate = addDaysToDate(lastDate, 1);
  const reducedErc = sumBy(mortgages, mortgage => calculateErc(mortgage, nextDate));
  return {lastDate, reducedErc: roundToPounds(reducedErc)};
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
    {name: 'redemption', amount: -sumBy(mortgages, loan => calculateBalance(loan, saleDate))},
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

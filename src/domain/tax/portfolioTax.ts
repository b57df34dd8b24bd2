import {MONTHS_PER_YEAR} from '../dates';
import {calculateAnnualInterest} from '../mortgage';
import type {Ownership} from '../ownership';
import type {Holding} from '../portfolio';
import {roundLineItems, roundToPounds, sumBy} from '../rounding';
import type {ProfileFields, RateTable} from '../types';
import {calculateCompanyTax, type CompanyTaxResult} from './companyTax';
import {getMarginalTaxBand} from './incomeTax';
import {calculatePersonalTax, type PersonalTaxResult} from './personalTax';
import type {ExplicitTaxBand, RentalAmounts, Taxpayer} from './types';

export type TaxProfile = Pick<ProfileFields, 'otherIncome' | 'taxBand' | 'isScottishTaxpayer'>;

/** A year's amounts, pooled by who owns the properties. */
export type RentalPools = Record<Ownership, Required<RentalAmounts>>;

export interface TaxScenario {
  pools: RentalPools;
  taxpayer: Taxpayer;
  rateTable: RateTable;
}

/** Signed whole pounds that add up to `profitAfterTax`. */
export interface TaxLines {
  profitAfterInterest: number;
  /** Before `financeCostReduction`. */
  incomeTax: number;
  financeCostReduction: number;
  /** Before `marginalRelief`. */
  corporationTax: number;
  marginalRelief: number;
  dividendTax: number;
}

export interface PortfolioTax {
  lines: TaxLines;
  /** Whole pounds. */
  totalTax: number;
  /** Whole pounds. */
  profitAfterTax: number;
  /** The taxpayer's income from all sources, which decides the rate on a capital gain. */
  totalIncome: number;
  personalTax: PersonalTaxResult;
}

export interface StructureComparison extends Record<Ownership, PortfolioTax> {
  /** Whole pounds a year. Negative when personal ownership leaves more. */
  companyAdvantage: number;
  /** `null` when both leave the same amount. */
  betterOwnership: Ownership | null;
}

const EMPTY_POOL = {annualRent: 0, annualCosts: 0, annualInterest: 0};

/** Returns `null` until the user has entered an income or chosen a band. */
export function getTaxpayer(profile: TaxProfile): Taxpayer | null {
  const {otherIncome, taxBand, isScottishTaxpayer} = profile;
  if (otherIncome === null && taxBand === 'auto') {
    return null;
  }
  return {
    otherIncome: otherIncome ?? 0,
    taxBand,
    taxJurisdiction: isScottishTaxpayer ? 'scotland' : 'england',
  };
}

function sumRentalAmounts(holdings: readonly Holding[]): Required<RentalAmounts> {
  return {
    annualRent: sumBy(holdings, holding => holding.monthlyRent) * MONTHS_PER_YEAR,
    annualCosts: sumBy(holdings, holding => holding.monthlyCosts) * MONTHS_PER_YEAR,
    annualInterest: sumBy(holdings, holding => sumBy(holding.positions, calculateAnnualInterest)),
  };
}

export function filterByOwnership(holdings: readonly Holding[], ownership: Ownership): Holding[] {
  return holdings.filter(holding => holding.property.ownership === ownership);
}

export function calculateRentalPools(ownedHoldings: readonly Holding[]): RentalPools {
  return {
    personal: sumRentalAmounts(filterByOwnership(ownedHoldings, 'personal')),
    company: sumRentalAmounts(filterByOwnership(ownedHoldings, 'company')),
  };
}

export function combinePools({personal, company}: RentalPools): Required<RentalAmounts> {
  return {
    annualRent: personal.annualRent + company.annualRent,
    annualCosts: personal.annualCosts + company.annualCosts,
    annualInterest: personal.annualInterest + company.annualInterest,
  };
}

export function calculateProfitAfterInterest(pool: Required<RentalAmounts>): number {
  return pool.annualRent - pool.annualCosts - pool.annualInterest;
}

/** Returns pools in which `ownership` holds all of `amounts`. */
export function assignToOwnership(
  amounts: Required<RentalAmounts>,
  ownership: Ownership,
): RentalPools {
  return {personal: EMPTY_POOL, company: EMPTY_POOL, [ownership]: amounts};
}

function roundTaxLines(personal: PersonalTaxResult, company: CompanyTaxResult): number[] {
  return roundLineItems([
    -(personal.incrementalTax + personal.financeCostReduction),
    personal.financeCostReduction,
    -(company.corporationTax + company.marginalRelief),
    company.marginalRelief,
    -company.incrementalIncomeTax,
  ]);
}

/** Calculates the tax that the portfolio adds in a year, whatever its mix of ownership. */
export function calculatePortfolioTax({pools, taxpayer, rateTable}: TaxScenario): PortfolioTax {
  // Each step measures its tax against the step before, so the two increments add up exactly.
  const company = calculateCompanyTax({...taxpayer, ...pools.company}, rateTable);
  const personal = calculatePersonalTax(
    {...taxpayer, ...pools.personal, dividends: company.dividend},
    rateTable,
  );

  const profitAfterInterest = roundToPounds(calculateProfitAfterInterest(combinePools(pools)));
  const taxLines = roundTaxLines(personal, company);
  const [
    incomeTax = 0,
    financeCostReduction = 0,
    corporationTax = 0,
    marginalRelief = 0,
    dividendTax = 0,
  ] = taxLines;
  const profitAfterTax = profitAfterInterest + sumBy(taxLines, amount => amount);
  return {
    lines: {
      profitAfterInterest,
      incomeTax,
      financeCostReduction,
      corporationTax,
      marginalRelief,
      dividendTax,
    },
    totalTax: profitAfterInterest - profitAfterTax,
    profitAfterTax,
    totalIncome: (taxpayer.otherIncome ?? 0) + personal.taxablePropertyProfit + company.dividend,
    personalTax: personal,
  };
}

/** Returns the band that the taxpayer's income reaches with the rental profit and dividends. */
export function getPortfolioTaxBand(scenario: TaxScenario): ExplicitTaxBand {
  const {totalIncome} = calculatePortfolioTax(scenario);
  return getMarginalTaxBand({...scenario.taxpayer, otherIncome: totalIncome}, scenario.rateTable);
}

/** Compares owning the whole portfolio personally with owning all of it through one company. */
export function compareStructures(scenario: TaxScenario): StructureComparison {
  const amounts = combinePools(scenario.pools);
  const personal = calculatePortfolioTax({
    ...scenario,
    pools: assignToOwnership(amounts, 'personal'),
  });
  const company = calculatePortfolioTax({
    ...scenario,
    pools: assignToOwnership(amounts, 'company'),
  });
  const companyAdvantage = company.profitAfterTax - personal.profitAfterTax;
  const betterOwnership = companyAdvantage > 0 ? 'company' : 'personal';
  return {
    personal,
    company,
    companyAdvantage,
    betterOwnership: companyAdvantage === 0 ? null : betterOwnership,
  };
}

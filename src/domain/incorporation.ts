import {calculateErc} from './erc';
import {calculateAnnualInterest} from './mortgage';
import {calculateRatio, type Holding} from './portfolio';
import {roundToPounds, sumBy} from './rounding';
import {calculateCapitalGainsTax} from './tax/capitalGainsTax';
import {
  assignToOwnership,
  calculatePortfolioTax,
  calculateRentalPools,
  combinePools,
  filterByOwnership,
} from './tax/portfolioTax';
import {getPropertyCountry} from './tax/propertyCountry';
import {calculatePurchaseTax, getPurchaseTaxName, type PurchaseTaxName} from './tax/purchaseTax';
import type {TaxJurisdiction, Taxpayer} from './tax/types';
import type {IsoDate, RateTable} from './types';

export interface IncorporationTerms {
  /** Percentage points that a company pays above each transferred mortgage's effective rate. */
  rateIncreasePct: number;
  annualAccountancyCost: number;
  /** Legal, valuation and new mortgage fees. */
  feesPerProperty: number;
}

export interface IncorporationContext {
  ownedHoldings: readonly Holding[];
  taxpayer: Taxpayer;
  rateTable: RateTable;
  transferDate: IsoDate;
}

export interface TransferCostLine {
  name: 'capitalGainsTax' | PurchaseTaxName | 'erc' | 'fees';
  /** Whole pounds. */
  amount: number;
}

/** Amounts are whole pounds, at the user's share. */
export interface IncorporationResult {
  propertyCount: number;
  marketValue: number;
  lines: TransferCostLine[];
  /** The sum of `lines`. */
  transferCost: number;
  /** Profit after tax in a company, less its running costs, minus profit after tax as owned now. */
  annualSaving: number;
  /** `null` if the move never pays for itself. */
  breakEvenYears: number | null;
}

/** One jurisdiction for each purchase tax. Northern Ireland pays SDLT together with England. */
const PURCHASE_TAX_JURISDICTIONS: readonly TaxJurisdiction[] = ['england', 'scotland', 'wales'];

/** Purchases under one tax are linked, so each tax is charged on its properties' total value. */
function calculatePurchaseTaxLines(holdings: Holding[], rateTable: RateTable): TransferCostLine[] {
  return PURCHASE_TAX_JURISDICTIONS.flatMap(taxJurisdiction => {
    const name = getPurchaseTaxName(taxJurisdiction);
    const linkedHoldings = holdings.filter(
      holding => getPurchaseTaxName(getPropertyCountry(holding.property)) === name,
    );
    if (linkedHoldings.length === 0) {
      return [];
    }
    const price = sumBy(linkedHoldings, holding => holding.value);
    const {purchaseTax} = calculatePurchaseTax(
      {taxJurisdiction, price, dwellingCount: linkedHoldings.length},
      rateTable,
    );
    return [{name, amount: roundToPounds(purchaseTax)}];
  });
}

/** Estimates moving every personally owned property into one company at market value. */
export function calculateIncorporation(
  terms: IncorporationTerms,
  {ownedHoldings, taxpayer, rateTable, transferDate}: IncorporationContext,
): IncorporationResult {
  const holdings = filterByOwnership(ownedHoldings, 'personal');
  const positions = holdings.flatMap(holding => holding.positions);
  const marketValue = sumBy(holdings, holding => holding.value);
  const pools = calculateRentalPools(ownedHoldings);
  const taxAsOwned = calculatePortfolioTax({pools, taxpayer, rateTable});

  const {capitalGainsTax} = calculateCapitalGainsTax(
    {
      salePrice: marketValue,
      purchasePrice: sumBy(holdings, ({property}) => property.purchasePrice),
      purchaseCosts: sumBy(holdings, ({property}) => property.purchaseCosts),
      improvementCosts: sumBy(holdings, ({property}) => property.improvementCosts),
      totalIncome: taxAsOwned.totalIncome,
      taxBand: taxpayer.taxBand,
    },
    rateTable,
  );
  const erc = sumBy(positions, ({mortgage}) => calculateErc(mortgage, transferDate));
  const lines: TransferCostLine[] = [
    {name: 'capitalGainsTax', amount: roundToPounds(capitalGainsTax)},
    ...calculatePurchaseTaxLines(holdings, rateTable),
    {name: 'erc', amount: roundToPounds(erc)},
    {name: 'fees', amount: roundToPounds(terms.feesPerProperty * holdings.length)},
  ];
  const transferCost = sumBy(lines, line => line.amount);

  const transferredPool = {
    annualRent: pools.personal.annualRent,
    annualCosts: pools.personal.annualCosts + terms.annualAccountancyCost,
    annualInterest: sumBy(positions, position =>
      calculateAnnualInterest({...position, ratePct: position.ratePct + terms.rateIncreasePct}),
    ),
  };
  const taxInCompany = calculatePortfolioTax({
    pools: assignToOwnership(combinePools({...pools, personal: transferredPool}), 'company'),
    taxpayer,
    rateTable,
  });
  const annualSaving = taxInCompany.profitAfterTax - taxAsOwned.profitAfterTax;

  return {
    propertyCount: holdings.length,
    marketValue: roundToPounds(marketValue),
    lines,
    transferCost,
    annualSaving,
    breakEvenYears: calculateRatio(transferCost, annualSaving),
  };
}

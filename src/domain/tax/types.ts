import type {Property, TaxBand} from '../types';

export type TaxJurisdiction = NonNullable<Property['country']>;
export type ExplicitTaxBand = Exclude<TaxBand, 'auto'>;

export interface Taxpayer {
  /** Where the taxpayer lives. Defaults to `england`. */
  taxJurisdiction?: TaxJurisdiction;
  /** Annual gross pay, pension or trading profit. Defaults to 0. */
  otherIncome?: number;
  /** Defaults to `auto`. An explicit band applies one rate to the whole amount. */
  taxBand?: TaxBand;
}

export interface RentalAmounts {
  annualRent: number;
  annualCosts?: number;
  /** Interest only: capital repayments are not a finance cost. */
  annualInterest?: number;
}

export interface Disposal {
  salePrice: number;
  purchasePrice: number;
  purchaseCosts?: number;
  saleCosts?: number;
  improvementCosts?: number;
}

import type {RateTable} from '../types';
import {EXPLICIT_TAX_BANDS, getIncomeBands} from './bands';
import type {TaxJurisdiction} from './types';

export type RateName =
  | 'propertyRates'
  | 'bandLimits'
  | 'financeCostReduction'
  | 'personalAllowance'
  | 'dividendRates'
  | 'dividendAllowance'
  | 'corporationTaxRates';

export interface RateChange {
  name: RateName;
  unit: 'percent' | 'pounds';
  before: number[];
  after: number[];
}

interface ComparedRate extends Pick<RateChange, 'name' | 'unit'> {
  getValues(rateTable: RateTable, taxJurisdiction: TaxJurisdiction | undefined): number[];
}

const COMPARED_RATES: readonly ComparedRate[] = [
  {
    name: 'propertyRates',
    unit: 'percent',
    getValues: (table, jurisdiction) =>
      getIncomeBands(jurisdiction, table).propertyBands.map(band => band.ratePct),
  },
  {
    name: 'bandLimits',
    unit: 'pounds',
    getValues: (table, jurisdiction) =>
      getIncomeBands(jurisdiction, table).propertyBands.flatMap(band => band.upperLimit ?? []),
  },
  {
    name: 'financeCostReduction',
    unit: 'percent',
    getValues: table => [table.financeCostReductionPct],
  },
  {name: 'personalAllowance', unit: 'pounds', getValues: table => [table.personalAllowance]},
  {
    name: 'dividendRates',
    unit: 'percent',
    getValues: table => EXPLICIT_TAX_BANDS.map(band => table.dividendRatesPct[band]),
  },
  {name: 'dividendAllowance', unit: 'pounds', getValues: table => [table.dividendAllowance]},
  {
    name: 'corporationTaxRates',
    unit: 'percent',
    getValues: ({corporationTax}) => [
      corporationTax.smallProfitsRatePct,
      corporationTax.mainRatePct,
    ],
  },
];

/** Lists the headline rates and allowances on rental income that differ between two tables. */
export function listRateChanges(
  earlierTable: RateTable,
  laterTable: RateTable,
  taxJurisdiction: TaxJurisdiction | undefined,
): RateChange[] {
  return COMPARED_RATES.map(({name, unit, getValues}) => ({
    name,
    unit,
    before: getValues(earlierTable, taxJurisdiction),
    after: getValues(laterTable, taxJurisdiction),
  })).filter(({before, after}) => before.join() !== after.join());
}

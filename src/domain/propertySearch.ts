import type {Holding} from './portfolio';
import type {IsoDate, Property} from './types';

export const PROPERTY_SORTS = ['equity', 'cashflow', 'yield', 'ltv', 'fixEnd'] as const;
export type PropertySort = (typeof PROPERTY_SORTS)[number];

export interface PropertyQuery {
  searchText: string;
  ownership: Property['ownership'] | 'all';
  sort: PropertySort;
}

/** Includes a fix that has expired. */
export function getEarliestFixEnd({positions}: Holding): IsoDate | null {
  const fixEnds = positions.flatMap(
    ({mortgage, balance}) => (balance > 0 && mortgage.fixEnd) || [],
  );
  return fixEnds.sort()[0] ?? null;
}

/** A lower key comes first. */
function getSortKey(holding: Holding, sort: PropertySort): number {
  switch (sort) {
    case 'equity':
      return -holding.equity;
    case 'cashflow':
      return -holding.monthlyCashflow;
    case 'yield':
      return -holding.grossYield;
    case 'ltv':
      return -holding.ltv;
    case 'fixEnd':
      return Date.parse(getEarliestFixEnd(holding) ?? '9999-12-31');
  }
}

/** Every word of `searchText` must occur in the address or the postcode, with or without its space. */
export function matchesSearch({addressLine, postcode}: Property, searchText: string): boolean {
  const searchableText = `${addressLine} ${postcode} ${postcode.replace(' ', '')}`.toLowerCase();
  return searchText
    .toLowerCase()
    .split(/[\s,]+/)
    .every(word => searchableText.includes(word));
}

export function searchHoldings(
  holdings: readonly Holding[],
  {searchText, ownership, sort}: PropertyQuery,
): Holding[] {
  return holdings
    .filter(
      ({property}) =>
        (ownership === 'all' || property.ownership === ownership) &&
        matchesSearch(property, searchText),
    )
    .map(holding => ({holding, sortKey: getSortKey(holding, sort)}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({holding}) => holding);
}

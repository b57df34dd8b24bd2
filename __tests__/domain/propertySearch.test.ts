import {searchHoldings, type PropertyQuery} from '../../src/domain/propertySearch';
import {buildHolding} from '../../test/builders';

const HOLDINGS = [
  buildHolding(
    {id: 'albion', addressLine: '14 Albion Street', postcode: 'LS6 1AB', monthlyRent: 1_500},
    [{fixEnd: '2029-01-01'}],
  ),
  buildHolding(
    {
      id: 'mill',
      addressLine: 'Flat 3, Mill Wharf',
      postcode: 'M4 6DE',
      ownValue: 160_000,
      ownership: 'company',
    },
    [{fixEnd: '2027-03-01'}],
  ),
  buildHolding({
    id: 'orchard',
    addressLine: '27 Orchard Road',
    postcode: 'NG7 2QH',
    monthlyRent: 1_100,
  }),
];

function searchIds(overrides: Partial<PropertyQuery>) {
  return searchHoldings(HOLDINGS, {
    searchText: '',
    ownership: 'all',
    sort: 'equity',
    ...overrides,
  }).map(({property}) => property.id);
}

describe('searchHoldings', () => {
  it.each([
    ['equity', ['orchard', 'albion', 'mill']],
    ['cashflow', ['orchard', 'albion', 'mill']],
    ['yield', ['mill', 'albion', 'orchard']],
    ['ltv', ['mill', 'albion', 'orchard']],
    ['fixEnd', ['mill', 'albion', 'orchard']],
  ] as const)('sorts by %s', (sort, expected) => {
    expect(searchIds({sort})).toEqual(expected);
  });

  it.each(['wharf flat', 'm46de', ' M4 6 '])(
    'finds the one property that matches %j',
    searchText => {
      expect(searchIds({searchText})).toEqual(['mill']);
    },
  );

  it('filters by ownership', () => {
    expect(searchIds({ownership: 'personal'})).toEqual(['orchard', 'albion']);
  });
});

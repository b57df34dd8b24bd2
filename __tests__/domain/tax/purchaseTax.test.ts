import {calculatePurchaseTax} from '../../../src/domain/tax';
import {getPropertyCountry} from '../../../src/domain/tax/propertyCountry';
import {RATES_2026} from '../../../test/rateTables';

describe('calculatePurchaseTax', () => {
  it.each([
    ['england', 39_999, 0],
    ['england', 40_000, 2_000],
    ['england', 400_000, 30_000],
    ['england', 2_000_000, 253_750],
    ['northernIreland', 400_000, 30_000],
    ['scotland', 39_999, 0],
    ['scotland', 300_000, 28_600],
    ['wales', 300_000, 19_950],
  ] as const)('in %s charges a price of £%d £%d', (taxJurisdiction, price, expected) => {
    expect(calculatePurchaseTax({taxJurisdiction, price}, RATES_2026).purchaseTax).toBe(expected);
  });

  it.each([
    [5, 123_750],
    [6, 49_500],
  ])('charges %d dwellings worth £1,200,000 in England £%d', (dwellingCount, expected) => {
    const inputs = {price: 1_200_000, dwellingCount};

    expect(calculatePurchaseTax(inputs, RATES_2026).purchaseTax).toBe(expected);
  });
});

describe('getPropertyCountry', () => {
  it('prefers the geocoded country', () => {
    expect(getPropertyCountry({country: 'wales', postcode: 'HR3 5AA'})).toBe('wales');
  });

  it.each([
    ['G12 8QQ', 'scotland'],
    ['GL1 1AA', 'england'],
    ['TD1 1AA', 'scotland'],
    ['TD15 1AA', 'england'],
    ['CF10 1AA', 'wales'],
    ['CH5 1AA', 'wales'],
    ['CH61 1AA', 'england'],
    ['SY1 1AA', 'england'],
    ['SY23 1AA', 'wales'],
    ['BT7 1NN', 'northernIreland'],
  ])('infers from %s the country %s', (postcode, expected) => {
    expect(getPropertyCountry({country: null, postcode})).toBe(expected);
  });
});

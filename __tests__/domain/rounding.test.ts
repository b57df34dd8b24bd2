import fc from 'fast-check';
import {roundLineItems, roundToPounds, sumBy} from '../../src/domain/rounding';

describe('roundToPounds', () => {
  it('rounds a negative half away from zero', () => {
    expect(roundToPounds(-2.5)).toBe(-3);
  });

  it('returns positive zero for a small negative amount', () => {
    expect(roundToPounds(-0.4)).toBe(0);
  });
});

describe('roundLineItems', () => {
  it('adjusts the amount with the largest rounding error', () => {
    expect(roundLineItems([1000, 10.4, 20.3])).toEqual([1000, 11, 20]);
  });

  it('returns amounts that add up to the rounded total', () => {
    const pence = fc.array(fc.integer({min: -1e8, max: 1e8}));

    fc.assert(
      fc.property(pence, amountsInPence => {
        const amounts = amountsInPence.map(amount => amount / 100);

        expect(sumBy(roundLineItems(amounts), Number)).toBe(roundToPounds(sumBy(amounts, Number)));
      }),
      {seed: 1},
    );
  });
});

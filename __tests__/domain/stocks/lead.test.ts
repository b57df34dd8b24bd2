import {calculateLead} from '../../../src/domain/stocks/lead';

describe('calculateLead', () => {
  it.each([
    [100.6, 90.4, {standing: 'ahead', amount: 11}],
    [90, 100, {standing: 'behind', amount: -10}],
    [100.4, 99.6, {standing: 'level', amount: 0}],
  ])('compares %d with %d in whole pounds', (propertyTotal, indexTotal, expectedLead) => {
    expect(calculateLead(propertyTotal, indexTotal)).toEqual(expectedLead);
  });
});

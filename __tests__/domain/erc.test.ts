import {calculateErc, getErcPct, getErcPeriod} from '../../src/domain/erc';
import {buildMortgage} from '../../test/builders';

describe('getErcPct', () => {
  const mortgage = buildMortgage({fixEnd: '2029-06-30', ercPctByYear: [3, 2, 1]});

  it.each([
    ['2024-01-01', 3],
    ['2027-06-30', 3],
    ['2027-07-01', 2],
    ['2028-06-30', 2],
    ['2028-07-01', 1],
    ['2029-06-30', 1],
    ['2029-07-01', 0],
  ])('on %s is %d%%', (date, expected) => {
    expect(getErcPct(mortgage, date)).toBe(expected);
  });

  it('is charged on the balance', () => {
    expect(calculateErc(mortgage, '2029-01-01')).toBe(1_500);
  });
});

describe('getErcPeriod', () => {
  it('counts the years back from fixEnd', () => {
    expect([0, 1, 2].map(index => getErcPeriod('2029-06-30', index, 3))).toEqual([
      {start: null, end: '2027-06-30'},
      {start: '2027-07-01', end: '2028-06-30'},
      {start: '2028-07-01', end: '2029-06-30'},
    ]);
  });

  it.each(['2029-06-30', '2028-02-29', '2029-02-28'])(
    'returns the dates on which getErcPct charges that year for fixEnd=%s',
    fixEnd => {
      const mortgage = buildMortgage({fixEnd, ercPctByYear: [3, 2, 1]});
      const {start, end} = getErcPeriod(fixEnd, 1, 3);

      expect([getErcPct(mortgage, start ?? ''), getErcPct(mortgage, end)]).toEqual([2, 2]);
    },
  );
});

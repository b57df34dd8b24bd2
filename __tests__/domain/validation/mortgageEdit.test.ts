import {getErcPct} from '../../../src/domain/mortgage';
import {getErcPeriod, resolveBalance} from '../../../src/domain/validation/mortgageEdit';
import {buildMortgage, TODAY} from '../../../test/builders';

describe('resolveBalance', () => {
  // At 0%, £120,000 over 120 months falls by £1,000 a month: £108,000 is owed today.
  const savedMortgage = buildMortgage({
    balance: 120_000,
    balanceDate: '2026-01-10',
    termEnd: '2036-01-10',
    ratePct: 0,
    repayment: true,
  });
  const shownTerms = {...savedMortgage, balance: 108_000};

  it('dates the balance of a new mortgage today', () => {
    expect(resolveBalance(shownTerms, undefined, TODAY).balanceDate).toBe(TODAY);
  });

  it('keeps the saved balance and its date when only the lender changes', () => {
    expect(resolveBalance({...shownTerms, lender: 'Other Bank'}, savedMortgage, TODAY)).toEqual({
      balance: 120_000,
      balanceDate: '2026-01-10',
    });
  });

  it('dates an entered balance today', () => {
    expect(resolveBalance({...shownTerms, balance: 100_000}, savedMortgage, TODAY)).toEqual({
      balance: 100_000,
      balanceDate: TODAY,
    });
  });

  it.each([
    {ratePct: 5},
    {repayment: false},
    {termEnd: '2040-01-10'},
    {fixEnd: '2029-01-10'},
    {followOnRatePct: 9},
  ])('rebases the balance to today after the change %j', change => {
    expect(resolveBalance({...shownTerms, ...change}, savedMortgage, TODAY)).toEqual({
      balance: 108_000,
      balanceDate: TODAY,
    });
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

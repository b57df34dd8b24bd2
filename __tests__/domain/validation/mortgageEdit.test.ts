import {resolveBalance} from '../../../src/domain/validation/mortgageEdit';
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

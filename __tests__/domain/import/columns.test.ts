import {assignColumn, matchColumns, recogniseHeader} from '../../../src/domain/import/columns';
import {writeTemplateCsv} from '../../../src/domain/import/template';

describe('recogniseHeader', () => {
  it.each([
    ['addressLine', ['Address', 'Property Address', 'Address & Postcode']],
    ['postcode', ['Postcode', 'Post Code', ' POST-CODE ']],
    ['ownership', ['Owner', 'Ownership', 'Held In']],
    ['ownershipSharePct', ['Share', '% Owned', 'Share (%)', 'Ownership %']],
    ['type', ['Type', 'Property Type']],
    ['bedrooms', ['Beds', 'Bedrooms', 'No. of Beds']],
    ['purchaseDate', ['Purchase Date', 'Date Bought', 'Bought', 'purchase_date']],
    ['purchasePrice', ['Purchase Price', 'Price Paid', 'Purchase price (£)']],
    ['deposit', ['Deposit']],
    ['depositPct', ['Deposit %']],
    ['purchaseCosts', ['Purchase Costs', 'Buying Costs']],
    ['ownValue', ['Value', 'Est. Value', 'Current Market Value', 'Valuation']],
    ['monthlyRent', ['Rent', 'Rent PCM', 'Monthly Rent']],
    ['annualRent', ['Annual Rent']],
    ['monthlyCosts', ['Costs', 'Monthly Costs', 'Expenses']],
    ['lender', ['Lender', 'Provider']],
    ['balance', ['Balance', 'Outstanding Mortgage', 'Loan', 'O/S', 'Mortgage Outstanding']],
    ['ratePct', ['Rate', 'Rate %', 'Interest Rate']],
    ['rateType', ['Rate Type', 'Type Of Rate']],
    ['repayment', ['Repayment Type', 'IO/Rep']],
    ['fixEnd', ['Fixed Rate End Date', 'Product End', 'Deal Expiry', 'Fix End Date']],
    ['followOnRatePct', ['Follow-on Rate', 'Reversion Rate', 'SVR']],
    ['termEnd', ['Term End', 'Mortgage Term']],
    ['remainingTermYears', ['Remaining Term (years)']],
    [null, ['LTV', 'Yield', 'Equity', 'Cashflow', 'Mortgage PCM', 'Original Mortgage', 'Loan %']],
  ])('returns %s for %j', (column, headers) => {
    expect(new Set(headers.map(recogniseHeader))).toEqual(new Set([column]));
  });
});

describe('matchColumns', () => {
  it('matches neither of two headers with one meaning', () => {
    expect(matchColumns(['Address', 'Value', 'Est Value'])).toEqual(['addressLine', null, null]);
  });

  it('matches Property to the address when no other header does', () => {
    expect(matchColumns(['Property', 'Rent'])).toEqual(['addressLine', 'monthlyRent']);
  });

  it('ignores Property beside an address', () => {
    expect(matchColumns(['Property', 'Address'])).toEqual([null, 'addressLine']);
  });

  it('matches every header of the template', () => {
    expect(matchColumns(writeTemplateCsv().split(','))).not.toContain(null);
  });
});

describe('assignColumn', () => {
  it('takes the meaning from the column that had it', () => {
    expect(assignColumn(['balance', null], 1, 'balance')).toEqual([null, 'balance']);
  });
});

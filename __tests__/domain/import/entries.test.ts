import {buildCsv, readCsv, readEntry, readProblems} from '../../../test/importFixtures';

const SECOND_LOAN = {Lender: 'Other Bank', Balance: '20000'};

describe('readEntries', () => {
  it('lists a column that the file lacks as missing', () => {
    expect(readProblems({'Purchase Date': undefined})).toEqual([
      {code: 'required', field: 'purchaseDate', rowNumber: 2, header: null, cellText: ''},
    ]);
  });

  it('accepts a past fix end', () => {
    const {mortgages} = readEntry({'Product End': '31/01/2025'});

    expect(mortgages[0]?.fields?.fixEnd).toBe('2025-01-31');
  });

  it('leaves a past fix end incomplete without a follow-on rate', () => {
    expect(readProblems({'Product End': '31/01/2025', SVR: ''})).toMatchObject([
      {code: 'followOnRateRequired', header: 'SVR'},
    ]);
  });

  it('reads several rows of one property as several mortgages', () => {
    const {mortgages} = readEntry({}, {Address: '14 ALBION STREET.', ...SECOND_LOAN});

    expect(mortgages.map(mortgage => mortgage.fields?.balance)).toEqual([129_000, 20_000]);
  });

  it('adds a mortgage without property cells to the property above', () => {
    const text = `${buildCsv()}\n,,,,,,,,,,,Other Bank,20000,5,Variable,IO,,,01/01/2040`;

    expect(readCsv(text).entries.map(entry => entry.mortgages.length)).toEqual([2]);
  });

  it('adds a mortgage whose lender cell is merged with the row above', () => {
    const text = `${buildCsv()}\n,,,,,,,,,,,,20000,5,Variable,IO,,,01/01/2040`;

    expect(readCsv(text).entries.map(entry => entry.mortgages.length)).toEqual([2]);
  });

  it('counts a mortgage once when the row of each tenancy restates it', () => {
    expect(readEntry({Rent: '500'}, {Rent: '450'}).mortgages).toHaveLength(1);
  });

  it('reports the rows under a second header whose columns are in another order', () => {
    const secondTable = buildCsv([{Address: '2 Mill Lane'}]).replace('Rent,Costs', 'Costs,Rent');

    const {entries} = readCsv(`${buildCsv()}\n${secondTable}`);

    expect(entries.map(({property}) => property.problems[0]?.code)).toEqual([
      undefined,
      'headersDiffer',
    ]);
  });

  it.each(['Joint', 'Owner A & Owner B', 'Mr and Mrs A'])('asks for the share of %j', cell => {
    expect(readProblems({Owner: cell})).toMatchObject([
      {code: 'required', field: 'ownershipSharePct'},
    ]);
  });

  it.each([{Owner: 'Joint', Share: '50%'}, {Owner: 'A & B Homes Ltd'}])(
    'does not ask for the share of %j',
    cells => {
      expect(readProblems(cells)).toEqual([]);
    },
  );

  it('adds a row with the same address and no postcode to the property above', () => {
    expect(readEntry({}, {Postcode: '', ...SECOND_LOAN}).mortgages).toHaveLength(2);
  });

  it('keeps apart addresses that differ only in how their digits are grouped', () => {
    const text = buildCsv([{Address: 'Flat 1, 23 Mill Lane'}, {Address: 'Flat 12, 3 Mill Lane'}]);

    expect(readCsv(text).entries).toHaveLength(2);
  });

  it('skips a repeated row instead of doubling the debt', () => {
    expect(readCsv(buildCsv([{}, {}])).skippedRows).toEqual([{rowNumber: 3, reason: 'repeated'}]);
  });

  it('reports rows of one property that disagree', () => {
    expect(readProblems({}, {Rent: '900', ...SECOND_LOAN})).toMatchObject([
      {code: 'rowsDisagree', rowNumber: 3, header: 'Rent'},
    ]);
  });

  it('does not mistake an address that starts with Total for a totals row', () => {
    expect(readEntry({Address: 'Total House'}).property.fields?.addressLine).toBe('Total House');
  });

  it.each([
    {Balance: '£0'},
    {Balance: '', Lender: 'Cash'},
    {Balance: '-', Lender: '', Rate: ''},
    {Balance: 'Nil', Lender: 'Paid off'},
  ])('reads %j as no mortgage', cells => {
    expect(readEntry(cells).mortgages).toEqual([]);
  });

  it('asks for the balance of a named lender', () => {
    expect(readProblems({Balance: ''})).toMatchObject([{code: 'required', field: 'balance'}]);
  });

  it('reports a row whose cells an unquoted comma has shifted', () => {
    const text = buildCsv([{}, {Address: '2 Mill Lane'}]).replace('"£1,055"', '£1,055');

    expect(readCsv(text).entries[0]?.property.problems[0]?.code).toBe('extraCells');
  });

  it('estimates a missing deposit from the balance, and says so', () => {
    expect(readEntry({Deposit: undefined, Balance: '100000'}).property).toMatchObject({
      fields: {deposit: 72_000},
      assumptions: ['depositFromBalance'],
    });
  });

  it('asks for a missing deposit when the balance exceeds the price', () => {
    expect(readProblems({Deposit: undefined, Balance: '180000'})).toMatchObject([
      {code: 'required', field: 'deposit'},
    ]);
  });

  it('marks the row of a 21st mortgage', () => {
    const rows = Array.from({length: 21}, (_, index) => ({Lender: `Bank ${index}`}));

    expect(readEntry(...rows).excessMortgageRowNumber).toBe(22);
  });
});

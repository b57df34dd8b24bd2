import {readEntry, readProblems} from '../../../test/importFixtures';

describe('amount cells', () => {
  it.each([
    ['£1,055 ', 1055],
    ['£1,055.00', 1055],
    ['1055.5', 1055.5],
    ['1055,5', 1055.5],
    ['1.055,00', 1055],
    ['1\u00a0055', 1055],
    ['£1,055 pcm', 1055],
    ['£1,055 p/m', 1055],
    ['GBP 1055', 1055],
    ['1.2k', 1200],
    ['916.666667', 916.67],
  ])('reads %j as %d', (cell, amount) => {
    expect(readEntry({Rent: cell}).property.fields?.monthlyRent).toBe(amount);
  });

  it.each([
    ['1.055', 'amountAmbiguous'],
    ['£220 pw', 'amountInvalid'],
    ['€1,055', 'amountInvalid'],
    ['1.06E+03', 'amountInvalid'],
    ['(1,055)', 'amountInvalid'],
    ['#REF!', 'amountInvalid'],
    ['-1055', 'amountNegative'],
    ['n/a', 'required'],
  ])('reports %j as %s', (cell, code) => {
    expect(readProblems({Rent: cell})).toMatchObject([{code, header: 'Rent'}]);
  });

  it('divides an annual rent by 12', () => {
    const {property} = readEntry({Rent: undefined, 'Annual Rent': '£11,000'});

    expect(property.fields?.monthlyRent).toBe(916.67);
  });

  it('does not drop an unreadable optional amount', () => {
    expect(readEntry({Value: 'about 250'}).property.fields).toBeNull();
  });
});

describe('deposit cells', () => {
  it.each([{Deposit: '25%'}, {Deposit: undefined, 'Deposit %': '25'}])(
    'reads %j as a part of the price',
    cells => {
      expect(readEntry(cells).property.fields?.deposit).toBe(43_000);
    },
  );

  it.each([{Deposit: '25'}, {Deposit: undefined, 'Deposit %': '43,000'}])(
    'reports %j, which may be pounds or a percentage',
    cells => {
      expect(readProblems(cells)).toMatchObject([{code: 'depositAmbiguous'}]);
    },
  );
});

describe('percentage cells', () => {
  it.each([
    ['4.5%', 4.5],
    ['4.5', 4.5],
    ['4,5 %', 4.5],
    ['0.1%', 0.1],
    ['0', 0],
  ])('reads the rate %j as %d', (cell, ratePct) => {
    expect(readEntry({Rate: cell}).mortgages[0]?.fields?.ratePct).toBe(ratePct);
  });

  it.each([{Rate: '0.045'}, {Share: '0.5'}, {Share: '1'}])(
    'reports %j, which may be a fraction',
    cells => {
      expect(readProblems(cells)).toMatchObject([{code: 'percentAmbiguous'}]);
    },
  );
});

describe('date cells', () => {
  it.each([
    '01 SEP 04',
    '1 Sept 2004',
    '01/09/2004',
    '2004-09-01',
    '1/9/04',
    '01.09.2004',
    '01-Sep-04',
    'Wednesday, 1st September 2004',
    'September 1, 2004',
    '01/09/2004 00:00',
    '2004-09-01T00:00:00.000Z',
  ])('reads %j as 2004-09-01', cell => {
    expect(readEntry({'Purchase Date': cell}).property.fields?.purchaseDate).toBe('2004-09-01');
  });

  it('reports 31/02/2004 with its row and column', () => {
    expect(readProblems({'Purchase Date': '31/02/2004'})).toEqual([
      {
        code: 'dateInvalid',
        field: 'purchaseDate',
        rowNumber: 2,
        header: 'Purchase Date',
        cellText: '31/02/2004',
      },
    ]);
  });

  it.each(['Sep-04', '2004', '2004-08-31T23:00:00Z'])('does not guess %j', cell => {
    expect(readProblems({'Purchase Date': cell})).toMatchObject([{code: 'dateInvalid'}]);
  });

  it('reports a date that was saved as a serial number', () => {
    expect(readProblems({'Purchase Date': '38231'})).toMatchObject([{code: 'dateIsSerialNumber'}]);
  });

  it('reads a two-digit purchase year in the last century', () => {
    const {property} = readEntry({'Purchase Date': '01/09/98'});

    expect(property.fields?.purchaseDate).toBe('1998-09-01');
  });

  it('reads a two-digit term end in this century', () => {
    expect(readEntry({'Term End': '01/09/58'}).mortgages[0]?.fields?.termEnd).toBe('2058-09-01');
  });

  it('reports 01/09/2004 when another date in the file has the month first', () => {
    const {property} = readEntry({'Purchase Date': '01/09/2004', 'Product End': '06/30/2029'});

    expect(property.problems).toMatchObject([{code: 'dateOrderAmbiguous'}]);
  });

  it('counts a remaining term from today', () => {
    const {mortgages} = readEntry({'Term End': undefined, 'Remaining Term (years)': '17.5'});

    expect(mortgages[0]?.fields?.termEnd).toBe('2044-07-10');
  });

  it('uses the remaining term when the mortgage term is a number of years', () => {
    const {mortgages} = readEntry({
      'Term End': undefined,
      'Mortgage Term': '25',
      'Remaining Term': '16',
    });

    expect(mortgages[0]?.fields?.termEnd).toBe('2043-01-10');
  });

  it('reports a mortgage term in years, which may be the original term', () => {
    expect(readProblems({'Term End': undefined, 'Mortgage Term': '25'})).toMatchObject([
      {code: 'termAmbiguous'},
    ]);
  });
});

describe('text cells', () => {
  it('splits an address and a postcode in one cell', () => {
    const {property} = readEntry({Address: '14 Albion Street, Leeds LS6 1AB', Postcode: undefined});

    expect(property.fields).toMatchObject({
      addressLine: '14 Albion Street, Leeds',
      postcode: 'LS6 1AB',
    });
  });

  it('finds a postcode that is followed by more of the address', () => {
    const {property} = readEntry({Address: 'Mill Wharf, m4 6de, England', Postcode: undefined});

    expect(property.fields).toMatchObject({addressLine: 'Mill Wharf, England', postcode: 'M4 6DE'});
  });

  it.each(['2 Mill Lane (LS6 1AB)', '2 Mill Lane - LS6 1AB'])('splits %j', cell => {
    expect(readEntry({Address: cell, Postcode: undefined}).property.fields).toMatchObject({
      addressLine: '2 Mill Lane',
      postcode: 'LS6 1AB',
    });
  });

  it('does not mistake a unit and a floor for a postcode', () => {
    const {property} = readEntry({Address: 'Unit B2 1st Floor'});

    expect(property.fields?.addressLine).toBe('Unit B2 1st Floor');
  });

  it.each([
    ['Apartment', 'flat'],
    ['Maisonette', 'flat'],
    ['Terrace', 'terraced'],
    ['End terrace', 'terraced'],
    ['SEMI-DETACHED', 'semi'],
    ['Detached house', 'detached'],
  ])('reads the type %j as %s', (cell, type) => {
    expect(readEntry({Type: cell}).property.fields?.type).toBe(type);
  });

  it.each([{Type: 'HMO'}, {Owner: '50%'}, {'Repayment Type': 'Part and part'}])(
    'reports the unknown choice %j',
    cells => {
      expect(readProblems(cells)).toMatchObject([{code: 'choiceUnknown'}]);
    },
  );

  it.each(['Ltd', 'SPV', 'Company', 'Albion Lettings Limited'])('reads %j as a company', cell => {
    expect(readEntry({Owner: cell}).property.fields?.ownership).toBe('company');
  });

  it('states the assumption that a named owner is a person', () => {
    expect(readEntry({Owner: 'Owner A'}).property.assumptions).toEqual(['personalOwnership']);
  });

  it.each([
    ['IO', false],
    ['I/O', false],
    ['Rep', true],
    ['Capital & Interest', true],
  ])('reads %j as repayment=%s', (cell, repayment) => {
    expect(readEntry({'Repayment Type': cell}).mortgages[0]?.fields?.repayment).toBe(repayment);
  });
});

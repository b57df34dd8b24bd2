export const COLUMNS = [
  'addressLine',
  'postcode',
  'ownership',
  'ownershipSharePct',
  'type',
  'bedrooms',
  'purchaseDate',
  'purchasePrice',
  'deposit',
  'depositPct',
  'purchaseCosts',
  'improvementCosts',
  'ownValue',
  'monthlyRent',
  'annualRent',
  'monthlyCosts',
  'lender',
  'balance',
  'ratePct',
  'rateType',
  'repayment',
  'fixEnd',
  'followOnRatePct',
  'termEnd',
  'remainingTermYears',
] as const;

/** What a spreadsheet column holds. */
export type Column = (typeof COLUMNS)[number];
/** The meaning of each column of a file, by index. `null` is not imported. */
export type ColumnMapping = (Column | null)[];

/** The recognised headers. The template and the schedule write the first of each list. */
const HEADERS_BY_COLUMN: Record<Column, [string, ...string[]]> = {
  addressLine: [
    'Address',
    'Property Address',
    'Address & Postcode',
    'Address and Postcode',
    'Address Line',
    'Full Address',
  ],
  postcode: ['Postcode', 'Postal Code'],
  ownership: ['Ownership', 'Owner', 'Held In'],
  ownershipSharePct: ['Share', '% Owned', 'Ownership Share', 'Ownership %'],
  type: ['Property Type', 'Type'],
  bedrooms: ['Bedrooms', 'Beds', 'No of Bedrooms', 'Number of Bedrooms', 'No of Beds'],
  purchaseDate: [
    'Purchase Date',
    'Date Bought',
    'Date Purchased',
    'Date of Purchase',
    'Bought',
    'Purchased',
  ],
  purchasePrice: ['Purchase Price', 'Price Paid'],
  deposit: ['Deposit'],
  depositPct: ['Deposit %'],
  purchaseCosts: ['Purchase Costs', 'Buying Costs'],
  improvementCosts: ['Improvement Costs', 'Improvements'],
  ownValue: [
    'Current Market Value',
    'Value',
    'Est Value',
    'Estimated Value',
    'Current Value',
    'Market Value',
    'Valuation',
    'Current Valuation',
  ],
  monthlyRent: ['Monthly Rent', 'Rent', 'Rent PCM', 'Rent per Month', 'Monthly Rental Income'],
  annualRent: ['Annual Rent', 'Yearly Rent', 'Rent PA'],
  monthlyCosts: ['Monthly Costs', 'Costs', 'Expenses', 'Monthly Expenses'],
  lender: ['Lender', 'Provider', 'Mortgage Lender'],
  balance: [
    'Outstanding Mortgage',
    'Balance',
    'Loan',
    'O/S',
    'Mortgage Balance',
    'Outstanding Balance',
    'Mortgage Outstanding',
    'Current Balance',
  ],
  ratePct: ['Interest Rate', 'Rate', 'Mortgage Rate', 'Current Rate'],
  rateType: ['Rate Type', 'Type Of Rate'],
  repayment: ['Repayment Type', 'IO/Rep', 'Repayment Method'],
  fixEnd: [
    'Fixed Rate End Date',
    'Product End',
    'Deal Expiry',
    'Fix End',
    'Deal End',
    'Fix End Date',
    'Fixed Until',
    'Product End Date',
  ],
  followOnRatePct: ['Follow-on Rate', 'Reversion Rate', 'SVR'],
  termEnd: ['Term End', 'Mortgage Term', 'Term End Date'],
  remainingTermYears: ['Remaining Term (years)', 'Remaining Term', 'Years Remaining'],
};

export function getHeader(column: Column): string {
  return HEADERS_BY_COLUMN[column][0];
}

/** Keeps `%`, which alone tells `Deposit %` from `Deposit`. */
function normaliseHeader(header: string): string {
  const letters = header.toLowerCase().replace(/[^a-z0-9]/g, '');
  return header.includes('%') ? `${letters}%` : letters;
}

const COLUMN_BY_HEADER = new Map(
  COLUMNS.flatMap(column =>
    HEADERS_BY_COLUMN[column].flatMap(header => {
      const key = normaliseHeader(header);
      // The `%` is optional on a column that holds a percentage: `Rate %` is `Rate`.
      const isPercentage = column.endsWith('Pct');
      return (isPercentage ? [key, `${key}%`] : [key]).map(alias => [alias, column] as const);
    }),
  ),
);

export function recogniseHeader(header: string): Column | null {
  return COLUMN_BY_HEADER.get(normaliseHeader(header)) ?? null;
}

export function countRecognisedHeaders(cells: readonly string[]): number {
  return new Set(cells.flatMap(cell => recogniseHeader(cell) ?? [])).size;
}

/** Returns the meanings that several headers claim, such as `Value` beside `Est Value`. */
export function findContestedColumns(headers: readonly string[]): Column[] {
  const recognised = headers.map(recogniseHeader);
  return COLUMNS.filter(column => recognised.indexOf(column) !== recognised.lastIndexOf(column));
}

/** Leaves contested columns unmatched, for the user to choose. */
export function matchColumns(headers: readonly string[]): ColumnMapping {
  const contestedColumns = findContestedColumns(headers);
  const mapping = headers.map(recogniseHeader);
  // Beside an address column, `Property` holds a nickname or a number.
  const propertyIndex = headers.map(normaliseHeader).indexOf('property');
  if (propertyIndex >= 0 && !mapping.includes('addressLine')) {
    mapping[propertyIndex] = 'addressLine';
  }
  return mapping.map(column => (column && contestedColumns.includes(column) ? null : column));
}

/** Gives `column` to the file's column at `columnIndex`, and takes it from any other. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  column: Column | null,
): ColumnMapping {
  return mapping.map((current, index) => {
    if (index === columnIndex) {
      return column;
    }
    return current === column ? null : current;
  });
}

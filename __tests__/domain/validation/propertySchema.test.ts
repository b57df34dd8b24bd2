import {
  createPropertySchema,
  type PropertyValues,
} from '../../../src/domain/validation/propertySchema';
import {TODAY} from '../../../test/builders';

const VALID_VALUES: PropertyValues = {
  postcode: 'ls61ab',
  addressLine: ' 14 Albion Street ',
  type: 'terraced',
  bedrooms: '3',
  purchaseDate: '2018-06-12',
  purchasePrice: '£172,000',
  deposit: '43 000',
  purchaseCosts: '',
  ownership: 'personal',
  ownershipSharePct: '100',
  monthlyRent: '850,50',
  monthlyCosts: '',
  ownValue: '',
  floorAreaM2: '',
  improvementCosts: '',
};
const schema = createPropertySchema(TODAY);

function getErrors(values: Partial<PropertyValues>): string[] {
  const issues = schema.safeParse({...VALID_VALUES, ...values}).error?.issues ?? [];
  return issues.map(({path, message}) => `${path.join('.')}: ${message}`);
}

describe('createPropertySchema', () => {
  it('converts the text of the form to property fields', () => {
    expect(schema.parse(VALID_VALUES)).toEqual({
      postcode: 'LS6 1AB',
      addressLine: '14 Albion Street',
      type: 'terraced',
      bedrooms: 3,
      purchaseDate: '2018-06-12',
      purchasePrice: 172_000,
      deposit: 43_000,
      purchaseCosts: 0,
      ownership: 'personal',
      ownershipSharePct: 100,
      monthlyRent: 850.5,
      monthlyCosts: 0,
      ownValue: null,
      floorAreaM2: null,
      improvementCosts: 0,
    });
  });

  it.each([
    ['postcode', 'ABC', 'postcodeInvalid'],
    ['postcode', '', 'required'],
    ['addressLine', '  ', 'required'],
    ['addressLine', 'a'.repeat(201), 'textTooLong'],
    ['type', '', 'required'],
    ['bedrooms', '2.5', 'bedroomsOutOfRange'],
    ['bedrooms', '51', 'bedroomsOutOfRange'],
    ['purchaseDate', '2027-01-11', 'purchaseDateInFuture'],
    ['purchaseDate', '2004-02-31', 'dateInvalid'],
    ['purchaseDate', '1899-12-31', 'dateOutOfRange'],
    ['purchasePrice', '0', 'priceNotPositive'],
    ['purchasePrice', '1000000000.01', 'amountTooLarge'],
    ['purchasePrice', '172.000', 'amountInvalid'],
    ['deposit', '172000.01', 'depositAbovePrice'],
    ['monthlyRent', '-1', 'amountNegative'],
    ['monthlyCosts', 'abc', 'amountInvalid'],
    ['ownValue', '0', 'priceNotPositive'],
    ['floorAreaM2', '4', 'floorAreaOutOfRange'],
    ['floorAreaM2', '5001', 'floorAreaOutOfRange'],
    ['ownershipSharePct', '0', 'shareOutOfRange'],
    ['ownershipSharePct', '101', 'shareOutOfRange'],
  ])('refuses %s=%j with %s', (field, text, code) => {
    expect(getErrors({[field]: text})).toEqual([`${field}: ${code}`]);
  });

  it.each([
    ['purchaseDate', TODAY],
    ['purchasePrice', '1,000,000,000'],
    ['deposit', '0'],
    ['deposit', '172000'],
    ['monthlyRent', '0'],
    ['bedrooms', '0'],
    ['addressLine', 'a'.repeat(200)],
  ])('accepts the boundary %s=%j', (field, text) => {
    expect(getErrors({[field]: text})).toEqual([]);
  });

  it('compares the deposit with the price while other fields are empty', () => {
    expect(getErrors({postcode: '', type: '', deposit: '200000'})).toContain(
      'deposit: depositAbovePrice',
    );
  });
});

import {
  createMortgageFormSchema,
  createMortgageSchema,
  type MortgageValues,
} from '../../../src/domain/validation/mortgageSchema';
import {TODAY} from '../../../test/builders';

const VALID_VALUES: MortgageValues = {
  lender: 'Example Bank',
  balance: '£150,000',
  termEnd: '2047-01-10',
  repayment: 'interestOnly',
  rateType: 'fixed',
  ratePct: '4,5',
  fixEnd: '2029-06-30',
  followOnRatePct: '7.99%',
  ercPctByYear: [],
};

function getErrors(
  values: Partial<MortgageValues>,
  schema = createMortgageSchema(TODAY),
): string[] {
  const issues = schema.safeParse({...VALID_VALUES, ...values}).error?.issues ?? [];
  return issues.map(({path, message}) => `${path.join('.')}: ${message}`);
}

describe('createMortgageSchema', () => {
  it('converts the text of the form to mortgage terms', () => {
    const values = {...VALID_VALUES, ercPctByYear: [{chargePct: '2'}, {chargePct: '1,5'}]};

    expect(createMortgageSchema(TODAY).parse(values)).toEqual({
      lender: 'Example Bank',
      balance: 150_000,
      termEnd: '2047-01-10',
      repayment: false,
      rateType: 'fixed',
      ratePct: 4.5,
      fixEnd: '2029-06-30',
      followOnRatePct: 7.99,
      ercPctByYear: [2, 1.5],
    });
  });

  it.each<[Partial<MortgageValues>, string]>([
    [{ratePct: '20.01'}, 'ratePct: rateOutOfRange'],
    [{ratePct: '-1'}, 'ratePct: rateOutOfRange'],
    [{followOnRatePct: ''}, 'followOnRatePct: followOnRateRequired'],
    [{termEnd: '2029-06-30'}, 'termEnd: termEndNotAfterFixEnd'],
    [{rateType: 'variable'}, 'fixEnd: fixEndOnVariableRate'],
    [{fixEnd: '', ercPctByYear: [{chargePct: '1'}]}, 'fixEnd: fixEndRequiredByErc'],
    [{ercPctByYear: [{chargePct: '21'}]}, 'ercPctByYear.0.chargePct: ercOutOfRange'],
    [{ercPctByYear: Array(16).fill({chargePct: '1'})}, 'ercPctByYear: ercTooManyYears'],
    [{fixEnd: '', repayment: 'repayment', termEnd: TODAY}, 'termEnd: repaymentTermEnded'],
  ])('refuses %j with %s', (values, error) => {
    expect(getErrors(values)).toEqual([error]);
  });

  it.each<[string, Partial<MortgageValues>]>([
    ['a 0% loan', {ratePct: '0'}],
    ['a 20% loan', {ratePct: '20'}],
    ['no fix end and no follow-on rate', {fixEnd: '', followOnRatePct: ''}],
    ['a past fix end', {fixEnd: '2025-01-31'}],
    ['an interest-only loan past its term end', {fixEnd: '', termEnd: '2026-01-31'}],
  ])('accepts %s', (_description, values) => {
    expect(getErrors(values)).toEqual([]);
  });
});

describe('createMortgageFormSchema', () => {
  it('refuses a new fixEnd that is not after today', () => {
    expect(getErrors({fixEnd: TODAY}, createMortgageFormSchema(TODAY, '2025-01-31'))).toEqual([
      'fixEnd: fixEndNotInFuture',
    ]);
  });

  it('accepts a past fixEnd that the user has not changed', () => {
    const schema = createMortgageFormSchema(TODAY, '2025-01-31');

    expect(getErrors({fixEnd: '2025-01-31'}, schema)).toEqual([]);
  });
});

import {z} from 'zod';
import {LIMITS} from '../../services/generated/limits';
import type {IsoDate, MortgageFields} from '../types';
import {
  allowEmpty,
  amountField,
  createChoiceField,
  createDecimalField,
  dateField,
  ratePctField,
  reportOnField,
  textField,
} from './fieldSchemas';

export const RATE_TYPES = ['fixed', 'tracker', 'variable'] as const;
export const REPAYMENT_METHODS = ['interestOnly', 'repayment'] as const;

// The keys are in the order of the form.
const mortgageFieldsSchema = z.object({
  lender: textField,
  balance: amountField,
  termEnd: dateField,
  repayment: createChoiceField(REPAYMENT_METHODS).transform(method => method === 'repayment'),
  rateType: createChoiceField(RATE_TYPES),
  ratePct: ratePctField,
  fixEnd: allowEmpty(dateField, null),
  followOnRatePct: allowEmpty(ratePctField, null),
  ercPctByYear: z
    .array(z.object({chargePct: createDecimalField(0, LIMITS.maxErcPct, 'ercOutOfRange')}))
    .max(LIMITS.maxErcYearCount, 'ercTooManyYears')
    .transform(years => years.map(year => year.chargePct)),
});

export const MORTGAGE_FIELD_NAMES = mortgageFieldsSchema.keyof().options;

/** A mortgage as text, from the form or from a spreadsheet row. */
export type MortgageValues = z.input<typeof mortgageFieldsSchema>;
/** The fields that the user enters. */
export type MortgageTerms = Omit<MortgageFields, 'propertyId' | 'balanceDate'>;
export type MortgageSchema = z.ZodType<MortgageTerms, MortgageValues>;

/** Accepts a past `fixEnd`, as the server and the import do. */
export function createMortgageSchema(today: IsoDate): MortgageSchema {
  return mortgageFieldsSchema
    .refine(
      ({fixEnd, rateType}) => fixEnd === null || rateType !== 'variable',
      reportOnField('fixEnd', 'fixEndOnVariableRate', ['rateType']),
    )
    .refine(
      ({fixEnd, ercPctByYear}) => fixEnd !== null || ercPctByYear.length === 0,
      reportOnField('fixEnd', 'fixEndRequiredByErc'),
    )
    .refine(
      ({fixEnd, followOnRatePct}) => fixEnd === null || followOnRatePct !== null,
      reportOnField('followOnRatePct', 'followOnRateRequired', ['fixEnd']),
    )
    .refine(
      ({fixEnd, termEnd}) => fixEnd === null || termEnd > fixEnd,
      reportOnField('termEnd', 'termEndNotAfterFixEnd', ['fixEnd']),
    )
    .refine(
      ({balance, repayment, termEnd}) => !repayment || balance === 0 || termEnd > today,
      reportOnField('termEnd', 'repaymentTermEnded', ['balance', 'repayment']),
    );
}

/** Also requires `fixEnd` to be after `today`, unless it is still `savedFixEnd`. */
export function createMortgageFormSchema(
  today: IsoDate,
  savedFixEnd: IsoDate | null,
): MortgageSchema {
  return createMortgageSchema(today).refine(
    ({fixEnd}) => fixEnd === null || fixEnd === savedFixEnd || fixEnd > today,
    reportOnField('fixEnd', 'fixEndNotInFuture'),
  );
}

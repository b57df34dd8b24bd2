import {z} from 'zod';
import {LIMITS} from '../../services/generated/limits';
import {normalisePostcode, parseAmount, parseDecimal} from '../parsing';

/** The `message` of every validation issue. The locale file has a message for each code. */
export const fieldErrorCodeSchema = z.enum([
  'required',
  'textTooLong',
  'postcodeInvalid',
  'amountInvalid',
  'amountNegative',
  'amountTooLarge',
  'priceNotPositive',
  'depositAbovePrice',
  'bedroomsOutOfRange',
  'floorAreaOutOfRange',
  'shareOutOfRange',
  'rateOutOfRange',
  'targetLtvOutOfRange',
  'ercOutOfRange',
  'ercTooManyYears',
  'dateInvalid',
  'dateOutOfRange',
  'purchaseDateInFuture',
  'fixEndNotInFuture',
  'fixEndOnVariableRate',
  'fixEndRequiredByErc',
  'followOnRateRequired',
  'termEndNotAfterFixEnd',
  'repaymentTermEnded',
]);

export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;

/** Parses the text of one form field. An empty field is `''`. */
type FieldSchema<Value> = z.ZodType<Value, string>;

function withCode(code: FieldErrorCode): {error: FieldErrorCode} {
  return {error: code};
}

const filledText = z.string().trim().min(1, withCode('required'));

/** Accepts an empty field as `emptyValue`. */
export function allowEmpty<Value, EmptyValue extends number | null>(
  schema: FieldSchema<Value>,
  emptyValue: EmptyValue,
): FieldSchema<Value | EmptyValue> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable())
    .transform(value => value ?? emptyValue);
}

function createAmountField(minimum: number, belowMinimumCode: FieldErrorCode): FieldSchema<number> {
  return filledText
    .transform(parseAmount)
    .pipe(
      z
        .number(withCode('amountInvalid'))
        .min(minimum, withCode(belowMinimumCode))
        .max(LIMITS.maxAmount, withCode('amountTooLarge')),
    );
}

export function createDecimalField(
  minimum: number,
  maximum: number,
  code: FieldErrorCode,
): FieldSchema<number> {
  const error = withCode(code);
  return filledText
    .transform(parseDecimal)
    .pipe(z.number(error).min(minimum, error).max(maximum, error));
}

export function createChoiceField<const Choice extends string>(
  choices: readonly Choice[],
): FieldSchema<Choice> {
  return z.string().pipe(z.enum(choices, withCode('required')));
}

export const textField = filledText.max(LIMITS.maxTextLength, withCode('textTooLong'));
export const amountField = createAmountField(0, 'amountNegative');
export const priceField = createAmountField(0.01, 'priceNotPositive');
export const ratePctField = createDecimalField(0, LIMITS.maxRatePct, 'rateOutOfRange');
export const postcodeField = filledText
  .transform(normalisePostcode)
  .pipe(z.string(withCode('postcodeInvalid')));
export const dateField = filledText
  .pipe(z.iso.date(withCode('dateInvalid')))
  .refine(date => date >= LIMITS.minDate && date <= LIMITS.maxDate, withCode('dateOutOfRange'));

/**
 * Returns `refine` options for a rule that reports `code` on `field`. The rule runs as soon as
 * `field` and `otherFields` are valid, while the rest of the form may still be incomplete.
 */
export function reportOnField(
  field: string,
  code: FieldErrorCode,
  otherFields: string[] = [],
): z.core.$ZodCustomParams {
  const inputFields: unknown[] = [field, ...otherFields];
  return {
    ...withCode(code),
    path: [field],
    when: ({issues}) => !issues.some(issue => inputFields.includes(issue.path?.[0])),
  };
}

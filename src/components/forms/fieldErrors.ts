import type {TFunction} from 'i18next';
import type {FieldName} from '../../domain/validation/fieldNames';
import type {FieldErrorCode} from '../../domain/validation/fieldSchemas';
import {LIMITS} from '../../services/generated/limits';
import {formatCount, formatPounds} from '../../utils/format';

const LIMIT_TEXTS = {
  ...LIMITS,
  maxAmount: formatPounds(LIMITS.maxAmount),
  maxFloorAreaM2: formatCount(LIMITS.maxFloorAreaM2),
  minYear: LIMITS.minDate.slice(0, 4),
  maxYear: LIMITS.maxDate.slice(0, 4),
};

/** With `field`, the message for an empty field says what to enter. */
export function describeFieldError(t: TFunction, code: FieldErrorCode, field?: FieldName): string {
  const defaultValue = t(`forms.errors.${code}`, LIMIT_TEXTS);
  return code === 'required' && field ? t(`forms.required.${field}`, {defaultValue}) : defaultValue;
}

import {parseAmount, parseDecimal} from '../../domain/parsing';
import {formatAmountInput} from '../../utils/format';

/** Returns `value` as an amount field shows it. Text that is not an amount stays as it is. */
export function toAmountText(value: string | number | null): string {
  const text = String(value ?? '');
  const amount = parseAmount(text);
  return amount === null ? text : formatAmountInput(amount);
}

/** Returns `value` as a percentage field shows it. Text that is not a number stays as it is. */
export function toPercentText(value: string | number | null): string {
  const text = String(value ?? '');
  const percentage = parseDecimal(text);
  return percentage === null ? text : `${percentage}%`;
}

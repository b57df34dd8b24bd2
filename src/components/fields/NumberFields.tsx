import type {ReactElement} from 'react';
import {parseAmount, parseDecimal} from '../../domain/parsing';
import {formatAmountInput} from '../../utils/format';
import {TextField, type TextFieldProps} from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

interface ReformattingFieldProps extends NumberFieldProps {
  parseText(text: string): number | null;
  formatNumber(parsedNumber: number): string;
}

/** Leaves the text alone while the user types, and formats it on blur if it parses. */
function ReformattingField({
  parseText,
  formatNumber,
  onBlur,
  ...fieldProps
}: ReformattingFieldProps): ReactElement {
  function reformatText(): void {
    const parsedNumber = parseText(fieldProps.value);
    if (parsedNumber !== null && formatNumber(parsedNumber) !== fieldProps.value) {
      fieldProps.onChangeText(formatNumber(parsedNumber));
    }
    onBlur?.();
  }

  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
      onBlur={reformatText}
    />
  );
}

/** Holds text for `parseAmount`. */
export function AmountField(fieldProps: NumberFieldProps): ReactElement {
  return (
    <ReformattingField {...fieldProps} parseText={parseAmount} formatNumber={formatAmountInput} />
  );
}

/** Holds text for `parseDecimal`. */
export function PercentField(fieldProps: NumberFieldProps): ReactElement {
  return (
    <ReformattingField
      {...fieldProps}
      parseText={parseDecimal}
      formatNumber={percentage => `${percentage}%`}
    />
  );
}

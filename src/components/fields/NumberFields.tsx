import type {ReactElement} from 'react';
import {toAmountText, toPercentText} from '../forms/formatValues';
import {TextField, type TextFieldProps} from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

interface ReformattingFieldProps extends NumberFieldProps {
  formatText(text: string): string;
}

/** Leaves the text alone while the user types, and formats it on blur if it parses. */
function ReformattingField({
  formatText,
  onBlur,
  ...fieldProps
}: ReformattingFieldProps): ReactElement {
  function reformatText(): void {
    const formattedText = formatText(fieldProps.value);
    if (formattedText !== fieldProps.value) {
      fieldProps.onChangeText(formattedText);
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
  return <ReformattingField placeholder="£" {...fieldProps} formatText={toAmountText} />;
}

/** Holds text for `parseDecimal`. */
export function PercentField(fieldProps: NumberFieldProps): ReactElement {
  return <ReformattingField placeholder="%" {...fieldProps} formatText={toPercentText} />;
}

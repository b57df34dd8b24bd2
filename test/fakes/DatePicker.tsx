import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import type {DatePickerProps} from '../../src/services/interfaces';

export const DATE_PICKER_LABEL = 'Date picker';

/** Confirms the `YYYY-MM-DD` text that is entered. Like a real picker, it keeps to its range. */
export function FakeDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
}: DatePickerProps): ReactElement {
  function confirmDate(date: string): void {
    if (date < (minimumDate ?? date) || date > (maximumDate ?? date)) {
      throw new Error(
        `Date is out of range: date=${date}, minimumDate=${minimumDate}, maximumDate=${maximumDate}`,
      );
    }
    onConfirm(date);
  }
  return (
    <TextInput
      aria-label={DATE_PICKER_LABEL}
      defaultValue={initialDate}
      onChangeText={confirmDate}
    />
  );
}

import {useState, type ReactElement} from 'react';
import {AppDialog} from '../../src/components/AppDialog';
import {Button} from '../../src/components/Button';
import {radii, spacing} from '../../src/constants/theme';
import {useAppTheme} from '../../src/hooks/useAppTheme';
import type {DatePickerProps} from '../../src/services/interfaces';

export function BrowserDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const {colors} = useAppTheme();
  const [selection, setSelection] = useState({date: initialDate, isValid: true});
  return (
    <AppDialog title={title} onDismiss={onCancel}>
      <input
        type="date"
        required
        aria-label={title}
        defaultValue={initialDate}
        min={minimumDate}
        max={maximumDate ?? '9999-12-31'}
        onChange={({target}) => setSelection({date: target.value, isValid: target.validity.valid})}
        style={{
          padding: spacing.lg,
          border: 'none',
          borderRadius: radii.input,
          font: '16px -apple-system, Roboto, sans-serif',
          color: colors.text,
          background: colors.surfaceMuted,
        }}
      />
      <Button
        label="Done"
        disabled={!selection.isValid}
        onPress={() => onConfirm(selection.date)}
      />
    </AppDialog>
  );
}

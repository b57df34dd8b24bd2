import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import type {IsoDate} from '../../domain/types';
import {LIMITS} from '../../services/generated/limits';
import {DateField} from '../fields/DateField';
import {TextButton} from '../TextButton';
import {useFormField, type FormFieldProps} from './useFormField';

interface FormDateFieldProps extends FormFieldProps {
  initialDate?: IsoDate;
  maximumDate?: IsoDate;
  /** Adds a button that empties an optional date. */
  clearLabel?: string;
}

export function FormDateField({
  initialDate,
  maximumDate = LIMITS.maxDate,
  clearLabel,
  ...fieldProps
}: FormDateFieldProps): ReactElement {
  const field = useFormField(fieldProps);

  function selectDate(date: string): void {
    field.setValue(date);
    field.markTouched();
  }

  return (
    <View ref={field.viewRef} collapsable={false}>
      <DateField
        {...field.messageProps}
        value={field.value || null}
        initialDate={initialDate}
        minimumDate={LIMITS.minDate}
        maximumDate={maximumDate}
        onChange={selectDate}
      />
      {clearLabel !== undefined && field.value !== '' && (
        <TextButton label={clearLabel} onPress={() => selectDate('')} style={styles.clearButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: {alignSelf: 'flex-start', marginLeft: spacing.md, marginBottom: -spacing.sm},
});

import {useState, type ReactElement} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {IsoDate} from '../../domain/types';
import {useToday} from '../../hooks/useToday';
import {formatDate} from '../../utils/format';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';

export interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange(date: IsoDate): void;
  /** Where the picker opens while `value` is `null`. Defaults to today. */
  initialDate?: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

export function DateField({
  value,
  onChange,
  initialDate,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const {DatePicker} = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-blank-outline"
        valueText={value && formatDate(value)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={fieldProps.label}
          initialDate={value ?? initialDate ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsPicking(false)}
          onConfirm={date => {
            setIsPicking(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}

import {useState, type ReactElement} from 'react';
import type {Option} from '../PillTabs';
import type {FieldProps} from './FieldFrame';
import {OptionDialog} from './OptionDialog';
import {PickerField} from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

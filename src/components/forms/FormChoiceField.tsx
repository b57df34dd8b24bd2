import type {ReactElement} from 'react';
import {View} from 'react-native';
import {FieldMessage} from '../fields/FieldFrame';
import {PillTabs, type Option} from '../PillTabs';
import {useFormField, type FormFieldProps} from './useFormField';

interface FormChoiceFieldProps extends FormFieldProps {
  options: Option<string>[];
  /** Called before the value is stored, to change fields that depend on it. */
  onSelect?(value: string): void;
}

export function FormChoiceField({
  options,
  onSelect,
  ...fieldProps
}: FormChoiceFieldProps): ReactElement {
  const field = useFormField(fieldProps);

  function selectOption(value: string): void {
    onSelect?.(value);
    field.setValue(value);
  }

  return (
    <View ref={field.viewRef} collapsable={false}>
      <PillTabs
        label={field.messageProps.label}
        options={options}
        value={field.value}
        onChange={selectOption}
      />
      <FieldMessage {...field.messageProps} />
    </View>
  );
}

import type {ComponentType, ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {View, type TextInputProps} from 'react-native';
import type {NumberFieldProps} from '../fields/NumberFields';
import {TextField} from '../fields/TextField';
import {useFormField, type FormFieldProps} from './useFormField';

interface FormTextFieldProps
  extends FormFieldProps, Pick<TextInputProps, 'autoCapitalize' | 'inputMode' | 'placeholder'> {
  /** The field component, such as AmountField. Defaults to TextField. */
  as?: ComponentType<NumberFieldProps>;
  /** The path of the field that the return key moves to. Without one, it closes the keyboard. */
  nextField?: string;
}

export function FormTextField({
  as: Field = TextField,
  name,
  path,
  label,
  hint,
  nextField,
  ...inputProps
}: FormTextFieldProps): ReactElement {
  const {setFocus} = useFormContext();
  const field = useFormField({name, path, label, hint});
  return (
    <View ref={field.viewRef} collapsable={false}>
      <Field
        {...inputProps}
        {...field.messageProps}
        ref={field.inputRef}
        value={field.value}
        onChangeText={field.setValue}
        onBlur={field.markTouched}
        autoCorrect={false}
        returnKeyType={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextField ? () => setFocus(nextField) : undefined}
      />
    </View>
  );
}

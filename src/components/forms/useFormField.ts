import {useImperativeHandle, useRef, type RefObject} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {createRequiredContext} from '../../contexts/createRequiredContext';
import {FIELD_NAMES, type FieldName} from '../../domain/validation/fieldNames';
import {fieldErrorCodeSchema} from '../../domain/validation/fieldSchemas';
import type {FieldHandle} from '../fields/TextField';
import {describeFieldError} from './fieldErrors';

const [ScrollToViewContext, useScrollToView] =
  createRequiredContext<(view: View) => void>('ScrollToView');
export {ScrollToViewContext};

type TextValues = Record<string, string>;

export interface FormFieldProps {
  name: FieldName;
  /** The path of the value in the form, when `name` is a list. */
  path?: string;
  /** Replaces the field's usual label. */
  label?: string;
  hint?: string;
}

interface FormField {
  value: string;
  messageProps: {label: string; hint?: string; error?: string};
  /** Attach it to the view that is scrolled to when the form focuses the field. */
  viewRef: RefObject<View | null>;
  inputRef: RefObject<FieldHandle | null>;
  setValue(value: string): void;
  /** Shows the field's error from now on. */
  markTouched(): void;
}

/** Connects a control to one text value of the surrounding RecordForm. */
export function useFormField({name, path = name, label, hint}: FormFieldProps): FormField {
  const {t} = useTranslation();
  const {getFieldState, trigger} = useFormContext<TextValues>();
  const {field, fieldState} = useController<TextValues>({name: path});
  const scrollToView = useScrollToView();
  const viewRef = useRef<View>(null);
  const inputRef = useRef<FieldHandle>(null);

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      if (viewRef.current) {
        scrollToView(viewRef.current);
      }
    },
  }));

  function setValue(value: string): void {
    field.onChange(value);
    // A rule can span two fields: a new price may clear or cause the deposit's error.
    const checkedNames = FIELD_NAMES.filter(otherName => {
      const {invalid, isTouched} = getFieldState(otherName);
      return otherName !== name && (invalid || isTouched === true);
    });
    if (checkedNames.length > 0) {
      void trigger(checkedNames);
    }
  }

  const errorCode = fieldState.error && fieldErrorCodeSchema.parse(fieldState.error.message);
  return {
    value: field.value,
    messageProps: {
      label: label ?? t(`forms.labels.${name}`),
      hint,
      error: errorCode && describeFieldError(t, errorCode, name),
    },
    viewRef,
    inputRef,
    setValue,
    markTouched: field.onBlur,
  };
}

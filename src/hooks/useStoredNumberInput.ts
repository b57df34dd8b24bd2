import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import type {z} from 'zod';
import {useNumberInput, type NumberInput} from './useNumberInput';

interface StoredNumberOptions<Value> {
  schema: z.ZodType<Value, string>;
  storedValue: Value;
  formatValue(value: Value): string;
  onSave(value: Value): void;
}

interface StoredNumberInput<Value> extends NumberInput<Value> {
  fieldProps: NumberInput<Value>['fieldProps'] & {onBlur(): void};
}

/**
 * Holds a calculator field whose value is stored. A valid value is saved when the user leaves the
 * field, the screen or the app, and not at each keystroke: `120` would store `12` on the way.
 */
export function useStoredNumberInput<Value>({
  schema,
  storedValue,
  formatValue,
  onSave,
}: StoredNumberOptions<Value>): StoredNumberInput<Value> {
  const input = useNumberInput(schema, formatValue(storedValue));
  const isScreenFocused = useIsFocused();

  // A field without an unsaved edit follows a value that another device saves.
  const [previousStoredValue, setPreviousStoredValue] = useState(storedValue);
  if (storedValue !== previousStoredValue) {
    setPreviousStoredValue(storedValue);
    if (input.value === previousStoredValue) {
      input.resetText();
    }
  }

  function saveValue(): void {
    if (input.isEdited && input.value !== undefined && input.value !== storedValue) {
      onSave(input.value);
    }
  }

  const saveLatestValue = useEffectEvent(saveValue);
  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', () => saveLatestValue());
    return () => {
      subscription.remove();
      saveLatestValue();
    };
  }, [isScreenFocused]);

  return {...input, fieldProps: {...input.fieldProps, onBlur: saveValue}};
}

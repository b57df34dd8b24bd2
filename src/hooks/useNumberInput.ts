import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {describeFieldError} from '../components/forms/fieldErrors';
import {fieldErrorCodeSchema} from '../domain/validation/fieldSchemas';

export interface NumberInput<Value> {
  /** `undefined` while the text is invalid. */
  value: Value | undefined;
  isEdited: boolean;
  /** Returns the field to `defaultText`. */
  resetText(): void;
  /** Spread these into an AmountField or a PercentField. */
  fieldProps: {value: string; onChangeText(text: string): void; error: string | undefined};
}

/** Holds a calculator field, parsed at each keystroke. It follows `defaultText` until edited. */
export function useNumberInput<Value>(
  schema: z.ZodType<Value, string>,
  defaultText: string,
): NumberInput<Value> {
  const {t} = useTranslation();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? defaultText;
  const {data, error} = schema.safeParse(text);

  return {
    value: data,
    isEdited: editedText !== null,
    resetText: () => setEditedText(null),
    fieldProps: {
      value: text,
      onChangeText: setEditedText,
      error: error && describeFieldError(t, fieldErrorCodeSchema.parse(error.issues[0]?.message)),
    },
  };
}

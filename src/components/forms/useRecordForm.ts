import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type FieldValues, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';

/**
 * Returns a form that validates a field on blur. When `values` changes, as after an edit on another
 * device, the fields that the user has not edited follow it.
 */
export function useRecordForm<Values extends FieldValues, Fields>(
  schema: z.ZodType<Fields, Values>,
  values: Values,
): UseFormReturn<Values, unknown, Fields> {
  return useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    values,
    resetOptions: {keepDirty: true, keepDirtyValues: true, keepErrors: true, keepTouched: true},
  });
}

import type {z} from 'zod';
import {createValidationError} from './ProblemError.js';

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Parses a flat request body or path parameters, or throws `validation_failed`. */
export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const {success, data, error} = schema.safeParse(input);
  if (!success) {
    // An array of invalid items has one issue per item, so keep one message per field.
    const messageByField = new Map(
      error.issues.map(({path, message}) => [String(path[0] ?? 'body'), message]),
    );
    throw createValidationError([...messageByField].map(([field, message]) => ({field, message})));
  }

  const errors = Object.entries(data ?? {})
    .filter(([, value]) => typeof value === 'string' && !isStorableText(value))
    .map(([field]) => ({field, message: 'Text must not contain NUL or a lone surrogate'}));
  if (errors.length > 0) {
    throw createValidationError(errors);
  }
  return data;
}

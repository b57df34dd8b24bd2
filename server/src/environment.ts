import {z} from 'zod';

export const portSchema = z.coerce.number().int().min(0).max(65_535).default(4000);

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const {success, data, error} = schema.safeParse(setVariables);
  if (success) {
    return data;
  }
  const descriptions = error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return name in setVariables ? `${name} (${message})` : name;
  });
  throw new Error(`Set these environment variables: ${descriptions.join(', ')}`);
}

/** Reports a startup failure in one line. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

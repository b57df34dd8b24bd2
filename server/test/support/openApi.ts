import {readFileSync} from 'node:fs';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  properties?: Record<string, JsonSchema>;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** An OpenAPI path, such as `/properties/{id}`. */
  path: string;
  /** The schemas of the request body's fields. */
  fields?: Record<string, JsonSchema>;
}

interface OperationObject {
  operationId: string;
  requestBody?: {content: {'application/json': {schema: JsonSchema}}};
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: {schemas: Record<string, JsonSchema>};
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function resolveSchema(schema: JsonSchema): JsonSchema {
  const name = schema.$ref?.replace('#/components/schemas/', '') ?? '';
  return document.components.schemas[name] ?? schema;
}

function getFields({requestBody}: OperationObject): Operation['fields'] {
  if (!requestBody) {
    return undefined;
  }
  const {properties = {}} = resolveSchema(requestBody.content['application/json'].schema);
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [name, resolveSchema(schema)]),
  );
}

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    operationId: operation.operationId,
    method: method as Operation['method'],
    path,
    fields: getFields(operation),
  })),
);

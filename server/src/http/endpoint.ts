import type {z} from 'zod';

/** The contract of one route. It both validates requests and generates the OpenAPI file. */
export interface Endpoint {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** An Express path, such as `/properties/:id`. */
  path: string;
  access: 'public' | 'authenticated';
  params?: z.ZodObject;
  body?: z.ZodType;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType;
}

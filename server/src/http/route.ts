import type {z} from 'zod';
import type {Endpoint} from './endpoint.js';
import type {JsonText} from './JsonText.js';
import type {PreparedJson} from './PreparedJson.js';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type Result<Schema> = Parsed<Schema> | PreparedJson<Parsed<Schema>> | JsonText;

export interface RouteRequest<E extends Endpoint> {
  params: Parsed<E['params']>;
  body: Parsed<E['body']>;
  userId: E['access'] extends 'authenticated' ? string : null;
  clientIp: string;
}

export type RouteHandler<E extends Endpoint> = E['response'] extends z.ZodType
  ? (request: RouteRequest<E>) => Result<E['response']> | Promise<Result<E['response']>>
  : (request: RouteRequest<E>) => Promise<void>;

export interface Route {
  endpoint: Endpoint;
  /** `handle` throws `account_deleted` by itself, which saves the router a query. */
  detectsDeletedUser?: boolean;
  handle(request: {
    params: unknown;
    body: unknown;
    userId: string | null;
    clientIp: string;
  }): unknown;
}

/**
 * Binds a handler to an endpoint. The router authenticates and parses the request as `endpoint`
 * declares, and sends the handler's result with `endpoint.status`.
 */
export function defineRoute<E extends Endpoint>(endpoint: E, handle: RouteHandler<E>): Route;
export function defineRoute(endpoint: Endpoint, handle: (request: never) => unknown): Route {
  return {endpoint, handle};
}

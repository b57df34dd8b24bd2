import type {RequestHandler} from 'express';
import type {ProblemCode} from '../../src/services/api/ApiError';
import {Problem} from './problem';

const DEFAULT_CODE_BY_STATUS: Record<number, ProblemCode> = {
  400: 'validation_failed',
  401: 'unauthorized',
  409: 'property_not_synced',
  429: 'rate_limited',
  503: 'service_unavailable',
};

export interface Fault {
  /** Matches requests whose `METHOD /path` starts with this text. Defaults to every request. */
  request?: string;
  /** How many matching requests are affected. Defaults to 1; `Infinity` lasts until cleared. */
  count?: number;
  /** Answers with this error status, without processing the request. */
  status?: number;
  code?: ProblemCode;
  /** Answers with `status` and this body instead of problem details, as a proxy does. */
  proxyBody?: string;
  /** Processes the request at once and delays its response. */
  delayMs?: number;
  /** Processes the request and closes the connection instead of responding. */
  dropResponse?: boolean;
}

export type ActiveFault = Fault & {count: number};

/** What the transport must do with the response. */
export type DeliveryFault = Pick<Fault, 'delayMs' | 'dropResponse'>;

/** Applies the first matching entry of `faults`, and counts it down. */
export function createFaultMiddleware(faults: ActiveFault[]): RequestHandler {
  return (request, response, next) => {
    const requestLine = `${request.method} ${request.path}`;
    const fault = faults.find(
      candidate => candidate.count > 0 && requestLine.startsWith(candidate.request ?? ''),
    );
    if (fault) {
      fault.count -= 1;
      response.locals.deliveryFault = fault;
    }
    if (fault?.proxyBody !== undefined) {
      response.status(fault.status ?? 200).send(fault.proxyBody);
      return;
    }
    if (fault?.status) {
      throw new Problem(
        fault.status,
        fault.code ?? DEFAULT_CODE_BY_STATUS[fault.status] ?? 'internal_error',
      );
    }
    next();
  };
}

import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {isTransientDatabaseError} from '../database/errors.js';
import {ProblemError} from './ProblemError.js';

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  // Express and its body parser set `status` on the errors that a request causes.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ProblemError('payload_too_large', 'The request body exceeds 100 kB');
  }
  if (status === 400 || status === 415) {
    return new ProblemError('malformed_request', 'The URL or the JSON body cannot be decoded');
  }
  if (isTransientDatabaseError(error)) {
    return new ProblemError('service_unavailable', 'The database is unavailable');
  }
  return new ProblemError('internal_error', 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const problemError = toProblemError(error);
    if (problemError.status >= 500) {
      logger.error({err: error}, 'Request failed');
    }
    if (problemError.status === 401) {
      response.setHeader('WWW-Authenticate', 'Bearer');
    }
    if (problemError.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', problemError.retryAfterSeconds);
    }
    response
      .status(problemError.status)
      .type('application/problem+json')
      .json(problemError.toProblem());
  };
}

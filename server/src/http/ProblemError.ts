import {STATUS_CODES} from 'node:http';
import type {Problem, ProblemCode} from './problemSchema.js';

const STATUS_BY_CODE: Record<ProblemCode, number> = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_reset_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  invalid_identity_token: 401,
  account_deleted: 401,
  subscription_required: 403,
  plan_limit_reached: 403,
  property_read_only: 403,
  tier_required: 403,
  mortgage_limit_reached: 403,
  receipt_in_use: 403,
  not_found: 404,
  email_taken: 409,
  property_not_synced: 409,
  record_deleted: 410,
  payload_too_large: 413,
  receipt_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

interface ProblemOptions extends ErrorOptions {
  errors?: Problem['errors'];
  retryAfterSeconds?: number;
}

/** Thrown by a handler to send a problem response. `code` determines the HTTP status. */
export class ProblemError extends Error {
  readonly code: ProblemCode;
  readonly status: number;
  readonly errors: Problem['errors'];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ProblemCode, detail: string, options: ProblemOptions = {}) {
    super(detail, options);
    this.name = 'ProblemError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.errors = options.errors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toProblem(): Problem {
    const {status, code, message, errors} = this;
    return {title: STATUS_CODES[status] ?? 'Error', status, code, detail: message, errors};
  }
}

export function createValidationError(errors: NonNullable<Problem['errors']>): ProblemError {
  const detail = errors.map(({field, message}) => `${field}: ${message}`).join('; ');
  return new ProblemError('validation_failed', detail, {errors});
}

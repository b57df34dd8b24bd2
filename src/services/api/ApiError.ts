import type {components} from '../generated/api';

export type ProblemCode = components['schemas']['ProblemCode'];

// The API answers 404 to a path that a proxy has misrouted.
const RETRYABLE_CLIENT_STATUSES = [404, 409, 429];

export class ApiError extends Error {
  /** `null` without a response from the API: no network, a timeout, an abort or a captive portal. */
  readonly status: number | null;
  /** `null` unless the response held problem details. */
  readonly code: ProblemCode | null;

  constructor(request: string, status: number | null, code: ProblemCode | null) {
    super(`Request failed: ${request}, status=${status}, code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }

  /** Whether the API itself, not a proxy, gave an answer that a retry would repeat. */
  get isRefusal(): boolean {
    return (
      this.code !== null &&
      this.status !== null &&
      this.status < 500 &&
      !RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}

import type {ProblemCode} from '../../src/services/api/ApiError';

/** Thrown by a handler to send problem details. */
export class Problem extends Error {
  readonly status: number;
  readonly code: ProblemCode;

  constructor(status: number, code: ProblemCode) {
    super(`Request refused: status=${status}, code=${code}`);
    this.status = status;
    this.code = code;
  }
}

import {vi} from 'vitest';

/** Polls until `assertion` stops throwing, and fails with its last error after 40 seconds. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, {timeout: 40_000, interval: 50});
}

import {setTimeout as sleep} from 'node:timers/promises';
import PQueue from 'p-queue';
import pRetry from 'p-retry';

export interface ProviderOptions {
  baseUrl: string;
  /** Covers one attempt, from connecting to the end of the body. */
  timeoutMs: number;
  retryCount: number;
  /** The delay before the first retry. It doubles for each later one. */
  retryDelayMs: number;
  concurrency: number;
  requestsPerSecond: number;
}

interface ProviderRequest {
  headers: Record<string, string>;
  /** Makes the request a form-encoded POST. */
  body?: URLSearchParams;
}

/** `readResponse` is part of the attempt, so a truncated or malformed body is retried. */
export type SendRequest = <Result>(
  path: string,
  request: ProviderRequest,
  readResponse: (response: Response) => Promise<Result>,
) => Promise<Result>;

const USER_AGENT = 'Quoin/1.0';
/** A longer wait would block the provider's job queue, so it is left to the scheduled retry. */
const MAX_RETRY_AFTER_MS = 60_000;

class HttpStatusError extends Error {
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(response: Response) {
    // The query string is omitted because it can contain a user's postcode.
    super(`Provider request failed: status=${response.status}, url=${response.url.split('?')[0]}`);
    this.name = 'HttpStatusError';
    this.status = response.status;
    this.retryAfterMs = parseRetryAfterMs(response.headers.get('Retry-After') ?? '0');
  }
}

/** The header is either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

function isRetryable(error: Error): boolean {
  return (
    !(error instanceof HttpStatusError) ||
    ((error.status === 429 || error.status >= 500) && error.retryAfterMs <= MAX_RETRY_AFTER_MS)
  );
}

export function assertSuccess(response: Response): void {
  if (!response.ok) {
    throw new HttpStatusError(response);
  }
}

/** Creates a request function with one provider's timeout, retries and rate limit. */
export function createProviderClient(options: ProviderOptions): SendRequest {
  const {baseUrl, timeoutMs, retryCount, retryDelayMs, concurrency, requestsPerSecond} = options;
  const queue = new PQueue({concurrency, interval: 1000, intervalCap: requestsPerSecond});

  return (path, {headers, body}, readResponse) => {
    async function attemptRequest(): ReturnType<typeof readResponse> {
      try {
        const response = await fetch(baseUrl + path, {
          method: body ? 'POST' : 'GET',
          headers: {'User-Agent': USER_AGENT, ...headers},
          body,
          signal: AbortSignal.timeout(timeoutMs),
        });
        return await readResponse(response);
      } catch (error) {
        // p-retry does not retry every `TypeError` that `fetch` throws, so those are wrapped too.
        throw error instanceof HttpStatusError
          ? error
          : new Error(`Provider request failed: baseUrl=${baseUrl}`, {cause: error});
      }
    }

    return pRetry(() => queue.add(attemptRequest, {throwOnTimeout: true}), {
      retries: retryCount,
      minTimeout: retryDelayMs,
      randomize: true,
      async onFailedAttempt(error) {
        if (!isRetryable(error)) {
          throw error;
        }
        if (error instanceof HttpStatusError && error.retriesLeft > 0) {
          await sleep(error.retryAfterMs);
        }
      },
    });
  };
}

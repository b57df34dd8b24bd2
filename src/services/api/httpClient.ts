import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {ZodType} from 'zod';
import type {components} from '../generated/api';
import type {Services} from '../interfaces';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
const EMPTY_RESPONSE_STATUSES = [202, 204];

export interface ApiRequest extends AxiosRequestConfig {
  /** Omitted when the API answers 202 or 204, without a body. */
  bodySchema?: ZodType;
}

export interface HttpClient {
  /** Resolves for the API's 2xx or 304 response, and otherwise rejects with `ApiError`. */
  sendRequest<Body>(request: ApiRequest): Promise<AxiosResponse<Body>>;
  /** Server time minus device time at the latest response, or `null` before the first. */
  getClockOffsetMs(): number | null;
}

/** A proxy or a captive portal may report success for a request that never reached the API. */
function isApiSuccess({bodySchema, headers}: ApiRequest, {status, data}: AxiosResponse): boolean {
  if (status === 304) {
    return headers?.['If-None-Match'] !== undefined;
  }
  return bodySchema ? bodySchema.safeParse(data).success : EMPTY_RESPONSE_STATUSES.includes(status);
}

// The axios error holds tokens and passwords, so it is not kept as the cause.
function createApiError(
  {method, url}: ApiRequest,
  response?: AxiosResponse<components['schemas']['Problem'] | null>,
): ApiError {
  const isProblem = String(response?.headers['content-type']).includes('application/problem+json');
  const code = isProblem ? response?.data?.code : null;
  return new ApiError(`${method} ${url}`, response?.status ?? null, code ?? null);
}

export function createHttpClient(
  services: Pick<Services, 'config' | 'httpAdapter' | 'getCurrentTime'>,
): HttpClient {
  const client = axios.create({
    baseURL: services.config.apiBaseUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: status => (status >= 200 && status < 300) || status === 304,
  });
  let clockOffsetMs: number | null = null;

  // `Date` is truncated to seconds and precedes the response, so corrected time never runs ahead.
  function recordClockOffset(response: AxiosResponse): void {
    const serverTimeMs = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTimeMs)) {
      clockOffsetMs = serverTimeMs - services.getCurrentTime().getTime();
    }
  }

  return {
    async sendRequest<Body>(request: ApiRequest) {
      const {bodySchema, ...config} = request;
      const response = await client.request<Body>(config).catch((error: unknown) => {
        throw axios.isAxiosError(error) ? createApiError(request, error.response) : error;
      });
      if (!isApiSuccess(request, response)) {
        throw createApiError(request);
      }
      recordClockOffset(response);
      return response;
    },
    getClockOffsetMs: () => clockOffsetMs,
  };
}

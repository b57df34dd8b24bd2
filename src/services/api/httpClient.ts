import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {components} from '../generated/api';
import type {Services} from '../interfaces';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpClient {
  /** Resolves for a 2xx or 304 response, and otherwise rejects with `ApiError`. */
  sendRequest<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>>;
  /** Server time minus device time at the latest response, or `null` before the first. */
  getClockOffsetMs(): number | null;
}

export function createHttpClient(
  services: Pick<Services, 'config' | 'httpAdapter' | 'getCurrentTime'>,
): HttpClient {
  const client = axios.create({
    baseURL: services.config.apiBaseUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: status => (status >= 200 && status < 300) || status === 304,
    // By default axios passes a body that is not JSON through as a string.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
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
    async sendRequest<Body>(request: AxiosRequestConfig) {
      try {
        const response = await client.request<Body>(request);
        recordClockOffset(response);
        return response;
      } catch (error) {
        if (!axios.isAxiosError<components['schemas']['Problem'] | null>(error)) {
          throw error;
        }
        // The axios error holds tokens and passwords, so it is not kept as the cause.
        throw new ApiError(
          `${request.method} ${request.url}`,
          error.response?.status ?? null,
          error.response?.data?.code ?? null,
        );
      }
    },
    getClockOffsetMs: () => clockOffsetMs,
  };
}

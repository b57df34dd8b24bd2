import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {Express} from 'express';
import {IncomingMessage, ServerResponse} from 'node:http';
import {Socket} from 'node:net';
import type {DeliveryFault} from './faults';

export interface LoggedRequest {
  /** Such as `PUT /me`. */
  requestLine: string;
  body: unknown;
  status: number;
}

/** Calls `app` without a socket, so that a request needs no real time and leaves no open handle. */
function dispatchRequest(
  app: Express,
  config: InternalAxiosRequestConfig,
  log: LoggedRequest[],
): Promise<{response: AxiosResponse; fault: DeliveryFault}> {
  const request = Object.assign(new IncomingMessage(new Socket()), {
    method: config.method?.toUpperCase(),
    url: config.url,
    headers: Object.fromEntries(
      [...config.headers].map(([name, value]) => [name.toLowerCase(), String(value)]),
    ),
    body: config.data === undefined ? undefined : JSON.parse(config.data),
  });
  const locals: {deliveryFault?: DeliveryFault} = {};
  const serverResponse = new ServerResponse(request);

  return new Promise(resolve => {
    function end(body: Buffer | string = ''): void {
      const status = serverResponse.statusCode;
      const headers = Object.fromEntries(
        Object.entries(serverResponse.getHeaders()).map(([name, value]) => [name, String(value)]),
      );
      log.push({requestLine: `${request.method} ${config.url}`, body: request.body, status});
      resolve({
        response: {status, statusText: '', headers, data: String(body), config},
        fault: locals.deliveryFault ?? {},
      });
    }
    app(request, Object.assign(serverResponse, {locals, end}));
  });
}

/** Rejects on timeout and on abort, as a real transport does. */
function waitForDelivery(config: InternalAxiosRequestConfig, delayMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  return new Promise((resolve, reject) => {
    function abortRequest(): void {
      clearTimeout(timer);
      reject(new CanceledError());
    }
    const timer = setTimeout(
      () => {
        config.signal?.removeEventListener?.('abort', abortRequest);
        if (delayMs > timeoutMs) {
          reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config));
        } else {
          resolve();
        }
      },
      Math.min(delayMs, timeoutMs),
    );
    config.signal?.addEventListener?.('abort', abortRequest);
  });
}

export function createHttpAdapter(
  app: Express,
  log: LoggedRequest[],
  isConnected: () => boolean,
): AxiosAdapter {
  return async config => {
    const createNetworkError = (): AxiosError =>
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!isConnected()) {
      throw createNetworkError();
    }
    const {response, fault} = await dispatchRequest(app, config, log);
    if (fault.delayMs) {
      await waitForDelivery(config, fault.delayMs);
    }
    if (fault.dropResponse || !isConnected()) {
      throw createNetworkError();
    }
    if (!config.validateStatus?.(response.status)) {
      throw new AxiosError(
        `Request failed: status=${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

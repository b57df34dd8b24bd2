import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';
import type {ProviderOptions} from '../../src/data-sources/providerClient.js';

export interface RecordedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Responder = (response: ServerResponse, request: RecordedRequest) => void;

export interface MockProvider {
  /** Points a client at the mock, with two retries and no delays. */
  options: Omit<ProviderOptions, 'timeoutMs' | 'concurrency'>;
  requests: RecordedRequest[];
}

export function respondWith(status: number, body: string | object = '', headers = {}): Responder {
  return response =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Starts a loopback server that uses `responders` in order, and then repeats the last one. */
export async function startMockProvider(...responders: Responder[]): Promise<MockProvider> {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const recordedRequest = {url, headers: request.headers, body: await readText(request)};
    const respond = responders[requests.length] ?? responders.at(-1);
    requests.push(recordedRequest);
    respond?.(response, recordedRequest);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const {port} = server.address() as AddressInfo;
  const baseUrl = `http://127.0.0.1:${port}`;
  return {requests, options: {baseUrl, retryCount: 2, retryDelayMs: 1, requestsPerSecond: 1000}};
}

import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

/** A string `body` is sent as it is. `'noResponse'` leaves the request open. */
export type MockResponse = {status: number; body: object | string} | 'noResponse';

export interface MockStoreServer {
  url: string;
  requests: {path: string; headers: IncomingHttpHeaders; body: string}[];
}

/** Starts a loopback server that sends `mockResponse` to each request of the current test. */
export async function startMockStoreServer(mockResponse: MockResponse): Promise<MockStoreServer> {
  const requests: MockStoreServer['requests'] = [];
  const server = createServer(async (request, response) => {
    requests.push({path: request.url ?? '', headers: request.headers, body: await text(request)});
    if (mockResponse !== 'noResponse') {
      const {status, body} = mockResponse;
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return {url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests};
}

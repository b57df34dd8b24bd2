import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {createProviderClient, type ProviderOptions} from '../../src/data-sources/providerClient.js';
import {respondWith, startMockProvider} from './mockProvider.js';

/** Starts three requests at once, and returns how many of them the client sends immediately. */
async function countImmediateRequests(limits: Partial<ProviderOptions>): Promise<number> {
  const provider = await startMockProvider(respondWith(200));
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  const sendRequest = createProviderClient({
    ...provider.options,
    timeoutMs: 30_000,
    concurrency: 3,
    ...limits,
  });

  const responses = ['/1', '/2', '/3'].map(path =>
    sendRequest(path, {headers: {}}, response => response.text()),
  );
  const requestCount = fetchSpy.mock.calls.length;
  await Promise.all(responses);
  return requestCount;
}

describe('createProviderClient', () => {
  it('defers requests beyond the concurrency limit', async () => {
    expect(await countImmediateRequests({concurrency: 1})).toBe(1);
  });

  it('defers requests beyond the rate limit', async () => {
    expect(await countImmediateRequests({requestsPerSecond: 2})).toBe(2);
  });
});

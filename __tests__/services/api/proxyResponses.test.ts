import {buildId, buildProperties} from '../../../test/builders';
import {flushPromises} from '../../../test/device';
import type {Fault} from '../../../test/server/faults';
import {getRents, getSyncStatuses, saveProperty, startScenario} from '../../../test/syncScenario';

const PROXY_RESPONSES: [string, Fault][] = [
  ['200 with a sign-in page', {status: 200, proxyBody: '<html>Hotel Wi-Fi</html>'}],
  ['200 without a body', {status: 200, proxyBody: ''}],
  ['200 with its own JSON', {status: 200, proxyBody: '{"message":"Sign in to the network"}'}],
  ['401 with its own error code', {status: 401, proxyBody: '{"code":401}'}],
  ['403 with its own error code', {status: 403, proxyBody: '{"code":"Forbidden"}'}],
  ['404 from the API for a misrouted path', {status: 404, code: 'not_found'}],
  ['413 with an error page', {status: 413, proxyBody: '<html>Too large</html>'}],
];

describe.each(PROXY_RESPONSES)('a proxy that answers %s', (_name, response) => {
  const fault = {...response, count: Infinity};

  it('leaves an edit pending', async () => {
    const {device, server} = await startScenario();
    server.injectFault({...fault, request: 'PUT'});

    await saveProperty(device, {monthlyRent: 1100});

    expect(getRents(device)).toEqual([1100]);
    expect(getSyncStatuses(device)).toEqual(['pending']);
  });

  it('leaves a delete pending', async () => {
    const {device, server} = await startScenario();
    server.injectFault({...fault, request: 'DELETE'});

    await device.actions.deleteProperty(buildId(1));
    await flushPromises();

    expect(getSyncStatuses(device)).toEqual(['pending']);
  });

  it.each(['/me', '/subscription', '/properties'])('to GET %s changes no data', async path => {
    const {device, server} = await startScenario();
    server.injectFault({...fault, request: `GET ${path}`});

    await device.actions.synchronise();

    expect(device.services.keyValueStorage.writes).toEqual([]);
  });

  it('to a refresh leaves the stored tokens unchanged', async () => {
    const {device, server} = await startScenario();
    server.expireAccessTokens();
    server.injectFault({...fault, request: 'POST /auth/refresh'});

    await device.actions.synchronise();
    await flushPromises();

    expect(await device.services.tokenStorage.readTokens()).toMatchObject({
      refreshToken: 'refresh-1',
    });
  });

  it('does not report the account as deleted', async () => {
    const {device, server} = await startScenario();
    server.injectFault({...fault, request: 'DELETE /me'});

    await expect(device.session.actions.deleteAccount()).rejects.toMatchObject({name: 'ApiError'});
  });
});

describe('a captive portal', () => {
  it('stops the push at the first record and counts as offline', async () => {
    const {device, server} = await startScenario({properties: []});
    server.injectFault({proxyBody: '<html>Hotel Wi-Fi</html>', count: Infinity});

    await device.actions.importRecords({
      properties: buildProperties(2),
      mortgages: [],
    });
    await flushPromises();

    expect(server.requests).toHaveLength(1);
    expect(device.state.connection).toBe('offline');
  });
});

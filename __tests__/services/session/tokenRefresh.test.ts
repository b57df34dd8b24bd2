import {buildId} from '../../../test/builders';
import {getRents, saveProperty, startScenario, type SyncScenario} from '../../../test/syncScenario';

const OTHER_EMAIL = 'other@example.com';

async function startWithRefusedRefresh(): Promise<SyncScenario> {
  const scenario = await startScenario();
  scenario.server.expireAccessTokens();
  scenario.server.revokeRefreshTokens(scenario.account);
  await saveProperty(scenario.device, {monthlyRent: 1100});
  return scenario;
}

describe('refreshing tokens', () => {
  it('sends one refresh for five concurrent 401s', async () => {
    const {device, server} = await startScenario();
    server.expireAccessTokens();

    const results = await Promise.all(
      [1, 2, 3, 4, 5].map(() => device.actions.fetchComparables(buildId(1))),
    );

    expect(results).toEqual([[], [], [], [], []]);
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const {device, server} = await startScenario();
    server.expireAccessTokens();
    server.injectFault({request: 'GET /me', delayMs: 3000});
    void device.actions.synchronise();

    await jest.advanceTimersByTimeAsync(3000);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(device.state.connection).toBe('online');
  });

  it.each([
    ['a lost response', {dropResponse: true}],
    ['a timeout', {delayMs: 10_001}],
    ['a 429', {status: 429}],
    ['a 503', {status: 503}],
  ])('stays signed in after %s, and then syncs', async (_name, fault) => {
    const {device, server, account} = await startScenario();
    server.expireAccessTokens();
    server.injectFault({request: 'POST /auth/refresh', ...fault});
    await saveProperty(device, {monthlyRent: 1100});

    await jest.advanceTimersByTimeAsync(15_000);

    expect(device.status).toBe('signedIn');
    expect(getRents(account)).toEqual([1100]);
  });

  it('stores each rotated token for the next start', async () => {
    const {device, server} = await startScenario();

    for (let rotationCount = 0; rotationCount < 3; rotationCount += 1) {
      server.expireAccessTokens();
      await device.restart();
    }

    expect(device.state.connection).toBe('online');
  });

  it('does not use a rotated token that could not be stored', async () => {
    const {device, server} = await startScenario();
    jest
      .spyOn(device.services.tokenStorage, 'writeTokens')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    server.expireAccessTokens();
    await device.actions.synchronise();

    await device.actions.synchronise();

    expect(server.getRequests('POST /auth/refresh').map(({body}) => body)).toEqual([
      {refreshToken: 'refresh-1'},
      {refreshToken: 'refresh-1'},
    ]);
  });

  it('keeps an edit queued when the retry is also answered 401', async () => {
    const {device, server} = await startScenario();
    server.injectFault({request: 'PUT', status: 401, count: 2});

    await saveProperty(device, {monthlyRent: 1100});

    expect(device.state.unsyncedChanges).toMatchObject([{syncStatus: 'pending'}]);
  });
});

describe('a refused refresh', () => {
  it('signs the user out and tells them', async () => {
    const {device} = await startWithRefusedRefresh();

    expect(device.status).toBe('signedOut');
    expect(device.notices).toEqual([{type: 'refreshRefused'}]);
  });

  it('keeps the queue for the next sign-in', async () => {
    const {device, account} = await startWithRefusedRefresh();

    await device.signIn();

    expect(getRents(account)).toEqual([1100]);
  });

  it('hides the queue from another account', async () => {
    const {device, server} = await startWithRefusedRefresh();
    const otherAccount = server.createAccount({email: OTHER_EMAIL});

    await device.signIn(OTHER_EMAIL);

    expect(device.state).toMatchObject({properties: [], unsyncedChanges: []});
    expect(otherAccount.properties.size).toBe(0);
  });

  it("keeps the queue through another account's sign-out", async () => {
    const {device, server, account} = await startWithRefusedRefresh();
    server.createAccount({email: OTHER_EMAIL});
    await device.signIn(OTHER_EMAIL);
    await device.session.actions.signOut();

    await device.signIn();

    expect(getRents(account)).toEqual([1100]);
  });
});

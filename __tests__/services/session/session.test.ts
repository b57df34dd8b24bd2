import {buildId, buildProperty} from '../../../test/builders';
import {createDeviceServices, Device, flushPromises} from '../../../test/device';
import {RESET_CODE} from '../../../test/server/authRoutes';
import {TEST_EMAIL, TEST_PASSWORD} from '../../../test/server/testServer';
import {getRents, saveProperty, startScenario, type SyncScenario} from '../../../test/syncScenario';

const OTHER_EMAIL = 'other@example.com';

async function expectDeviceCleared(device: Device): Promise<void> {
  expect(device.status).toBe('signedOut');
  expect([...device.services.keyValueStorage.entries.keys()]).toEqual([]);
  expect(await device.services.tokenStorage.readTokens()).toBeNull();
}

async function startSignedOut(): Promise<SyncScenario> {
  const scenario = await startScenario();
  const device = new Device(createDeviceServices(scenario.server));
  await device.restart();
  return {...scenario, device};
}

describe('signing in', () => {
  it('rejects a wrong password with its code', async () => {
    const {device} = await startSignedOut();

    await expect(device.session.actions.signIn(TEST_EMAIL, 'wrong')).rejects.toMatchObject({
      status: 401,
      code: 'invalid_credentials',
    });

    expect(device.status).toBe('signedOut');
  });

  it('starts a new account without a plan after sign-up', async () => {
    const {device} = await startSignedOut();

    await device.session.actions.signUp(OTHER_EMAIL, TEST_PASSWORD);
    await flushPromises();

    expect(device.state).toMatchObject({
      profile: {email: OTHER_EMAIL},
      subscription: {tier: 'none'},
    });
  });

  it('accepts a platform credential', async () => {
    const {device} = await startSignedOut();

    await device.session.actions.signInWithPlatform({
      provider: 'google',
      identityToken: 'fake:google:1',
    });

    expect(device.status).toBe('signedIn');
  });

  it('follows from a password reset', async () => {
    const {device} = await startSignedOut();
    await device.session.actions.requestPasswordReset(TEST_EMAIL);

    await device.session.actions.confirmPasswordReset({
      email: TEST_EMAIL,
      code: RESET_CODE,
      password: 'another password',
    });

    expect(device.status).toBe('signedIn');
  });

  it('is required after a reinstall, although the Keychain still holds tokens', async () => {
    const {device} = await startScenario();
    device.services.keyValueStorage.entries.clear();

    await device.restart();

    await expectDeviceCleared(device);
  });
});

describe('tokens that cannot be read', () => {
  it('can be discarded without losing the queue', async () => {
    const {device, account} = await startScenario();
    await device.setConnected(false);
    await saveProperty(device, {monthlyRent: 1100});
    jest
      .spyOn(device.services.tokenStorage, 'readTokens')
      .mockRejectedValue(new Error('Decryption failed'));
    await device.restart();
    await device.setConnected(true);

    await device.session.actions.discardTokens();
    expect(device.status).toBe('signedOut');
    await device.signIn();

    expect(getRents(account)).toEqual([1100]);
  });
});

describe('signing out', () => {
  it('clears the device, offline too', async () => {
    const {device} = await startScenario();
    await device.setConnected(false);
    await saveProperty(device, {monthlyRent: 1100});

    await device.session.actions.signOut();

    await expectDeviceCleared(device);
  });

  it('revokes the refresh token', async () => {
    const {device, server} = await startScenario();

    await device.session.actions.signOut();
    await flushPromises();

    expect(server.state.refreshTokens.get('refresh-1')?.family.isRevoked).toBe(true);
  });

  it('stops all retries', async () => {
    const {device, server} = await startScenario();
    server.injectFault({request: 'PUT', delayMs: 5000});
    await saveProperty(device, {monthlyRent: 1100});

    await device.session.actions.signOut();
    await flushPromises();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('reports a device that could not be cleared', async () => {
    const {device} = await startScenario();
    device.services.keyValueStorage.remainingWriteCount = 0;

    await device.session.actions.signOut();

    expect(device.status).toBe('storageError');
  });
});

describe('a change of account while a request is in flight', () => {
  async function switchAccount({device, server}: SyncScenario): Promise<void> {
    server.createAccount({email: OTHER_EMAIL});
    await device.session.actions.signOut();
    await device.signIn(OTHER_EMAIL);
    await jest.advanceTimersByTimeAsync(60_000);
  }

  it("neither shows nor stores the first account's response", async () => {
    const scenario = await startScenario();
    scenario.account.properties.set(buildId(1), buildProperty({monthlyRent: 1050}));
    scenario.server.injectFault({request: 'GET /properties', delayMs: 3000});
    void scenario.device.actions.synchronise();
    await flushPromises();

    await switchAccount(scenario);

    expect(scenario.device.state.properties).toEqual([]);
    expect([...scenario.device.services.keyValueStorage.entries].join()).not.toContain(
      scenario.account.profile.id,
    );
  });

  it("does not retry the first account's edit with the second account's token", async () => {
    const scenario = await startScenario();
    scenario.server.injectFault({request: 'PUT', status: 401, delayMs: 3000});
    await saveProperty(scenario.device, {monthlyRent: 1100});

    await switchAccount(scenario);

    expect(scenario.server.getRequests('PUT')).toHaveLength(1);
  });

  it("does not store the first account's refreshed tokens", async () => {
    const scenario = await startScenario();
    scenario.server.expireAccessTokens();
    scenario.server.injectFault({request: 'POST /auth/refresh', delayMs: 3000});
    await saveProperty(scenario.device, {monthlyRent: 1100});

    await switchAccount(scenario);

    expect(await scenario.device.services.tokenStorage.readTokens()).toMatchObject({
      userId: buildId(800_002),
    });
  });
});

describe('deleting the account', () => {
  it('removes it from the server and the device', async () => {
    const {device, server} = await startScenario();

    await device.session.actions.deleteAccount();

    expect(server.state.accounts.size).toBe(0);
    await expectDeviceCleared(device);
  });

  it('rejects offline and keeps the data', async () => {
    const {device} = await startScenario();
    await device.setConnected(false);

    await expect(device.session.actions.deleteAccount()).rejects.toMatchObject({status: null});

    expect(getRents(device)).toEqual([1000]);
  });

  it('succeeds on a second attempt after a lost response', async () => {
    const {device, server} = await startScenario();
    server.injectFault({request: 'DELETE /me', dropResponse: true});
    await expect(device.session.actions.deleteAccount()).rejects.toMatchObject({status: null});

    await device.session.actions.deleteAccount();

    await expectDeviceCleared(device);
  });

  it('clears another device at its next request, and tells its user once', async () => {
    const {device, addDevice, server} = await startScenario();
    const otherDevice = await addDevice();
    await device.session.actions.deleteAccount();
    server.expireAccessTokens();

    await otherDevice.restart();

    await expectDeviceCleared(otherDevice);
    expect(otherDevice.notices).toEqual([{type: 'accountDeleted'}]);
  });
});

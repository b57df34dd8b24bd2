import {setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from '../../src/native/tokenStorage';

const mockPasswords = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  setGenericPassword: jest.fn(
    async (_username: string, password: string, {service}: {service: string}) => {
      mockPasswords.set(service, password);
      return {service};
    },
  ),
  getGenericPassword: async ({service}: {service: string}) =>
    mockPasswords.has(service) && {password: mockPasswords.get(service)},
  resetGenericPassword: async ({service}: {service: string}) => mockPasswords.delete(service),
}));

const TOKENS = {userId: 'user-1', accessToken: 'access', refreshToken: 'refresh'};

beforeEach(() => mockPasswords.clear());

describe('tokenStorage', () => {
  it('reads null from an empty Keychain', async () => {
    expect(await tokenStorage.readTokens()).toBeNull();
  });

  it('reads the tokens that it wrote', async () => {
    await tokenStorage.writeTokens(TOKENS);

    expect(await tokenStorage.readTokens()).toEqual(TOKENS);
  });

  it('reads null after clearTokens', async () => {
    await tokenStorage.writeTokens(TOKENS);

    await tokenStorage.clearTokens();

    expect(await tokenStorage.readTokens()).toBeNull();
  });

  it('binds the tokens to this device', async () => {
    await tokenStorage.writeTokens(TOKENS);

    expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toBe(
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    );
  });

  it('rejects when the Keychain refuses the write', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(tokenStorage.writeTokens(TOKENS)).rejects.toThrow('Keychain write failed');
  });
});

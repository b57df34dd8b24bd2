import {NativeModules} from 'react-native';
import {createPlatformSignIn} from '../../src/native/platformSignIn.ios';

// The library's own JavaScript runs, and validates the request, over a mock native module.
jest.mock('@invertase/react-native-apple-authentication', () => {
  jest.requireActual('react-native').NativeModules.RNAppleAuthModule = {
    isSupported: true,
    performRequest: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@invertase/react-native-apple-authentication');
});

const performRequest: jest.Mock = NativeModules.RNAppleAuthModule.performRequest;

describe('Sign in with Apple', () => {
  it('returns the identity token', async () => {
    performRequest.mockResolvedValue({identityToken: 'apple-token'});

    expect(await createPlatformSignIn().requestCredential()).toEqual({
      provider: 'apple',
      identityToken: 'apple-token',
    });
  });

  it('requests only the email scope', async () => {
    performRequest.mockResolvedValue({identityToken: 'apple-token'});

    await createPlatformSignIn().requestCredential();

    expect(performRequest).toHaveBeenLastCalledWith(
      expect.objectContaining({requestedScopes: [0]}),
    );
  });

  it('returns null when the user cancels', async () => {
    performRequest.mockRejectedValue({code: '1001'});

    expect(await createPlatformSignIn().requestCredential()).toBeNull();
  });

  it('rejects on any other error', async () => {
    performRequest.mockRejectedValue({code: '1004'});

    await expect(createPlatformSignIn().requestCredential()).rejects.toEqual({code: '1004'});
  });

  it('rejects a response without an identity token', async () => {
    performRequest.mockResolvedValue({identityToken: null});

    await expect(createPlatformSignIn().requestCredential()).rejects.toThrow('no identityToken');
  });
});

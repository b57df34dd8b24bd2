import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {createPlatformSignIn} from '../../src/native/platformSignIn.android';

const mockSignIn = jest.fn();

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: () => mockSignIn(),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockSignIn.mockResolvedValue({type: 'success', data: {idToken: 'google-token'}});
});

describe('Google Sign-In', () => {
  it('uses the client id as the token audience', () => {
    createPlatformSignIn('client-id');

    expect(GoogleSignin.configure).toHaveBeenCalledWith({webClientId: 'client-id'});
  });

  it('returns the identity token', async () => {
    expect(await createPlatformSignIn('client-id').requestCredential()).toEqual({
      provider: 'google',
      identityToken: 'google-token',
    });
  });

  it('signs out first, so that the account chooser shows', async () => {
    jest.mocked(GoogleSignin.signOut).mockImplementation(async () => {
      expect(mockSignIn).not.toHaveBeenCalled();
      return null;
    });

    await createPlatformSignIn('client-id').requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  it('returns null when the user cancels', async () => {
    mockSignIn.mockResolvedValue({type: 'cancelled', data: null});

    expect(await createPlatformSignIn('client-id').requestCredential()).toBeNull();
  });

  it('rejects a response without an identity token', async () => {
    mockSignIn.mockResolvedValue({type: 'success', data: {idToken: null}});

    await expect(createPlatformSignIn('client-id').requestCredential()).rejects.toThrow(
      'no idToken',
    );
  });
});

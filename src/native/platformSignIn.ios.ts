import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {PlatformSignIn} from '../services/interfaces';

function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

export function createPlatformSignIn(): PlatformSignIn {
  return {
    provider: 'apple',

    async requestCredential() {
      try {
        const {identityToken} = await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.EMAIL],
        });
        if (!identityToken) {
          throw new Error('Sign in with Apple returned no identityToken');
        }
        return {provider: 'apple', identityToken};
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}

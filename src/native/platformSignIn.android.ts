import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {PlatformSignIn} from '../services/interfaces';

/** `googleClientId` is the OAuth web client id, which becomes the identity token's audience. */
export function createPlatformSignIn(googleClientId: string): PlatformSignIn {
  GoogleSignin.configure({webClientId: googleClientId});

  return {
    provider: 'google',

    async requestCredential() {
      await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
      // Otherwise Google reuses the previous account without showing the account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      if (!response.data.idToken) {
        throw new Error(`Google Sign-In returned no idToken: googleClientId=${googleClientId}`);
      }
      return {provider: 'google', identityToken: response.data.idToken};
    },
  };
}

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {z} from 'zod';
import type {TokenStorage} from '../services/interfaces';

const SERVICE = 'uk.quoin.app.session';

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? tokensSchema.parse(JSON.parse(credentials.password)) : null;
  },

  async writeTokens(tokens) {
    const result = await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
      service: SERVICE,
      // A refresh that completes after the screen locks must still store its rotated token.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed: service=${SERVICE}`);
    }
  },

  async clearTokens() {
    await resetGenericPassword({service: SERVICE});
  },
};

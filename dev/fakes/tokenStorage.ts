import type {KeyValueStorage, TokenStorage} from '../../src/services/interfaces';

const TOKENS_KEY = 'dev/tokens';

/** Keeps the tokens unencrypted in `storage`. */
export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readTokens: async () => JSON.parse((await storage.getMany([TOKENS_KEY]))[TOKENS_KEY] ?? 'null'),
    writeTokens: tokens => storage.setMany({[TOKENS_KEY]: JSON.stringify(tokens)}),
    clearTokens: () => storage.removeMany([TOKENS_KEY]),
  };
}

import {listUserKeys} from '../account/localStore';
import type {Services, SessionTokens} from '../interfaces';

/**
 * The iOS Keychain outlives an uninstall and AsyncStorage does not. Tokens therefore count only
 * while this AsyncStorage key names their user.
 */
const SIGNED_IN_USER_KEY = 'session/userId';

type DeviceStorage = Pick<Services, 'tokenStorage' | 'keyValueStorage'>;

/** Resolves to `null` when no user is signed in on this installation. */
export async function readDeviceSession({
  tokenStorage,
  keyValueStorage,
}: DeviceStorage): Promise<SessionTokens | null> {
  const [tokens, values] = await Promise.all([
    tokenStorage.readTokens(),
    keyValueStorage.getMany([SIGNED_IN_USER_KEY]),
  ]);
  if (tokens !== null && tokens.userId !== values[SIGNED_IN_USER_KEY]) {
    await tokenStorage.clearTokens();
    return null;
  }
  return tokens;
}

export async function writeDeviceSession(
  {tokenStorage, keyValueStorage}: DeviceStorage,
  tokens: SessionTokens,
): Promise<void> {
  await tokenStorage.writeTokens(tokens);
  await keyValueStorage.setMany({[SIGNED_IN_USER_KEY]: tokens.userId});
}

/** The user's data and the signed-in key go in one call, so a kill cannot leave only one of them. */
export async function clearDeviceSession(
  {tokenStorage, keyValueStorage}: DeviceStorage,
  userId: string,
  {keepData}: {keepData: boolean},
): Promise<void> {
  const dataKeys = keepData ? [] : await listUserKeys(keyValueStorage, userId);
  await keyValueStorage.removeMany([...dataKeys, SIGNED_IN_USER_KEY]);
  await tokenStorage.clearTokens();
}

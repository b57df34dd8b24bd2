import {removeEntries} from '../account/storedEntries';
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

/** Data goes first, so that a kill cannot leave it behind on a device that appears signed out. */
export async function clearDeviceSession(
  {tokenStorage, keyValueStorage}: DeviceStorage,
  userId: string,
  {keepData}: {keepData: boolean},
): Promise<void> {
  if (!keepData) {
    await removeEntries(keyValueStorage, userId);
  }
  await keyValueStorage.removeMany([SIGNED_IN_USER_KEY]);
  await tokenStorage.clearTokens();
}

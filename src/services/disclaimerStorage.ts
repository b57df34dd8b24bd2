import type {KeyValueStorage} from './interfaces';

const DISCLAIMER_ACCEPTED_KEY = 'quoin/disclaimerAccepted';

export async function readDisclaimerAccepted(storage: KeyValueStorage): Promise<boolean> {
  const entries = await storage.getMany([DISCLAIMER_ACCEPTED_KEY]);
  return Boolean(entries[DISCLAIMER_ACCEPTED_KEY]);
}

export function writeDisclaimerAccepted(storage: KeyValueStorage): Promise<void> {
  return storage.setMany({[DISCLAIMER_ACCEPTED_KEY]: 'true'});
}

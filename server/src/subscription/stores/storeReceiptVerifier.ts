import {createPrivateKey, X509Certificate, type KeyObject} from 'node:crypto';
import {z} from 'zod';
import type {ReceiptVerifier} from '../receiptVerifier.js';
import {createAppStoreVerifier} from './appStoreVerifier.js';
import {createGooglePlayVerifier} from './googlePlayVerifier.js';

/** Shorter than the app's 10 s timeout, so that the app receives the 503. */
const STORE_TIMEOUT_MS = 8000;

/** Line breaks can be written as `\n`, as in Google's JSON key file. */
function createPemSchema<Value>(
  parsePem: (pem: string) => Value,
  errorMessage: string,
): z.ZodType<Value, string> {
  return z.string().transform((pem, context) => {
    try {
      return parsePem(pem.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue({code: 'custom', message: errorMessage});
      return z.NEVER;
    }
  });
}

function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject, string> {
  return createPemSchema(createPrivateKey, 'Expected a PEM private key').refine(
    key => key.asymmetricKeyType === keyType,
    `Expected a key of type ${keyType}`,
  );
}

export const storeEnvironmentSchema = z.object({
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APP_STORE_ROOT_CERTIFICATE: createPemSchema(
    pem => new X509Certificate(pem),
    'Expected a PEM certificate',
  ),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('rsa'),
});

export function createStoreReceiptVerifier(
  environment: z.output<typeof storeEnvironmentSchema>,
): ReceiptVerifier {
  const verifierByPlatform = {
    ios: createAppStoreVerifier({
      rootCertificate: environment.APP_STORE_ROOT_CERTIFICATE,
      issuerId: environment.APP_STORE_ISSUER_ID,
      keyId: environment.APP_STORE_KEY_ID,
      privateKey: environment.APP_STORE_PRIVATE_KEY,
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      timeoutMs: STORE_TIMEOUT_MS,
    }),
    android: createGooglePlayVerifier({
      clientEmail: environment.GOOGLE_PLAY_CLIENT_EMAIL,
      privateKey: environment.GOOGLE_PLAY_PRIVATE_KEY,
      tokenUrl: 'https://oauth2.googleapis.com/token',
      apiUrl: 'https://androidpublisher.googleapis.com',
      timeoutMs: STORE_TIMEOUT_MS,
    }),
  };
  return {
    authenticateReceipt: receipt =>
      verifierByPlatform[receipt.platform].authenticateReceipt(receipt),
    fetchSubscription: (key, now) => verifierByPlatform[key.platform].fetchSubscription(key, now),
  };
}

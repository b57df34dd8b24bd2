import {generateKeyPairSync} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {storeEnvironmentSchema} from '../../src/subscription/stores/storeReceiptVerifier.js';

const EC_KEY_PEM = generateKeyPairSync('ec', {namedCurve: 'P-256'})
  .privateKey.export({type: 'pkcs8', format: 'pem'})
  .toString();
const {APP_STORE_PRIVATE_KEY, APP_STORE_ROOT_CERTIFICATE, GOOGLE_PLAY_PRIVATE_KEY} =
  storeEnvironmentSchema.shape;

describe('storeEnvironmentSchema', () => {
  it('accepts a key whose line breaks are escaped', () => {
    const key = APP_STORE_PRIVATE_KEY.parse(EC_KEY_PEM.replaceAll('\n', '\\n'));

    expect(key.asymmetricKeyType).toBe('ec');
  });

  it('refuses text that is not a private key', () => {
    expect(() => APP_STORE_PRIVATE_KEY.parse('AuthKey.p8')).toThrow('Expected a PEM private key');
  });

  it('refuses a key as the root certificate', () => {
    expect(() => APP_STORE_ROOT_CERTIFICATE.parse(EC_KEY_PEM)).toThrow(
      'Expected a PEM certificate',
    );
  });

  it("refuses the other store's type of key", () => {
    expect(() => GOOGLE_PLAY_PRIVATE_KEY.parse(EC_KEY_PEM)).toThrow('Expected a key of type rsa');
  });
});

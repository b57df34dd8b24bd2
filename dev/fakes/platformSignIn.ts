import type {PlatformSignIn} from '../../src/services/interfaces';

interface FakePlatformSignInOptions {
  provider?: PlatformSignIn['provider'];
  subject?: string;
  outcome?: 'succeeded' | 'cancelled' | 'failed';
}

/** Issues the identity token `fake:<provider>:<subject>`, which the dev server accepts. */
export function createFakePlatformSignIn({
  provider = 'apple',
  subject = 'landlord',
  outcome = 'succeeded',
}: FakePlatformSignInOptions = {}): PlatformSignIn {
  return {
    provider,
    async requestCredential() {
      if (outcome === 'failed') {
        throw new Error(`Fake platform sign-in failed: provider=${provider}`);
      }
      return outcome === 'cancelled'
        ? null
        : {provider, identityToken: `fake:${provider}:${subject}`};
    },
  };
}

import type {IdentityTokenVerifier} from '../src/auth/identityTokenVerifier.js';

/** Accepts a token of the form `fake:<provider>:<subject>`, and refuses any other. */
export function createFakeIdentityTokenVerifier(): IdentityTokenVerifier {
  return {
    async verifyIdentityToken({provider, identityToken}) {
      const [, tokenProvider, subject] = /^fake:(\w+):(.{1,255})$/.exec(identityToken) ?? [];
      if (tokenProvider !== provider || subject === undefined) {
        return null;
      }
      return {subject, email: `${subject}@${provider}.quoin.test`};
    },
  };
}

import {createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import {ProblemError} from '../http/ProblemError.js';
import type {PlatformCredential} from './endpoints.js';

export interface PlatformIdentity {
  subject: string;
  email: string | null;
}

export interface IdentityTokenVerifier {
  /** Resolves to `null` for an invalid token. Rejects if the provider's keys are unavailable. */
  verifyIdentityToken(credential: PlatformCredential, now: Date): Promise<PlatformIdentity | null>;
}

type Provider = PlatformCredential['provider'];

export interface ProviderConfig {
  keySetUrl: string;
  /** The values of `aud` that identify this app. */
  audiences: string[];
}

export const KEY_SET_URLS: Record<Provider, string> = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};

const ISSUERS: Record<Provider, string[]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

const CLOCK_TOLERANCE_SECONDS = 30;

/** jose caches the key set, and fetches it again when a token names an unknown key. */
function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(keySetUrl));
  return (header, token) =>
    resolveKey(header, token).catch((error: unknown) => {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new ProblemError('service_unavailable', `Cannot fetch keys: url=${keySetUrl}`, {
        cause: error,
      });
    });
}

export function createIdentityTokenVerifier(
  configs: Record<Provider, ProviderConfig>,
): IdentityTokenVerifier {
  const keyResolvers = {
    apple: createKeyResolver(configs.apple.keySetUrl),
    google: createKeyResolver(configs.google.keySetUrl),
  };
  return {
    async verifyIdentityToken({provider, identityToken}, now) {
      try {
        const {payload} = await jwtVerify<{sub: string; email?: string}>(
          identityToken,
          keyResolvers[provider],
          {
            algorithms: ['RS256'],
            issuer: ISSUERS[provider],
            audience: configs[provider].audiences,
            requiredClaims: ['sub', 'exp'],
            currentDate: now,
            clockTolerance: CLOCK_TOLERANCE_SECONDS,
          },
        );
        return {subject: payload.sub, email: payload.email ?? null};
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return null;
        }
        throw error;
      }
    },
  };
}

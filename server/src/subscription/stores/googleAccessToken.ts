import type {KeyObject} from 'node:crypto';
import {addHours, addSeconds} from 'date-fns';
import {SignJWT} from 'jose';
import {z} from 'zod';

export interface ServiceAccountConfig {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

export interface AccessTokenCache {
  getAccessToken(now: Date, signal: AbortSignal): Promise<string>;
  clearAccessToken(): void;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 300;

const tokenResponseSchema = z.object({access_token: z.string(), expires_in: z.number()});

async function requestAccessToken(
  config: ServiceAccountConfig,
  now: Date,
  signal: AbortSignal,
): Promise<{accessToken: string; refreshAt: Date}> {
  const assertion = await new SignJWT({scope: SCOPE})
    .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
    .setIssuer(config.clientEmail)
    .setAudience(config.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(addHours(now, 1))
    .sign(config.privateKey);
  const response = await fetch(config.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal,
  });
  if (!response.ok) {
    throw new Error(`Google token request failed: status=${response.status}`);
  }
  const token = tokenResponseSchema.parse(await response.json());
  return {
    accessToken: token.access_token,
    refreshAt: addSeconds(now, token.expires_in - EXPIRY_MARGIN_SECONDS),
  };
}

/** Exchanges a service account's signed assertion for an OAuth access token (RFC 7523). */
export function createAccessTokenCache(config: ServiceAccountConfig): AccessTokenCache {
  let cachedToken: {accessToken: string; refreshAt: Date} | null = null;
  return {
    async getAccessToken(now, signal) {
      if (cachedToken === null || now >= cachedToken.refreshAt) {
        cachedToken = await requestAccessToken(config, now, signal);
      }
      return cachedToken.accessToken;
    },
    clearAccessToken() {
      cachedToken = null;
    },
  };
}

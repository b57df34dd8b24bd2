import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Dependencies} from '../dependencies.js';
import {ProblemError} from '../http/ProblemError.js';
import {hashSecret} from './secrets.js';

export interface RateLimit {
  maxRequestCount: number;
  windowSeconds: number;
}

export type RateLimits = Record<
  | 'perClient'
  | 'loginPerAddress'
  | 'resetRequestPerAddress'
  | 'resetConfirmPerAddress'
  | 'receiptPerUser',
  RateLimit
>;

export const PRODUCTION_RATE_LIMITS: RateLimits = {
  // Mobile carriers put many subscribers behind one IPv4 address.
  perClient: {maxRequestCount: 100, windowSeconds: 15 * 60},
  loginPerAddress: {maxRequestCount: 10, windowSeconds: 15 * 60},
  resetRequestPerAddress: {maxRequestCount: 5, windowSeconds: 60 * 60},
  resetConfirmPerAddress: {maxRequestCount: 10, windowSeconds: 60 * 60},
  receiptPerUser: {maxRequestCount: 100, windowSeconds: 15 * 60},
};

export interface RateLimiter {
  /** Counts one request, and throws `rate_limited` past the limit. */
  consume(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

/** An IPv6 client controls a whole /64 network, so that network is one key. */
export function getClientKey(clientIp: string): string {
  const address = ipaddr.isValid(clientIp) ? ipaddr.process(clientIp) : clientIp;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** The counters are in PostgreSQL, so all replicas share them. Keys are stored as hashes. */
export function createRateLimiter(
  {pool, rateLimits, tokenSecret}: Pick<Dependencies, 'pool' | 'rateLimits' | 'tokenSecret'>,
  name: keyof RateLimits,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: rateLimits[name].maxRequestCount,
    duration: rateLimits[name].windowSeconds,
  });
  return {
    async consume(key) {
      await limiter
        .consume(hashSecret(tokenSecret, 'rateLimitKey', key))
        .catch((error: unknown) => {
          if (error instanceof RateLimiterRes) {
            throw new ProblemError('rate_limited', 'Too many requests', {
              retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
            });
          }
          throw error;
        });
    },
    async reset(key) {
      await limiter.delete(hashSecret(tokenSecret, 'rateLimitKey', key));
    },
  };
}

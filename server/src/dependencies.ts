import type pg from 'pg';
import type {Logger} from 'pino';
import type {IdentityTokenVerifier} from './auth/identityTokenVerifier.js';
import type {Mailer} from './auth/mailer.js';
import type {RateLimits} from './auth/rateLimiter.js';
import type {Clock} from './clock.js';
import type {DataSources} from './data-sources/dataSources.js';
import type {Database} from './database/database.js';
import type {StockSeries} from './stock-series/endpoints.js';
import type {ReceiptVerifier} from './subscription/receiptVerifier.js';

/** Everything that an entry point passes in. Each module picks the fields that it needs. */
export interface Dependencies {
  database: Database;
  /** The pool behind `database`. */
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  /** Signs access tokens and keys the hashes of other secrets. */
  tokenSecret: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  rateLimits: RateLimits;
  mailer: Mailer;
  identityTokenVerifier: IdentityTokenVerifier;
  receiptVerifier: ReceiptVerifier;
  dataSources: DataSources;
  stockSeries: StockSeries[];
}

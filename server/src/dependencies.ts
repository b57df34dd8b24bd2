import type {Logger} from 'pino';
import type {Clock} from './clock.js';
import type {Database} from './database/database.js';

/** Everything that an entry point passes in. Each module picks the fields that it needs. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  /** Signs access tokens and keys the hashes of other secrets. */
  tokenSecret: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
}

import type {
  IsoTimestamp,
  MarketValuation,
  Mortgage,
  PriceIndexSeries,
  Profile,
  Property,
  RateTable,
  StockSeries,
  Subscription,
} from '../../domain/types';
import type {StoredRecord} from './storedRecord';
import type {Preferences} from './types';

/** The id of the only entry in the subscription, preferences and lastPull tables. */
export const SINGLETON_ID = 'current';

export interface Table<Value> {
  /** Part of each entry's storage key. */
  name: string;
  entries: Map<string, Value>;
}

export interface Tables {
  profile: Table<StoredRecord<Profile>>;
  properties: Table<StoredRecord<Property>>;
  mortgages: Table<StoredRecord<Mortgage>>;
  valuations: Table<MarketValuation>;
  priceIndexSeries: Table<PriceIndexSeries>;
  rateTables: Table<RateTable>;
  stockSeries: Table<StockSeries>;
  subscription: Table<{value: Subscription; confirmedAt: IsoTimestamp}>;
  preferences: Table<Partial<Preferences>>;
  lastPull: Table<{completedAt: IsoTimestamp; clockOffsetMs: number}>;
  /** By request path. `null` once the local copy may differ from that response. */
  etags: Table<string | null>;
}

function createTable<Value>(name: keyof Tables): Table<Value> {
  return {name, entries: new Map()};
}

export function createTables(): Tables {
  return {
    profile: createTable('profile'),
    properties: createTable('properties'),
    mortgages: createTable('mortgages'),
    valuations: createTable('valuations'),
    priceIndexSeries: createTable('priceIndexSeries'),
    rateTables: createTable('rateTables'),
    stockSeries: createTable('stockSeries'),
    subscription: createTable('subscription'),
    preferences: createTable('preferences'),
    lastPull: createTable('lastPull'),
    etags: createTable('etags'),
  };
}

export function listValues<Value>(table: Table<Value>): Value[] {
  return [...table.entries.values()];
}

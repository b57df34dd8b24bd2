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
  /** Checks the outline of stored data, not its fields. */
  isValidData(data: unknown): boolean;
}

/** A stored entry that could not be parsed, kept verbatim. */
export interface UnreadableEntry {
  key: string;
  text: string;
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
  unreadableEntries: Table<UnreadableEntry>;
}

function isObject(data: unknown): data is Record<string, unknown> {
  return typeof data === 'object' && data !== null;
}

function hasValue(data: unknown): boolean {
  return isObject(data) && isObject(data.value);
}

function createTable<Value>(
  name: keyof Tables,
  isValidData: Table<Value>['isValidData'] = isObject,
): Table<Value> {
  return {name, entries: new Map(), isValidData};
}

export function createTables(): Tables {
  return {
    profile: createTable('profile', hasValue),
    properties: createTable('properties', hasValue),
    mortgages: createTable('mortgages', hasValue),
    valuations: createTable('valuations'),
    priceIndexSeries: createTable('priceIndexSeries'),
    rateTables: createTable('rateTables'),
    stockSeries: createTable('stockSeries'),
    subscription: createTable('subscription', hasValue),
    preferences: createTable('preferences'),
    lastPull: createTable('lastPull'),
    etags: createTable('etags', data => data === null || typeof data === 'string'),
    unreadableEntries: createTable('unreadableEntries'),
  };
}

export function listValues<Value>(table: Table<Value>): Value[] {
  return [...table.entries.values()];
}

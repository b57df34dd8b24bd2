import type {components} from '../services/generated/api';

type Schemas = components['schemas'];

/** A calendar date, `YYYY-MM-DD`. Two such strings compare chronologically. */
export type IsoDate = string;
/** An instant in UTC, as returned by `Date.prototype.toISOString`. */
export type IsoTimestamp = string;

export type ComparableSale = Schemas['ComparableSale'];
export type MarketValuation = Schemas['MarketValuation'];
export type Mortgage = Schemas['Mortgage'];
export type PriceIndexSeries = Schemas['PriceIndexSeries'];
export type Profile = Schemas['Profile'];
export type Property = Schemas['Property'];
export type PropertyType = Schemas['PropertyType'];
export type RateTable = Schemas['RateTable'];
export type SourceStatus = Schemas['SourceStatus'];
export type StockSeries = Schemas['StockSeries'];
export type StockSymbol = Schemas['StockSymbol'];
export type Subscription = Schemas['Subscription'];
export type TaxBand = Schemas['TaxBand'];
export type Tier = Schemas['Tier'];
export type PaidTier = Exclude<Tier, 'none'>;

/** The fields that a user edits. The store adds `id` and `updatedAt`; the server adds the rest. */
export type PropertyFields = Omit<Schemas['PropertyInput'], 'updatedAt'>;
export type MortgageFields = Omit<Schemas['MortgageInput'], 'updatedAt'>;
export type ProfileFields = Omit<Schemas['ProfileInput'], 'updatedAt'>;

import type {
  ComparableSale,
  MarketValuation,
  Mortgage,
  PriceIndexSeries,
  Profile,
  Property,
  RateTable,
  StockSeries,
  Subscription,
  Tier,
} from '../../src/domain/types';
import {buildId, buildProfile} from '../builders';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** One user's rows. A test may read or change them directly, as another device would. */
export interface ServerAccount {
  profile: Profile;
  /** `null` for an Apple or Google account. */
  password: string | null;
  identityToken: string | null;
  resetCode: string | null;
  subscription: Subscription;
  properties: Map<string, Property>;
  mortgages: Map<string, Mortgage>;
  /** By property id. */
  valuations: Map<string, MarketValuation>;
  comparables: ComparableSale[];
  deletedIds: Set<string>;
}

interface RefreshToken {
  userId: string;
  family: {isRevoked: boolean};
  successor: string | null;
}

export interface ServerState {
  getCurrentTime(): Date;
  /** By user id. */
  accounts: Map<string, ServerAccount>;
  accessTokens: Map<string, {userId: string; isExpired: boolean}>;
  refreshTokens: Map<string, RefreshToken>;
  /** The user id of each verified `storeToken`. */
  receiptOwners: Map<string, string>;
  priceIndexSeries: PriceIndexSeries[];
  rateTables: RateTable[];
  stockSeries: StockSeries[];
  createdAccountCount: number;
}

export function buildSubscription(tier: Tier, now: Date): Subscription {
  return tier === 'none'
    ? {tier, status: 'expired', expiresAt: null}
    : {
        tier,
        status: 'active',
        expiresAt: new Date(now.getTime() + SUBSCRIPTION_PERIOD_MS).toISOString(),
      };
}

export function addAccount(
  state: ServerState,
  email: string,
  password: string | null,
): ServerAccount {
  state.createdAccountCount += 1;
  const account: ServerAccount = {
    profile: buildProfile({
      id: buildId(800_000 + state.createdAccountCount),
      email,
      updatedAt: new Date(0).toISOString(),
    }),
    password,
    identityToken: null,
    resetCode: null,
    subscription: buildSubscription('none', state.getCurrentTime()),
    properties: new Map(),
    mortgages: new Map(),
    valuations: new Map(),
    comparables: [],
    deletedIds: new Set(),
  };
  state.accounts.set(account.profile.id, account);
  return account;
}

export function deleteProperty(account: ServerAccount, propertyId: string): void {
  account.properties.delete(propertyId);
  account.valuations.delete(propertyId);
  account.deletedIds.add(propertyId);
  account.mortgages.forEach(mortgage => {
    if (mortgage.propertyId === propertyId) {
      deleteMortgage(account, mortgage.id);
    }
  });
}

export function deleteMortgage(account: ServerAccount, mortgageId: string): void {
  account.mortgages.delete(mortgageId);
  account.deletedIds.add(mortgageId);
}

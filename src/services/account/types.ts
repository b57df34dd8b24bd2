import type {
  ComparableSale,
  IsoTimestamp,
  MarketValuation,
  Mortgage,
  MortgageFields,
  PriceIndexSeries,
  Profile,
  ProfileFields,
  Property,
  PropertyFields,
  RateTable,
  StockSeries,
  Subscription,
} from '../../domain/types';
import type {ProblemCode} from '../api/ApiError';
import type {ExportedFile, Receipt} from '../interfaces';

export type {ProblemCode};

/** An edit or a delete that the server has not accepted. */
export interface UnsyncedChange {
  recordType: 'profile' | 'property' | 'mortgage';
  recordId: string;
  /** The property's address line or the mortgage's lender. Empty for the profile. */
  label: string;
  operation: 'save' | 'delete';
  /** Whether the account has no version of the record. */
  isNew: boolean;
  syncStatus: 'pending' | 'refused';
  refusalCode: ProblemCode | null;
}

/** Settings that stay on this device. */
export interface Preferences {
  marketRatePct: number;
  targetLtvPct: number;
  areRemindersEnabled: boolean;
  /** A purchase that the store completed and the server has not yet confirmed or refused. */
  unconfirmedReceipt: Receipt | null;
}

/** The signed-in user's data with local edits applied. An unchanged field keeps its identity. */
export interface AccountState {
  /** `null` until the first pull. */
  profile: Profile | null;
  /** `null` until the first pull. */
  subscription: Subscription | null;
  subscriptionConfirmedAt: IsoTimestamp | null;
  /** Oldest first. Properties that the server has not stored come last. */
  properties: Property[];
  mortgages: Mortgage[];
  marketValuations: MarketValuation[];
  priceIndexSeries: PriceIndexSeries[];
  rateTables: RateTable[];
  stockSeries: StockSeries[];
  preferences: Preferences;
  unsyncedChanges: UnsyncedChange[];
  /** `null` until the first complete pull, and again after an entry was found unreadable. */
  lastPulledAt: IsoTimestamp | null;
  isSyncing: boolean;
  /** `offline`: no network, or a request timed out. `serverError`: the last pull was answered with an error. */
  connection: 'online' | 'offline' | 'serverError';
}

/** Each write resolves once it is stored on the device, and rejects if storing fails. */
export interface AccountActions {
  /** Creates the property if `id` is new. The caller generates ids with `uuid`. */
  saveProperty(id: string, fields: PropertyFields): Promise<void>;
  deleteProperty(id: string): Promise<void>;
  saveMortgage(id: string, fields: MortgageFields): Promise<void>;
  deleteMortgage(id: string): Promise<void>;
  /** Stores many new records in one transaction. */
  importRecords(records: {
    properties: (PropertyFields & {id: string})[];
    mortgages: (MortgageFields & {id: string})[];
  }): Promise<void>;
  updateProfile(fields: Partial<ProfileFields>): Promise<void>;
  updatePreferences(preferences: Partial<Preferences>): Promise<void>;
  /** Reverts a refused edit to the server's version, or removes a record that the server never stored. */
  discardChange(change: UnsyncedChange): Promise<void>;
  /** Returns all of the user's data on this device as a JSON file. */
  createExport(): ExportedFile;
  /** Pushes pending changes, then pulls. Never rejects; `connection` reports the outcome. */
  synchronise(): Promise<void>;
  /** Stores the confirmed subscription. Rejects with `ApiError`. */
  verifyReceipt(receipt: Receipt): Promise<Subscription>;
  /** Rejects with `ApiError`. */
  refreshValuation(propertyId: string): Promise<void>;
  /** Rejects with `ApiError`. */
  fetchComparables(propertyId: string): Promise<ComparableSale[]>;
}

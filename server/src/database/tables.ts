import type {AuthTables} from '../auth/tables.js';
import type {MortgageTables} from '../mortgages/tables.js';
import type {ProfileTables} from '../profile/tables.js';
import type {PropertyTables} from '../properties/tables.js';
import type {SubscriptionTables} from '../subscription/tables.js';
import type {SyncTables} from '../sync/tables.js';

export type Tables = AuthTables &
  ProfileTables &
  PropertyTables &
  MortgageTables &
  SyncTables &
  SubscriptionTables;

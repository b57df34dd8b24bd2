import type {AuthTables} from '../auth/tables.js';
import type {GeocodingTables} from '../geocoding/tables.js';
import type {MortgageTables} from '../mortgages/tables.js';
import type {PriceIndexTables} from '../price-index/tables.js';
import type {ProfileTables} from '../profile/tables.js';
import type {PropertyTables} from '../properties/tables.js';
import type {RateTableTables} from '../rate-tables/tables.js';
import type {SubscriptionTables} from '../subscription/tables.js';
import type {SyncTables} from '../sync/tables.js';
import type {ValuationTables} from '../valuations/tables.js';

export interface Tables
  extends
    AuthTables,
    GeocodingTables,
    MortgageTables,
    PriceIndexTables,
    ProfileTables,
    PropertyTables,
    RateTableTables,
    SubscriptionTables,
    SyncTables,
    ValuationTables {}

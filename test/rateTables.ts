import rates2025 from '../server/config/rate-tables/2025-26.json';
import rates2026 from '../server/config/rate-tables/2026-27.json';
import rates2027 from '../server/config/rate-tables/2027-28.json';
import type {RateTable} from '../src/domain/types';

export const RATES_2025: RateTable = rates2025;
export const RATES_2026: RateTable = rates2026;
export const RATES_2027: RateTable = rates2027;

/** The tables that the server ships. */
export const RATE_TABLES = [RATES_2025, RATES_2026, RATES_2027];

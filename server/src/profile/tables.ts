import type {Generated} from 'kysely';
import type {Profile} from './endpoints.js';

export interface ProfileTables {
  users: {
    id: Generated<string>;
    /** Lower case. Unique among password accounts only. */
    email: string;
    /** `null` for an account that signs in with Apple or Google. */
    passwordHash: string | null;
    taxBand: Generated<Profile['taxBand']>;
    otherIncome: number | null;
    companyPlanned: Generated<boolean>;
    isScottishTaxpayer: Generated<boolean>;
    createdAt: Generated<Date>;
    updatedAt: Generated<Date>;
  };
}

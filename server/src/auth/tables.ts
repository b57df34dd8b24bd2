import type {Generated} from 'kysely';

export interface AuthTables {
  platformIdentities: {provider: 'apple' | 'google'; subject: string; userId: string};
  refreshTokenFamilies: {
    id: Generated<string>;
    userId: string;
    currentTokenHash: string;
    expiresAt: Date;
  };
  passwordResetCodes: {userId: string; codeHash: string; expiresAt: Date};
  rateLimits: {key: string; points: number; expire: number | null};
}

import {randomUUID} from 'node:crypto';
import {findPasswordAccount, signUp} from '../../src/auth/passwordAccounts.js';
import type {Dependencies} from '../../src/dependencies.js';
import {saveMortgage} from '../../src/mortgages/saveMortgage.js';
import {saveProperty} from '../../src/properties/saveProperty.js';
import type {Tier} from '../../src/subscription/endpoints.js';
import {grantTier} from '../grantTier.js';
import {buildSeedPortfolio, formatDate} from './portfolio.js';

interface TestLogin {
  email: string;
  tier: Tier;
  propertyCount: number;
  otherIncome: number | null;
}

export const TEST_PASSWORD = 'quoin-demo-2027';

export const TEST_LOGINS: TestLogin[] = [
  {email: 'pro@quoin.test', tier: 'pro', propertyCount: 7, otherIncome: 62_000},
  {email: 'standard@quoin.test', tier: 'standard', propertyCount: 3, otherIncome: 45_000},
  {email: 'starter@quoin.test', tier: 'starter', propertyCount: 2, otherIncome: null},
  {email: 'noplan@quoin.test', tier: 'none', propertyCount: 0, otherIncome: null},
  {email: 'empty@quoin.test', tier: 'pro', propertyCount: 0, otherIncome: null},
];

async function createTestAccount(dependencies: Dependencies, login: TestLogin): Promise<void> {
  const {database, clock} = dependencies;
  const {email, tier, propertyCount, otherIncome} = login;
  const now = clock();
  const updatedAt = now.toISOString();
  const {userId} = await signUp(dependencies, {email, password: TEST_PASSWORD});
  await database.updateTable('users').set({otherIncome}).where('id', '=', userId).execute();
  await grantTier(database, userId, tier, now);

  for (const {property, mortgage} of buildSeedPortfolio(now).slice(0, propertyCount)) {
    const propertyId = randomUUID();
    await saveProperty(dependencies, userId, propertyId, {...property, updatedAt});
    if (mortgage) {
      const input = {...mortgage, propertyId, balanceDate: formatDate(now), updatedAt};
      await saveMortgage(dependencies, userId, randomUUID(), input);
    }
  }
}

/** Creates each missing login. An existing one keeps its records and returns to its listed tier. */
export async function seedTestLogins(dependencies: Dependencies): Promise<void> {
  const {database, clock} = dependencies;
  for (const login of TEST_LOGINS) {
    const user = await findPasswordAccount(database, login.email);
    await (user
      ? grantTier(database, user.id, login.tier, clock())
      : createTestAccount(dependencies, login));
  }
}

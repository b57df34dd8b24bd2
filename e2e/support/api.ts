import {randomUUID} from 'node:crypto';
import {expect, type APIRequestContext} from '@playwright/test';
import type {Mortgage, Property, Tier} from '../../src/domain/types';

export const PASSWORD = 'correct horse battery';

interface TestAccount {
  email: string;
  /** Calls the real API as this user, and fails unless it succeeds. */
  callApi(method: string, path: string, body?: unknown): Promise<unknown>;
}

export interface AccountOptions {
  tier?: Tier;
  properties?: Property[];
  mortgages?: Mortgage[];
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up through the API. Record ids must be unique across accounts. */
export async function createAccount(
  request: APIRequestContext,
  {tier = 'pro', properties = [], mortgages = []}: AccountOptions = {},
): Promise<TestAccount> {
  const email = createEmail();
  const signUpResponse = await request.post('/api/auth/signup', {
    data: {email, password: PASSWORD},
  });
  const headers = {Authorization: `Bearer ${(await signUpResponse.json()).accessToken}`};

  async function callApi(method: string, path: string, body?: unknown): Promise<unknown> {
    const response = await request.fetch(`/api${path}`, {method, headers, data: body});
    await expect(response).toBeOK();
    return JSON.parse((await response.text()) || 'null');
  }

  if (tier !== 'none') {
    await callApi('POST', '/subscription/verify', {
      platform: 'ios',
      storeToken: `fake:${tier}:${randomUUID()}`,
    });
  }
  const updatedAt = new Date().toISOString();
  for (const property of properties) {
    await callApi('PUT', `/properties/${property.id}`, {...property, updatedAt});
  }
  for (const mortgage of mortgages) {
    await callApi('PUT', `/mortgages/${mortgage.id}`, {...mortgage, updatedAt});
  }
  return {email, callApi};
}

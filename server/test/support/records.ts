import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import type {MortgageInput} from '../../src/mortgages/endpoints.js';
import type {PropertyInput} from '../../src/properties/endpoints.js';
import {buildMortgageInput, buildPropertyInput} from './builders.js';
import type {TestUser} from './testApi.js';

export function putProperty(
  user: TestUser,
  id: string,
  overrides?: Partial<PropertyInput>,
): supertest.Test {
  return user.request.put(`/properties/${id}`).send(buildPropertyInput(overrides));
}

export function putMortgage(
  user: TestUser,
  id: string,
  propertyId: string,
  overrides?: Partial<MortgageInput>,
): supertest.Test {
  return user.request.put(`/mortgages/${id}`).send(buildMortgageInput(propertyId, overrides));
}

export async function createProperty(
  user: TestUser,
  overrides?: Partial<PropertyInput>,
): Promise<string> {
  const id = randomUUID();
  await putProperty(user, id, overrides).expect(200);
  return id;
}

export async function createMortgage(user: TestUser, propertyId: string): Promise<string> {
  const id = randomUUID();
  await putMortgage(user, id, propertyId).expect(200);
  return id;
}

export async function listIds(
  user: TestUser,
  path: '/properties' | '/mortgages',
): Promise<string[]> {
  const {body} = await user.request.get(path).expect(200);
  return body.map(({id}: {id: string}) => id);
}

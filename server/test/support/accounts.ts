import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import type {Session} from '../../src/auth/endpoints.js';
import type {TestApi} from './testApi.js';

export const PASSWORD = 'correct horse battery';

export function createEmail(): string {
  return `${randomUUID()}@quoin.test`;
}

export async function signUp(api: TestApi): Promise<Session & {email: string}> {
  const email = createEmail();
  const {body} = await api.request
    .post('/auth/signup')
    .send({email, password: PASSWORD})
    .expect(201);
  return {...body, email};
}

export function logIn(api: TestApi, email: string, password = PASSWORD): supertest.Test {
  return api.request.post('/auth/login').send({email, password});
}

export function refreshSession(api: TestApi, refreshToken: string): supertest.Test {
  return api.request.post('/auth/refresh').send({refreshToken});
}

export function getProfile(api: TestApi, accessToken: string): supertest.Test {
  return api.request.get('/me').auth(accessToken, {type: 'bearer'});
}

import {afterAll, describe, expect, it} from 'vitest';
import {createEmail, getProfile, logIn, PASSWORD, signUp} from '../support/accounts.js';
import {createTestApi} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);

function postSignUp(email: string, password = PASSWORD) {
  return api.request.post('/auth/signup').send({email, password});
}

describe('POST /auth/signup', () => {
  it('returns an access token for the new user', async () => {
    const {userId, email, accessToken} = await signUp(api);

    const {body} = await getProfile(api, accessToken);

    expect(body).toMatchObject({id: userId, email});
  });

  it('stores the password as an argon2id hash', async () => {
    const {userId} = await signUp(api);

    const user = await api.database
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('refuses an address that differs from an existing one only in case', async () => {
    const {email} = await signUp(api);

    const {body} = await postSignUp(email.toUpperCase());

    expect(body).toMatchObject({status: 409, code: 'email_taken'});
  });

  it('creates one account for two concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all([postSignUp(email), postSignUp(email)]);

    expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
  });

  it('names the field of a password that is too short', async () => {
    const {body} = await postSignUp(createEmail(), '123456789');

    expect(body).toMatchObject({status: 400, errors: [{field: 'password'}]});
  });
});

describe('POST /auth/login', () => {
  it('ignores the case of the address', async () => {
    const {userId, email} = await signUp(api);

    const {body} = await logIn(api, email.toUpperCase());

    expect(body.userId).toBe(userId);
  });

  it('accepts another Unicode encoding of the same password', async () => {
    const email = createEmail();
    await postSignUp(email, 'caf\u00e9 au lait').expect(201);

    await logIn(api, email, 'cafe\u0301 au lait').expect(200);
  });

  it('refuses a wrong password', async () => {
    const {email} = await signUp(api);

    const {body} = await logIn(api, email, 'wrong password');

    expect(body).toMatchObject({status: 401, code: 'invalid_credentials'});
  });

  it('gives an unknown address the same response as a wrong password', async () => {
    const {email} = await signUp(api);

    const wrongPassword = await logIn(api, email, 'wrong password');
    const unknownAddress = await logIn(api, createEmail());

    expect(unknownAddress.text).toBe(wrongPassword.text);
  });
});

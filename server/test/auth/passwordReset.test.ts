import {afterAll, assert, beforeEach, describe, expect, it} from 'vitest';
import {createEmail, getProfile, logIn, refreshSession, signUp} from '../support/accounts.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const NEW_PASSWORD = 'a different password';

const api = await createTestApi();
afterAll(api.close);
beforeEach(() => api.setTime(TEST_START_TIME));

function requestReset(email: string) {
  return api.request.post('/auth/password-reset/request').send({email});
}

function confirmReset(email: string, code: string) {
  return api.request
    .post('/auth/password-reset/confirm')
    .send({email, code, password: NEW_PASSWORD});
}

function listMails(email: string) {
  return api.sentMails.filter(({to}) => to === email);
}

async function receiveCode(email: string): Promise<string> {
  await requestReset(email).expect(202);
  await api.runJobs();
  const code = listMails(email).at(-1)?.text.match(/\d{8}/)?.[0];
  assert(code, `No mail with a code was sent: email=${email}`);
  return code;
}

describe('POST /auth/password-reset/request', () => {
  it('responds before it sends the mail', async () => {
    const {email} = await signUp(api);

    await requestReset(email).expect(202);

    expect(listMails(email)).toEqual([]);
  });

  it('accepts an unknown address and sends nothing', async () => {
    const email = createEmail();

    await requestReset(email).expect(202);
    await api.runJobs();

    expect(listMails(email)).toEqual([]);
  });

  it('sends nothing to a platform account', async () => {
    const credential = {provider: 'apple', identityToken: 'fake:apple:reset'};
    await api.request.post('/auth/platform').send(credential).expect(200);

    await requestReset('reset@apple.quoin.test').expect(202);
    await api.runJobs();

    expect(listMails('reset@apple.quoin.test')).toEqual([]);
  });

  it('sends nothing if the account is deleted before the job runs', async () => {
    const {email, accessToken} = await signUp(api);
    await requestReset(email).expect(202);

    await api.request.delete('/me').auth(accessToken, {type: 'bearer'}).expect(204);
    await api.runJobs();

    expect(listMails(email)).toEqual([]);
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('replaces the password', async () => {
    const {email} = await signUp(api);

    await confirmReset(email, await receiveCode(email)).expect(200);

    await logIn(api, email).expect(401);
    await logIn(api, email, NEW_PASSWORD).expect(200);
  });

  it('starts a session', async () => {
    const {email} = await signUp(api);

    const {body} = await confirmReset(email, await receiveCode(email));

    await getProfile(api, body.accessToken).expect(200);
    await refreshSession(api, body.refreshToken).expect(200);
  });

  it('revokes earlier refresh tokens', async () => {
    const {email, refreshToken} = await signUp(api);

    await confirmReset(email, await receiveCode(email)).expect(200);

    await refreshSession(api, refreshToken).expect(401);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const {email} = await signUp(api);
    const code = await receiveCode(email);

    const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 15 minutes', async () => {
    const {email} = await signUp(api);
    const code = await receiveCode(email);
    api.setTime('2027-01-10T12:15:00Z');

    const {body} = await confirmReset(email, code);

    expect(body).toMatchObject({status: 400, code: 'invalid_reset_code'});
  });

  it('refuses a code that a newer one replaced', async () => {
    const {email} = await signUp(api);
    const firstCode = await receiveCode(email);
    await receiveCode(email);

    await confirmReset(email, firstCode).expect(400);
  });

  it("refuses another account's code", async () => {
    const {email} = await signUp(api);
    const otherAccount = await signUp(api);

    await confirmReset(email, await receiveCode(otherAccount.email)).expect(400);
  });

  it('gives an unknown address the same response as a wrong code', async () => {
    const {email} = await signUp(api);

    const wrongCode = await confirmReset(email, '00000000');
    const unknownAddress = await confirmReset(createEmail(), '00000000');

    expect(unknownAddress.text).toBe(wrongCode.text);
  });
});

import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express from 'express';
import {exportJWK, generateKeyPair, SignJWT, type JWTPayload} from 'jose';
import {afterAll, describe, expect, it} from 'vitest';
import {createIdentityTokenVerifier} from '../../src/auth/identityTokenVerifier.js';
import {getProfile, logIn, signUp} from '../support/accounts.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const NOW_SECONDS = Date.parse(TEST_START_TIME) / 1000;
const CLAIMS = {
  apple: {iss: 'https://appleid.apple.com', aud: 'uk.quoin.app'},
  google: {iss: 'https://accounts.google.com', aud: 'google-client-id'},
};
type Provider = keyof typeof CLAIMS;

const keyPairs = {apple: await generateKeyPair('RS256'), google: await generateKeyPair('RS256')};
const keyServer = express()
  .get('/unavailable', (_request, response) => void response.sendStatus(503))
  .get('/:provider', async (request, response) => {
    const provider = request.params.provider as Provider;
    response.json({keys: [{...(await exportJWK(keyPairs[provider].publicKey)), kid: provider}]});
  })
  .listen(0, '127.0.0.1');
await once(keyServer, 'listening');
const keyServerUrl = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`;

function createVerifier(appleKeyPath: string) {
  return createIdentityTokenVerifier({
    apple: {keySetUrl: `${keyServerUrl}${appleKeyPath}`, audiences: [CLAIMS.apple.aud]},
    google: {keySetUrl: `${keyServerUrl}/google`, audiences: [CLAIMS.google.aud]},
  });
}

const api = await createTestApi({identityTokenVerifier: createVerifier('/apple')});
afterAll(async () => {
  keyServer.close();
  await api.close();
});

function signToken(
  provider: Provider,
  claims: JWTPayload = {},
  privateKey = keyPairs[provider].privateKey,
): Promise<string> {
  return new SignJWT({...CLAIMS[provider], sub: randomUUID(), exp: NOW_SECONDS + 600, ...claims})
    .setProtectedHeader({alg: 'RS256', kid: provider})
    .sign(privateKey);
}

function postToken(provider: Provider, identityToken: string) {
  return api.request.post('/auth/platform').send({provider, identityToken});
}

async function signIn(provider: Provider, claims: JWTPayload = {}) {
  const {body} = await postToken(provider, await signToken(provider, claims)).expect(200);
  return body;
}

describe('POST /auth/platform', () => {
  it.each(['apple', 'google'] as const)('creates an account from a token of %s', async provider => {
    const {accessToken} = await signIn(provider, {email: 'Landlord@quoin.test'});

    const {body} = await getProfile(api, accessToken);

    expect(body.email).toBe('landlord@quoin.test');
  });

  it("accepts Google's issuer without a scheme", async () => {
    await postToken('google', await signToken('google', {iss: 'accounts.google.com'})).expect(200);
  });

  it('returns to the same account when a later token has no address', async () => {
    const {userId} = await signIn('apple', {sub: 'returning', email: 'returning@quoin.test'});

    expect(await signIn('apple', {sub: 'returning'})).toMatchObject({userId});
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const sessions = await Promise.all([1, 2, 3].map(() => signIn('apple', {sub: 'concurrent'})));

    expect(new Set(sessions.map(({userId}) => userId)).size).toBe(1);
  });

  it('keeps equal subjects of two providers apart', async () => {
    const {userId} = await signIn('apple', {sub: 'shared'});

    expect(await signIn('google', {sub: 'shared'})).not.toMatchObject({userId});
  });

  it('does not join a password account with the same address', async () => {
    const {userId, email} = await signUp(api);

    expect(await signIn('google', {email})).not.toMatchObject({userId});
    expect((await logIn(api, email)).body.userId).toBe(userId);
  });

  it.each<[string, () => Promise<string>]>([
    ['another audience', () => signToken('apple', {aud: 'com.example.other'})],
    ['another issuer', () => signToken('apple', {iss: 'https://example.com'})],
    ['a past expiry', () => signToken('apple', {exp: NOW_SECONDS - 60})],
    ['no expiry', () => signToken('apple', {exp: undefined})],
    ['no subject', () => signToken('apple', {sub: undefined})],
    ['a signature of another key', () => signToken('apple', {}, keyPairs.google.privateKey)],
    ["the other provider's key id", () => signToken('google')],
    ['no JWT structure', async () => 'text'],
  ])('refuses a token with %s', async (_description, createToken) => {
    const {body} = await postToken('apple', await createToken());

    expect(body).toMatchObject({status: 401, code: 'invalid_identity_token'});
  });

  it('reports unavailable keys as a temporary failure', async () => {
    const credential = {provider: 'apple', identityToken: await signToken('apple')} as const;

    const result = createVerifier('/unavailable').verifyIdentityToken(
      credential,
      new Date(TEST_START_TIME),
    );

    await expect(result).rejects.toMatchObject({code: 'service_unavailable'});
  });
});

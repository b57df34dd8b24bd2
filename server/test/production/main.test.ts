import {generateKeyPairSync} from 'node:crypto';
import {expect, it} from 'vitest';
import {createTransactionSigner} from '../subscription/transactionSigner.js';
import {spawnServer} from '../support/serverProcess.js';
import {writeTemporaryFiles} from '../support/temporaryFiles.js';
import {createTestDatabaseUrl} from '../support/testDatabase.js';

const PEM = {type: 'pkcs8', format: 'pem'} as const;
const ENVIRONMENT = {
  DATABASE_URL: await createTestDatabaseUrl(),
  TOKEN_SECRET: 'x'.repeat(32),
  TRUSTED_PROXY_COUNT: '1',
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_FROM: 'Quoin <mail@quoin.test>',
  GOOGLE_CLIENT_IDS: 'client-id',
  EPC_API_TOKEN: 'epc-token',
  STOCK_SERIES_SOURCE_NAME: 'Vendor',
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'key-id',
  APP_STORE_PRIVATE_KEY: String(
    generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey.export(PEM),
  ),
  APP_STORE_ROOT_CERTIFICATE: createTransactionSigner().rootCertificate.toString(),
  GOOGLE_PLAY_CLIENT_EMAIL: 'play@quoin.test',
  GOOGLE_PLAY_PRIVATE_KEY: String(
    generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey.export(PEM),
  ),
};

/** Startup stops at the empty series directory at the latest, before it opens any connection. */
async function getStartupError(environment: NodeJS.ProcessEnv): Promise<string> {
  const directory = await writeTemporaryFiles({});
  const server = spawnServer('src/main.ts', {...environment, STOCK_SERIES_DIRECTORY: directory});
  expect(await server.exited).toBe(1);
  return server.getOutput();
}

it('refuses to start, and names every missing variable in one line', async () => {
  expect(await getStartupError({})).toBe(
    `Set these environment variables: ${Object.keys(ENVIRONMENT).join(', ')}\n`,
  );
});

it('refuses a short TOKEN_SECRET without printing it', async () => {
  const output = await getStartupError({...ENVIRONMENT, TOKEN_SECRET: 'short-secret'});

  expect(output).toContain('TOKEN_SECRET');
  expect(output).not.toContain('short-secret');
});

it('refuses to start without stock series', async () => {
  expect(await getStartupError(ENVIRONMENT)).toMatch(/^Cannot read stock series .*\n$/);
});

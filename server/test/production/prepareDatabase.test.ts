import {expect, it} from 'vitest';
import {createDatabaseIfMissing} from '../../dev/databaseServer.js';
import {prepareDatabase} from '../../src/database/prepareDatabase.js';
import {createLogger} from '../../src/logger.js';
import {generateDatabaseUrl} from '../support/testDatabase.js';

const logger = createLogger('silent');

it('lets four replicas prepare an empty database at the same time', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(() => prepareDatabase(databaseUrl, logger)),
  );

  expect(results.filter(({status}) => status === 'rejected')).toEqual([]);
});

it('names DATABASE_URL when it cannot connect', async () => {
  await expect(prepareDatabase(generateDatabaseUrl(), logger)).rejects.toThrow(
    /does not exist.*Check DATABASE_URL$/,
  );
});

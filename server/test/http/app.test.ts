import {afterAll, it} from 'vitest';
import {createTestApi} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);

it('reports health while the database is reachable', async () => {
  await api.request.get('/health').expect(200, {status: 'ok'});
});

import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {createEmail, PASSWORD} from '../support/accounts.js';
import {buildMortgageInput, buildPropertyInput} from '../support/builders.js';
import {OPERATIONS, type JsonSchema, type Operation} from '../support/openApi.js';
import {createProperty} from '../support/records.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);
const user = await api.createUser();

const SAMPLE_BY_TYPE = {
  string: 'text',
  number: 1.5,
  boolean: true,
  null: null,
  array: [],
  object: {},
};

/** Values that may or may not be valid for a field, but that a parser or PostgreSQL can trip on. */
const EDGE_VALUES = [
  ...['', ' ', "'; --", '%_\\', '🏠'.repeat(100), '0000-01-01', '0000-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59.999999999Z', '00000000-0000-0000-0000-000000000000'],
  ...[-0, Number.MIN_VALUE, 0.005, 2 ** 31, Number.MAX_VALUE, [Number.MIN_VALUE], [null], [[1]]],
  undefined,
];

/** One body that is valid for every operation, because each ignores unknown fields. */
async function createValidBody({path}: Operation): Promise<object> {
  return {
    ...buildPropertyInput(),
    ...buildMortgageInput(path.startsWith('/mortgages') ? await createProperty(user) : ''),
    email: createEmail(),
    password: PASSWORD,
    code: '00000000',
    refreshToken: 'token',
    provider: 'apple',
    identityToken: 'fake:apple:subject',
    platform: 'ios',
    storeToken: 'fake:pro:id',
    taxBand: 'auto',
    otherIncome: null,
    companyPlanned: false,
    isScottishTaxpayer: false,
    updatedAt: TEST_START_TIME,
  };
}

function listInvalidValues({type, minimum, maximum, maxLength, maxItems}: JsonSchema): unknown[] {
  const wrongTypes = Object.entries(SAMPLE_BY_TYPE).filter(
    ([name]) => ![type].flat().includes(name),
  );
  return [
    ...wrongTypes.map(([, sample]) => sample),
    ...['a\0b', 'a\ud800b'],
    ...(minimum === undefined ? [] : [minimum - 0.001]),
    ...(maximum === undefined ? [] : [maximum + 0.001]),
    ...(maxLength === undefined ? [] : ['x'.repeat(maxLength + 1)]),
    ...(maxItems === undefined ? [] : [Array(maxItems + 1).fill(1)]),
  ];
}

function createRequest({method, path}: Operation, id: string = randomUUID()) {
  return user.request[method](path.replace('{id}', id));
}

describe.each(OPERATIONS.filter(({fields}) => fields))('$operationId', operation => {
  let validBody: object;
  beforeEach(async () => {
    validBody = await createValidBody(operation);
  });

  function sendField(field: string, value: unknown) {
    return createRequest(operation).send({...validBody, [field]: value});
  }

  describe.each(Object.entries(operation.fields ?? {}))('%s', (field, schema) => {
    it('is named in the 400 for a wrong type or size', async () => {
      for (const value of listInvalidValues(schema)) {
        const {body} = await sendField(field, value);

        expect(body, JSON.stringify(value)).toMatchObject({
          status: 400,
          errors: expect.arrayContaining([expect.objectContaining({field})]),
        });
      }
    });

    it('never causes a 500', async () => {
      for (const value of EDGE_VALUES) {
        expect((await sendField(field, value)).status, JSON.stringify(value)).toBeLessThan(500);
      }
    });
  });

  it.each([
    ['truncated JSON', '{"a":', {}],
    ['null', 'null', {}],
    ['an array', '[]', {}],
    ['no content', '', {}],
    ['deep nesting', '['.repeat(40_000) + ']'.repeat(40_000), {}],
    ['a form', 'a=1', {'Content-Type': 'application/x-www-form-urlencoded'}],
    ['an unknown charset', '{}', {'Content-Type': 'application/json; charset=unknown'}],
    ['corrupt gzip', '{}', {'Content-Encoding': 'gzip'}],
    ['an unknown encoding', '{}', {'Content-Encoding': 'unknown'}],
  ])('answers a body of %s with 400', async (_description, body, headers) => {
    await createRequest(operation).type('json').set(headers).send(body).expect(400);
  });

  it('answers a body over 100 kB with 413', async () => {
    const {body} = await createRequest(operation).send({text: 'x'.repeat(102_400)});

    expect(body).toMatchObject({status: 413, code: 'payload_too_large'});
  });
});

describe.each(OPERATIONS.filter(({path}) => path.includes('{id}')))('$operationId', operation => {
  it.each(['text', '%00', '%E0%A4%A', 'x'.repeat(5000)])(
    'answers a malformed id with 400 (case %#)',
    async id => {
      await createRequest(operation, id).expect(400);
    },
  );
});

it.each(OPERATIONS.filter(({fields}) => !fields))(
  '$operationId ignores a malformed body and query',
  async ({method, path}) => {
    const {request} = await api.createUser();

    const {body, status} = await request[method](`${path.replace('{id}', randomUUID())}?a[=%E0%00`)
      .type('json')
      .send('{"a":');

    expect([200, 204, 404], JSON.stringify(body)).toContain(status);
  },
);

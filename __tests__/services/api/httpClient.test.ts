import {AxiosError, type AxiosAdapter} from 'axios';
import {listSchema} from '../../../src/services/api/bodySchemas';
import {createHttpClient, type HttpClient} from '../../../src/services/api/httpClient';

const REQUEST = {method: 'GET', url: '/properties', bodySchema: listSchema};

function createClientAnswering(status: number, data: string, headers = {}): HttpClient {
  const httpAdapter: AxiosAdapter = async config => {
    const response = {status, statusText: '', data, headers, config};
    if (status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
  return createHttpClient({
    config: {apiBaseUrl: 'https://api.example.com', appVersion: '', termsUrl: '', privacyUrl: ''},
    getCurrentTime: () => new Date('2027-01-10T13:00:00Z'),
    httpAdapter,
  });
}

describe('createHttpClient', () => {
  it('measures the clock offset from the Date header', async () => {
    const client = createClientAnswering(200, '[]', {date: 'Sun, 10 Jan 2027 12:00:00 GMT'});

    await client.sendRequest(REQUEST);

    expect(client.getClockOffsetMs()).toBe(-3_600_000);
  });

  it('has no clock offset without a Date header', async () => {
    const client = createClientAnswering(200, '[]');

    await client.sendRequest(REQUEST);

    expect(client.getClockOffsetMs()).toBeNull();
  });

  it('rejects a successful response that is not JSON', async () => {
    const client = createClientAnswering(200, '<html>Hotel Wi-Fi</html>');

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      name: 'ApiError',
      isRefusal: false,
    });
  });

  it('rejects a 304 to a request without an ETag', async () => {
    const client = createClientAnswering(304, '');

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({status: null});
  });

  it("does not count a proxy's 403 page as a refusal", async () => {
    const client = createClientAnswering(403, '<html>Forbidden</html>');

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      status: 403,
      code: null,
      isRefusal: false,
    });
  });

  it('counts a 403 with problem details as a refusal', async () => {
    const client = createClientAnswering(403, '{"code":"plan_limit_reached"}', {
      'content-type': 'application/problem+json; charset=utf-8',
    });

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      code: 'plan_limit_reached',
      isRefusal: true,
    });
  });
});

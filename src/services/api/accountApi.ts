import type {ComparableSale, Mortgage, Profile, Property, Subscription} from '../../domain/types';
import type {components, paths} from '../generated/api';
import type {Receipt} from '../interfaces';
import {listSchema, recordSchema, subscriptionSchema} from './bodySchemas';
import type {ApiRequest, HttpClient} from './httpClient';

type Schemas = components['schemas'];

const BODY_SCHEMA_BY_PULL_PATH = {
  '/me': recordSchema,
  '/subscription': subscriptionSchema,
  '/properties': listSchema,
  '/mortgages': listSchema,
  '/valuations': listSchema,
  '/price-index-series': listSchema,
  '/rate-tables': listSchema,
  '/stock-series': listSchema,
};

export type PullPath = keyof typeof BODY_SCHEMA_BY_PULL_PATH;

export type PullBody<Path extends PullPath> =
  paths[Path]['get']['responses'][200]['content']['application/json'];

export interface Representation<Body> {
  path: PullPath;
  body: Body;
  etag: string | null;
}

/** Every method rejects with `ApiError`. */
export interface AccountApi {
  /** Resolves to `null` when the resource still matches `etag`. */
  fetchIfChanged<Path extends PullPath>(
    path: Path,
    etag: string | null,
  ): Promise<Representation<PullBody<Path>> | null>;
  putProfile(profile: Profile): Promise<Profile>;
  putProperty(property: Property): Promise<Property>;
  putMortgage(mortgage: Mortgage): Promise<Mortgage>;
  deleteProperty(id: string): Promise<void>;
  deleteMortgage(id: string): Promise<void>;
  deleteAccount(): Promise<void>;
  verifyReceipt(receipt: Receipt): Promise<Subscription>;
  refreshValuation(propertyId: string): Promise<void>;
  fetchComparables(propertyId: string): Promise<ComparableSale[]>;
}

export function createAccountApi(client: HttpClient): AccountApi {
  async function fetchBody<Body>(request: ApiRequest): Promise<Body> {
    const response = await client.sendRequest<Body>(request);
    return response.data;
  }

  function putRecord<Value>(url: string, data: object): Promise<Value> {
    return fetchBody({method: 'PUT', url, data, bodySchema: recordSchema});
  }

  return {
    async fetchIfChanged<Path extends PullPath>(path: Path, etag: string | null) {
      const {status, data, headers} = await client.sendRequest<PullBody<Path>>({
        method: 'GET',
        url: path,
        headers: etag === null ? {} : {'If-None-Match': etag},
        bodySchema: BODY_SCHEMA_BY_PULL_PATH[path],
      });
      if (status === 304) {
        return null;
      }
      return {path, body: data, etag: typeof headers.etag === 'string' ? headers.etag : null};
    },
    putProfile: ({id, email, createdAt, ...input}) =>
      putRecord('/me', input satisfies Schemas['ProfileInput']),
    putProperty: ({id, createdAt, locationStatus, lat, lng, country, epcBand, ...input}) =>
      putRecord(`/properties/${id}`, input satisfies Schemas['PropertyInput']),
    putMortgage: ({id, ...input}) =>
      putRecord(`/mortgages/${id}`, input satisfies Schemas['MortgageInput']),
    deleteProperty: id => fetchBody({method: 'DELETE', url: `/properties/${id}`}),
    deleteMortgage: id => fetchBody({method: 'DELETE', url: `/mortgages/${id}`}),
    deleteAccount: () => fetchBody({method: 'DELETE', url: '/me'}),
    verifyReceipt: data =>
      fetchBody({
        method: 'POST',
        url: '/subscription/verify',
        data,
        bodySchema: subscriptionSchema,
      }),
    refreshValuation: id => fetchBody({method: 'POST', url: `/properties/${id}/valuation/refresh`}),
    fetchComparables: id =>
      fetchBody({method: 'GET', url: `/properties/${id}/comparables`, bodySchema: listSchema}),
  };
}

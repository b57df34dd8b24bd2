import type {AxiosRequestConfig} from 'axios';
import type {ComparableSale, Mortgage, Profile, Property, Subscription} from '../../domain/types';
import type {components, paths} from '../generated/api';
import type {Receipt} from '../interfaces';
import type {HttpClient} from './httpClient';

type Schemas = components['schemas'];

export type PullPath =
  | '/me'
  | '/subscription'
  | '/properties'
  | '/mortgages'
  | '/valuations'
  | '/price-index-series'
  | '/rate-tables'
  | '/stock-series';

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
  async function fetchBody<Body>(request: AxiosRequestConfig): Promise<Body> {
    const response = await client.sendRequest<Body>(request);
    return response.data;
  }

  return {
    async fetchIfChanged<Path extends PullPath>(path: Path, etag: string | null) {
      const {status, data, headers} = await client.sendRequest<PullBody<Path>>({
        method: 'GET',
        url: path,
        headers: etag === null ? {} : {'If-None-Match': etag},
      });
      if (status === 304) {
        return null;
      }
      return {path, body: data, etag: typeof headers.etag === 'string' ? headers.etag : null};
    },
    putProfile({id, email, createdAt, ...input}) {
      return fetchBody({method: 'PUT', url: '/me', data: input satisfies Schemas['ProfileInput']});
    },
    putProperty({id, createdAt, locationStatus, lat, lng, country, epcBand, ...input}) {
      const data: Schemas['PropertyInput'] = input;
      return fetchBody({method: 'PUT', url: `/properties/${id}`, data});
    },
    putMortgage({id, ...input}) {
      const data: Schemas['MortgageInput'] = input;
      return fetchBody({method: 'PUT', url: `/mortgages/${id}`, data});
    },
    deleteProperty: id => fetchBody({method: 'DELETE', url: `/properties/${id}`}),
    deleteMortgage: id => fetchBody({method: 'DELETE', url: `/mortgages/${id}`}),
    deleteAccount: () => fetchBody({method: 'DELETE', url: '/me'}),
    verifyReceipt: data => fetchBody({method: 'POST', url: '/subscription/verify', data}),
    refreshValuation: id => fetchBody({method: 'POST', url: `/properties/${id}/valuation/refresh`}),
    fetchComparables: id => fetchBody({method: 'GET', url: `/properties/${id}/comparables`}),
  };
}

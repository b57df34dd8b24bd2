import type {paths} from '../generated/api';
import type {SessionTokens} from '../interfaces';
import {tokensSchema} from './bodySchemas';
import type {HttpClient} from './httpClient';

type AuthPath = Extract<keyof paths, `/auth/${string}`>;
type EmptyResponsePath = '/auth/logout' | '/auth/password-reset/request';

export type TokenPath = Exclude<AuthPath, EmptyResponsePath>;
export type AuthBody<Path extends AuthPath> =
  paths[Path]['post']['requestBody']['content']['application/json'];

export async function requestTokens<Path extends TokenPath>(
  httpClient: HttpClient,
  url: Path,
  data: AuthBody<Path>,
  signal?: AbortSignal,
): Promise<SessionTokens> {
  const response = await httpClient.sendRequest<SessionTokens>({
    method: 'POST',
    url,
    data,
    signal,
    bodySchema: tokensSchema,
  });
  return response.data;
}

export async function sendAuthRequest<Path extends EmptyResponsePath>(
  httpClient: HttpClient,
  url: Path,
  data: AuthBody<Path>,
): Promise<void> {
  await httpClient.sendRequest({method: 'POST', url, data});
}

import type {Request, Router} from 'express';
import type {paths} from '../../src/services/generated/api';
import {Problem} from './problem';
import type {ServerAccount, ServerState} from './serverState';

type Method = 'get' | 'put' | 'post' | 'delete';
type JsonContent<Body> = {content: {'application/json': Body}};
type RequestBody<Operation> = Operation extends {requestBody: JsonContent<infer Body>}
  ? Body
  : never;
type ResponseBody<Operation> = Operation extends {
  responses: {200: JsonContent<infer Body>} | {201: JsonContent<infer Body>};
}
  ? Body
  : unknown;

interface RouteInput<Body> {
  id: string;
  body: Body;
  /** Throws a 401 problem unless the request has a valid access token. */
  getAccount(): ServerAccount;
}

/** Registers a handler whose path, request body and response body follow the generated API types. */
export type AddRoute = <Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  status: number,
  handle: (
    input: RouteInput<RequestBody<paths[Path][RouteMethod]>>,
  ) => ResponseBody<paths[Path][RouteMethod]>,
) => void;

function authenticateRequest(state: ServerState, request: Request): ServerAccount {
  const token = state.accessTokens.get(request.headers.authorization?.replace('Bearer ', '') ?? '');
  const account = token && state.accounts.get(token.userId);
  if (token && !account) {
    throw new Problem(401, 'account_deleted');
  }
  if (!account || token?.isExpired) {
    throw new Problem(401, 'unauthorized');
  }
  return account;
}

export function createAddRoute(router: Router, state: ServerState): AddRoute {
  return (method, path, status, handle) => {
    router[method](path.replace('{id}', ':id'), (request: Request, response) => {
      const body = handle({
        id: String(request.params.id),
        body: request.body,
        getAccount: () => authenticateRequest(state, request),
      });
      if (status === 200 || status === 201) {
        response.status(status).json(body);
      } else {
        response.status(status).end();
      }
    });
  };
}

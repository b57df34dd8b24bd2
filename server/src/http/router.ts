import express, {type Router} from 'express';
import {parseInput} from './parseInput.js';
import type {Route} from './route.js';
import {sendJson} from './sendJson.js';

/** Resolves to the id of the user that an `Authorization` header identifies, or throws a 401. */
export type Authenticate = (authorization: string, route: Route) => Promise<string>;

const BODY_LIMIT = '100kb';

export function createRouter(routes: Route[], authenticate: Authenticate): Router {
  const router = express.Router();
  const parseJson = express.json({limit: BODY_LIMIT});

  for (const route of routes) {
    const {endpoint, handle} = route;
    const middleware = endpoint.body ? [parseJson] : [];
    router[endpoint.method](endpoint.path, ...middleware, async (request, response) => {
      const {authorization = ''} = request.headers;
      const result = await handle({
        userId: endpoint.access === 'public' ? null : await authenticate(authorization, route),
        params: endpoint.params && parseInput(endpoint.params, request.params),
        body: endpoint.body && parseInput(endpoint.body, request.body),
        clientIp: request.ip ?? '',
      });

      // The app stores ETags itself. Personal data must not reach an HTTP cache.
      response.status(endpoint.status).setHeader('Cache-Control', 'no-store');
      if (endpoint.response) {
        sendJson(request, response, result);
      } else {
        response.end();
      }
    });
  }
  return router;
}

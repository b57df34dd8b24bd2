import express, {type Router} from 'express';
import {parseInput} from './parseInput.js';
import {PreparedJson} from './PreparedJson.js';
import type {Route} from './route.js';

/** Resolves to the id of the user that an `Authorization` header identifies, or throws a 401. */
export type Authenticate = (authorization: string | undefined) => Promise<string>;

const BODY_LIMIT = '100kb';

export function createRouter(routes: Route[], authenticate: Authenticate): Router {
  const router = express.Router();
  const parseJson = express.json({limit: BODY_LIMIT});

  for (const {endpoint, handle} of routes) {
    const middleware = endpoint.body ? [parseJson] : [];
    router[endpoint.method](endpoint.path, ...middleware, async (request, response) => {
      const isAuthenticated = endpoint.access === 'authenticated';
      const result = await handle({
        userId: isAuthenticated ? await authenticate(request.headers.authorization) : null,
        params: endpoint.params && parseInput(endpoint.params, request.params),
        body: endpoint.body && parseInput(endpoint.body, request.body),
        clientIp: request.ip ?? '',
      });

      // The app stores ETags itself. Personal data must not reach an HTTP cache.
      response.status(endpoint.status).setHeader('Cache-Control', 'no-store');
      if (result instanceof PreparedJson) {
        result.send(request, response);
      } else if (endpoint.response) {
        response.json(result);
      } else {
        response.end();
      }
    });
  }
  return router;
}

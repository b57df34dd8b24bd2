import {writeFile} from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {ALL_ENDPOINTS} from '../src/endpoints.js';
import type {Endpoint} from '../src/http/endpoint.js';
import {LIMITS} from '../src/http/limits.js';
import {problemSchema} from '../src/http/problemSchema.js';

function createRouteConfig(endpoint: Endpoint): RouteConfig {
  const {operationId, summary, method, params, body, status, response} = endpoint;
  return {
    operationId,
    summary,
    method,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    security: endpoint.access === 'authenticated' ? [{accessToken: []}] : [],
    request: {
      params,
      body: body && {required: true, content: {'application/json': {schema: body}}},
    },
    responses: {
      [status]: {
        description: 'Success',
        content: response && {'application/json': {schema: response}},
      },
      default: {
        description: 'Problem details',
        content: {'application/problem+json': {schema: problemSchema}},
      },
    },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'accessToken', {type: 'http', scheme: 'bearer'});
for (const endpoint of ALL_ENDPOINTS) {
  registry.registerPath(createRouteConfig(endpoint));
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: {title: 'Quoin API', version: '1.0.0'},
  'x-limits': LIMITS,
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);

import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';

export const healthEndpoints = {
  getHealth: {
    operationId: 'getHealth',
    summary: 'Reports whether the server can reach its database',
    method: 'get',
    path: '/health',
    access: 'public',
    status: 200,
    response: z.object({status: z.literal('ok')}),
  },
} satisfies Record<string, Endpoint>;

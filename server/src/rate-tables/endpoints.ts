import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';

export const rateTableSchema = z
  .object({taxYear: z.string().regex(/^\d{4}\/\d{2}$/), version: z.int().min(1)})
  .meta({id: 'RateTable'});

export type RateTable = z.infer<typeof rateTableSchema>;

export const rateTableEndpoints = {
  listRateTables: {
    operationId: 'listRateTables',
    summary: 'Lists the newest rate table of each tax year, oldest year first',
    method: 'get',
    path: '/rate-tables',
    access: 'authenticated',
    status: 200,
    response: z.array(rateTableSchema),
  },
} satisfies Record<string, Endpoint>;

import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {timestampSchema} from '../http/fieldSchemas.js';

const priceIndexSeriesSchema = z
  .object({
    id: z.string(),
    regionName: z.string(),
    startMonth: z.string().describe('YYYY-MM'),
    values: z
      .array(z.number())
      .describe('One index value per month from `startMonth`, without gaps'),
    fetchedAt: timestampSchema,
  })
  .meta({id: 'PriceIndexSeries'});

export const priceIndexEndpoints = {
  listPriceIndexSeries: {
    operationId: 'listPriceIndexSeries',
    summary: "Lists the house price index series that the user's valuations refer to",
    method: 'get',
    path: '/price-index-series',
    access: 'authenticated',
    status: 200,
    response: z.array(priceIndexSeriesSchema),
  },
} satisfies Record<string, Endpoint>;

import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {dateSchema, idParamsSchema, timestampSchema} from '../http/fieldSchemas.js';
import {propertyTypeSchema} from '../properties/endpoints.js';

const sourceFields = {
  status: z
    .enum(['available', 'pending', 'insufficientData', 'notCovered', 'failed'])
    .meta({id: 'SourceStatus'}),
  dataFetchedAt: timestampSchema.nullable(),
  saleCount: z.int(),
};

export const marketValuationSchema = z
  .object({
    propertyId: z.uuid(),
    basis: z
      .object({
        addressLine: z.string(),
        postcode: z.string(),
        type: propertyTypeSchema,
        floorAreaM2: z.number().nullable(),
      })
      .describe('The property fields that were valued. A client with a newer edit compares them'),
    computedAt: timestampSchema.nullable(),
    registryValue: z.number().nullable(),
    epcValue: z.number().nullable(),
    registry: z.object(sourceFields),
    epc: z.object({
      ...sourceFields,
      floorAreaM2: z
        .number()
        .nullable()
        .describe("The user's floor area, or else the certificate's"),
      pricePerM2: z.number().nullable(),
    }),
    priceIndexSeriesId: z.string().nullable(),
  })
  .meta({id: 'MarketValuation'});

const comparableSaleSchema = z
  .object({
    transactionId: z.string(),
    address: z.string(),
    postcode: z.string(),
    type: propertyTypeSchema,
    date: dateSchema,
    price: z.number(),
    priceToday: z.number(),
    floorAreaM2: z.number().nullable(),
  })
  .meta({id: 'ComparableSale'});

export type MarketValuation = z.infer<typeof marketValuationSchema>;

export const valuationEndpoints = {
  listValuations: {
    operationId: 'listValuations',
    summary: "Lists one market valuation for each of the user's properties",
    method: 'get',
    path: '/valuations',
    access: 'authenticated',
    status: 200,
    response: z.array(marketValuationSchema),
  },
  refreshValuation: {
    operationId: 'refreshValuation',
    summary: 'Queues a new valuation of a property',
    method: 'post',
    path: '/properties/:id/valuation/refresh',
    access: 'authenticated',
    params: idParamsSchema,
    status: 202,
  },
  listComparables: {
    operationId: 'listComparables',
    summary: "Lists the sales behind a property's registry value, newest first",
    method: 'get',
    path: '/properties/:id/comparables',
    access: 'authenticated',
    params: idParamsSchema,
    status: 200,
    response: z.array(comparableSaleSchema),
  },
} satisfies Record<string, Endpoint>;

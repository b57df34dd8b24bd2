import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {
  amountSchema,
  dateSchema,
  idParamsSchema,
  priceSchema,
  textSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';
import {LIMITS} from '../http/limits.js';

export const propertyTypeSchema = z
  .enum(['flat', 'terraced', 'semi', 'detached'])
  .meta({id: 'PropertyType'});

const propertyFields = {
  addressLine: textSchema,
  postcode: z.string().regex(new RegExp(LIMITS.postcodePattern)),
  type: propertyTypeSchema,
  bedrooms: z.int().min(0).max(LIMITS.maxBedrooms),
  floorAreaM2: z
    .number()
    .min(LIMITS.minFloorAreaM2)
    .max(LIMITS.maxFloorAreaM2)
    .nullable()
    .describe("The user's own figure, which overrides the certificate"),
  purchaseDate: dateSchema,
  purchasePrice: priceSchema,
  purchaseCosts: amountSchema,
  improvementCosts: amountSchema,
  deposit: amountSchema,
  ownValue: priceSchema.nullable(),
  monthlyRent: amountSchema,
  monthlyCosts: amountSchema,
  ownership: z.enum(['personal', 'company']),
  ownershipSharePct: z.number().min(LIMITS.minOwnershipSharePct).max(100),
  updatedAt: timestampSchema,
};

const propertyInputSchema = z
  .object({
    ...propertyFields,
    floorAreaM2: propertyFields.floorAreaM2.default(null),
    ownValue: propertyFields.ownValue.default(null),
    improvementCosts: propertyFields.improvementCosts.default(0),
    ownershipSharePct: propertyFields.ownershipSharePct.default(100),
  })
  .refine(property => property.deposit <= property.purchasePrice, {
    path: ['deposit'],
    message: 'deposit must not exceed purchasePrice',
  })
  .meta({id: 'PropertyInput'});

/** The server sets the fields that `PropertyInput` lacks, without changing `updatedAt`. */
export const propertySchema = z
  .object({
    id: z.uuid(),
    ...propertyFields,
    createdAt: timestampSchema,
    locationStatus: z.enum(['pending', 'located', 'notFound']),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    country: z.enum(['england', 'scotland', 'wales', 'northernIreland']).nullable(),
    epcBand: z.enum(['A', 'B', 'C', 'D', 'E', 'F', 'G']).nullable(),
  })
  .meta({id: 'Property'});

export type PropertyType = z.infer<typeof propertyTypeSchema>;
export type PropertyInput = z.infer<typeof propertyInputSchema>;
export type Property = z.infer<typeof propertySchema>;

export const propertyEndpoints = {
  listProperties: {
    operationId: 'listProperties',
    summary: "Lists the user's properties, oldest first",
    method: 'get',
    path: '/properties',
    access: 'authenticated',
    status: 200,
    response: z.array(propertySchema),
  },
  putProperty: {
    operationId: 'putProperty',
    summary: 'Stores a property unless a later write exists, and returns the stored property',
    method: 'put',
    path: '/properties/:id',
    access: 'authenticated',
    params: idParamsSchema,
    body: propertyInputSchema,
    status: 200,
    response: propertySchema,
  },
  deleteProperty: {
    operationId: 'deleteProperty',
    summary: 'Deletes a property and its mortgages',
    method: 'delete',
    path: '/properties/:id',
    access: 'authenticated',
    params: idParamsSchema,
    status: 204,
  },
} satisfies Record<string, Endpoint>;

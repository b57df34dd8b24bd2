import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {timestampSchema} from '../http/fieldSchemas.js';

export const tierSchema = z.enum(['none', 'starter', 'standard', 'pro']).meta({id: 'Tier'});

export const subscriptionSchema = z
  .object({
    tier: tierSchema,
    status: z.enum(['active', 'grace', 'expired', 'cancelled']),
    expiresAt: timestampSchema.nullable(),
  })
  .meta({id: 'Subscription', description: '`tier` is the tier that the subscription grants now'});

/** A signed App Store transaction includes its certificate chain, which takes several kilobytes. */
const MAX_STORE_TOKEN_LENGTH = 16_000;

export const receiptSchema = z
  .object({
    platform: z.enum(['ios', 'android']),
    storeToken: z.string().min(1).max(MAX_STORE_TOKEN_LENGTH),
  })
  .meta({id: 'Receipt'});

export type Tier = z.infer<typeof tierSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionEndpoints = {
  getSubscription: {
    operationId: 'getSubscription',
    summary: "Returns the user's subscription",
    method: 'get',
    path: '/subscription',
    access: 'authenticated',
    status: 200,
    response: subscriptionSchema,
  },
  verifySubscription: {
    operationId: 'verifySubscription',
    summary: 'Verifies a receipt with its store and stores the subscription',
    method: 'post',
    path: '/subscription/verify',
    access: 'authenticated',
    body: receiptSchema,
    status: 200,
    response: subscriptionSchema,
  },
} satisfies Record<string, Endpoint>;

import {z} from 'zod';

const problemCodeSchema = z
  .enum([
    'validation_failed',
    'malformed_request',
    'payload_too_large',
    'unauthorized',
    'invalid_credentials',
    'invalid_refresh_token',
    'invalid_identity_token',
    'invalid_reset_code',
    'account_deleted',
    'email_taken',
    'subscription_required',
    'plan_limit_reached',
    'property_read_only',
    'tier_required',
    'mortgage_limit_reached',
    'not_found',
    'property_not_synced',
    'record_deleted',
    'receipt_rejected',
    'receipt_in_use',
    'rate_limited',
    'service_unavailable',
    'internal_error',
  ])
  .meta({id: 'ProblemCode'});

/** RFC 9457 problem details. `errors` names each invalid field of a `validation_failed` problem. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: problemCodeSchema,
    detail: z.string(),
    errors: z.array(z.object({field: z.string(), message: z.string()})).optional(),
  })
  .meta({id: 'Problem'});

export type ProblemCode = z.infer<typeof problemCodeSchema>;
export type Problem = z.infer<typeof problemSchema>;

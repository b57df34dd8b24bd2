import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {
  amountSchema,
  dateSchema,
  idParamsSchema,
  ratePctSchema,
  textSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';
import {LIMITS} from '../http/limits.js';

const mortgageFields = {
  propertyId: z.uuid(),
  lender: textSchema,
  balance: amountSchema,
  balanceDate: dateSchema.describe('The date on which `balance` was owed'),
  ratePct: ratePctSchema,
  rateType: z.enum(['fixed', 'tracker', 'variable']),
  repayment: z.boolean(),
  termEnd: dateSchema,
  fixEnd: dateSchema.nullable().describe('The last day on which `ratePct` applies'),
  ercPctByYear: z
    .array(z.number().min(0).max(LIMITS.maxErcPct))
    .max(LIMITS.maxErcYearCount)
    .describe('The last entry is the year that ends on `fixEnd`'),
  followOnRatePct: ratePctSchema.nullable(),
  updatedAt: timestampSchema,
};

const mortgageInputSchema = z
  .object(mortgageFields)
  .refine(({fixEnd, termEnd}) => fixEnd === null || termEnd > fixEnd, {
    path: ['termEnd'],
    message: 'termEnd must be after fixEnd',
  })
  .refine(({fixEnd, followOnRatePct}) => fixEnd === null || followOnRatePct !== null, {
    path: ['followOnRatePct'],
    message: 'followOnRatePct is required with fixEnd',
  })
  .refine(({fixEnd, ercPctByYear}) => fixEnd !== null || ercPctByYear.length === 0, {
    path: ['ercPctByYear'],
    message: 'ercPctByYear requires fixEnd',
  })
  .refine(({fixEnd, rateType}) => fixEnd === null || rateType !== 'variable', {
    path: ['fixEnd'],
    message: 'fixEnd must be null when rateType is variable',
  })
  .meta({id: 'MortgageInput'});

const mortgageSchema = z.object({id: z.uuid(), ...mortgageFields}).meta({id: 'Mortgage'});

export type MortgageInput = z.infer<typeof mortgageInputSchema>;
export type Mortgage = z.infer<typeof mortgageSchema>;

export const mortgageEndpoints = {
  listMortgages: {
    operationId: 'listMortgages',
    summary: "Lists the user's mortgages",
    method: 'get',
    path: '/mortgages',
    access: 'authenticated',
    status: 200,
    response: z.array(mortgageSchema),
  },
  putMortgage: {
    operationId: 'putMortgage',
    summary: 'Stores a mortgage unless a later write exists, and returns the stored mortgage',
    method: 'put',
    path: '/mortgages/:id',
    access: 'authenticated',
    params: idParamsSchema,
    body: mortgageInputSchema,
    status: 200,
    response: mortgageSchema,
  },
  deleteMortgage: {
    operationId: 'deleteMortgage',
    summary: 'Deletes a mortgage',
    method: 'delete',
    path: '/mortgages/:id',
    access: 'authenticated',
    params: idParamsSchema,
    status: 204,
  },
} satisfies Record<string, Endpoint>;

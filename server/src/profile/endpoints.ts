import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {amountSchema, timestampSchema} from '../http/fieldSchemas.js';

const profileFields = {
  taxBand: z.enum(['auto', 'basic', 'higher', 'additional']).meta({id: 'TaxBand'}),
  otherIncome: amountSchema.nullable(),
  companyPlanned: z.boolean(),
  isScottishTaxpayer: z.boolean(),
  updatedAt: timestampSchema,
};

const profileInputSchema = z.object(profileFields).meta({id: 'ProfileInput'});

const profileSchema = z
  .object({id: z.uuid(), email: z.string(), createdAt: timestampSchema, ...profileFields})
  .meta({id: 'Profile'});

export type Profile = z.infer<typeof profileSchema>;

export const profileEndpoints = {
  getProfile: {
    operationId: 'getProfile',
    summary: "Returns the user's profile",
    method: 'get',
    path: '/me',
    access: 'authenticated',
    status: 200,
    response: profileSchema,
  },
  putProfile: {
    operationId: 'putProfile',
    summary: 'Stores the profile unless a later write exists, and returns the stored profile',
    method: 'put',
    path: '/me',
    access: 'authenticated',
    body: profileInputSchema,
    status: 200,
    response: profileSchema,
  },
  deleteAccount: {
    operationId: 'deleteAccount',
    summary: 'Deletes the user and all of their records',
    method: 'delete',
    path: '/me',
    access: 'authenticated',
    status: 204,
  },
} satisfies Record<string, Endpoint>;

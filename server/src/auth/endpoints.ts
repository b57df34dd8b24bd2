import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';
import {LIMITS} from '../http/limits.js';

const emailSchema = z.email().max(LIMITS.maxTextLength).toLowerCase();
const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxTextLength);
const refreshTokenBodySchema = z.object({refreshToken: z.string().min(1).max(500)});

const sessionSchema = z
  .object({userId: z.uuid(), accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'Session'});

const platformCredentialSchema = z
  .object({provider: z.enum(['apple', 'google']), identityToken: z.string().min(1).max(10_000)})
  .meta({id: 'PlatformCredential'});

export type Session = z.infer<typeof sessionSchema>;
export type PlatformCredential = z.infer<typeof platformCredentialSchema>;

export const authEndpoints = {
  signUp: {
    operationId: 'signUp',
    summary: 'Creates a password account',
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    body: z.object({email: emailSchema, password: newPasswordSchema}),
    status: 201,
    response: sessionSchema,
  },
  logIn: {
    operationId: 'logIn',
    summary: 'Starts a session with an e-mail address and a password',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: z.object({email: emailSchema, password: z.string().min(1).max(LIMITS.maxTextLength)}),
    status: 200,
    response: sessionSchema,
  },
  logInWithPlatform: {
    operationId: 'logInWithPlatform',
    summary: 'Starts a session with an Apple or Google identity token',
    method: 'post',
    path: '/auth/platform',
    access: 'public',
    body: platformCredentialSchema,
    status: 200,
    response: sessionSchema,
  },
  refreshSession: {
    operationId: 'refreshSession',
    summary: 'Rotates a refresh token and issues an access token',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenBodySchema,
    status: 200,
    response: sessionSchema,
  },
  logOut: {
    operationId: 'logOut',
    summary: 'Revokes a refresh token family',
    method: 'post',
    path: '/auth/logout',
    access: 'public',
    body: refreshTokenBodySchema,
    status: 204,
  },
  requestPasswordReset: {
    operationId: 'requestPasswordReset',
    summary: 'E-mails a reset code if the address has a password account',
    method: 'post',
    path: '/auth/password-reset/request',
    access: 'public',
    body: z.object({email: emailSchema}),
    status: 202,
  },
  confirmPasswordReset: {
    operationId: 'confirmPasswordReset',
    summary: 'Sets a new password, revokes all refresh tokens and starts a session',
    method: 'post',
    path: '/auth/password-reset/confirm',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: z.string().regex(/^\d{8}$/),
      password: newPasswordSchema,
    }),
    status: 200,
    response: sessionSchema,
  },
} satisfies Record<string, Endpoint>;

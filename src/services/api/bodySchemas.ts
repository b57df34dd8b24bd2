import {z} from 'zod';

// Each schema checks just enough to tell the API's body from one that a proxy made up.

export const listSchema = z.array(z.unknown());
export const recordSchema = z.object({id: z.string(), updatedAt: z.string()});
export const subscriptionSchema = z.object({tier: z.string()});
export const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

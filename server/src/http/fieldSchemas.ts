import {z} from 'zod';
import {LIMITS} from './limits.js';

export const idParamsSchema = z.object({id: z.uuid()});
export const amountSchema = z.number().min(0).max(LIMITS.maxAmount);
export const priceSchema = z.number().min(0.01).max(LIMITS.maxAmount);
export const ratePctSchema = z.number().min(0).max(LIMITS.maxRatePct);
export const textSchema = z.string().trim().min(1).max(LIMITS.maxTextLength);
export const timestampSchema = z.iso.datetime();
export const dateSchema = z.iso
  .date()
  .refine(date => date >= LIMITS.minDate && date <= LIMITS.maxDate, {
    message: `Date must be from ${LIMITS.minDate} to ${LIMITS.maxDate}`,
  });

import {z} from 'zod/v3';

// An invalid field that has a default falls back to it, and its record loads.
export const id = z.string().min(1);
export const integer = z.number().int();
export const timestamp = z.number().default(0);
export const optionalText = z.string().nullable().default(null);
export const optionalInteger = integer.nullable().default(null);
export const flag = z.boolean().default(false);

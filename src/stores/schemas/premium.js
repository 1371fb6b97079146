import {z} from 'zod/v3';
import {flag, integer, optionalInteger, optionalText} from './fields';

export const entitlementSchema = z.object({
  premium: flag,
  productId: optionalText,
  purchaseToken: optionalText,
  verifiedAt: optionalInteger,
});

const limit = integer.positive();

export const limitsResponseSchema = z.object({
  freeNoteLimit: limit,
  freeClipLimit: limit,
  freePanelSlots: limit,
});

export const remoteLimitsSchema = z.object({
  freeNoteLimit: limit.default(20),
  freeClipLimit: limit.default(30),
  freePanelSlots: limit.default(6),
  fetchedAt: integer.default(0),
});

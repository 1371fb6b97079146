import {z} from 'zod/v3';
import {flag, integer, optionalInteger, optionalText} from './fields';

export const PREMIUM_SLOT_LIMIT = 16;
const MAX_RECORD_LIMIT = 100_000;

/** The state of a payment that Google Play did not complete at once. */
export const PAYMENT_STATES = {
  none: 'none',
  pending: 'pending',
  declined: 'declined',
};

export const entitlementSchema = z.object({
  premium: flag,
  productId: optionalText,
  purchaseToken: optionalText,
  verifiedAt: optionalInteger,
  paymentState: z.nativeEnum(PAYMENT_STATES).default(PAYMENT_STATES.none),
  hasLapsed: flag,
  isLapseAcknowledged: flag,
});

// RemoteLimits.test.js compares these bounds with those of server/config.js.
const recordLimit = integer.min(1).max(MAX_RECORD_LIMIT);
const slotLimit = integer.min(1).max(PREMIUM_SLOT_LIMIT);

export const limitsResponseSchema = z.object({
  freeNoteLimit: recordLimit,
  freeClipLimit: recordLimit,
  freePanelSlots: slotLimit,
});

export const remoteLimitsSchema = z.object({
  freeNoteLimit: recordLimit.default(20),
  freeClipLimit: recordLimit.default(30),
  freePanelSlots: slotLimit.default(6),
  fetchedAt: integer.default(0),
});

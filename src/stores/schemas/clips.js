import {z} from 'zod/v3';
import {flag, id, integer, optionalText, timestamp} from './fields';

export const MAX_CLIP_LENGTH = 10_000;

export const clipSchema = z.object({
  id,
  text: z.string().min(1).max(MAX_CLIP_LENGTH),
  hash: z.string(),
  pinned: flag,
  isTruncated: flag,
  sourcePackage: optionalText,
  capturedAt: timestamp,
  lastUsedAt: timestamp,
});

export const trimmedClipSchema = z.object({
  clip: clipSchema,
  trimmedAt: timestamp,
  /** The clip can return once the limit exceeds this value. */
  clipLimit: integer.default(0),
});

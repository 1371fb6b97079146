import {z} from 'zod/v3';
import {
  CAPSULE_STYLE_NAMES,
  DEFAULT_CAPSULE_STYLE,
} from '../../theme/capsule_styles';
import {ACCENTS, DEFAULT_ACCENT} from '../../theme/tokens';
import {NO_CUTOUT_ZONE} from '../../utils/zone_geometry';

export const GESTURES = [
  'tap',
  'double_tap',
  'long_press',
  'swipe_down',
  'swipe_left',
  'swipe_right',
];

export const MAX_NOTE_LENGTH = 5000;
export const MAX_CLIP_LENGTH = 10_000;

const id = z.string().min(1);
const integer = z.number().int();
const timestamp = z.number();
const optionalText = z.string().nullable().default(null);
const optionalInteger = integer.nullable().default(null);
const flag = z.boolean().default(false);

export const actionSchema = z.object({
  id,
  type: z.enum([
    'none',
    'panel',
    'launch_app',
    'contact',
    'quick_note',
    'clipboard',
    'stopwatch',
    'flashlight',
    'screenshot',
    'notifications',
  ]),
  packageName: optionalText,
  appLabel: optionalText,
  contactLookupKey: optionalText,
  contactName: optionalText,
  contactNumber: optionalText,
  contactMode: z.enum(['call', 'message', 'view']).nullable().default(null),
});

export const bindingSchema = z.object({
  id,
  gesture: z.enum(GESTURES),
  actionId: optionalText,
});

export const panelSlotSchema = z.object({id, position: integer, actionId: id});

export const noteSchema = z.object({
  id,
  text: z.string().min(1).max(MAX_NOTE_LENGTH),
  pinned: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const draftChunkSchema = z.object({noteId: id, text: z.string()});

export const clipSchema = z.object({
  id,
  text: z.string().min(1).max(MAX_CLIP_LENGTH),
  hash: z.string(),
  pinned: z.boolean(),
  isTruncated: flag,
  sourcePackage: z.string().nullable(),
  capturedAt: timestamp,
  lastUsedAt: timestamp,
});

export const lastCopySchema = z.object({
  hash: optionalText,
  copiedAt: z.number().default(0),
  isOwnCopy: flag,
});

export const stopwatchSchema = z.object({
  state: z.enum(['idle', 'running', 'paused']).default('idle'),
  startedAt: optionalInteger,
  startedAtRealtimeMs: optionalInteger,
  bootCount: optionalInteger,
  accumulatedMs: integer.nonnegative().default(0),
  laps: z.array(integer.nonnegative()).default([]),
  minimized: flag,
});

export const settingsSchema = z.object({
  serviceEnabled: z.boolean().default(true),
  clipCaptureEnabled: flag,
  isZoneAdjusted: flag,
  zoneWidthDp: integer.default(NO_CUTOUT_ZONE.zoneWidthDp),
  zoneHeightDp: integer.default(NO_CUTOUT_ZONE.zoneHeightDp),
  zoneOffsetDp: integer.default(NO_CUTOUT_ZONE.zoneOffsetDp),
  hapticLevel: integer.min(0).max(3).default(2),
  theme: z.enum(['system', 'light', 'dark']).default('dark'),
  hidesInLandscape: flag,
  accent: z.enum(Object.keys(ACCENTS)).default(DEFAULT_ACCENT),
  capsuleStyle: z.enum(CAPSULE_STYLE_NAMES).default(DEFAULT_CAPSULE_STYLE),
  onboardingDone: flag,
  hasRequestedContacts: flag,
});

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

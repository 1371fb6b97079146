import {z} from 'zod/v3';
import {noteSchema} from './notes';
import {PREMIUM_SLOT_LIMIT} from './premium';
import {settingsSchema} from './settings';
import {actionFieldsSchema, GESTURES} from './shortcuts';

export const BACKUP_FORMAT = 'brim-backup';
export const BACKUP_VERSION = 1;

// These bounds keep an edited file from storing what the app cannot read or
// draw: a row over Android's size limit, or an invalid Date.
const MAX_ID_LENGTH = 200;
const MAX_ACTION_JSON_LENGTH = 100_000;
const MAX_TIME_MS = 8.64e15;

const time = z.number().min(-MAX_TIME_MS).max(MAX_TIME_MS).default(0);

const backupActionSchema = actionFieldsSchema.refine(
  action =>
    action.type !== 'none' &&
    JSON.stringify(action).length <= MAX_ACTION_JSON_LENGTH,
);

export const appearanceSchema = settingsSchema.pick({
  theme: true,
  accent: true,
  capsuleStyle: true,
  hapticLevel: true,
  hidesInLandscape: true,
});

export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: time,
  notes: z.array(
    noteSchema.extend({
      id: noteSchema.shape.id.max(MAX_ID_LENGTH),
      createdAt: time,
      updatedAt: time,
    }),
  ),
  gestures: z.record(z.enum(GESTURES), backupActionSchema),
  panel: z.array(backupActionSchema).max(PREMIUM_SLOT_LIMIT),
  appearance: appearanceSchema,
});

import {z} from 'zod/v3';
import {flag, id, timestamp} from './fields';

export const MAX_NOTE_LENGTH = 5000;
export const MAX_DRAFT_LENGTH = 50_000;

export const noteSchema = z.object({
  id,
  text: z.string().min(1).max(MAX_NOTE_LENGTH),
  pinned: flag,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const draftChunkSchema = z.object({
  noteId: id,
  text: z.string(),
  isQuickNote: flag,
});

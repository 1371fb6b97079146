import {types} from 'mobx-state-tree';
import {nanoid} from 'nanoid/non-secure';
import {createCollectionModel} from './models/Collection';
import {draftChunkSchema} from './schemas/notes';

// A record must fit one page even when JSON escapes each character to six.
const CHUNK_LENGTH = 30_000;

// The user does not request the write of a draft, so its failure is no toast.
const SILENT = {isSilent: true};

const LINE_DRAFT_PREFIX = 'line/';

/** Returns the id of the draft in the field that adds a line to noteId. */
export const getLineDraftId = noteId => LINE_DRAFT_PREFIX + noteId;

/** Reverses getLineDraftId. Returns null for the id of any other draft. */
export const getLineNoteId = draftId =>
  draftId.startsWith(LINE_DRAFT_PREFIX)
    ? draftId.slice(LINE_DRAFT_PREFIX.length)
    : null;

function splitIntoChunks(draft) {
  const chunkCount = Math.max(Math.ceil(draft.text.length / CHUNK_LENGTH), 1);
  return Array.from({length: chunkCount}, (_, index) => ({
    ...draft,
    text: draft.text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  }));
}

function joinChunks(chunks) {
  const drafts = new Map();
  for (const chunk of chunks) {
    const previousText = drafts.get(chunk.noteId)?.text ?? '';
    drafts.set(chunk.noteId, {...chunk, text: previousText + chunk.text});
  }
  return [...drafts.values()];
}

/**
 * Returns the chunks of addedDrafts that can stand beside chunks. A second text
 * for one note becomes the draft of a new note, so that neither is lost.
 */
function separateDrafts(addedDrafts, chunks) {
  const texts = new Map(
    joinChunks(chunks).map(({noteId, text}) => [noteId, text]),
  );
  return addedDrafts
    .filter(({noteId, text}) => texts.get(noteId) !== text)
    .map(draft =>
      texts.has(draft.noteId) ? {...draft, noteId: nanoid()} : draft,
    )
    .flatMap(splitIntoChunks);
}

const prependDrafts = (olderDrafts, chunks) => [
  ...separateDrafts(olderDrafts, chunks),
  ...chunks,
];

// Saving the older draft of a changed note would revert that change, so it
// becomes the draft of a new note.
function mergeStoredDrafts(storedChunks, {changedNoteIds, records}) {
  const storedDrafts = joinChunks(storedChunks).map(draft =>
    changedNoteIds.has(draft.noteId) ? {...draft, noteId: nanoid()} : draft,
  );
  return prependDrafts(storedDrafts, records);
}

const removeDraft = (chunks, noteId) =>
  chunks.filter(chunk => chunk.noteId !== noteId);

/**
 * Returns an update for commitUpdates that gives the draft noteId, if there is
 * one, the text getText(draft.text). null removes the draft.
 */
export const updateDraft = (noteId, getText) => chunks => {
  const [draft] = joinChunks(chunks.filter(chunk => chunk.noteId === noteId));
  const text = draft && getText(draft.text);
  if (text === draft?.text) {
    return chunks;
  }
  const otherChunks = removeDraft(chunks, noteId);
  return text === null
    ? otherChunks
    : [...otherChunks, ...splitIntoChunks({...draft, text})];
};

const createLegacyProperty = key =>
  types.optional(
    createCollectionModel({key, recordSchema: draftChunkSchema}),
    {},
  );

/**
 * Text that is not saved yet. A draft is {noteId, text, isQuickNote}, where
 * noteId is the id that its note has or will get. Each note has at most one,
 * and one more under getLineDraftId for a line that is not added yet.
 */
export const DraftsStore = createCollectionModel({
  key: 'drafts',
  recordSchema: draftChunkSchema,
  mergeRecords: mergeStoredDrafts,
})
  .volatile(() => ({changedNoteIds: new Set()}))
  .props({
    cardDrafts: createLegacyProperty('cardDrafts'),
    editorDrafts: createLegacyProperty('editorDrafts'),
  })
  .views(self => ({
    get collections() {
      return [self, self.cardDrafts, self.editorDrafts];
    },
    /** Every draft, from the least to the most recently changed. */
    get entries() {
      return joinChunks(self.records);
    },
    findDraft(noteId) {
      return self.entries.find(draft => draft.noteId === noteId);
    },
  }))
  .actions(self => ({
    setDraft(draft) {
      return self.writeRecords(
        [...removeDraft(self.records, draft.noteId), ...splitIntoChunks(draft)],
        SILENT,
      );
    },

    /** Call this when the text of a note changes, which an unread draft cannot follow. */
    recordNoteChange(noteId) {
      if (!self.isReady) {
        self.changedNoteIds.add(noteId);
      }
    },

    changeDraftText(noteId, getText) {
      const records = updateDraft(noteId, getText)(self.records);
      if (records !== self.records) {
        self.writeRecords(records, SILENT);
      }
    },

    clearDraft(noteId) {
      if (self.findDraft(noteId)) {
        self.writeRecords(removeDraft(self.records, noteId), SILENT);
      }
    },

    /** Adds a cleared draft again, and replaces no text typed since. */
    restoreDraft(draft) {
      self.writeRecords(
        [...self.records, ...separateDrafts([draft], self.records)],
        SILENT,
      );
    },

    /** Moves the drafts that release 1.0.0 stored under two keys, atomically. */
    migrateLegacyDrafts() {
      for (const collection of [self.editorDrafts, self.cardDrafts]) {
        if (self.isReady && collection.records.length > 0) {
          const isQuickNote = collection === self.cardDrafts;
          const drafts = joinChunks(collection.records).map(draft => ({
            ...draft,
            isQuickNote,
          }));
          self.writeRecords(prependDrafts(drafts, self.records), SILENT);
          collection.writeRecords([], SILENT);
        }
      }
    },
  }));

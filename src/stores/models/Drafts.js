import {createCollectionModel} from './Collection';
import {draftChunkSchema} from './schemas';

// A pasted draft can be of any length, and a record must fit one page even when
// JSON escapes each of its characters to six.
const CHUNK_LENGTH = 30_000;

function splitIntoChunks(noteId, text) {
  const chunkCount = Math.max(Math.ceil(text.length / CHUNK_LENGTH), 1);
  return Array.from({length: chunkCount}, (_, index) => ({
    noteId,
    text: text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  }));
}

/** Returns a model for unsaved texts, each under the id that its note gets. */
export function createDraftsModel(key) {
  return createCollectionModel(key, draftChunkSchema)
    .views(self => ({
      get noteIds() {
        return [...new Set(self.records.map(chunk => chunk.noteId))];
      },
      /** Returns the draft for noteId, or null when there is none. */
      getText(noteId) {
        const chunks = self.records.filter(chunk => chunk.noteId === noteId);
        return chunks.length > 0
          ? chunks.map(chunk => chunk.text).join('')
          : null;
      },
      getChunksExcept(noteId) {
        return self.records.filter(chunk => chunk.noteId !== noteId);
      },
    }))
    .actions(self => ({
      // Text typed while the stored drafts were unreadable joins them.
      mergeStoredRecords(storedChunks) {
        return [...storedChunks, ...self.records];
      },

      setText(noteId, text) {
        return self.writeRecords([
          ...self.getChunksExcept(noteId),
          ...splitIntoChunks(noteId, text),
        ]);
      },

      clearText(noteId) {
        if (self.getText(noteId) !== null) {
          self.writeRecords(self.getChunksExcept(noteId));
        }
      },
    }));
}

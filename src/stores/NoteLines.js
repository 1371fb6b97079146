import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {
  appendLines,
  isEmptyNote,
  parseLines,
  setTicks,
} from '../utils/checklist';
import {describeCount} from '../utils/format';
import {getLineDraftId, getLineNoteId, updateDraft} from './Drafts';
import {commitUpdates} from './models/Collection';
import {getCurrentError, SAVE_OUTCOMES} from './Notes';
import {MAX_NOTE_LENGTH} from './schemas/notes';

/** Returns the text typed after addedText during its write, or null for none. */
const getRemainingText = (text, addedText) =>
  text.startsWith(addedText) ? text.slice(addedText.length) || null : text;

/**
 * Changes single lines of a saved note: adds one, or ticks a checkbox. Each
 * change also goes to the note's draft, whose save would otherwise revert it.
 */
export const NoteLinesStore = types
  .model('NoteLines', {isAdding: false})
  .volatile(() => ({
    /** {noteId, outcome} of the last addLine, or null. */
    lastAddition: null,
  }))
  .views(self => {
    const {notes} = getRoot(self);
    return {
      /** Returns the text of the field that adds a line to noteId. */
      getLineText(noteId) {
        return notes.drafts.findDraft(getLineDraftId(noteId))?.text ?? '';
      },
      /** Returns the note to which the draft draftId adds a line, if any. */
      findLineNote(draftId) {
        const noteId = getLineNoteId(draftId);
        return noteId === null ? undefined : notes.findRecord(noteId);
      },
      /** Returns the text that note has once its line is added. */
      getExtendedText(note) {
        return appendLines(note.text, self.getLineText(note.id));
      },
      /** Returns the one of SAVE_OUTCOMES that prevents addLine now, or null. */
      validateAddition(noteId) {
        const note = notes.findRecord(noteId);
        if (!note) {
          return SAVE_OUTCOMES.readFailed;
        }
        if (isEmptyNote(self.getLineText(noteId))) {
          return SAVE_OUTCOMES.emptyText;
        }
        return self.getExtendedText(note).length > MAX_NOTE_LENGTH
          ? SAVE_OUTCOMES.textTooLong
          : null;
      },
      /** Returns the outcome of a failed addLine while it applies, or null. */
      getAdditionError(noteId) {
        return getCurrentError(
          self.lastAddition,
          noteId,
          self.validateAddition,
        );
      },
    };
  })
  .actions(self => {
    const {clock} = getEnv(self);
    const {notes, toasts} = getRoot(self);

    async function storeLine(noteId) {
      const lineText = self.getLineText(noteId);
      const updatedAt = clock.getWallTimeMs();
      const extendText = text => appendLines(text, lineText);
      const extendNote = note =>
        note.id === noteId
          ? {...note, text: extendText(note.text), updatedAt}
          : note;
      const extendDraft = updateDraft(noteId, extendText);
      const clearLine = updateDraft(getLineDraftId(noteId), text =>
        getRemainingText(text, lineText),
      );
      const isStored = await commitUpdates([
        {collection: notes, update: records => records.map(extendNote)},
        {
          collection: notes.drafts,
          update: chunks => clearLine(extendDraft(chunks)),
        },
      ]);
      return isStored ? SAVE_OUTCOMES.saved : SAVE_OUTCOMES.writeFailed;
    }

    return {
      setLineText(noteId, text) {
        notes.setDraftText(getLineDraftId(noteId), text);
      },

      /** Resolves with one of SAVE_OUTCOMES. The field keeps a line that is not stored. */
      addLine: flow(function* (noteId) {
        if (self.isAdding || notes.isSaving) {
          return SAVE_OUTCOMES.busy;
        }
        self.isAdding = true;
        // An emptied draft would become a draft of only the added line.
        notes.clearRedundantDrafts();
        const outcome =
          self.validateAddition(noteId) ?? (yield storeLine(noteId));
        self.lastAddition = {noteId, outcome};
        self.isAdding = false;
        return outcome;
      }),

      /** Writes at once, like a pin. keys are those of parseLines. */
      setTicks(noteId, keys, isTicked) {
        const note = notes.findRecord(noteId);
        const changeText = text => setTicks(text, keys, isTicked);
        if (note) {
          notes.drafts.changeDraftText(noteId, changeText);
          notes.replaceRecord(noteId, {
            text: changeText(note.text),
            updatedAt: clock.getWallTimeMs(),
          });
        }
      },

      /** Unticks every checkbox, and offers Undo. */
      untickAll(noteId) {
        const keys = parseLines(notes.findRecord(noteId)?.text ?? '')
          .filter(line => line.isTicked)
          .map(line => line.key);
        if (keys.length > 0) {
          self.setTicks(noteId, keys, false);
          toasts.offerUndo({
            kind: 'ticks',
            count: keys.length,
            describe: count => describeCount(count, 'item', 'unticked'),
            undo: () => self.setTicks(noteId, keys, true),
          });
        }
      },
    };
  });

import {getEnv, getRoot, types} from 'mobx-state-tree';
import {parseLines, setTicks} from '../utils/checklist';
import {describeCount} from '../utils/format';

/** Ticks the checkbox lines of a saved note. */
export const NoteLinesStore = types.model('NoteLines').actions(self => {
  const {clock} = getEnv(self);
  const {notes, toasts} = getRoot(self);

  return {
    /**
     * Writes at once, like a pin, and also to the note's draft, whose save would
     * otherwise revert the change. keys are those of parseLines.
     */
    setTicks(noteId, keys, isTicked) {
      const note = notes.findRecord(noteId);
      const changeText = text => setTicks(text, keys, isTicked);
      if (note) {
        notes.drafts.recordNoteChange(noteId);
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

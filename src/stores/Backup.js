import {compareStructural} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {DOCUMENT_STATUSES} from '../utils/document_statuses';
import {buildPartUpdates, collectParts, linkNotes} from './backup_contents';
import {
  buildBackupName,
  MAX_BACKUP_BYTE_COUNT,
  PARSE_ERRORS,
  parseBackup,
  serializeBackup,
} from './backup_file';
import {commitUpdates} from './models/Collection';
import {mergeNotes} from './note_merging';
import {appearanceSchema} from './schemas/backup';

export const BACKUP_OUTCOMES = {
  ...DOCUMENT_STATUSES,
  ...PARSE_ERRORS,
  busy: 'busy',
  storageUnreadable: 'storage_unreadable',
};

const INITIAL_PARTS = {
  gestures: {},
  panel: [],
  appearance: appearanceSchema.parse({}),
};

const mapParts = getValue =>
  Object.fromEntries(
    Object.keys(INITIAL_PARTS).map(name => [name, getValue(name)]),
  );

/** Saves a backup file, and opens and restores one. See docs/backup.md. */
export const BackupStore = types
  .model('Backup', {isBusy: false})
  .volatile(() => ({
    /** {name, contents} of the file that awaits confirmation, or null. */
    openedFile: null,
    /** The user's choices for openedFile, by the keys of selectedParts. */
    choices: {},
  }))
  .views(self => {
    const root = getRoot(self);
    const {notes, settings, shortcuts} = root;
    return {
      get collections() {
        return [notes, notes.drafts, settings, ...shortcuts.collections];
      },
      get isStorageReady() {
        return self.collections.every(collection => collection.isReady);
      },
      get phoneParts() {
        return collectParts(root);
      },
      // A note under a draft's id would be overwritten when that draft is saved.
      mergeBackupNotes(phoneNotes, backupNotes) {
        const draftIds = notes.drafts.entries.map(draft => draft.noteId);
        return mergeNotes(phoneNotes, backupNotes, draftIds);
      },
      /** The result of mergeNotes for openedFile. */
      get notePlan() {
        const backupNotes = self.openedFile?.contents.notes ?? [];
        return self.mergeBackupNotes(notes.records, backupNotes);
      },
      /** The parts of openedFile, with the note ids that notePlan assigns. */
      get fileParts() {
        return linkNotes(
          self.openedFile?.contents ?? INITIAL_PARTS,
          self.notePlan.restoredIds,
        );
      },
      /** The parts for which the phone holds something that a restore replaces. */
      get occupiedParts() {
        return mapParts(
          name =>
            !compareStructural(self.phoneParts[name], INITIAL_PARTS[name]),
        );
      },
      get identicalParts() {
        return mapParts(name =>
          compareStructural(self.phoneParts[name], self.fileParts[name]),
        );
      },
      /** The parts of openedFile to restore. An occupied one needs a choice. */
      get selectedParts() {
        return mapParts(
          name =>
            Object.keys(self.fileParts[name]).length > 0 &&
            !self.identicalParts[name] &&
            (self.choices[name] ?? !self.occupiedParts[name]),
        );
      },
      get hasChangesToRestore() {
        return (
          self.notePlan.addedCount > 0 ||
          Object.values(self.selectedParts).includes(true)
        );
      },
    };
  })
  .actions(self => {
    const {clock, documents, logFailure} = getEnv(self);
    const root = getRoot(self);
    const {notes, toasts} = root;

    /** Runs one task at a time, and only once every collection is read. */
    const runTask = flow(function* (task) {
      if (self.isBusy) {
        return {outcome: BACKUP_OUTCOMES.busy};
      }
      self.isBusy = true;
      try {
        yield Promise.all(
          self.collections.map(collection => collection.loadRecords()),
        );
        return self.isStorageReady
          ? yield task()
          : {outcome: BACKUP_OUTCOMES.storageUnreadable};
      } catch (error) {
        logFailure('runBackupTask', error);
        return {outcome: BACKUP_OUTCOMES.failed};
      } finally {
        self.isBusy = false;
      }
    });

    function buildUpdates(backupNotes) {
      const notesUpdate = {
        collection: notes,
        update: records =>
          self.mergeBackupNotes(records, backupNotes).mergedNotes,
      };
      return [
        notesUpdate,
        ...buildPartUpdates(root, self.fileParts, self.selectedParts),
      ];
    }

    async function saveFile() {
      const nowMs = clock.getWallTimeMs();
      const text = serializeBackup({
        createdAt: nowMs,
        notes: notes.records,
        ...self.phoneParts,
      });
      if (text === null) {
        return {outcome: BACKUP_OUTCOMES.tooLarge};
      }
      const {status, name} = await documents.saveDocument({
        name: buildBackupName(nowMs),
        text,
      });
      return {outcome: status, name};
    }

    async function openFile() {
      const {status, name, text} = await documents.openDocument(
        MAX_BACKUP_BYTE_COUNT,
      );
      if (status === DOCUMENT_STATUSES.cancelled) {
        return {outcome: status};
      }
      const {contents, error, invalidPath} =
        status === DOCUMENT_STATUSES.completed
          ? parseBackup(text)
          : {error: status};
      self.setOpenedFile(error ? null : {name, contents});
      return {outcome: error ?? status, invalidPath};
    }

    async function restoreFile() {
      if (!self.openedFile) {
        return {outcome: BACKUP_OUTCOMES.cancelled};
      }
      const {addedCount} = self.notePlan;
      const {selectedParts} = self;
      if (
        !(await commitUpdates(buildUpdates(self.openedFile.contents.notes)))
      ) {
        return {outcome: BACKUP_OUTCOMES.failed};
      }
      // An earlier change would be undone on top of the restored records.
      toasts.dismissUndo();
      self.setOpenedFile(null);
      return {outcome: BACKUP_OUTCOMES.completed, addedCount, selectedParts};
    }

    // Each task resolves with {outcome}, one of BACKUP_OUTCOMES, and details.
    return {
      saveBackup: () => runTask(saveFile),

      /** Sets openedFile, and stores nothing. */
      openBackup: () => runTask(openFile),

      /** Applies openedFile in one atomic write. */
      restoreBackup: () => runTask(restoreFile),

      setOpenedFile(openedFile) {
        self.openedFile = openedFile;
        self.choices = {};
      },

      setPartSelected(part, isSelected) {
        self.choices = {...self.choices, [part]: isSelected};
      },
    };
  });

import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {DOCUMENT_STATUSES} from '../utils/document_statuses';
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
import {actionFieldsSchema, GESTURES} from './schemas/shortcuts';
import {createAction, createSlot} from './shortcut_records';

export const BACKUP_OUTCOMES = {
  ...DOCUMENT_STATUSES,
  ...PARSE_ERRORS,
  busy: 'busy',
  storageUnreadable: 'storage_unreadable',
};

const DEFAULT_APPEARANCE = appearanceSchema.parse({});

const isSameAppearance = (first, second) =>
  Object.keys(first).every(name => first[name] === second[name]);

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
    const {notes, settings, shortcuts} = getRoot(self);
    return {
      get collections() {
        return [notes, notes.drafts, settings, ...shortcuts.collections];
      },
      get isStorageReady() {
        return self.collections.every(collection => collection.isReady);
      },
      get appearance() {
        return appearanceSchema.parse(settings.record);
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
      /** The parts for which the phone holds something that a restore replaces. */
      get occupiedParts() {
        return {
          gestures: shortcuts.assignedGestures.length > 0,
          panel: shortcuts.slots.length > 0,
          appearance: !isSameAppearance(self.appearance, DEFAULT_APPEARANCE),
        };
      },
      /** The parts of openedFile to restore. An occupied one needs a choice. */
      get selectedParts() {
        const {gestures = {}, panel = []} = self.openedFile?.contents ?? {};
        const isSelected = part =>
          self.choices[part] ?? !self.occupiedParts[part];
        return {
          gestures: Object.keys(gestures).length > 0 && isSelected('gestures'),
          panel: panel.length > 0 && isSelected('panel'),
          appearance: isSelected('appearance'),
        };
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
    const {notes, settings, shortcuts, toasts} = getRoot(self);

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

    function buildContents(createdAt) {
      const removeId = action => actionFieldsSchema.parse(action);
      return {
        createdAt,
        notes: notes.records,
        gestures: Object.fromEntries(
          shortcuts.assignedGestures.map(gesture => [
            gesture,
            removeId(shortcuts.gestureActions[gesture]),
          ]),
        ),
        panel: shortcuts.slots.map(slot => removeId(slot.action)),
        appearance: self.appearance,
      };
    }

    function buildShortcutUpdates({gestures, panel}) {
      const {notePlan, selectedParts} = self;
      const linkNote = fields => ({
        ...fields,
        noteId: notePlan.restoredIds.get(fields.noteId) ?? fields.noteId,
      });
      const parts = {};
      if (selectedParts.gestures) {
        parts.gestureActions = Object.fromEntries(
          GESTURES.map(gesture => [
            gesture,
            gestures[gesture]
              ? createAction(linkNote(gestures[gesture]))
              : null,
          ]),
        );
      }
      if (selectedParts.panel) {
        parts.slots = panel.map(fields => createSlot(linkNote(fields)));
      }
      return Object.keys(parts).length > 0 ? shortcuts.buildUpdates(parts) : [];
    }

    function buildUpdates(contents) {
      const updates = [
        {
          collection: notes,
          update: records =>
            self.mergeBackupNotes(records, contents.notes).mergedNotes,
        },
        ...buildShortcutUpdates(contents),
      ];
      if (self.selectedParts.appearance) {
        updates.push({
          collection: settings,
          update: () => [{...settings.record, ...contents.appearance}],
        });
      }
      return updates;
    }

    async function saveFile() {
      const nowMs = clock.getWallTimeMs();
      const text = serializeBackup(buildContents(nowMs));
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
      if (!(await commitUpdates(buildUpdates(self.openedFile.contents)))) {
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

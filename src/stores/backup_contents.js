import {appearanceSchema} from './schemas/backup';
import {actionFieldsSchema, GESTURES} from './schemas/shortcuts';
import {createAction, createSlot} from './shortcut_records';

// Parts are {gestures, panel, appearance} as a backup file holds them. Unlike
// notes, a part that is restored replaces that of the phone.

const removeId = action => actionFieldsSchema.parse(action);

/** Returns the parts that the stores hold. */
export function collectParts({settings, shortcuts}) {
  return {
    gestures: Object.fromEntries(
      shortcuts.assignedGestures.map(gesture => [
        gesture,
        removeId(shortcuts.gestureActions[gesture]),
      ]),
    ),
    panel: shortcuts.slots.map(slot => removeId(slot.action)),
    appearance: appearanceSchema.parse(settings.record),
  };
}

/** Returns parts with each noteId replaced by its value in restoredIds. */
export function linkNotes({gestures, panel, appearance}, restoredIds) {
  const linkNote = action => ({
    ...action,
    noteId: restoredIds.get(action.noteId) ?? action.noteId,
  });
  return {
    gestures: Object.fromEntries(
      Object.entries(gestures).map(([gesture, action]) => [
        gesture,
        linkNote(action),
      ]),
    ),
    panel: panel.map(linkNote),
    appearance,
  };
}

/** Returns the updates of commitUpdates that store the selectedParts of parts. */
export function buildPartUpdates({settings, shortcuts}, parts, selectedParts) {
  const {gestures, panel, appearance} = parts;
  const layout = {};
  if (selectedParts.gestures) {
    layout.gestureActions = Object.fromEntries(
      GESTURES.map(gesture => [
        gesture,
        gestures[gesture] ? createAction(gestures[gesture]) : null,
      ]),
    );
  }
  if (selectedParts.panel) {
    layout.slots = panel.map(action => createSlot(action));
  }
  const shortcutUpdates =
    Object.keys(layout).length > 0 ? shortcuts.buildUpdates(layout) : [];
  const settingsUpdate = {
    collection: settings,
    update: () => [{...settings.record, ...appearance}],
  };
  return selectedParts.appearance
    ? [...shortcutUpdates, settingsUpdate]
    : shortcutUpdates;
}

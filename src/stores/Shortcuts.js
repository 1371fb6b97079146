import {getRoot} from 'mobx-state-tree';
import {moveItem} from '../utils/arrays';
import {describeCount} from '../utils/format';
import {actionSchema, GESTURES} from './schemas/shortcuts';
import {createAction, createSlot, isSameAction} from './shortcut_records';
import {ShortcutLayoutModel} from './ShortcutLayout';

const SUGGESTED_ACTION_TYPES = {
  tap: 'panel',
  double_tap: 'quick_note',
  long_press: 'flashlight',
  swipe_down: 'notifications',
  swipe_left: 'clipboard',
  swipe_right: 'screenshot',
};

// Four tools leave two of the six free slots for the user's apps and people.
const SUGGESTED_SLOT_TYPES = [
  'show_notes',
  'stopwatch',
  'play_pause',
  'lock_screen',
];

const PANEL_FULL_MESSAGE = 'The panel is full';
const SWIPE_DOWN_MESSAGE =
  'Swipe down now opens notifications, because Brim covers that part of the status bar.';

/** The changes that a user makes to gestures and slots. */
export const ShortcutsStore = ShortcutLayoutModel.named('Shortcuts')
  .props({
    /** True from accepting the suggested set until a gesture runs. */
    isSuggestionUntried: false,
  })
  .volatile(() => ({
    /** A new {gesture} object for each gesture that ran, or null. */
    lastGestureEvent: null,
  }))
  .views(self => ({
    /** Whether Home invites the user to try the suggested Tap. */
    get invitesFirstTap() {
      return (
        self.isSuggestionUntried &&
        self.gestureActions.tap?.type === SUGGESTED_ACTION_TYPES.tap
      );
    },
  }))
  .actions(self => {
    const {toasts} = getRoot(self);

    // Writes in one synchronous run are stored atomically.
    function writeShortcuts(parts) {
      if (self.isReady) {
        self
          .buildUpdates(parts)
          .forEach(({collection, update}) => collection.writeRecords(update()));
      }
    }

    function setGestureAction(gesture, action) {
      const gestureActions = {...self.gestureActions, [gesture]: action};
      const chosenGestures = [...self.chosenGestures, gesture];
      // The zone appears with the first action, and intercepts the swipe that
      // opens the notification shade.
      if (action && !chosenGestures.includes('swipe_down')) {
        gestureActions.swipe_down = createAction({type: 'notifications'});
        toasts.showInfo(SWIPE_DOWN_MESSAGE);
      }
      writeShortcuts({gestureActions, chosenGestures});
    }

    function setTargetAction({gesture, slotId}, action) {
      if (gesture) {
        setGestureAction(gesture, action);
      } else {
        writeShortcuts({
          slots: self.slots.map(slot =>
            slot.id === slotId ? {...slot, action} : slot,
          ),
        });
      }
    }

    function restoreSlot(slot, index, previousSlotCount) {
      // A slot added since the removal may have taken the last position.
      if (self.canAddSlot || self.slots.length < previousSlotCount) {
        writeShortcuts({slots: self.slots.toSpliced(index, 0, slot)});
      } else {
        toasts.showError(PANEL_FULL_MESSAGE);
      }
    }

    const createFittingSlots = fieldsList =>
      fieldsList.slice(0, self.freeSlotCount).map(createSlot);

    return {
      /** fields holds the type of the action and the values that type needs. */
      assignAction(target, fields) {
        if (!target.gesture && !target.slotId) {
          self.addSlots([fields]);
          return;
        }
        if (!self.isReady) {
          return;
        }
        const previousAction = self.getTargetAction(target);
        const action = createAction(fields);
        if (previousAction && !isSameAction(previousAction, action)) {
          toasts.offerUndo({
            kind: self.actions.storageKey,
            describe: count => describeCount(count, 'action', 'changed'),
            undo: () => setTargetAction(target, previousAction),
          });
        }
        setTargetAction(target, action);
      },

      /** Appends a slot for each of fieldsList, up to the limit, in one write. */
      addSlots(fieldsList) {
        // The limit can fall while the picker or a chooser is open.
        if (fieldsList.length > self.freeSlotCount) {
          toasts.showError(PANEL_FULL_MESSAGE);
        }
        writeShortcuts({
          slots: [...self.slots, ...createFittingSlots(fieldsList)],
        });
      },

      /** Merges changes into a stored action, without a toast or an Undo. */
      updateAction(actionId, changes) {
        if (self.isReady && self.findAction(actionId)) {
          self.actions.writeRecords(
            self.actions.records.map(action =>
              action.id === actionId
                ? actionSchema.parse({...action, ...changes})
                : action,
            ),
            {isSilent: true},
          );
        }
      },

      /** Assigns every gesture and fills an empty panel, unless a gesture is set. */
      assignSuggestedActions() {
        if (!self.hasNoGestures) {
          return;
        }
        const entries = GESTURES.map(gesture => [
          gesture,
          createAction({type: SUGGESTED_ACTION_TYPES[gesture]}),
        ]);
        // An earlier change would be undone on top of the suggested set.
        toasts.withdrawUndo(self.actions.storageKey);
        writeShortcuts({
          gestureActions: Object.fromEntries(entries),
          slots:
            self.slots.length > 0
              ? self.slots
              : createFittingSlots(SUGGESTED_SLOT_TYPES.map(type => ({type}))),
        });
        self.isSuggestionUntried = true;
      },

      recordGesture(gesture) {
        self.lastGestureEvent = {gesture};
        self.isSuggestionUntried = false;
      },

      moveSlot(fromIndex, toIndex) {
        writeShortcuts({slots: moveItem(self.slots, fromIndex, toIndex)});
      },

      removeSlot(slotId) {
        const {slots} = self;
        const index = slots.findIndex(slot => slot.id === slotId);
        if (index === -1) {
          return;
        }
        toasts.offerUndo({
          kind: self.panelSlots.storageKey,
          describe: count => describeCount(count, 'shortcut', 'removed'),
          undo: () => restoreSlot(slots[index], index, slots.length),
        });
        writeShortcuts({slots: slots.toSpliced(index, 1)});
      },
    };
  });

import {getRoot, types} from 'mobx-state-tree';
import {moveItem} from '../utils/arrays';
import {describeCount} from '../utils/format';
import {createCollectionModel} from './models/Collection';
import {
  actionSchema,
  bindingSchema,
  GESTURES,
  panelSlotSchema,
} from './schemas/shortcuts';
import {
  buildRecords,
  createAction,
  createSlot,
  isSameAction,
} from './shortcut_records';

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

const SWIPE_DOWN_MESSAGE =
  'Swipe down now opens notifications, because Brim covers that part of the status bar.';

const createCollectionProperty = (key, recordSchema) =>
  types.optional(createCollectionModel({key, recordSchema}), {});

/**
 * Gesture bindings and panel slots, and the actions that they own. A target
 * names one of them: {gesture}, {slotId}, or {slotId: null} for a new slot.
 */
export const ShortcutsStore = types
  .model('Shortcuts', {
    actions: createCollectionProperty('actions', actionSchema),
    bindings: createCollectionProperty('bindings', bindingSchema),
    panelSlots: createCollectionProperty('panelSlots', panelSlotSchema),
    /** True from accepting the suggested set until a gesture runs. */
    isSuggestionUntried: false,
  })
  .volatile(() => ({
    /** A new {gesture} object for each gesture that ran, or null. */
    lastGestureEvent: null,
  }))
  .views(self => ({
    get collections() {
      return [self.actions, self.bindings, self.panelSlots];
    },
    get isReady() {
      return self.collections.every(collection => collection.isReady);
    },
    findAction(actionId) {
      const action = self.actions.records.find(({id}) => id === actionId);
      return action && action.type !== 'none' ? action : null;
    },
    /** Maps every gesture to its action, or to null for No Action. */
    get gestureActions() {
      return Object.fromEntries(
        GESTURES.map(gesture => {
          const binding = self.bindings.records.find(
            record => record.gesture === gesture,
          );
          return [gesture, self.findAction(binding?.actionId)];
        }),
      );
    },
    get assignedGestures() {
      return GESTURES.filter(gesture => self.gestureActions[gesture] !== null);
    },
    /** True when the shortcuts are read, and every gesture has No Action. */
    get hasNoGestures() {
      return self.isReady && self.assignedGestures.length === 0;
    },
    /**
     * The gestures that receive no default action. Release 1.0.0 stored no
     * isChosen, so every binding counts once any gesture has an action.
     */
    get chosenGestures() {
      return self.hasNoGestures
        ? self.bindings.records
            .filter(binding => binding.isChosen)
            .map(binding => binding.gesture)
        : GESTURES;
    },
    /** Whether Home invites the user to try the suggested Tap. */
    get invitesFirstTap() {
      return (
        self.isSuggestionUntried &&
        self.gestureActions.tap?.type === SUGGESTED_ACTION_TYPES.tap
      );
    },
    /** Every slot as {id, action}, in order, those beyond the limit included. */
    get slots() {
      return [...self.panelSlots.records]
        .sort((first, second) => first.position - second.position)
        .map(({id, actionId}) => ({id, action: self.findAction(actionId)}))
        .filter(slot => slot.action !== null);
    },
    get unlockedSlots() {
      return self.slots.slice(0, getRoot(self).limits.slotLimit);
    },
    get freeSlotCount() {
      return Math.max(getRoot(self).limits.slotLimit - self.slots.length, 0);
    },
    get canAddSlot() {
      return self.freeSlotCount > 0;
    },
    getTargetAction({gesture, slotId}) {
      return gesture
        ? self.gestureActions[gesture]
        : (self.slots.find(slot => slot.id === slotId)?.action ?? null);
    },
    filterGestures(actionType) {
      return GESTURES.filter(
        gesture => self.gestureActions[gesture]?.type === actionType,
      );
    },
    findGesture(actionType) {
      return self.filterGestures(actionType)[0];
    },
    /** Whether the app or note of action is known to be gone. */
    isSubjectMissing(action) {
      const {apps, notes} = getRoot(self);
      if (action?.type === 'note') {
        return notes.isReady && !notes.findRecord(action.noteId);
      }
      return (
        action?.type === 'launch_app' &&
        apps.appInfos.get(action.packageName) === null
      );
    },
    /** Returns the updates for commitUpdates that replace the given parts. */
    buildUpdates({
      gestureActions = self.gestureActions,
      chosenGestures = self.chosenGestures,
      slots = self.slots,
    }) {
      const records = buildRecords({gestureActions, chosenGestures, slots});
      return self.collections.map(collection => ({
        collection,
        update: () => records[collection.storageKey],
      }));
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
        toasts.showError('The panel is full');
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

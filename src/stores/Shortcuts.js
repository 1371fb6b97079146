import {getRoot, types} from 'mobx-state-tree';
import {nanoid} from 'nanoid/non-secure';
import {moveItem} from '../utils/arrays';
import {describeCount} from '../utils/format';
import {createCollectionModel} from './models/Collection';
import {
  actionSchema,
  bindingSchema,
  GESTURES,
  panelSlotSchema,
} from './schemas/shortcuts';

const SUGGESTED_ACTION_TYPES = {
  tap: 'panel',
  double_tap: 'quick_note',
  long_press: 'flashlight',
  swipe_down: 'notifications',
  swipe_left: 'clipboard',
  swipe_right: 'screenshot',
};

/** Returns an action with the given fields, or null for the type 'none'. */
function createAction(fields) {
  return fields.type === 'none'
    ? null
    : actionSchema.parse({...fields, id: nanoid()});
}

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
  })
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
    get canAddSlot() {
      return self.slots.length < getRoot(self).limits.slotLimit;
    },
    getTargetAction({gesture, slotId}) {
      return gesture
        ? self.gestureActions[gesture]
        : (self.slots.find(slot => slot.id === slotId)?.action ?? null);
    },
    findGesture(actionType) {
      return GESTURES.find(
        gesture => self.gestureActions[gesture]?.type === actionType,
      );
    },
  }))
  .actions(self => {
    // All three collections are rebuilt in one atomic write, which keeps
    // positions contiguous and leaves no action without an owner.
    function writeShortcuts({
      gestureActions = self.gestureActions,
      slots = self.slots,
    }) {
      if (!self.isReady) {
        return;
      }
      const ownedActions = [
        ...Object.values(gestureActions),
        ...slots.map(slot => slot.action),
      ];
      self.actions.writeRecords([...new Set(ownedActions.filter(Boolean))]);
      self.bindings.writeRecords(
        GESTURES.map(gesture => ({
          id: gesture,
          gesture,
          actionId: gestureActions[gesture]?.id ?? null,
        })),
      );
      self.panelSlots.writeRecords(
        slots.map(({id, action}, position) => ({
          id,
          position,
          actionId: action.id,
        })),
      );
    }

    return {
      /** fields holds the type of the action and the values that type needs. */
      assignAction({gesture, slotId}, fields) {
        const action = createAction(fields);
        if (gesture) {
          writeShortcuts({
            gestureActions: {...self.gestureActions, [gesture]: action},
          });
        } else if (slotId) {
          writeShortcuts({
            slots: self.slots.map(slot =>
              slot.id === slotId ? {...slot, action} : slot,
            ),
          });
        } else if (self.canAddSlot) {
          writeShortcuts({slots: [...self.slots, {id: nanoid(), action}]});
        }
      },

      assignSuggestedActions() {
        const entries = GESTURES.map(gesture => [
          gesture,
          createAction({type: SUGGESTED_ACTION_TYPES[gesture]}),
        ]);
        writeShortcuts({gestureActions: Object.fromEntries(entries)});
      },

      moveSlot(fromIndex, toIndex) {
        writeShortcuts({slots: moveItem(self.slots, fromIndex, toIndex)});
      },

      removeSlot(slotId) {
        const index = self.slots.findIndex(slot => slot.id === slotId);
        if (index === -1) {
          return;
        }
        const slot = self.slots[index];
        const slotCount = self.slots.length;
        getRoot(self).toasts.offerUndo({
          kind: self.panelSlots.storageKey,
          describe: count => describeCount(count, 'shortcut', 'removed'),
          undo() {
            // A slot added since the removal may have taken the last position.
            if (self.canAddSlot || self.slots.length < slotCount) {
              self.insertSlot(index, slot);
            } else {
              getRoot(self).toasts.showError('The panel is full');
            }
          },
        });
        writeShortcuts({slots: self.slots.toSpliced(index, 1)});
      },

      insertSlot(index, slot) {
        writeShortcuts({slots: self.slots.toSpliced(index, 0, slot)});
      },
    };
  });

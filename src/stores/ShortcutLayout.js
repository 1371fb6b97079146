import {getRoot, types} from 'mobx-state-tree';
import {createCollectionModel} from './models/Collection';
import {
  actionSchema,
  bindingSchema,
  GESTURES,
  panelSlotSchema,
} from './schemas/shortcuts';
import {buildRecords} from './shortcut_records';

const createCollectionProperty = (key, recordSchema) =>
  types.optional(createCollectionModel({key, recordSchema}), {});

/**
 * Gesture bindings and panel slots, and the actions that they own. A target
 * names one of them: {gesture}, {slotId}, or {slotId: null} for a new slot.
 */
export const ShortcutLayoutModel = types
  .model('ShortcutLayout', {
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
  }));

import {nanoid} from 'nanoid/non-secure';
import {actionSchema, GESTURES} from './schemas/shortcuts';

/** Returns an action with the given fields, or null for the type 'none'. */
export function createAction(fields) {
  return fields.type === 'none'
    ? null
    : actionSchema.parse({...fields, id: nanoid()});
}

export function createSlot(fields) {
  return {id: nanoid(), action: createAction(fields)};
}

/** Whether two actions do the same. null stands for No Action. */
export function isSameAction(first, second) {
  return first && second
    ? Object.keys(first).every(
        name => name === 'id' || first[name] === second[name],
      )
    : first === second;
}

/**
 * Returns the records of all three collections, with contiguous positions and
 * no action without an owner.
 */
export function buildRecords({gestureActions, chosenGestures, slots}) {
  const ownedActions = [
    ...Object.values(gestureActions),
    ...slots.map(slot => slot.action),
  ];
  return {
    actions: [...new Set(ownedActions.filter(Boolean))],
    bindings: GESTURES.map(gesture => ({
      id: gesture,
      gesture,
      actionId: gestureActions[gesture]?.id ?? null,
      isChosen: chosenGestures.includes(gesture),
    })),
    panelSlots: slots.map(({id, action}, position) => ({
      id,
      position,
      actionId: action.id,
    })),
  };
}

import fc from 'fast-check';
import {GESTURES} from '../../src/stores/schemas/shortcuts';
import {
  assertProperty,
  BRIM_IN_FRONT,
  createTestStore,
  flushPromises,
  getStoredRecords,
  LONG_TEST_TIMEOUT_MS,
} from '../support';

jest.setTimeout(LONG_TEST_TIMEOUT_MS);

const NEW_SLOT = {slotId: null};

describe('after any edits', () => {
  const getSlotId = (shortcuts, index) =>
    shortcuts.slots[index % shortcuts.slots.length].id;

  const EDITS = {
    addSlot: ({shortcuts}) =>
      shortcuts.assignAction(NEW_SLOT, {type: 'flashlight'}),
    changeSlot: ({shortcuts}, index) =>
      shortcuts.assignAction(
        {slotId: getSlotId(shortcuts, index)},
        {type: 'stopwatch'},
      ),
    moveSlot: ({shortcuts}, fromIndex, toIndex) =>
      shortcuts.moveSlot(
        fromIndex % shortcuts.slots.length,
        toIndex % shortcuts.slots.length,
      ),
    removeSlot: ({shortcuts}, index) =>
      shortcuts.removeSlot(getSlotId(shortcuts, index)),
    runUndo: ({toasts}) => toasts.runUndo(),
    bindGesture: ({shortcuts}, index) =>
      shortcuts.assignAction({gesture: GESTURES[index % 6]}, {type: 'panel'}),
    unbindGesture: ({shortcuts}, index) =>
      shortcuts.assignAction({gesture: GESTURES[index % 6]}, {type: 'none'}),
    setTier: ({phone}, index) =>
      phone.setPurchaseStatus(index % 2 ? 'purchased' : 'not_owned'),
  };
  const editsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(15), fc.nat(15)),
    {minLength: 5, maxLength: 25},
  );

  async function applyEdits(edits) {
    const store = await createTestStore({
      slots: Array(5).fill('flashlight'),
      phoneState: BRIM_IN_FRONT,
    });
    for (const [name, ...indexes] of edits) {
      EDITS[store.shortcuts.slots.length === 0 ? 'addSlot' : name](
        store,
        ...indexes,
      );
      await flushPromises();
    }
    return store;
  }

  it('stores contiguous positions', () =>
    assertProperty(
      fc.asyncProperty(editsArbitrary, async edits => {
        const {phone, shortcuts} = await applyEdits(edits);

        expect(
          getStoredRecords(phone, 'panelSlots').map(slot => slot.position),
        ).toEqual([...shortcuts.slots.keys()]);
      }),
      40,
    ));

  it('stores exactly one owner for each action', () =>
    assertProperty(
      fc.asyncProperty(editsArbitrary, async edits => {
        const {phone} = await applyEdits(edits);

        const ownedIds = ['bindings', 'panelSlots']
          .flatMap(key => getStoredRecords(phone, key))
          .map(owner => owner.actionId)
          .filter(Boolean);
        const storedIds = getStoredRecords(phone, 'actions').map(
          action => action.id,
        );
        expect(storedIds.sort()).toEqual(ownedIds.sort());
      }),
      40,
    ));
});

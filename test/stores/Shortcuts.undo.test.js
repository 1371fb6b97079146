import fc from 'fast-check';
import {GESTURES} from '../../src/stores/schemas/shortcuts';
import {
  assertProperty,
  BRIM_IN_FRONT,
  buildLaunchAction,
  createTestStore,
  flushPromises,
  getSampleApp,
  LONG_TEST_TIMEOUT_MS,
  restartProcess,
} from '../support';

const TAP = {gesture: 'tap'};
const FULL_PANEL = [
  'flashlight',
  'screenshot',
  'clipboard',
  'back',
  'recents',
  'stopwatch',
];
const LAUNCH_CALCULATOR = buildLaunchAction(getSampleApp('Calculator'));

const createVisibleStore = options =>
  createTestStore({phoneState: BRIM_IN_FRONT, ...options});
const getSlotTypes = shortcuts => shortcuts.slots.map(slot => slot.action.type);

describe('replacing an action', () => {
  it.each(['flashlight', 'none'])('with %s offers Undo', async type => {
    const {shortcuts, toasts} = await createVisibleStore({
      gestures: {tap: 'panel'},
    });

    shortcuts.assignAction(TAP, {type});

    expect(toasts.undoMessage).toBe('Action changed');
  });

  it.each([
    ['No Action', {long_press: 'panel'}, LAUNCH_CALCULATOR],
    ['the same action', {tap: LAUNCH_CALCULATOR}, LAUNCH_CALCULATOR],
  ])('offers no Undo when it was %s', async (_, gestures, fields) => {
    const {shortcuts, toasts} = await createVisibleStore({gestures});

    shortcuts.assignAction(TAP, fields);

    expect(toasts.undoMessage).toBeNull();
  });

  it('stores the previous app again on Undo', async () => {
    const {phone, shortcuts, toasts} = await createVisibleStore({
      gestures: {tap: LAUNCH_CALCULATOR},
    });
    shortcuts.assignAction(TAP, buildLaunchAction(getSampleApp('Camera')));

    toasts.runUndo();

    const restarted = await restartProcess(phone);
    expect(restarted.shortcuts.gestureActions.tap).toMatchObject(
      LAUNCH_CALCULATOR,
    );
  });

  it('restores the action of a slot on Undo', async () => {
    const {shortcuts, toasts} = await createVisibleStore({slots: FULL_PANEL});
    shortcuts.assignAction({slotId: 'slot-1'}, {type: 'lock_screen'});

    toasts.runUndo();

    expect(getSlotTypes(shortcuts)).toEqual(FULL_PANEL);
  });
});

describe('removing slots', () => {
  async function removeTwoSlots() {
    const store = await createVisibleStore({slots: FULL_PANEL});
    store.shortcuts.removeSlot('slot-1');
    store.shortcuts.removeSlot('slot-4');
    return store;
  }

  it('adds up in one message', async () => {
    const {toasts} = await removeTwoSlots();

    expect(toasts.undoMessage).toBe('2 shortcuts removed');
  });

  it('returns every slot of a full panel to its position on Undo', async () => {
    const {shortcuts, toasts} = await removeTwoSlots();

    toasts.runUndo();

    expect(getSlotTypes(shortcuts)).toEqual(FULL_PANEL);
  });

  it('restores the slots that still fit after an addition', async () => {
    const {shortcuts, toasts} = await removeTwoSlots();
    shortcuts.addSlots([{type: 'lock_screen'}]);

    toasts.runUndo();

    expect(getSlotTypes(shortcuts)).toEqual([
      ...FULL_PANEL.toSpliced(1, 1),
      'lock_screen',
    ]);
  });

  it('says that the panel is full when a slot no longer fits', async () => {
    const {shortcuts, toasts} = await removeTwoSlots();
    shortcuts.addSlots([{type: 'lock_screen'}]);

    toasts.runUndo();

    expect(toasts.current.message).toBe('The panel is full');
  });

  it('keeps the offer through a failed write', async () => {
    const {phone, shortcuts, toasts} = await createVisibleStore({
      slots: FULL_PANEL,
    });
    phone.updateState({failsStorageWrites: true});

    shortcuts.removeSlot('slot-1');
    await flushPromises();

    expect(toasts.undoMessage).toBe('Shortcut removed');
  });
});

it(
  'undoes any sequence of removals and replacements',
  () => {
    const editArbitrary = fc.record({
      kind: fc.constantFrom('removeSlot', 'replaceSlot', 'replaceGesture'),
      index: fc.nat(5),
      type: fc.constantFrom('lock_screen', 'play_pause'),
    });
    const gestures = Object.fromEntries(
      GESTURES.map(gesture => [gesture, 'panel']),
    );

    return assertProperty(
      fc.asyncProperty(
        fc.array(editArbitrary, {maxLength: 10}),
        async edits => {
          const {shortcuts, toasts} = await createVisibleStore({
            gestures,
            slots: FULL_PANEL,
          });
          const {gestureActions, slots} = shortcuts;
          for (const {kind, index, type} of edits) {
            const slotId = `slot-${index}`;
            if (kind === 'removeSlot') {
              shortcuts.removeSlot(slotId);
            } else {
              const target =
                kind === 'replaceSlot' ? {slotId} : {gesture: GESTURES[index]};
              shortcuts.assignAction(target, {type});
            }
          }

          toasts.runUndo();

          expect(shortcuts.gestureActions).toEqual(gestureActions);
          expect(shortcuts.slots).toEqual(slots);
        },
      ),
      30,
    );
  },
  LONG_TEST_TIMEOUT_MS,
);

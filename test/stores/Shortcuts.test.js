import {commitUpdates} from '../../src/stores/models/Collection';
import {createAction, createSlot} from '../../src/stores/shortcut_records';
import {
  BRIM_IN_FRONT,
  buildContactAction,
  buildShortcuts,
  createTestStore,
  flushPromises,
  getStoredRecords,
  recordWrites,
  restartProcess,
  SAMPLE_CONTACTS,
  setPurchaseStatus,
} from '../support';

const NEW_SLOT = {slotId: null};
const THREE_SLOTS = ['flashlight', 'screenshot', 'clipboard'];

const buildSlots = count => Array(count).fill('flashlight');
const getTypes = slots => slots.map(slot => slot.action.type);

describe('bindings', () => {
  it('starts with No Action on all six gestures', async () => {
    const {shortcuts} = await createTestStore();

    expect(Object.values(shortcuts.gestureActions)).toEqual(
      Array(6).fill(null),
    );
  });

  it('keeps an assignment across a restart', async () => {
    const {phone, shortcuts} = await createTestStore();
    const fields = {
      type: 'launch_app',
      packageName: 'com.example.maps',
      appLabel: 'Maps',
    };
    shortcuts.assignAction({gesture: 'double_tap'}, fields);

    const restarted = await restartProcess(phone);

    expect(restarted.shortcuts.gestureActions.double_tap).toMatchObject(fields);
  });

  it('unassigns a gesture with No Action', async () => {
    const {shortcuts} = await createTestStore({
      gestures: {swipe_down: 'quick_note'},
    });

    shortcuts.assignAction({gesture: 'swipe_down'}, {type: 'none'});

    expect(shortcuts.assignedGestures).toEqual([]);
  });

  it('reads a binding whose action is gone as No Action', async () => {
    const {shortcuts} = await createTestStore({
      gestures: {tap: 'panel'},
      actions: [],
    });

    expect(shortcuts.gestureActions.tap).toBeNull();
  });

  it('stores an action and its binding in one atomic write', async () => {
    const {phone, shortcuts} = await createTestStore();

    const writes = await recordWrites(phone, () =>
      shortcuts.assignAction({gesture: 'tap'}, {type: 'panel'}),
    );

    expect(writes).toEqual([expect.arrayContaining(['actions', 'bindings'])]);
  });

  it.each(['actions', 'bindings', 'panelSlots'])(
    'writes nothing while %s is unreadable',
    async key => {
      const {phone, shortcuts} = await createTestStore({
        gestures: {tap: 'panel'},
        slots: THREE_SLOTS,
        phoneState: {failsStorageReads: [key]},
      });

      const writes = await recordWrites(phone, () =>
        shortcuts.assignAction({gesture: 'tap'}, {type: 'clipboard'}),
      );

      expect(writes).toEqual([]);
    },
  );
});

describe('slots', () => {
  it('orders slots by their stored position', async () => {
    const {panelSlots} = buildShortcuts({slots: THREE_SLOTS});

    const {shortcuts} = await createTestStore({
      slots: THREE_SLOTS,
      panelSlots: panelSlots.toReversed(),
    });

    expect(getTypes(shortcuts.slots)).toEqual(THREE_SLOTS);
  });

  it('changes the action of a slot at its position', async () => {
    const {shortcuts} = await createTestStore({slots: THREE_SLOTS});

    shortcuts.assignAction({slotId: 'slot-1'}, {type: 'stopwatch'});

    expect(getTypes(shortcuts.slots)).toEqual([
      'flashlight',
      'stopwatch',
      'clipboard',
    ]);
  });

  it('keeps a moved slot across a restart', async () => {
    const {phone, shortcuts} = await createTestStore({slots: THREE_SLOTS});
    shortcuts.moveSlot(0, 2);

    const restarted = await restartProcess(phone);

    expect(getTypes(restarted.shortcuts.slots)).toEqual([
      'screenshot',
      'clipboard',
      'flashlight',
    ]);
  });

  it('adds several slots in one write', async () => {
    const {phone, shortcuts} = await createTestStore();

    const writes = await recordWrites(phone, () =>
      shortcuts.addSlots(THREE_SLOTS.map(type => ({type}))),
    );

    expect(writes).toHaveLength(1);
    expect(getStoredRecords(phone, 'panelSlots')).toHaveLength(3);
  });

  it('adds only the first of several slots that fit', async () => {
    const {shortcuts} = await createTestStore({slots: buildSlots(5)});

    shortcuts.addSlots([{type: 'back'}, {type: 'recents'}]);

    expect(getTypes(shortcuts.slots.slice(5))).toEqual(['back']);
  });

  it('says that the panel is full when a slot does not fit', async () => {
    const {phone, shortcuts} = await createTestStore({slots: buildSlots(6)});

    shortcuts.assignAction(NEW_SLOT, {type: 'back'});

    expect(phone.logs.toasts).toEqual(['The panel is full']);
  });

  it.each([
    [6, false],
    [16, true],
  ])('stops at %i slots when isPremium is %s', async (slotLimit, isPremium) => {
    const {shortcuts} = await createTestStore({
      isPremium,
      slots: buildSlots(slotLimit - 1),
    });

    shortcuts.assignAction(NEW_SLOT, {type: 'clipboard'});
    shortcuts.assignAction(NEW_SLOT, {type: 'clipboard'});

    expect(shortcuts.slots).toHaveLength(slotLimit);
  });
});

describe('slots after a downgrade', () => {
  async function downgradeWithSlots(slotCount) {
    const store = await createTestStore({
      isPremium: true,
      slots: buildSlots(slotCount),
      phoneState: BRIM_IN_FRONT,
    });
    await setPurchaseStatus(store.phone, 'not_owned');
    return store;
  }

  it('leaves the extra slots out of the card', async () => {
    const {shortcuts} = await downgradeWithSlots(9);

    expect(shortcuts.unlockedSlots).toEqual(shortcuts.slots.slice(0, 6));
  });

  it('keeps the extra slots stored through an edit', async () => {
    const {phone, shortcuts} = await downgradeWithSlots(9);

    shortcuts.moveSlot(0, 1);
    await flushPromises();

    expect(getStoredRecords(phone, 'panelSlots')).toHaveLength(9);
  });

  it('restores a locked slot on Undo', async () => {
    const {shortcuts, toasts} = await downgradeWithSlots(9);
    shortcuts.removeSlot('slot-8');

    toasts.runUndo();

    expect(shortcuts.slots).toHaveLength(9);
  });
});

describe('a stored action that lacks a required field', () => {
  const OPTIONS = {
    gestures: {
      tap: {type: 'launch_app', appLabel: 'Maps'},
      long_press: 'flashlight',
    },
    slots: [
      {...buildContactAction(SAMPLE_CONTACTS[0], 'call'), contactNumber: null},
    ],
  };

  it('leaves its gesture unassigned', async () => {
    const {shortcuts} = await createTestStore(OPTIONS);

    expect(shortcuts.assignedGestures).toEqual(['long_press']);
  });

  it('leaves its slot out of the panel', async () => {
    const {shortcuts} = await createTestStore(OPTIONS);

    expect(shortcuts.slots).toEqual([]);
  });

  it('is reported as damaged data', async () => {
    const {persistence} = await createTestStore(OPTIONS);

    expect(persistence.hasDamagedData).toBe(true);
  });
});

describe('updateAction', () => {
  it('stores the changed fields', async () => {
    const {phone, shortcuts} = await createTestStore({
      slots: [buildContactAction(SAMPLE_CONTACTS[0], 'call')],
    });
    shortcuts.updateAction('action-0', {contactName: 'Ana Novak'});

    const restarted = await restartProcess(phone);

    expect(restarted.shortcuts.slots[0].action.contactName).toBe('Ana Novak');
  });

  it('writes nothing for an action that is gone', async () => {
    const {phone, shortcuts} = await createTestStore({slots: THREE_SLOTS});

    const writes = await recordWrites(phone, () =>
      shortcuts.updateAction('gone', {contactName: 'Ana Novak'}),
    );

    expect(writes).toEqual([]);
  });
});

describe('buildUpdates', () => {
  it('replaces the gestures and keeps the slots', async () => {
    const {shortcuts} = await createTestStore({
      gestures: {tap: 'panel'},
      slots: THREE_SLOTS,
    });
    const gestureActions = {long_press: createAction({type: 'back'})};

    await commitUpdates(shortcuts.buildUpdates({gestureActions}));

    expect(shortcuts.assignedGestures).toEqual(['long_press']);
    expect(getTypes(shortcuts.slots)).toEqual(THREE_SLOTS);
  });

  it('replaces the slots and keeps the gestures', async () => {
    const {shortcuts} = await createTestStore({
      gestures: {tap: 'panel'},
      slots: THREE_SLOTS,
    });

    await commitUpdates(
      shortcuts.buildUpdates({slots: [createSlot({type: 'back'})]}),
    );

    expect(shortcuts.assignedGestures).toEqual(['tap']);
    expect(getTypes(shortcuts.slots)).toEqual(['back']);
  });
});

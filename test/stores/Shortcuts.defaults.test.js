import {GESTURES} from '../../src/stores/schemas/shortcuts';
import {
  BRIM_IN_FRONT,
  createTestStore,
  performGesture,
  recordWrites,
  restartProcess,
} from '../support';

const TAP = {gesture: 'tap'};
const SWIPE_DOWN = {gesture: 'swipe_down'};
const NO_ACTION = {type: 'none'};
const FLASHLIGHT = {type: 'flashlight'};

const getSwipeDownType = shortcuts =>
  shortcuts.gestureActions.swipe_down?.type ?? 'none';
const getSlotTypes = shortcuts => shortcuts.slots.map(slot => slot.action.type);

/** Returns options with bindings as release 1.0.0 stored them, without isChosen. */
const withLegacyBindings = gestures => ({
  gestures,
  slots: ['clipboard'],
  bindings: GESTURES.map(gesture => ({
    id: gesture,
    gesture,
    actionId: gesture in gestures ? `action-${gesture}` : null,
  })),
});

describe('Swipe down', () => {
  it('becomes Open notifications with the first gesture', async () => {
    const {shortcuts} = await createTestStore();

    shortcuts.assignAction(TAP, FLASHLIGHT);

    expect(getSwipeDownType(shortcuts)).toBe('notifications');
  });

  it('has its default explained in a toast', async () => {
    const {shortcuts, toasts} = await createTestStore({
      phoneState: BRIM_IN_FRONT,
    });

    shortcuts.assignAction(TAP, FLASHLIGHT);

    expect(toasts.current.message).toMatch(
      /^Swipe down now opens notifications, because/,
    );
  });

  it('keeps its own action when it is the first gesture', async () => {
    const {shortcuts} = await createTestStore();

    shortcuts.assignAction(SWIPE_DOWN, FLASHLIGHT);

    expect(getSwipeDownType(shortcuts)).toBe('flashlight');
  });

  it.each([
    ['a slot is added', {slotId: null}, FLASHLIGHT],
    ['another gesture is set to No Action', TAP, NO_ACTION],
  ])('stays unassigned when %s', async (_, target, fields) => {
    const {shortcuts} = await createTestStore();

    shortcuts.assignAction(target, fields);

    expect(getSwipeDownType(shortcuts)).toBe('none');
  });

  it('keeps a No Action that was chosen before a restart', async () => {
    const {phone, shortcuts} = await createTestStore();
    shortcuts.assignAction(SWIPE_DOWN, NO_ACTION);
    const restarted = await restartProcess(phone);

    restarted.shortcuts.assignAction(TAP, FLASHLIGHT);

    expect(getSwipeDownType(restarted.shortcuts)).toBe('none');
  });

  it('does not receive the default a second time', async () => {
    const {shortcuts} = await createTestStore();
    shortcuts.assignAction(TAP, FLASHLIGHT);
    shortcuts.assignAction(SWIPE_DOWN, NO_ACTION);
    shortcuts.assignAction(TAP, NO_ACTION);

    shortcuts.assignAction(TAP, FLASHLIGHT);

    expect(getSwipeDownType(shortcuts)).toBe('none');
  });
});

describe('Swipe down as release 1.0.0 stored it', () => {
  it('stays No Action when a further gesture is assigned', async () => {
    const {shortcuts} = await createTestStore(
      withLegacyBindings({long_press: 'panel'}),
    );

    shortcuts.assignAction(TAP, FLASHLIGHT);

    expect(getSwipeDownType(shortcuts)).toBe('none');
  });

  it('stays No Action when the only gesture is cleared and set again', async () => {
    const {shortcuts} = await createTestStore(
      withLegacyBindings({tap: 'panel'}),
    );
    shortcuts.assignAction(TAP, NO_ACTION);

    shortcuts.assignAction(TAP, FLASHLIGHT);

    expect(getSwipeDownType(shortcuts)).toBe('none');
  });

  it('receives the default when no gesture had an action', async () => {
    const {shortcuts} = await createTestStore(withLegacyBindings({}));

    shortcuts.assignAction(TAP, FLASHLIGHT);

    expect(getSwipeDownType(shortcuts)).toBe('notifications');
  });
});

describe('the suggested set', () => {
  async function acceptSuggestion(options) {
    const store = await createTestStore(options);
    store.shortcuts.assignSuggestedActions();
    return store;
  }

  it('assigns all six gestures', async () => {
    const {shortcuts} = await acceptSuggestion();

    expect(shortcuts.assignedGestures).toEqual(GESTURES);
  });

  it('gives Open notifications to Swipe down', async () => {
    const {shortcuts} = await acceptSuggestion();

    expect(getSwipeDownType(shortcuts)).toBe('notifications');
  });

  it('fills an empty panel with tools', async () => {
    const {shortcuts} = await acceptSuggestion();

    expect(getSlotTypes(shortcuts)).toEqual([
      'show_notes',
      'stopwatch',
      'play_pause',
      'lock_screen',
    ]);
  });

  it('leaves a panel with a slot as it is', async () => {
    const {shortcuts} = await acceptSuggestion({slots: ['back']});

    expect(getSlotTypes(shortcuts)).toEqual(['back']);
  });

  it('stays within a lower slot limit', async () => {
    const {shortcuts} = await acceptSuggestion({
      remoteLimits: {
        freeNoteLimit: 20,
        freeClipLimit: 30,
        freePanelSlots: 2,
        fetchedAt: 1,
      },
    });

    expect(shortcuts.slots).toHaveLength(2);
  });

  it('leaves clipboard capture off', async () => {
    const {settings} = await acceptSuggestion();

    expect(settings.record.clipCaptureEnabled).toBe(false);
  });

  it('replaces nothing once a gesture is assigned', async () => {
    const {shortcuts} = await acceptSuggestion({gestures: {tap: 'back'}});

    expect(shortcuts.assignedGestures).toEqual(['tap']);
  });

  it('is stored in one write', async () => {
    const {phone, shortcuts} = await createTestStore();

    const writes = await recordWrites(phone, shortcuts.assignSuggestedActions);

    expect(writes).toHaveLength(1);
  });

  it('invites the user to tap', async () => {
    const {shortcuts} = await acceptSuggestion();

    expect(shortcuts.invitesFirstTap).toBe(true);
  });

  it('ends the invitation with any gesture', async () => {
    const {phone, shortcuts} = await acceptSuggestion();

    await performGesture(phone, 'long_press');

    expect(shortcuts.invitesFirstTap).toBe(false);
  });

  it('ends the invitation when Tap is cleared', async () => {
    const {shortcuts} = await acceptSuggestion();

    shortcuts.assignAction(TAP, NO_ACTION);

    expect(shortcuts.invitesFirstTap).toBe(false);
  });
});

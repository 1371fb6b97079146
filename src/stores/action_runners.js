import {getEnv} from 'mobx-state-tree';
import {GLOBAL_ACTIONS, MEDIA_KEYS} from '../utils/device_commands';
import {FLASHLIGHT_OUTCOMES, LAUNCH_OUTCOMES} from '../utils/service_outcomes';
import {CARD_TYPES} from './Cards';
import {openContact} from './contact_runner';
import {NOTE_MODES} from './schemas/shortcuts';

const FLASHLIGHT_ERRORS = {
  [FLASHLIGHT_OUTCOMES.busy]: 'The flashlight is in use by the camera',
  [FLASHLIGHT_OUTCOMES.missing]: 'This phone has no flashlight',
};

async function launchApp(root, action, target) {
  const outcome = await getEnv(root).apps.launchApp(action.packageName);
  if (outcome === LAUNCH_OUTCOMES.notFound) {
    root.apps.setAppInfo(action.packageName, null);
    root.cards.openCard({type: CARD_TYPES.appNotFound, action, target});
  }
  return outcome === LAUNCH_OUTCOMES.failed
    ? `Couldn’t open ${action.appLabel}`
    : null;
}

async function toggleFlashlight(root) {
  return FLASHLIGHT_ERRORS[await getEnv(root).device.toggleFlashlight()];
}

async function takeScreenshot(root) {
  const isTaken = await getEnv(root).device.takeScreenshot();
  return isTaken ? null : 'Couldn’t take a screenshot';
}

async function runNoteAction(root, action, target) {
  const {cards, notes} = root;
  // Gestures are enabled before the notes are read.
  if (!notes.isReady) {
    await notes.loadRecords();
  }
  if (!notes.isReady) {
    cards.closeCard();
    return 'Couldn’t open your notes';
  }
  if (!notes.findRecord(action.noteId)) {
    cards.openCard({type: CARD_TYPES.noteNotFound, action, target});
  } else if (action.noteMode === NOTE_MODES.copy) {
    cards.closeCard();
    notes.copyNote(action.noteId);
  } else {
    cards.toggleCard(CARD_TYPES.note, {noteId: action.noteId});
  }
  return null;
}

async function toggleStopwatch(root) {
  if (!root.stopwatch.isReady) {
    await root.stopwatch.loadRecords();
  }
  if (!root.stopwatch.isReady) {
    return 'Couldn’t open the stopwatch';
  }
  root.stopwatch.toggleRunning();
  return null;
}

const createGlobalBehavior = (globalAction, errorMessage) => ({
  closesCard: true,
  async run(root) {
    const {device} = getEnv(root);
    const isAccepted = await device.performGlobalAction(globalAction);
    return isAccepted ? null : errorMessage;
  },
});

// Android does not report whether a player received the key.
const createMediaBehavior = mediaKey => ({
  async run(root) {
    await getEnv(root).device.sendMediaKey(mediaKey);
  },
});

/**
 * What each action type does.
 *
 * - card: the type of the card that it shows, which replaces the panel in its
 *   window. Without run, the action toggles that card.
 * - run(root, action, target): resolves with an error message, or with nothing.
 * - closesCard: an open card would cover the result, or receive it.
 */
export const ACTION_BEHAVIORS = {
  panel: {card: CARD_TYPES.panel},
  launch_app: {run: launchApp, closesCard: true},
  contact: {run: openContact, closesCard: true},
  quick_note: {card: CARD_TYPES.quickNote},
  show_notes: {card: CARD_TYPES.notes},
  note: {card: CARD_TYPES.note, run: runNoteAction},
  clipboard: {card: CARD_TYPES.clipboard},
  stopwatch: {run: toggleStopwatch},
  flashlight: {run: toggleFlashlight},
  screenshot: {run: takeScreenshot, closesCard: true},
  lock_screen: createGlobalBehavior(
    GLOBAL_ACTIONS.lockScreen,
    'Couldn’t lock the screen',
  ),
  notifications: createGlobalBehavior(
    GLOBAL_ACTIONS.notifications,
    'Couldn’t open notifications',
  ),
  quick_settings: createGlobalBehavior(
    GLOBAL_ACTIONS.quickSettings,
    'Couldn’t open quick settings',
  ),
  back: createGlobalBehavior(GLOBAL_ACTIONS.back, 'Couldn’t go back'),
  recents: createGlobalBehavior(
    GLOBAL_ACTIONS.recents,
    'Couldn’t show recent apps',
  ),
  play_pause: createMediaBehavior(MEDIA_KEYS.playPause),
  next_track: createMediaBehavior(MEDIA_KEYS.nextTrack),
  previous_track: createMediaBehavior(MEDIA_KEYS.previousTrack),
};

// The functions below are not MobX actions: an action would postpone the
// reaction that removes a card until after the service call that needs it gone.

/** Runs action for a gesture or a slot. It never rejects: a failure is a toast. */
async function runAction(root, action, target) {
  try {
    const {card, run, closesCard} = ACTION_BEHAVIORS[action.type];
    if (!run) {
      root.cards.toggleCard(card);
      return;
    }
    if (closesCard) {
      root.cards.closeCard();
    }
    const errorMessage = await run(root, action, target);
    if (errorMessage) {
      root.toasts.showError(errorMessage);
    }
  } catch (error) {
    getEnv(root).logFailure('runAction', error);
    root.toasts.showError('Couldn’t run this shortcut');
  }
}

export async function runGesture(root, gesture) {
  const action = root.shortcuts.gestureActions[gesture];
  if (!action || !root.service.canShowWindows) {
    return;
  }
  root.shortcuts.recordGesture(gesture);
  // The gesture that opened a Not found card also closes it.
  if (root.cards.current?.target?.gesture === gesture) {
    root.cards.closeCard();
  } else {
    await runAction(root, action, {gesture});
  }
}

export async function runSlot(root, slot) {
  if (!ACTION_BEHAVIORS[slot.action.type].card) {
    root.cards.closeCard();
  }
  await runAction(root, slot.action, {slotId: slot.id});
}

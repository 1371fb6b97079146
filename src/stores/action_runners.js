import {getEnv} from 'mobx-state-tree';

const FLASHLIGHT_ERRORS = {
  busy: 'The flashlight is in use by the camera',
  missing: 'This phone has no flashlight',
};

async function launchApp(root, action, target) {
  const outcome = await getEnv(root).apps.launchApp(action.packageName);
  if (outcome === 'not_found') {
    root.apps.setAppInfo(action.packageName, null);
    root.cards.openCard({type: 'app_not_found', action, target});
  }
  return outcome === 'failed' ? `Couldn’t open ${action.appLabel}` : null;
}

async function openContact(root, action) {
  const openInMode = mode =>
    getEnv(root).contacts.openContact({
      mode,
      number: action.contactNumber,
      lookupKey: action.contactLookupKey,
    });
  let outcome = await openInMode(action.contactMode);
  if (outcome === 'not_found') {
    outcome = await openInMode('call');
  }
  return outcome === 'opened' ? null : `Couldn’t open ${action.contactName}`;
}

async function toggleFlashlight(root) {
  return FLASHLIGHT_ERRORS[await getEnv(root).device.toggleFlashlight()];
}

async function takeScreenshot(root) {
  const isTaken = await getEnv(root).device.takeScreenshot();
  return isTaken ? null : 'Couldn’t take a screenshot';
}

async function openNotifications(root) {
  const isOpen = await getEnv(root).device.openNotifications();
  return isOpen ? null : 'Couldn’t open notifications';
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

const toggleCard = (root, action) => root.cards.toggleCard(action.type);

// run(root, action, target) returns or resolves with an error message, or with
// nothing. closesCard marks the actions whose result a card would cover.
const ACTION_RUNNERS = {
  panel: {run: toggleCard},
  quick_note: {run: toggleCard},
  clipboard: {run: toggleCard},
  stopwatch: {run: toggleStopwatch},
  flashlight: {run: toggleFlashlight},
  launch_app: {run: launchApp, closesCard: true},
  contact: {run: openContact, closesCard: true},
  screenshot: {run: takeScreenshot, closesCard: true},
  notifications: {run: openNotifications, closesCard: true},
};

// The functions below are not MobX actions: an action would postpone the
// reaction that removes a card until after the service call that needs it gone.

/** Runs action for a gesture or a slot. It never rejects: a failure is a toast. */
async function runAction(root, action, target) {
  try {
    const {run, closesCard} = ACTION_RUNNERS[action.type];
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
  // The gesture that opened the App not found card also closes it.
  if (root.cards.current?.target?.gesture === gesture) {
    root.cards.closeCard();
  } else {
    await runAction(root, action, {gesture});
  }
}

export async function runSlot(root, slot) {
  // Another card replaces the panel in its window.
  if (ACTION_RUNNERS[slot.action.type].run !== toggleCard) {
    root.cards.closeCard();
  }
  await runAction(root, slot.action, {slotId: slot.id});
}

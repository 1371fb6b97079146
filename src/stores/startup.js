import {reaction} from 'mobx';
import {createDatabase} from '../storage/database';
import {runGesture} from './action_runners';
import {RootStore} from './Root';
import {syncWindows} from './windows';

/** Calls effect each time that condition becomes true, and at once if it is. */
function runOnCondition(condition, effect) {
  reaction(condition, isTrue => isTrue && effect(), {fireImmediately: true});
}

function subscribeToServices(root, services) {
  services.permissions.addStatusListener(root.system.setPermissions);
  services.display.addStateListener(root.system.setDisplay);
  services.clock.addTimeChangeListener(root.stopwatch.alignWithClocks);
  services.clipboard.addCopyListener(root.capture.captureCopy);
  services.billing.onChange(root.premium.applyPurchaseResult);
  services.overlay.addCardDismissListener(root.cards.dismissCard);
  services.overlay.addCapsulePressListener(() =>
    root.cards.toggleCard('stopwatch'),
  );
}

function startReactions(root, services) {
  const {apps, capture, cards, remoteLimits, stopwatch, system, toasts} = root;
  const isActivityVisible = () => system.display.isActivityVisible;

  runOnCondition(() => !system.canShowWindows, cards.closeCard);
  runOnCondition(() => toasts.hostName === null, toasts.dismissToast);
  runOnCondition(() => stopwatch.isReady, stopwatch.alignWithClocks);
  runOnCondition(() => stopwatch.isScreenInView, stopwatch.clearMinimized);
  runOnCondition(isActivityVisible, remoteLimits.refreshLimits);
  // Apps can be installed or removed only while the user is elsewhere.
  runOnCondition(isActivityVisible, apps.invalidateAppInfos);
  runOnCondition(() => cards.current !== null, apps.invalidateAppInfos);
  reaction(
    () => capture.isActive,
    isActive => services.clipboard.setCaptureEnabled(isActive),
    {fireImmediately: true},
  );
  syncWindows(root, services);
}

export function createStore(services) {
  return RootStore.create(
    {},
    {...services, database: createDatabase(services.storage)},
  );
}

/** Enables gestures, then reads the long lists. Resolves when all is loaded. */
export async function startStore(root, services) {
  subscribeToServices(root, services);
  await root.loadStartupData();
  startReactions(root, services);
  services.notch.addGestureListener(gesture => runGesture(root, gesture));
  await root.loadDeferredData();
  root.remoteLimits.refreshLimits();
}

import {reaction} from 'mobx';
import {createDatabase} from '../storage/database';
import {runGesture} from './action_runners';
import {CARD_TYPES} from './Cards';
import {refreshContactActions} from './contact_runner';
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
  services.overlay.addCardDismissListener(root.dismissCard);
  services.overlay.addCardBackListener(root.cards.goBack);
  services.overlay.addCapsulePressListener(() =>
    root.cards.toggleCard(CARD_TYPES.stopwatch),
  );
}

/**
 * Calls effect on each card, unlock and Activity start. Timers stop in the
 * background, so work that is due runs when the user returns.
 */
function runOnUserReturn({cards, system}, effect) {
  const conditions = [
    () => cards.current !== null,
    () => !system.display.isLocked,
    () => system.display.isActivityVisible,
  ];
  for (const condition of conditions) {
    reaction(condition, isTrue => isTrue && effect());
  }
}

function startReactions(root, services) {
  const {apps, capture, cards, clips, persistence, premium, remoteLimits} =
    root;
  const {service, settings, stopwatch, system, toasts} = root;
  const isActivityVisible = () => system.display.isActivityVisible;
  const isCardOpen = () => cards.current !== null;

  runOnCondition(
    () => isCardOpen() && !service.canShowWindows,
    cards.closeCard,
  );
  runOnCondition(() => toasts.hostName === null, toasts.dismissToast);
  // React draws the next toast, which must not appear beside a native one.
  runOnCondition(() => toasts.isShown, services.overlay.hideToast);
  runOnCondition(() => stopwatch.isReady, stopwatch.alignWithClocks);
  runOnCondition(() => stopwatch.isScreenInView, stopwatch.clearMinimized);
  runOnCondition(() => premium.isActive, settings.applyRequestedStyle);
  runOnCondition(isActivityVisible, remoteLimits.refreshLimits);
  runOnCondition(
    () => isActivityVisible() && root.shortcuts.isReady,
    () => refreshContactActions(root),
  );
  // Apps can be installed or removed only while the user is elsewhere.
  runOnCondition(isActivityVisible, apps.invalidateAppInfos);
  runOnCondition(isCardOpen, apps.expireAppInfos);
  reaction(
    () => capture.isActive,
    isActive => services.clipboard.setCaptureEnabled(isActive),
    {fireImmediately: true},
  );
  runOnCondition(() => clips.hasLimitRisen, clips.restoreTrimmedClips);
  runOnCondition(() => clips.trimmed.isReady, clips.trimmed.removeExpiredClips);
  runOnUserReturn(root, clips.trimmed.removeExpiredClips);
  runOnUserReturn(root, persistence.retryFailures);
  syncWindows(root, services);
}

export function createStore(services) {
  return RootStore.create(
    {},
    {...services, database: createDatabase(services)},
  );
}

/** Enables gestures, then reads the long lists. Resolves when all is loaded. */
export async function startStore(root, services) {
  subscribeToServices(root, services);
  await root.loadStartupData();
  startReactions(root, services);
  services.notch.addGestureListener(gesture => {
    runGesture(root, gesture);
    root.persistence.retryFailures();
  });
  await root.persistence.loadDeferredCollections();
  root.remoteLimits.refreshLimits();
}

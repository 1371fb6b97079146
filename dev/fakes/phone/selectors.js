import {DISMISS_REASONS} from '../../../src/utils/service_outcomes';
import {PACKAGES} from './packages';

export const isServiceConnected = state =>
  state.isAccessibilityEnabled && !state.isServiceCrashed;

export const isActivityVisible = state =>
  state.foregroundApp === PACKAGES.brim && !state.isLocked;

export const isActivityResumed = state =>
  isActivityVisible(state) && state.dialog === null;

export const hasWindowFocus = state =>
  !state.isShadeOpen && (state.card !== null || isActivityResumed(state));

export const canDrawWindows = state =>
  isServiceConnected(state) && !state.isLocked;

/** Returns why a card cannot be open, as a dismiss reason, or null. */
export function getCardRefusal(state) {
  if (state.isLocked) {
    return DISMISS_REASONS.lock;
  }
  if (!isServiceConnected(state) || !state.canDrawOverlays) {
    return DISMISS_REASONS.failed;
  }
  return state.foregroundApp === PACKAGES.settings
    ? DISMISS_REASONS.blocked
    : null;
}

export function getWindows(state) {
  const isDrawn = canDrawWindows(state);
  return {
    zone: isDrawn ? state.requestedZone : null,
    capsule: isDrawn ? state.requestedCapsule : null,
    card: state.card,
    toast: isDrawn ? state.toast : null,
  };
}

export const didActivityResume = (state, previousState) =>
  isActivityResumed(state) && !isActivityResumed(previousState);

import {compareStructural, reaction} from 'mobx';
import {getCapsuleStyle} from '../theme/capsule_styles';
import {ACCENTS} from '../theme/tokens';
import {getCapsulePosition} from '../utils/capsule_geometry';
import {getZoneBounds} from '../utils/zone_geometry';

function getZoneOptions({service, settings, shortcuts, system, zone}) {
  const isNeeded = shortcuts.assignedGestures.length > 0 || zone.isHighlighted;
  if (!service.canShowWindows || !isNeeded) {
    return null;
  }
  return {
    zoneBounds: getZoneBounds(system.display, zone.dimensions),
    enabledGestures: shortcuts.assignedGestures,
    hapticLevel: settings.record.hapticLevel,
    isHighlighted: zone.isHighlighted,
    highlightColor: ACCENTS[settings.accentName].light.accent,
  };
}

function getCardOptions({cards, service}) {
  if (!service.canShowWindows) {
    return null;
  }
  return cards.current && {needsKeyboard: cards.needsKeyboard};
}

function getCapsuleOptions({service, settings, stopwatch, system, zone}) {
  if (!service.canShowWindows || !stopwatch.hasCapsule) {
    return null;
  }
  return {
    ...getCapsulePosition(system.display, zone.dimensions),
    isRunning: stopwatch.isRunning,
    accumulatedMs: stopwatch.record.accumulatedMs,
    startedAtRealtimeMs: stopwatch.record.startedAtRealtimeMs ?? 0,
    style: getCapsuleStyle(settings.capsuleStyleName, settings.accentName, {
      isPaused: !stopwatch.isRunning,
    }),
  };
}

/** Keeps the native windows equal to what the state of root describes. */
export function syncWindows(root, {notch, overlay}) {
  function syncWindow(getOptions, showWindow, hideWindow) {
    reaction(
      () => getOptions(root),
      options => (options ? showWindow(options) : hideWindow()),
      {equals: compareStructural, fireImmediately: true},
    );
  }

  syncWindow(getZoneOptions, notch.showZone, notch.hideZone);
  syncWindow(getCardOptions, overlay.showCard, overlay.hideCard);
  syncWindow(getCapsuleOptions, overlay.showCapsule, overlay.hideCapsule);
}

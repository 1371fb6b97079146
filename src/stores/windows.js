import {compareStructural, reaction} from 'mobx';
import {getCapsuleStyle} from '../theme/capsule_styles';
import {ACCENTS} from '../theme/tokens';
import {getCapsulePosition} from '../utils/capsule_geometry';
import {getZoneBounds} from '../utils/zone_geometry';

function getZoneOptions({settings, shortcuts, system}) {
  const isNeeded =
    shortcuts.assignedGestures.length > 0 || settings.isZoneHighlighted;
  if (!system.canShowWindows || !isNeeded) {
    return null;
  }
  return {
    zoneBounds: getZoneBounds(system.display, settings.zoneSettings),
    enabledGestures: shortcuts.assignedGestures,
    hapticLevel: settings.record.hapticLevel,
    isHighlighted: settings.isZoneHighlighted,
    highlightColor: ACCENTS[settings.accentName].light.accent,
  };
}

function getCardOptions({cards}) {
  return cards.current && {needsKeyboard: cards.current.type === 'quick_note'};
}

function getCapsuleOptions({settings, stopwatch, system}) {
  if (!system.canShowWindows || !stopwatch.hasCapsule) {
    return null;
  }
  return {
    ...getCapsulePosition(system.display),
    isRunning: stopwatch.isRunning,
    accumulatedMs: stopwatch.record.accumulatedMs,
    startedAtRealtimeMs: stopwatch.record.startedAtRealtimeMs ?? 0,
    style: getCapsuleStyle(settings.capsuleStyleName, settings.accentName),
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

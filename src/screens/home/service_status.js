import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {SERVICE_STATES} from '../../stores/Service';
import {formatCount} from '../../utils/format';

const BADGES = {
  running: {label: 'Running', icon: CircleCheck, tint: 'green'},
  needsPermission: {
    label: 'Needs permission',
    icon: TriangleAlert,
    tint: 'orange',
  },
  notRunning: {label: 'Not running', icon: TriangleAlert, tint: 'red'},
  paused: {label: 'Paused', icon: CirclePause, tint: 'neutral'},
};

function describeGestures({
  assignedGestures,
  gestureActions,
  isSubjectMissing,
}) {
  const missingCount = assignedGestures.filter(gesture =>
    isSubjectMissing(gestureActions[gesture]),
  ).length;
  if (missingCount > 0) {
    return `${formatCount(missingCount, 'gesture')} to reassign`;
  }
  return assignedGestures.length > 0
    ? 'Your notch is ready'
    : 'No gestures yet';
}

/**
 * Returns {badge, message, inactiveCaption} for Home. inactiveCaption is the
 * caption of the illustration while no gesture can run, and otherwise absent.
 */
export function getServiceStatus({service, shortcuts}) {
  const inactiveCaption = 'Gestures are waiting';
  if (service.state === SERVICE_STATES.settingsUnreadable) {
    return {
      badge: BADGES.notRunning,
      message: 'Your settings didn’t open',
      inactiveCaption,
    };
  }
  if (service.state === SERVICE_STATES.paused) {
    return {
      badge: BADGES.paused,
      message: 'Switch on to use your notch',
      inactiveCaption: 'Gestures are paused',
    };
  }
  if (service.state === SERVICE_STATES.needsPermission) {
    const message =
      shortcuts.assignedGestures.length > 0
        ? 'Your shortcuts are saved'
        : 'Finish setup to start';
    return {badge: BADGES.needsPermission, message, inactiveCaption};
  }
  // Gestures still run while only the panel's slots are unreadable.
  if (!shortcuts.actions.isReady || !shortcuts.bindings.isReady) {
    return {
      badge: BADGES.notRunning,
      message: 'Your gestures didn’t open',
      inactiveCaption,
    };
  }
  if (service.isHiddenByRotation) {
    return {
      badge: BADGES.running,
      message: 'Hidden in landscape',
      inactiveCaption,
    };
  }
  return {badge: BADGES.running, message: describeGestures(shortcuts)};
}

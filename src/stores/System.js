import {getEnv, types} from 'mobx-state-tree';

export const ACCESSIBILITY_STATUSES = {
  granted: 'granted',
  missing: 'missing',
  /** Enabled in Settings, but not connected. */
  stopped: 'stopped',
};

/** Mirrors the permissions and the display state that Android reports. */
export const SystemStore = types
  .model('System', {
    accessibilitySettingsState: types.optional(
      types.enumeration(['none', 'opened', 'returned']),
      'none',
    ),
  })
  .volatile(() => ({
    permissions: {
      isAccessibilityEnabled: false,
      isServiceConnected: false,
      canDrawOverlays: false,
      canReadContacts: false,
    },
    display: {
      width: 0,
      height: 0,
      statusBarHeight: 0,
      cutouts: [],
      isLocked: true,
      isActivityVisible: false,
    },
  }))
  .views(self => ({
    get accessibilityStatus() {
      if (self.permissions.isServiceConnected) {
        return ACCESSIBILITY_STATUSES.granted;
      }
      return self.permissions.isAccessibilityEnabled
        ? ACCESSIBILITY_STATUSES.stopped
        : ACCESSIBILITY_STATUSES.missing;
    },
    get hasAllPermissions() {
      return (
        self.accessibilityStatus === ACCESSIBILITY_STATUSES.granted &&
        self.permissions.canDrawOverlays
      );
    },
    get wasAccessibilityRefused() {
      return (
        self.accessibilitySettingsState === 'returned' &&
        self.accessibilityStatus === ACCESSIBILITY_STATUSES.missing
      );
    },
  }))
  .actions(self => {
    const {display, logFailure, permissions} = getEnv(self);
    return {
      setPermissions(status) {
        self.permissions = status;
        if (status.isServiceConnected) {
          self.accessibilitySettingsState = 'none';
        }
      },

      setDisplay(state) {
        const hasReturned =
          state.isActivityVisible && !self.display.isActivityVisible;
        if (hasReturned && self.accessibilitySettingsState === 'opened') {
          self.accessibilitySettingsState = 'returned';
        }
        self.display = state;
      },

      /** After a rejection, the initial state stays until the next event. */
      loadState() {
        const logError = error => logFailure('loadSystemState', error);
        return Promise.all([
          permissions.getStatus().then(self.setPermissions, logError),
          display.getState().then(self.setDisplay, logError),
        ]);
      },

      /** Call this only after the user accepted the disclosure. */
      openAccessibilitySettings() {
        if (self.accessibilitySettingsState === 'none') {
          self.accessibilitySettingsState = 'opened';
        }
        permissions.openAccessibilitySettings();
      },

      openOverlaySettings() {
        permissions.openOverlaySettings();
      },

      openAppSettings() {
        permissions.openAppSettings();
      },
    };
  });

import {getEnv, getRoot, types} from 'mobx-state-tree';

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
    /** 'granted', 'missing', or 'stopped' when enabled but not connected. */
    get accessibilityStatus() {
      if (self.permissions.isServiceConnected) {
        return 'granted';
      }
      return self.permissions.isAccessibilityEnabled ? 'stopped' : 'missing';
    },
    get hasAllPermissions() {
      return (
        self.accessibilityStatus === 'granted' &&
        self.permissions.canDrawOverlays
      );
    },
    get wasAccessibilityRefused() {
      return (
        self.accessibilitySettingsState === 'returned' &&
        self.accessibilityStatus === 'missing'
      );
    },
    /** 'running', 'needs_permission' or 'paused'. */
    get serviceState() {
      const {settings} = getRoot(self);
      // Settings that could not be read may say that Brim is off.
      if (!settings.isReady || !settings.record.serviceEnabled) {
        return 'paused';
      }
      return self.hasAllPermissions ? 'running' : 'needs_permission';
    },
    get isHiddenByRotation() {
      const {width, height} = self.display;
      return getRoot(self).settings.record.hidesInLandscape && width > height;
    },
    get canShowWindows() {
      return (
        self.serviceState === 'running' &&
        !self.display.isLocked &&
        !self.isHiddenByRotation
      );
    },
  }))
  .actions(self => {
    const {display, permissions} = getEnv(self);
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
      load() {
        return Promise.allSettled([
          permissions.getStatus().then(self.setPermissions),
          display.getState().then(self.setDisplay),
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

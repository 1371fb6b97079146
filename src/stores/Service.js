import {getRoot, types} from 'mobx-state-tree';

export const SERVICE_STATES = {
  running: 'running',
  needsPermission: 'needs_permission',
  paused: 'paused',
  /** The settings could not be read, and may say that Brim is paused. */
  settingsUnreadable: 'settings_unreadable',
};

/** Whether Brim is at work, given the settings and what Android reports. */
export const ServiceStore = types.model('Service').views(self => {
  const {settings, system} = getRoot(self);
  return {
    get state() {
      if (!settings.isReady) {
        return SERVICE_STATES.settingsUnreadable;
      }
      if (!settings.record.serviceEnabled) {
        return SERVICE_STATES.paused;
      }
      return system.hasAllPermissions
        ? SERVICE_STATES.running
        : SERVICE_STATES.needsPermission;
    },
    get isRunning() {
      return self.state === SERVICE_STATES.running;
    },
    get isHiddenByRotation() {
      const {width, height} = system.display;
      return settings.record.hidesInLandscape && width > height;
    },
    get canShowWindows() {
      return (
        self.isRunning && !system.display.isLocked && !self.isHiddenByRotation
      );
    },
  };
});

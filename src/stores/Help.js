import {getEnv, getRoot, types} from 'mobx-state-tree';

/** The build settings, and the steps that Help and privacy performs. */
export const HelpStore = types
  .model('Help')
  .views(self => ({
    /** {versionName, publisherContact, privacyPolicyUrl} */
    get buildInfo() {
      return getEnv(self).config.getBuildInfo();
    },
  }))
  .actions(self => {
    const {config, permissions} = getEnv(self);
    return {
      /** Only the system settings can disable a service that is not connected. */
      async disableAccessibility() {
        if (!(await permissions.disableAccessibilityService())) {
          permissions.openAccessibilitySettings();
        }
      },

      openBatterySettings() {
        permissions.openBatterySettings();
      },

      async openPrivacyPolicy() {
        if (!(await config.openPrivacyPolicy())) {
          getRoot(self).toasts.showError('No browser could open the address');
        }
      },
    };
  });

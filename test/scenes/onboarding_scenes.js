import {pressControls} from './steps';

const NO_PERMISSIONS = {isAccessibilityEnabled: false, canDrawOverlays: false};

const FRESH_INSTALL = {isOnboarded: false, ...NO_PERMISSIONS};

export const ONBOARDING_SCENES = {
  onboarding_zone: {isMain: true, options: FRESH_INSTALL},
  onboarding_accessibility: {
    isMain: true,
    options: FRESH_INSTALL,
    steps: [pressControls('Get started')],
  },
  onboarding_restricted: {
    isMain: true,
    options: FRESH_INSTALL,
    steps: [
      pressControls('Get started', 'Agree and open settings'),
      phone => phone.openBrim(),
    ],
  },
  onboarding_overlay: {
    isMain: true,
    options: FRESH_INSTALL,
    steps: [pressControls('Get started', 'Not now')],
  },
  onboarding_granted: {
    options: {isOnboarded: false},
    steps: [pressControls('Get started')],
  },
  service_stopped_banner: {options: {isServiceCrashed: true}},
  service_stopped: {
    options: {isServiceCrashed: true},
    steps: [pressControls('Fix')],
  },
};

import {buildLaunchAction, SAMPLE_APPS} from '../../dev/sample_data';
import {pressControls, typeText, withSampleData} from './steps';

const NO_PERMISSIONS = {isAccessibilityEnabled: false, canDrawOverlays: false};
const FRESH_INSTALL = {isOnboarded: false, ...NO_PERMISSIONS};
const MISSING_APP = buildLaunchAction({
  packageName: 'com.example.gone',
  label: 'Radio',
});
const openContacts = pressControls('Gestures', 'Swipe left', 'Open contact');
const openApps = pressControls('Gestures', 'Double tap', 'Launch app');

export const SETUP_SCENES = {
  onboarding_zone: {options: FRESH_INSTALL},
  onboarding_accessibility: {
    isMain: true,
    options: FRESH_INSTALL,
    steps: [pressControls('Get started')],
  },
  onboarding_restricted: {
    options: FRESH_INSTALL,
    steps: [
      pressControls('Get started', 'Agree and open settings'),
      phone => phone.openBrim(),
    ],
  },
  onboarding_overlay: {
    options: FRESH_INSTALL,
    steps: [pressControls('Get started', 'Not now')],
  },
  onboarding_granted: {
    options: {isOnboarded: false},
    steps: [pressControls('Get started')],
  },
  home: {isMain: true, options: withSampleData()},
  home_new: {},
  home_paused: {options: withSampleData({settings: {serviceEnabled: false}})},
  home_needs_permission: {
    options: withSampleData({}, {isAccessibilityEnabled: false}),
  },
  home_read_failed: {
    options: withSampleData({}, {failsStorageReads: ['notes']}),
  },
  home_damaged_data: {options: {storageRows: {notes: '{"version":1,"rec'}}},
  home_corner_hole: {options: withSampleData({}, {cutoutShape: 'corner_hole'})},
  home_wide_notch: {options: withSampleData({}, {cutoutShape: 'wide_notch'})},
  home_no_cutout: {options: withSampleData({}, {cutoutShape: 'none'})},
  service_stopped: {
    options: {isServiceCrashed: true},
    steps: [pressControls('Fix')],
  },
  gestures: {
    isMain: true,
    options: withSampleData(),
    steps: [pressControls('Gestures')],
  },
  gestures_unassigned: {steps: [pressControls('Gestures')]},
  gestures_app_missing: {
    options: {gestures: {tap: MISSING_APP}},
    steps: [pressControls('Gestures')],
  },
  action_picker: {
    isMain: true,
    options: withSampleData(),
    steps: [pressControls('Gestures', 'Double tap')],
  },
  app_chooser: {
    options: withSampleData(
      {},
      {
        apps: [
          ...SAMPLE_APPS,
          {...SAMPLE_APPS[2], packageName: 'org.example.camera'},
        ],
      },
    ),
    steps: [openApps],
  },
  app_chooser_no_results: {steps: [openApps, typeText('zzz')]},
  contact_chooser: {options: {canReadContacts: true}, steps: [openContacts]},
  contact_chooser_mode: {
    options: {canReadContacts: true},
    steps: [openContacts, pressControls('Ana')],
  },
  contact_chooser_empty: {
    options: {canReadContacts: true, contacts: []},
    steps: [openContacts],
  },
  contact_chooser_denied: {
    options: {contactsDialogAnswer: 'deny'},
    steps: [openContacts],
  },
};

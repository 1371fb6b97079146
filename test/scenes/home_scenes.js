import {buildLaunchAction} from '../../dev/sample_data';
import {pressControls, withSampleData} from './steps';

const MISSING_APP = buildLaunchAction({
  packageName: 'com.example.gone',
  label: 'Radio',
});

const withUnreadable = key => ({
  options: withSampleData({}, {failsStorageReads: [key]}),
});

export const HOME_SCENES = {
  home: {isMain: true, options: withSampleData()},
  home_new: {isMain: true},
  home_new_needs_permission: {options: {isAccessibilityEnabled: false}},
  home_try_gesture: {steps: [pressControls('Use the suggested gestures')]},
  home_paused: {options: withSampleData({settings: {serviceEnabled: false}})},
  home_needs_permission: {
    options: withSampleData({}, {isAccessibilityEnabled: false}),
  },
  home_app_missing: {options: {gestures: {double_tap: MISSING_APP}}},
  home_read_failed: withUnreadable('notes'),
  home_settings_unreadable: withUnreadable('settings'),
  home_gestures_unreadable: withUnreadable('actions'),
  home_entitlement_unreadable: withUnreadable('entitlement'),
  home_damaged_data: {options: {storageRows: {notes: '{"version":1,"rec'}}},
  home_corner_hole: {options: withSampleData({}, {cutoutShape: 'corner_hole'})},
  home_wide_notch: {options: withSampleData({}, {cutoutShape: 'wide_notch'})},
  home_no_cutout: {options: withSampleData({}, {cutoutShape: 'none'})},
};

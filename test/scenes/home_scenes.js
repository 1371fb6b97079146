import {withSampleData} from './steps';

export const HOME_SCENES = {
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
};

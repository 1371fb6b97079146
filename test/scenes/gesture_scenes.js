import {buildLaunchAction} from '../../dev/sample_data';
import {openCard, pressControls, withSampleData, withTapAction} from './steps';

const MISSING_APP = buildLaunchAction({
  packageName: 'com.example.gone',
  label: 'Radio',
});

export const GESTURE_SCENES = {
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
  card_app_not_found: {
    options: withTapAction(
      buildLaunchAction({packageName: 'com.example.gone', label: 'Radio'}),
    ),
    steps: [openCard('tap')],
  },
};

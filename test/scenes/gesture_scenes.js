import {buildLaunchAction} from '../../dev/sample_data';
import {openCard, pressControls, withSampleData, withTapAction} from './steps';

const MISSING_APP = buildLaunchAction({
  packageName: 'com.example.gone',
  label: 'Radio',
});
const MISSING_NOTE = {type: 'note', noteId: 'deleted', noteMode: 'copy'};

export const GESTURE_SCENES = {
  gestures: {
    isMain: true,
    options: withSampleData(),
    steps: [pressControls('Gestures')],
  },
  gestures_unassigned: {steps: [pressControls('Gestures')]},
  gestures_first_assigned: {
    steps: [pressControls('Gestures', 'Tap', 'Quick note')],
  },
  gestures_row_lit: {
    options: withSampleData(),
    steps: [
      pressControls('Gestures'),
      phone => phone.performGesture('long_press'),
    ],
  },
  gestures_action_changed: {
    options: withSampleData(),
    steps: [pressControls('Gestures', 'Long press', 'Play/pause')],
  },
  gestures_subjects_missing: {
    options: {gestures: {tap: MISSING_APP, double_tap: MISSING_NOTE}},
    steps: [pressControls('Gestures')],
  },
  action_picker: {
    isMain: true,
    steps: [
      pressControls('Use the suggested gestures', 'Gestures', 'Swipe right'),
    ],
  },
  action_picker_app: {
    options: withSampleData(),
    steps: [pressControls('Gestures', 'Double tap')],
  },
  action_picker_note: {
    options: withTapAction({type: 'note', noteId: 'note-1', noteMode: 'open'}),
    steps: [pressControls('Gestures', 'Tap')],
  },
  action_picker_swipe_down: {steps: [pressControls('Gestures', 'Swipe down')]},
  action_picker_slot: {
    options: withSampleData(),
    steps: [pressControls('Shortcut panel', 'Flashlight')],
  },
  card_app_not_found: {
    options: withTapAction(MISSING_APP),
    steps: [openCard('tap')],
  },
  card_note_not_found: {
    options: withTapAction(MISSING_NOTE),
    steps: [openCard('tap')],
  },
};

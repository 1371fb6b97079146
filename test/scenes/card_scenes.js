import {buildLaunchAction, buildNotes} from '../../dev/sample_data';
import {buildStopwatch, FULL_PANEL} from './feature_scenes';
import {
  openCard,
  pressInCard,
  typeInCard,
  updatePhone,
  withSampleData,
} from './steps';

const withTapAction = (action, collections, options) =>
  withSampleData(collections, {gestures: {tap: action}, ...options});

const openQuickNote = openCard('swipe_down');

async function openStopwatchCard(phone) {
  await phone.pressHome();
  await phone.capsule.click();
}

export const CARD_SCENES = {
  card_quick_note: {
    isMain: true,
    options: withSampleData(),
    steps: [openQuickNote, typeInCard('buy milk')],
  },
  card_quick_note_empty: {options: withSampleData(), steps: [openQuickNote]},
  card_quick_note_limit: {
    isMain: true,
    options: withSampleData({notes: buildNotes(20)}),
    steps: [
      openQuickNote,
      typeInCard('Call the dentist before Friday'),
      pressInCard('Save'),
    ],
  },
  card_quick_note_too_long: {
    options: withSampleData(),
    steps: [
      openQuickNote,
      typeInCard('The harbour was quiet. '.repeat(220)),
      pressInCard('Save'),
    ],
  },
  card_quick_note_write_failed: {
    options: withSampleData(),
    steps: [
      openQuickNote,
      typeInCard('buy milk'),
      updatePhone({failsStorageWrites: true}),
      pressInCard('Save'),
    ],
  },
  card_panel: {options: withSampleData(), steps: [openCard('tap')]},
  card_panel_full: {
    isMain: true,
    options: withTapAction('panel', {}, {isPremium: true, slots: FULL_PANEL}),
    steps: [openCard('tap')],
  },
  card_panel_empty: {options: withTapAction('panel'), steps: [openCard('tap')]},
  card_clipboard: {
    isMain: true,
    options: withTapAction('clipboard'),
    steps: [openCard('tap')],
  },
  card_clipboard_no_results: {
    options: withTapAction('clipboard'),
    steps: [openCard('tap'), pressInCard('Search'), typeInCard('zzz')],
  },
  card_clipboard_off: {
    options: withTapAction('clipboard', {
      clips: [],
      settings: {clipCaptureEnabled: false},
    }),
    steps: [openCard('tap'), pressInCard('Save current clipboard')],
  },
  card_stopwatch: {
    isMain: true,
    options: withSampleData({stopwatch: buildStopwatch()}),
    steps: [openStopwatchCard],
  },
  card_app_not_found: {
    options: withTapAction(
      buildLaunchAction({packageName: 'com.example.gone', label: 'Radio'}),
    ),
    steps: [openCard('tap')],
  },
  capsule_paused: {
    options: withSampleData({
      stopwatch: buildStopwatch({state: 'paused', minimized: true}),
    }),
    steps: [phone => phone.pressHome(), phone => phone.capsule.waitFor()],
  },
};

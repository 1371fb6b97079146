import {buildClips} from '../../dev/sample_data';
import {
  openCard,
  pressControls,
  pressInCard,
  typeInCard,
  typeText,
  withSampleData,
  withTapAction,
} from './steps';

const openClipboard = pressControls('Clipboard');

async function swipeClipHalfway(phone) {
  await phone.app.getByRole('button', {name: /^Tracking/}).hover();
  const {x, y} = await phone.app
    .getByRole('button', {name: /^Tracking/})
    .boundingBox();
  await phone.page.mouse.move(x + 200, y + 30);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 110, y + 30, {steps: 8});
}

export const CLIP_SCENES = {
  clipboard: {isMain: true, options: withSampleData(), steps: [openClipboard]},
  clipboard_swipe: {
    options: withSampleData(),
    steps: [openClipboard, swipeClipHalfway],
  },
  clipboard_clear: {
    options: withSampleData(),
    steps: [pressControls('Clipboard', 'Clear unpinned')],
  },
  clipboard_no_results: {
    options: withSampleData(),
    steps: [openClipboard, typeText('zzz')],
  },
  clipboard_off: {steps: [openClipboard]},
  clipboard_empty: {
    options: withSampleData({clips: []}),
    steps: [openClipboard],
  },
  clipboard_over_limit: {
    options: withSampleData({clips: buildClips(42)}),
    steps: [openClipboard],
  },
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
};

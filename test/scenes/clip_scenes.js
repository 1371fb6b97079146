import {
  buildClips,
  buildNotes,
  buildSampleCollections,
} from '../../dev/sample_data';
import {
  openCard,
  pressControls,
  pressInCard,
  typeInCard,
  typeText,
  updatePhone,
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

const longPressClip = name => phone =>
  phone.longPressElement(phone.getButton(name));

const longPressClipInCard = name => phone =>
  phone.longPressElement(phone.getCardButton(name));

const copyText = text => phone => phone.copyText(text);

const SAMPLE_CLIPS = buildSampleCollections(Date.now()).clips;
const LONG_CLIPS = SAMPLE_CLIPS.filter(clip => clip.isTruncated);

const LINK_CLIPS = ['budget', 'guests', 'menu'].map((tabName, index) => ({
  ...SAMPLE_CLIPS.at(-1),
  id: tabName,
  hash: tabName,
  text: `https://docs.example.com/document/d/1Qx7mPz4TnR8wLs${index}YhC3dKe9Vb2k/edit?tab=${tabName}`,
}));

export const CLIP_SCENES = {
  clipboard: {isMain: true, options: withSampleData(), steps: [openClipboard]},
  clipboard_links: {
    isMain: true,
    options: withSampleData({clips: [...SAMPLE_CLIPS, ...LINK_CLIPS]}),
    steps: [openClipboard],
  },
  clipboard_search: {
    isMain: true,
    options: withSampleData({clips: [...SAMPLE_CLIPS, ...LINK_CLIPS]}),
    steps: [openClipboard, typeText('ing')],
  },
  clipboard_item: {
    options: withSampleData(),
    steps: [openClipboard, longPressClip('14 Harbour')],
  },
  clipboard_long_item: {
    isMain: true,
    options: withSampleData({clips: LONG_CLIPS}),
    steps: [openClipboard, longPressClip('Chapter one')],
  },
  clipboard_trimmed: {
    options: withSampleData({clips: buildClips(42)}),
    steps: [openClipboard, copyText('Table for four at seven')],
  },
  clipboard_swipe: {
    options: withSampleData(),
    steps: [openClipboard, swipeClipHalfway],
  },
  clipboard_undo_and_message: {
    isMain: true,
    options: withSampleData(),
    steps: [
      openClipboard,
      updatePhone({failsStorageWrites: true}),
      longPressClip('14 Harbour'),
      pressControls('Delete'),
      phone => phone.getButton('Undo').waitFor(),
    ],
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
  card_clipboard_paused: {
    options: withTapAction('clipboard', {
      clips: [...SAMPLE_CLIPS, LINK_CLIPS[0]],
      settings: {clipCaptureEnabled: false},
    }),
    steps: [openCard('tap')],
  },
  card_clipboard_search: {
    isMain: true,
    options: withTapAction('clipboard', {
      clips: [...SAMPLE_CLIPS, ...LINK_CLIPS],
    }),
    steps: [openCard('tap'), pressInCard('Search'), typeInCard('tab')],
  },
  card_clipboard_item: {
    isMain: true,
    options: withTapAction('clipboard', {clips: LONG_CLIPS}),
    steps: [openCard('tap'), longPressClipInCard('Chapter one')],
  },
  card_clipboard_undo_and_message: {
    options: withTapAction('clipboard'),
    steps: [
      openCard('tap'),
      longPressClipInCard('14 Harbour'),
      pressInCard('Delete'),
      pressInCard('Save current clipboard'),
    ],
  },
  card_clipboard_note_limit: {
    options: withTapAction('clipboard', {notes: buildNotes(20)}),
    steps: [
      openCard('tap'),
      longPressClipInCard('14 Harbour'),
      pressInCard('Save as note'),
    ],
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

import {buildClips, buildNotes} from '../../dev/sample_data';
import {pressControls, typeText, updatePhone, withSampleData} from './steps';

export const FULL_PANEL = Array.from(
  {length: 16},
  (_, index) =>
    [
      'quick_note',
      'clipboard',
      'stopwatch',
      'flashlight',
      'screenshot',
      'notifications',
    ][index % 6],
);

export const buildStopwatch = fields => ({
  state: 'running',
  startedAt: Date.now(),
  accumulatedMs: 252480,
  laps: [70140, 142550, 211750],
  ...fields,
});

const openNotes = pressControls('Notes');
const openClipboard = pressControls('Clipboard');
const openPanel = pressControls('Shortcut panel');
const openStopwatch = pressControls('Stopwatch');
const openPremium = pressControls('Premium');
const holdNote = phone =>
  phone.longPress(phone.app.getByRole('button', {name: /^Parking/}));
const scrollToEnd = phone =>
  phone.app
    .getByRole('switch', {name: /^Hide in landscape/})
    .scrollIntoViewIfNeeded();

async function swipeClipHalfway(phone) {
  await phone.app.getByRole('button', {name: /^Tracking/}).hover();
  const {x, y} = await phone.app
    .getByRole('button', {name: /^Tracking/})
    .boundingBox();
  await phone.page.mouse.move(x + 200, y + 30);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 110, y + 30, {steps: 8});
}

export const FEATURE_SCENES = {
  notes: {isMain: true, options: withSampleData(), steps: [openNotes]},
  notes_copied: {
    options: withSampleData(),
    steps: [openNotes, pressControls('buy milk')],
  },
  notes_menu: {
    isMain: true,
    options: withSampleData(),
    steps: [openNotes, holdNote],
  },
  notes_deleted: {
    options: withSampleData(),
    steps: [openNotes, holdNote, pressControls('Delete')],
  },
  notes_empty: {steps: [openNotes]},
  notes_no_results: {
    options: withSampleData(),
    steps: [openNotes, typeText('zzz')],
  },
  notes_loading: {options: {stallsStorageReads: ['notes']}, steps: [openNotes]},
  notes_read_failed: {
    options: {failsStorageReads: ['notes']},
    steps: [openNotes],
  },
  notes_with_draft: {
    options: withSampleData({
      notes: buildNotes(20, index => ({
        text: [
          'مرحبا بالعالم\r\nسطر ثان',
          '🎉 Party list 👨‍👩‍👧‍👦\n買い物リスト',
          'W'.repeat(5000),
        ][index % 3],
      })),
      cardDrafts: [{noteId: 'draft', text: 'Call the dentist before Friday'}],
    }),
    steps: [openNotes],
  },
  note_editor: {
    isMain: true,
    options: withSampleData(),
    steps: [openNotes, holdNote, pressControls('Edit')],
  },
  note_editor_limit: {
    options: {collections: {notes: buildNotes(20)}},
    steps: [
      pressControls('Notes', 'New note'),
      typeText('One more idea'),
      pressControls('Save'),
    ],
  },
  note_editor_unsaved: {
    steps: [
      pressControls('Notes', 'New note'),
      typeText('One more idea'),
      pressControls('Back'),
    ],
  },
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
  panel_editor: {isMain: true, options: withSampleData(), steps: [openPanel]},
  panel_editor_empty: {steps: [openPanel]},
  panel_editor_locked: {
    options: {slots: FULL_PANEL.slice(0, 9)},
    steps: [openPanel],
  },
  panel_editor_limit: {
    options: {slots: FULL_PANEL.slice(0, 6)},
    steps: [pressControls('Shortcut panel', 'Add')],
  },
  stopwatch_idle: {steps: [openStopwatch]},
  stopwatch_running: {
    isMain: true,
    options: {collections: {stopwatch: buildStopwatch()}},
    steps: [openStopwatch],
  },
  stopwatch_paused: {
    options: {
      collections: {
        stopwatch: buildStopwatch({state: 'paused', accumulatedMs: 364252480}),
      },
    },
    steps: [openStopwatch],
  },
  appearance: {
    isMain: true,
    options: withSampleData(),
    steps: [pressControls('Appearance')],
  },
  appearance_styles: {steps: [pressControls('Appearance'), scrollToEnd]},
  appearance_premium: {
    options: {isPremium: true},
    steps: [pressControls('Appearance', 'Teal', 'Outline'), scrollToEnd],
  },
  premium: {isMain: true, steps: [openPremium]},
  premium_loading: {options: {isStoreStalled: true}, steps: [openPremium]},
  premium_no_price: {options: {isAirplaneMode: true}, steps: [openPremium]},
  premium_purchasing: {
    steps: [
      openPremium,
      updatePhone({isStoreStalled: true}),
      pressControls('Buy'),
    ],
  },
  premium_unreachable: {
    steps: [
      openPremium,
      updatePhone({isAirplaneMode: true}),
      pressControls('Buy'),
    ],
  },
  premium_pending: {
    options: {storeOutcome: 'pending'},
    steps: [pressControls('Premium', 'Buy')],
  },
  premium_refused: {
    options: {storeOutcome: 'refused'},
    steps: [pressControls('Premium', 'Buy')],
  },
  premium_nothing_to_restore: {steps: [pressControls('Premium', 'Restore')]},
  premium_restored: {
    steps: [
      openPremium,
      updatePhone({purchaseStatus: 'purchased'}),
      pressControls('Restore'),
    ],
  },
  premium_active: {
    options: {
      isPremium: true,
      collections: {
        cardDrafts: [{noteId: 'draft', text: 'Call the dentist before Friday'}],
      },
    },
    steps: [openPremium],
  },
};

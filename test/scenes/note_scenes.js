import {buildNotes} from '../../dev/sample_data';
import {NOTE_CARD_SCENES} from './note_card_scenes';
import {DRAFTS, withNotes} from './note_data';
import {
  pressControls,
  pressInCard,
  typeText,
  updatePhone,
  withSampleData,
} from './steps';

const openNotes = pressControls('Notes');

const holdNote = phone =>
  phone.longPressElement(phone.getButton('Pinned, Gate code'));

const performGesture = gesture => phone => phone.performGesture(gesture);

const openNoteChooser = pressControls(
  'Gestures',
  'Swipe right',
  'Use one note',
);

const deleteListInCard = [
  performGesture('tap'),
  phone => phone.longPressElement(phone.getCardButton('Shopping')),
  pressInCard('Delete'),
  phone => phone.pressBack(),
];

export const NOTE_SCENES = {
  ...NOTE_CARD_SCENES,
  notes_search: {
    isMain: true,
    options: withNotes(),
    steps: [openNotes, typeText('oil')],
  },
  notes_read_failed_with_draft: {
    options: withNotes({drafts: DRAFTS}, {failsStorageReads: ['notes']}),
    steps: [openNotes],
  },
  notes_unwritten: {
    options: withSampleData(),
    steps: [
      openNotes,
      holdNote,
      updatePhone({failsStorageWrites: true}),
      pressControls('Unpin'),
    ],
  },
  note_checklist: {
    isMain: true,
    options: withNotes(),
    steps: [openNotes, pressControls('Open note: Shopping')],
  },
  note_adding: {
    isMain: true,
    options: withNotes(),
    steps: [openNotes, pressControls('Open note: Shopping'), typeText('basil')],
  },
  note_text: {
    options: withNotes(),
    steps: [openNotes, pressControls('Open note: Home address')],
  },
  note_chooser: {options: withNotes(), steps: [openNoteChooser]},
  note_chooser_search: {
    options: withNotes(),
    steps: [openNoteChooser, typeText('oil')],
  },
  note_chooser_mode: {
    options: withNotes(),
    steps: [openNoteChooser, pressControls('Shopping')],
  },
  note_chooser_empty: {steps: [openNoteChooser]},
  notes: {isMain: true, options: withNotes(), steps: [openNotes]},
  notes_copied: {
    options: withSampleData(),
    steps: [openNotes, pressControls('Pinned, Gate code')],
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
      drafts: DRAFTS,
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
  note_editor_cancelled: {
    options: withNotes({drafts: DRAFTS}),
    steps: [
      openNotes,
      pressControls('Call the dentist'),
      performGesture('swipe_down'),
      pressInCard('Cancel'),
    ],
  },
  note_deleted: {
    options: withNotes(),
    steps: [
      openNotes,
      pressControls('Open note: Shopping'),
      ...deleteListInCard,
    ],
  },
  note_editor_deleted: {
    options: withNotes(),
    steps: [
      openNotes,
      pressControls('Open note: Shopping', 'Edit'),
      ...deleteListInCard,
    ],
  },
};

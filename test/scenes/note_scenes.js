import {buildNotes} from '../../dev/sample_data';
import {
  openCard,
  pressControls,
  pressInCard,
  typeInCard,
  typeText,
  updatePhone,
  withSampleData,
} from './steps';

const openNotes = pressControls('Notes');

const holdNote = phone =>
  phone.longPress(phone.app.getByRole('button', {name: /^Parking/}));

const openQuickNote = openCard('swipe_down');

export const NOTE_SCENES = {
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
      drafts: [
        {
          noteId: 'draft',
          text: 'Call the dentist before Friday',
          isQuickNote: true,
        },
      ],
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
};

import {buildNote, buildNotes} from '../../dev/sample_data';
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

const holdNote = phone => phone.longPress(phone.getButton('Pinned, Gate code'));

const openQuickNote = openCard('swipe_down');

const HOUR_MS = 3_600_000;

const SHOPPING_LIST =
  'Shopping\n☑ milk\n☐ eggs\n☐ sourdough bread\n☑ tomatoes\n☐ olive oil';

const DAILY_NOTES = [
  {
    ageHours: 340,
    text: 'Pancakes\nWhisk 2 eggs with 250 ml milk and 125 g flour, rest for ten minutes, then heat a little oil in the pan',
  },
  {ageHours: 220, text: 'Gate code 4471#', pinned: true},
  {ageHours: 190, text: SHOPPING_LIST, pinned: true},
  {ageHours: 170, text: 'Ask about the boiler service'},
  {ageHours: 24, text: 'Books to find\nThe Overstory\nPiranesi\nStoner'},
  {ageHours: 1, text: 'Home address\n14 Harbour Lane, Flat 3\nBristol BS1 4XY'},
  {
    ageHours: 0,
    text: 'Thanks, I am in a meeting. I will call you back after three.',
  },
].map(({ageHours, ...fields}, index) =>
  buildNote({
    id: `note-${index + 1}`,
    createdAt: Date.now() - ageHours * HOUR_MS,
    ...fields,
  }),
);

const DRAFTS = [
  {noteId: 'draft', text: 'Call the dentist before Friday', isQuickNote: true},
];

const withNotes = (collections, options) =>
  withSampleData(
    {notes: DAILY_NOTES, ...collections},
    {gestures: {swipe_down: 'quick_note', tap: 'show_notes'}, ...options},
  );

const openNotesCard = openCard('tap');
const openListInCard = pressInCard('Open note: Shopping');
const tickEggs = phone =>
  phone.card.getByRole('checkbox', {name: 'eggs'}).click();
const searchInCard = query => [pressInCard('Search'), typeInCard(query)];
const openNoteChooser = pressControls(
  'Gestures',
  'Swipe right',
  'Use one note',
);

const NOTES_CARD_SCENES = {
  card_notes: {isMain: true, options: withNotes(), steps: [openNotesCard]},
  card_notes_with_draft: {
    options: withNotes({drafts: DRAFTS}),
    steps: [openQuickNote, pressInCard('Open list')],
  },
  card_notes_search: {
    isMain: true,
    options: withNotes(),
    steps: [openNotesCard, ...searchInCard('oil')],
  },
  card_notes_no_results: {
    options: withNotes(),
    steps: [openNotesCard, ...searchInCard('zzz')],
  },
  card_notes_menu: {
    isMain: true,
    options: withNotes(),
    steps: [
      openNotesCard,
      phone => phone.longPress(phone.getCardButton('Home address')),
    ],
  },
  card_notes_empty: {options: withNotes({notes: []}), steps: [openNotesCard]},
  card_notes_loading: {
    options: withNotes({}, {stallsStorageReads: ['notes']}),
    steps: [openNotesCard],
  },
  card_notes_read_failed: {
    options: withNotes({drafts: DRAFTS}, {failsStorageReads: ['notes']}),
    steps: [openNotesCard],
  },
  card_note_checklist: {
    isMain: true,
    options: withNotes(),
    steps: [openNotesCard, openListInCard],
  },
  card_note_text: {
    options: withNotes({drafts: [{noteId: 'note-1', text: 'Crêpes'}]}),
    steps: [openNotesCard, pressInCard('Open note: Pancakes')],
  },
  card_note_adding: {
    isMain: true,
    options: withNotes(),
    steps: [openQuickNote, pressInCard('Add to Shopping'), typeInCard('basil')],
  },
  card_note_too_long: {
    options: withNotes({
      notes: [
        buildNote({id: 'note', text: `Diary\n${'Calm sea. '.repeat(499)}`}),
      ],
    }),
    steps: [
      openQuickNote,
      pressInCard('Add to Diary'),
      typeInCard('Rain at noon'),
      pressInCard('Add'),
    ],
  },
  card_note_unwritten: {
    options: withNotes(),
    steps: [
      openNotesCard,
      openListInCard,
      updatePhone({failsStorageWrites: true}),
      tickEggs,
    ],
  },
  card_note_editor: {
    isMain: true,
    options: withNotes(),
    steps: [openNotesCard, openListInCard, pressInCard('Edit')],
  },
  card_quick_note_clips: {
    isMain: true,
    options: withNotes(),
    steps: [
      openQuickNote,
      typeInCard('Porto trip\nFlight BA 2490, gate B32'),
      pressInCard('Insert a copy'),
    ],
  },
  card_quick_note_no_clips: {
    options: withNotes({clips: []}),
    steps: [openQuickNote, pressInCard('Insert a copy')],
  },
  card_quick_note_near_limit: {
    isMain: true,
    options: withNotes({notes: buildNotes(18)}),
    steps: [openQuickNote],
  },
  card_quick_note_cancelled: {
    options: withNotes({drafts: DRAFTS}),
    steps: [openQuickNote, pressInCard('Cancel'), openQuickNote],
  },
};

export const NOTE_SCENES = {
  ...NOTES_CARD_SCENES,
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
  card_quick_note: {
    isMain: true,
    options: withSampleData(),
    steps: [openQuickNote, typeInCard('buy milk')],
  },
  card_quick_note_empty: {
    isMain: true,
    options: withNotes(),
    steps: [openQuickNote],
  },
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

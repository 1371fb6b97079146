import {buildNote, buildNotes} from '../../dev/sample_data';
import {DRAFTS, withNotes} from './note_data';
import {
  openCard,
  pressInCard,
  typeInCard,
  updatePhone,
  withSampleData,
} from './steps';

const openQuickNote = openCard('swipe_down');
const openNotesCard = openCard('tap');
const openListInCard = pressInCard('Open note: Shopping');
const tickEggs = phone =>
  phone.card.getByRole('checkbox', {name: 'eggs'}).click();
const searchInCard = query => [pressInCard('Search'), typeInCard(query)];

export const NOTE_CARD_SCENES = {
  card_notes: {isMain: true, options: withNotes(), steps: [openNotesCard]},
  card_notes_with_draft: {
    options: withNotes({
      drafts: [{noteId: 'line/note-3', text: 'basil'}, ...DRAFTS],
    }),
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
      phone => phone.longPressElement(phone.getCardButton('Home address')),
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

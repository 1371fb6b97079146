import {buildNote} from '../../dev/sample_data';
import {withSampleData} from './steps';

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

export const DRAFTS = [
  {noteId: 'draft', text: 'Call the dentist before Friday', isQuickNote: true},
];

export const withNotes = (collections, options) =>
  withSampleData(
    {notes: DAILY_NOTES, ...collections},
    {gestures: {swipe_down: 'quick_note', tap: 'show_notes'}, ...options},
  );

import {SAMPLE_APPS} from './apps';
import {SAMPLE_CONTACTS} from './contacts';
import {
  buildClip,
  buildContactAction,
  buildLaunchAction,
  buildNote,
  buildShortcuts,
} from './records';

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const LONG_TEXT = `Chapter one. ${'The harbour was quiet that morning. '.repeat(300)}`;

const NOTES = [
  {ageMs: 40 * DAY_MS, text: 'Passport renewal\nTwo photos and the old one'},
  {ageMs: 31 * DAY_MS, text: 'Bike tyres: 700 x 32, 70 psi'},
  {ageMs: 24 * DAY_MS, text: 'Gift ideas\nTeapot for Mei, field guide for Dad'},
  {ageMs: 20 * DAY_MS, text: 'Guest Wi-Fi: harbour-guest'},
  {
    ageMs: 16 * DAY_MS,
    text: 'Pancakes\n2 eggs, 250 ml milk, 125 g flour\nWhisk until smooth, rest for ten minutes, then heat a little oil in the pan',
  },
  {ageMs: 9 * DAY_MS, text: 'Gate code 4471#', pinned: true},
  {
    ageMs: 8 * DAY_MS,
    text: 'Shopping\n☑ milk\n☐ eggs\n☐ sourdough bread\n☑ tomatoes\n☐ olive oil',
    pinned: true,
  },
  {ageMs: 6 * DAY_MS, text: 'Ask about the boiler service'},
  {ageMs: DAY_MS, text: 'Books to find\nThe Overstory\nPiranesi\nStoner'},
  {
    ageMs: 86 * MINUTE_MS,
    text: 'Parking: level 3, row F\nTicket is in the glovebox',
  },
  {
    ageMs: HOUR_MS,
    text: 'Home address\n14 Harbour Lane, Flat 3\nBristol BS1 4XY',
  },
  {ageMs: 0, text: 'buy milk'},
];

const CLIPS = [
  {ageMs: 15 * DAY_MS, app: 'mail', text: 'Booking reference QX7-42B'},
  {ageMs: 12 * DAY_MS, app: 'messages', text: '+1 202 555 0162'},
  {
    ageMs: 9 * DAY_MS,
    app: 'maps',
    text: '14 Harbour Street, Flat 2',
    pinned: true,
  },
  {
    ageMs: 6 * DAY_MS,
    app: 'browser',
    text: LONG_TEXT.slice(0, 10000),
    isTruncated: true,
  },
  {
    ageMs: DAY_MS,
    app: 'messages',
    text: 'Running ten minutes late, start without me',
  },
  {ageMs: HOUR_MS, app: 'mail', text: 'Tracking number 1Z 204 E38 03'},
  {
    ageMs: 2 * MINUTE_MS,
    app: 'browser',
    text: 'https://example.com/recipes/ramen',
  },
];

export const getSampleApp = label =>
  SAMPLE_APPS.find(app => app.label === label);

/** Returns the collections of a phone in daily use, dated relative to nowMs. */
export function buildSampleCollections(nowMs) {
  return {
    settings: {onboardingDone: true, clipCaptureEnabled: true},
    ...buildShortcuts({
      gestures: {
        tap: 'panel',
        double_tap: buildLaunchAction(getSampleApp('Calculator')),
        long_press: 'flashlight',
        swipe_down: 'quick_note',
      },
      slots: [
        buildLaunchAction(getSampleApp('Camera')),
        buildContactAction(SAMPLE_CONTACTS[0], 'call'),
        'quick_note',
        'flashlight',
        'clipboard',
      ],
    }),
    notes: NOTES.map(({ageMs, ...fields}, index) =>
      buildNote({id: `note-${index + 1}`, createdAt: nowMs - ageMs, ...fields}),
    ),
    clips: CLIPS.map(({ageMs, app, ...fields}, index) =>
      buildClip({
        id: `clip-${index + 1}`,
        capturedAt: nowMs - ageMs,
        sourcePackage: `com.example.${app}`,
        ...fields,
      }),
    ),
  };
}

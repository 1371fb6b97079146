import {getServiceStatus} from '../../src/screens/home/service_status';
import {
  summarizeClips,
  summarizeGestures,
  summarizeNotes,
  summarizePanel,
  summarizePremium,
  summarizeStopwatch,
} from '../../src/screens/home/summaries';
import {buildSampleCollections, createTestStore} from '../support';

const SAMPLE = buildSampleCollections(0);

const SUMMARIZERS = {
  gestures: summarizeGestures,
  panel: summarizePanel,
  notes: summarizeNotes,
  clips: summarizeClips,
  stopwatch: root => summarizeStopwatch(root.stopwatch, 0),
  premium: root => summarizePremium(root.premium),
};

const createUnreadableStore = key =>
  createTestStore({...SAMPLE, phoneState: {failsStorageReads: [key]}});

describe('the summary of a tile', () => {
  it.each([
    ['gestures', 'Choose your own'],
    ['panel', 'Add apps and people'],
    ['notes', 'No notes yet'],
    ['clips', 'Not saving yet'],
  ])('for %s on a fresh install is "%s"', async (tile, expectedSummary) => {
    const {root} = await createTestStore();

    expect(SUMMARIZERS[tile](root)).toBe(expectedSummary);
  });

  it.each([
    ['gestures', 'actions', 'Couldn’t open'],
    ['gestures', 'bindings', 'Couldn’t open'],
    ['panel', 'actions', 'Couldn’t open'],
    ['panel', 'panelSlots', 'Couldn’t open'],
    ['notes', 'notes', 'Couldn’t open'],
    ['clips', 'clips', 'Couldn’t open'],
    ['stopwatch', 'stopwatch', 'Couldn’t open'],
    ['panel', 'entitlement', '5 shortcuts'],
    ['notes', 'entitlement', '12 notes'],
    ['premium', 'entitlement', 'Couldn’t check your plan'],
  ])(
    'for %s with unreadable %s is "%s"',
    async (tile, key, expectedSummary) => {
      const {root} = await createUnreadableStore(key);

      expect(SUMMARIZERS[tile](root)).toBe(expectedSummary);
    },
  );

  it.each([
    ['capture is off', {clipCaptureEnabled: false}],
    ['Brim is paused', {clipCaptureEnabled: true, serviceEnabled: false}],
  ])('says that copies are not saved while %s', async (_, settings) => {
    const {root} = await createTestStore({...SAMPLE, settings});

    expect(summarizeClips(root)).toBe('7 of 30 · Not saving');
  });
});

describe('the status', () => {
  it.each([
    ['settings', 'Not running', 'Your settings didn’t open'],
    ['actions', 'Not running', 'Your gestures didn’t open'],
    ['bindings', 'Not running', 'Your gestures didn’t open'],
    ['panelSlots', 'Running', 'Your notch is ready'],
    ['entitlement', 'Running', 'Your notch is ready'],
  ])('with unreadable %s is %s', async (key, label, message) => {
    const {root} = await createUnreadableStore(key);

    expect(getServiceStatus(root)).toMatchObject({badge: {label}, message});
  });

  it('counts the gestures whose note is gone', async () => {
    const {root} = await createTestStore({
      gestures: {tap: {type: 'note', noteId: 'gone', noteMode: 'copy'}},
    });

    expect(getServiceStatus(root).message).toBe('1 gesture to reassign');
  });
});

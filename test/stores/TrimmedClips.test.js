import {
  BRIM_IN_FRONT,
  buildClips,
  copyInOtherApp,
  createFakeLimits,
  createTestStore,
  flushPromises,
  getStoredRecords,
  getTexts,
  recordWrites,
  restartProcess,
  setPurchaseStatus,
  SPEC_LIMITS,
} from '../support';

const DAY_MS = 24 * 60 * 60 * 1000;

const createClipsStore = (clips, options) =>
  createTestStore({clips, settings: {clipCaptureEnabled: true}, ...options});

/** Copies "new" into a history of initialClips on the free tier. */
async function trimClips(initialClips = buildClips(40), options = {}) {
  const store = await createClipsStore(initialClips, options);
  await copyInOtherApp(store.phone, 'new');
  return store;
}

const getTrimmedTexts = phone =>
  getStoredRecords(phone, 'trimmedClips').map(({clip}) => clip.text);

async function fetchClipLimit(phone, freeClipLimit) {
  phone.advanceTime(DAY_MS);
  const fetchLimits = createFakeLimits({...SPEC_LIMITS, freeClipLimit});
  return restartProcess(phone, {fetchLimits});
}

describe('a capture', () => {
  it('keeps the items that it evicts together', async () => {
    const {phone} = await trimClips();

    expect(getTrimmedTexts(phone)).toEqual(getTexts(buildClips(11)));
  });

  it('does not keep a single evicted item', async () => {
    const {phone} = await trimClips(buildClips(30));

    expect(getTrimmedTexts(phone)).toEqual([]);
  });

  it('moves the items in one atomic write', async () => {
    const {phone} = await createClipsStore(buildClips(40));

    const writes = await recordWrites(phone, () =>
      copyInOtherApp(phone, 'new'),
    );

    expect(writes).toEqual([['trimmedClips', 'clips']]);
  });

  it('evicts nothing while the trimmed items are unreadable', async () => {
    const {clips} = await trimClips(buildClips(40), {
      phoneState: {failsStorageReads: ['trimmedClips']},
    });

    expect(clips.count).toBe(41);
  });

  it('takes a trimmed text out, so that deleting it is final', async () => {
    const {clips, phone} = await trimClips();
    await copyInOtherApp(phone, 'Clip 3');
    clips.deleteClip(clips.records.at(-1).id);

    await setPurchaseStatus(phone, 'purchased');

    expect(getTexts(clips.records)).not.toContain('Clip 3');
  });
});

describe('trimmed items', () => {
  it('return in their order, among pinned ones, with Premium', async () => {
    const initialClips = buildClips(500, index => ({pinned: index % 50 === 7}));
    const {clips, phone} = await trimClips(initialClips);

    await setPurchaseStatus(phone, 'purchased');

    expect(clips.records.slice(0, -1)).toEqual(initialClips);
    expect(getTrimmedTexts(phone)).toEqual([]);
  });

  it('return as far as they fit when the server raises the limit', async () => {
    const {phone} = await trimClips(buildClips(30), {
      remoteLimits: {freeClipLimit: 1},
    });

    const {clips} = await fetchClipLimit(phone, 3);

    expect(getTexts(clips.records)).toEqual(['Clip 29', 'Clip 30', 'new']);
    expect(getTrimmedTexts(phone)).toEqual(getTexts(buildClips(28)));
  });

  it('stay aside when a deletion makes room', async () => {
    const {clips, phone} = await trimClips();
    clips.deleteClip('clip-40');

    const restarted = await restartProcess(phone);

    expect(restarted.clips.count).toBe(29);
  });

  it('stay aside while the entitlement is unreadable', async () => {
    const {phone} = await trimClips();
    phone.updateState({failsStorageReads: ['entitlement']});

    const {clips} = await restartProcess(phone);

    expect(clips.trimmed.count).toBe(11);
  });
});

describe('after 30 days, trimmed items', () => {
  it.each([
    ['Brim opens', phone => phone.openBrim()],
    ['a card opens', phone => phone.performGesture('tap')],
    ['the process starts', restartProcess],
    ['a text is copied', phone => phone.copyText('later')],
  ])('are deleted when %s', async (_, causeEvent) => {
    const {phone} = await trimClips(buildClips(40), {
      gestures: {tap: 'clipboard'},
    });
    phone.advanceTime(30 * DAY_MS);

    await causeEvent(phone);
    await flushPromises();

    expect(getTrimmedTexts(phone)).toEqual([]);
  });

  it('do not return with a purchase', async () => {
    const {clips, phone} = await trimClips(buildClips(40), {
      phoneState: BRIM_IN_FRONT,
    });
    phone.advanceTime(30 * DAY_MS);

    await setPurchaseStatus(phone, 'purchased');

    expect(clips.count).toBe(30);
  });
});

it('keeps trimmed items until the 30 days end', async () => {
  const {phone} = await trimClips();
  phone.advanceTime(30 * DAY_MS - 1);

  const {clips} = await restartProcess(phone);

  expect(clips.trimmed.count).toBe(11);
});

describe.each([
  ['deleteTrimmedClips', '11 items deleted'],
  ['clearUnpinned', '41 items cleared'],
])('%s', (actionName, expectedMessage) => {
  async function runAction() {
    const store = await trimClips(buildClips(40), {phoneState: BRIM_IN_FRONT});
    store.clips[actionName]();
    await flushPromises();
    return store;
  }

  it('removes the trimmed items from storage', async () => {
    const {phone} = await runAction();

    expect(getTrimmedTexts(phone)).toEqual([]);
  });

  it('counts them in the offer to undo', async () => {
    const {toasts} = await runAction();

    expect(toasts.undoMessage).toBe(expectedMessage);
  });

  it('restores them on Undo', async () => {
    const {phone, toasts} = await runAction();

    toasts.runUndo();
    await flushPromises();

    expect(getTrimmedTexts(phone)).toEqual(getTexts(buildClips(11)));
  });
});

it('does not set aside on Undo a text that was copied again', async () => {
  const {clips, phone, toasts} = await trimClips(buildClips(40), {
    phoneState: BRIM_IN_FRONT,
  });
  const [text] = getTrimmedTexts(phone);
  clips.deleteTrimmedClips();
  await copyInOtherApp(phone, text);

  toasts.runUndo();
  await flushPromises();

  expect(getTrimmedTexts(phone)).toEqual(getTexts(buildClips(11)).slice(1));
});

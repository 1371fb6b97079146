import {BRIM_IN_FRONT, buildClips, createTestStore, getTexts} from '../support';

describe('Save current clipboard', () => {
  async function saveAfter(fillClipboard, options) {
    const store = await createTestStore({
      phoneState: BRIM_IN_FRONT,
      ...options,
    });
    fillClipboard(store.phone);
    await store.capture.saveCurrentClipboard();
    return store;
  }

  it('saves text while capture is off', async () => {
    const {clips, toasts} = await saveAfter(phone =>
      phone.copyText(' manual '),
    );

    expect(getTexts(clips.records)).toEqual(['manual']);
    expect(toasts.current.message).toBe('Saved to history');
  });

  it('moves a saved text to the top', async () => {
    const {clips, toasts} = await saveAfter(phone => phone.copyText('Clip 1'), {
      clips: buildClips(2),
    });

    expect(getTexts(clips.unpinnedRecords)).toEqual(['Clip 1', 'Clip 2']);
    expect(toasts.current.message).toBe('Already saved, moved to the top');
  });

  it.each([
    ['nothing', () => {}, 'Your clipboard is empty'],
    ['blank text', phone => phone.copyText('  '), 'Your clipboard is empty'],
    [
      'an image',
      phone => phone.copyImage(),
      'Only text can be saved, not images or files',
    ],
    [
      'sensitive text',
      phone => phone.copyText('hunter2', {isSensitive: true}),
      'Not saved: this copy is marked as sensitive',
    ],
  ])(
    'explains a clipboard that holds %s',
    async (_, fillClipboard, expectedToast) => {
      const {clips, toasts} = await saveAfter(fillClipboard);

      expect(toasts.current.message).toBe(expectedToast);
      expect(clips.count).toBe(0);
    },
  );

  it('does not confirm a save whose write failed', async () => {
    const {toasts} = await saveAfter(phone => phone.copyText('manual'), {
      phoneState: {...BRIM_IN_FRONT, failsStorageWrites: true},
    });

    expect(toasts.current.tone).toBe('error');
  });
});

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
      'Brim keeps only text, not images or files',
    ],
    [
      'sensitive text',
      phone => phone.copyText('hunter2', {isSensitive: true}),
      'Brim skips this copy: it’s marked as sensitive',
    ],
    [
      'a clip that throws when it is read',
      phone => phone.updateState({failsClipboardReads: true}),
      'Couldn’t read your clipboard. Try again.',
    ],
  ])(
    'explains a clipboard that holds %s',
    async (_, fillClipboard, expectedToast) => {
      const {clips, toasts} = await saveAfter(fillClipboard);

      expect(toasts.current.message).toBe(expectedToast);
      expect(clips.count).toBe(0);
    },
  );

  it('refuses a copy that capture refused as a password', async () => {
    const {clips, toasts} = await saveAfter(
      phone => phone.copyText('hunter2', {isFromPasswordField: true}),
      {settings: {clipCaptureEnabled: true}},
    );

    expect(toasts.current.message).toBe(
      'Brim skips this copy: it came from a password field',
    );
    expect(clips.count).toBe(0);
  });

  it('keeps the source app of a saved text', async () => {
    const {clips} = await saveAfter(phone => phone.copyText('Clip 1'), {
      clips: buildClips(1, () => ({sourcePackage: 'com.example.maps'})),
    });

    expect(clips.records[0].sourcePackage).toBe('com.example.maps');
  });

  it('does not confirm a save whose write failed', async () => {
    const {toasts} = await saveAfter(phone => phone.copyText('manual'), {
      phoneState: {...BRIM_IN_FRONT, failsStorageWrites: true},
    });

    expect(toasts.current.tone).toBe('error');
  });
});

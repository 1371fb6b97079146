import {buildClips, buildNotes, expect, test} from './support';

const ENDED_TITLE = 'Premium has ended';

/** Starts an owner's phone on which Google Play answers from a stale cache. */
const startAfterLapse = (phone, collections) =>
  phone.startPreview({
    isPremium: true,
    staleCacheStatus: 'not_owned',
    collections: {settings: {clipCaptureEnabled: true}, ...collections},
  });

test('Home says that Premium ended until Got it', async ({phone}) => {
  await startAfterLapse(phone);
  await phone.getText(ENDED_TITLE).waitFor();

  await phone.pressControls('Got it');

  await expect(phone.getText(ENDED_TITLE)).toBeHidden();
});

test('Restore on Home brings Premium back', async ({phone}) => {
  await startAfterLapse(phone);
  await phone.getText(ENDED_TITLE).waitFor();
  await phone.updateState({staleCacheStatus: null});

  await phone.pressControls('Restore');

  await expect(phone.getText('Purchase restored')).toBeVisible();
});

test('someone who never bought is offered Upgrade, not Restore', async ({
  phone,
}) => {
  await phone.startPreview({collections: {clips: buildClips(34)}});

  await expect(phone.app.getByRole('status').getByRole('button')).toHaveText(
    'Upgrade',
  );
});

test('every note stays', async ({phone}) => {
  await startAfterLapse(phone, {notes: buildNotes(25)});

  await expect(phone.getButton('Notes')).toContainText('25 of 20');
});

test('a new note is blocked', async ({phone}) => {
  await startAfterLapse(phone, {notes: buildNotes(25)});
  await phone.pressControls('Notes', 'New note');
  await phone.getControl('textbox', 'Note text').fill('one more');

  await phone.pressControls('Save');

  await expect(phone.getText(/Delete 6 notes/)).toBeVisible();
});

test.describe('the Clipboard screen', () => {
  test.beforeEach(async ({phone}) => {
    await startAfterLapse(phone, {clips: buildClips(34)});
    await phone.pressControls('Clipboard');
  });

  test('says what the next copy does', async ({phone}) => {
    await expect(
      phone.getText(/sets aside the 5 oldest unpinned items for 30 days/),
    ).toBeVisible();
  });

  test('says how many items are kept, and until when', async ({phone}) => {
    await phone.copyText('new');

    await expect(phone.app.getByRole('status')).toContainText(
      /5 older items set aside\s*Kept until .*\d/,
    );
  });

  test('deletes the kept items on request', async ({phone}) => {
    await phone.copyText('new');

    await phone.pressControls('Delete now');

    await phone.expectStored('trimmedClips', 'clipLimit', []);
  });
});

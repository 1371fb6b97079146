import {buildNotes, expect, test} from './support';

test('a failed write shows a toast and keeps the change in effect', async ({
  phone,
}) => {
  await phone.startPreview();
  await phone.pressControls('Gestures', 'Tap');
  await phone.updateState({failsStorageWrites: true});

  await phone.pressControls('Open notifications');

  await phone.expectToast('Couldn’t save. Your phone may be out of space.');
  await phone.performGesture('tap');
  await expect(phone.getPage('Notification shade')).toBeVisible();
});

test('Retry opens notes that could not be read', async ({phone}) => {
  await phone.startPreview({
    collections: {notes: buildNotes(1)},
    failsStorageReads: ['notes'],
  });
  await phone.pressControls('Notes');
  await expect(phone.getHeading('Couldn’t open your notes')).toBeVisible();
  await phone.updateState({failsStorageReads: false});

  await phone.pressControls('Retry');

  await expect(phone.getButton('Note 1')).toBeVisible();
});

test('Retry on Home recovers from a start with unreadable storage', async ({
  phone,
}) => {
  await phone.startPreview({
    gestures: {tap: 'notifications'},
    failsStorageReads: true,
  });
  await expect(phone.getText('Some data didn’t open')).toBeVisible();
  await phone.updateState({failsStorageReads: false});

  await phone.pressControls('Retry');

  await phone.performGesture('tap');
  await expect(phone.getPage('Notification shade')).toBeVisible();
});

test('a quick note does not overwrite notes that could not be read', async ({
  phone,
}) => {
  await phone.startPreview({
    gestures: {tap: 'quick_note'},
    collections: {notes: buildNotes(1)},
    failsStorageReads: ['notes'],
  });
  await phone.openCard('tap');
  await phone.card.getByRole('textbox').fill('buy milk');
  await phone.getCardButton('Save').click();
  await expect(phone.card).toContainText('Couldn’t open your notes');
  await phone.updateState({failsStorageReads: false});

  await phone.getCardButton('Save').click();

  await phone.expectStored('notes', 'text', ['Note 1', 'buy milk']);
});

test('damaged data is reported until it is acknowledged', async ({phone}) => {
  await phone.startPreview({storageRows: {notes: '{"version":1,"rec'}});
  const notice = phone.getText('Some saved data was damaged');
  await expect(notice).toBeVisible();

  await phone.pressControls('OK');

  await expect(notice).toBeHidden();
});

test('Brim is neither paused nor running while its settings cannot be read', async ({
  phone,
}) => {
  await phone.startPreview({
    gestures: {tap: 'notifications'},
    collections: {settings: {serviceEnabled: false}},
    failsStorageReads: ['settings'],
  });

  await expect(phone.getText('Not running')).toBeVisible();
  await expect(phone.zone).toBeHidden();
});

test.describe('a card reopened after a failed Save', () => {
  test.beforeEach(async ({phone}) => {
    await phone.startPreview({
      gestures: {tap: 'quick_note'},
      failsStorageWrites: true,
    });
    await phone.openCard('tap');
    await phone.card.getByRole('textbox').fill('buy milk');
    await phone.getCardButton('Save').click();
    await expect(phone.card).toContainText('Couldn’t save this note');
    await phone.pressBack();
    await phone.updateState({failsStorageWrites: false});
    await phone.openCard('tap');
  });

  test('saves the same text once', async ({phone}) => {
    await phone.getCardButton('Save').click();

    await phone.expectStored('notes', 'text', ['buy milk']);
  });

  test('saves continued text as one note', async ({phone}) => {
    await phone.card.getByRole('textbox').fill('buy milk and eggs');
    await phone.getCardButton('Save').click();

    await phone.expectStored('notes', 'text', ['buy milk and eggs']);
  });
});

test('Home reports an unwritten change until a retry stores it', async ({
  phone,
}) => {
  await phone.startPreview({failsStorageWrites: true});
  await phone.getControl('switch', 'Brim on or off').click();
  const notice = phone.getText('Some changes aren’t saved yet');
  await expect(notice).toBeVisible();
  await phone.updateState({failsStorageWrites: false});

  await phone.pressControls('Retry');

  await expect(notice).toBeHidden();
  await phone.expectStored('settings', 'serviceEnabled', [false]);
});

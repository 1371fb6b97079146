import {buildClips, buildNotes, expect, PACKAGES, test} from './support';

test('a double tap on Save in the editor makes one note and stays in Notes', async ({
  phone,
}) => {
  await phone.startPreview();
  await phone.pressControls('Notes', 'New note');
  await phone.getControl('textbox', 'Note text').fill('buy milk');

  await phone.doubleTapElement(phone.getButton('Save'));

  await expect(phone.getButton('buy milk')).toBeVisible();
  await phone.expectStored('notes', 'text', ['buy milk']);
});

test('a double tap on a slot runs its action once', async ({phone}) => {
  await phone.startPreview({
    gestures: {tap: 'panel'},
    slots: ['screenshot'],
    foregroundApp: PACKAGES.launcher,
  });
  await phone.openCard('tap');

  await phone.doubleTapElement(phone.getCardButton('Screenshot'));

  await expect(phone.card).toBeHidden();
  expect((await phone.getLogs()).screenshots).toHaveLength(1);
});

test('a double tap on Delete deletes one note', async ({phone}) => {
  await phone.startPreview({collections: {notes: buildNotes(2)}});
  await phone.pressControls('Notes');
  await phone.longPressElement(phone.getButton('Note 2'));

  await phone.doubleTapElement(phone.getButton('Delete'));

  await phone.expectToast('Note deleted');
  await phone.expectStored('notes', 'text', ['Note 1']);
});

test('a double tap on a gesture row opens the picker and replaces nothing', async ({
  phone,
}) => {
  await phone.startPreview({gestures: {long_press: 'quick_note'}});
  await phone.pressControls('Gestures');

  await phone.doubleTapElement(phone.getButton('Long press'));

  await expect(phone.getHeading('Long press')).toBeVisible();
  await phone.expectStored('actions', 'type', ['quick_note']);
});

test('a double tap on a slot of the editor opens the picker and replaces nothing', async ({
  phone,
}) => {
  // The fourth slot is at the position of a tile in the picker.
  const slots = [
    'flashlight',
    'stopwatch',
    'clipboard',
    'screenshot',
    'quick_note',
  ];
  await phone.startPreview({slots});
  await phone.pressControls('Shortcut panel');

  await phone.doubleTapElement(phone.getButton('Screenshot'));

  await expect(phone.getControl('radio', 'Screenshot')).toBeChecked();
  await phone.expectStored('actions', 'type', slots);
});

test("a double tap on a slot's X removes one shortcut", async ({phone}) => {
  await phone.startPreview({slots: ['screenshot', 'flashlight']});
  await phone.pressControls('Shortcut panel');

  await phone.doubleTapElement(phone.getButton('Remove Screenshot'));

  await phone.expectStored('actions', 'type', ['flashlight']);
});

test('a double tap on Pin pins one clip', async ({phone}) => {
  await phone.startPreview({
    gestures: {tap: 'clipboard'},
    collections: {clips: buildClips(3)},
  });
  await phone.openCard('tap');

  await phone.doubleTapElement(phone.getCardButton('Pin').nth(1));

  await phone.expectStored('clips', 'pinned', [false, true, false]);
});

test('a double tap on a sheet option does not press the note beneath it', async ({
  phone,
}) => {
  await phone.startPreview({collections: {notes: buildNotes(12)}});
  await phone.pressControls('Notes');
  await phone.longPressElement(phone.getButton('Note 12'));

  await phone.doubleTapElement(phone.getButton('Pin'));

  await expect(phone.getText('Pinned')).toBeVisible();
  expect(await phone.pasteInTextPad()).toBe('');
});

test('a double tap on a control that opens a sheet leaves it open', async ({
  phone,
}) => {
  await phone.startPreview({slots: Array(6).fill('screenshot')});
  await phone.pressControls('Shortcut panel');

  await phone.doubleTapElement(phone.getButton('Add'));

  await expect(phone.getButton('Upgrade')).toBeVisible();
});

test('a double tap on Get started does not accept the disclosure', async ({
  phone,
}) => {
  await phone.startPreview({isOnboarded: false, isAccessibilityEnabled: false});

  await phone.doubleTapElement(phone.getButton('Get started'));

  expect((await phone.getState()).foregroundApp).toBe(PACKAGES.brim);
});

test('a double tap on Lap records two laps', async ({phone}) => {
  await phone.startPreview();
  await phone.pressControls('Stopwatch', 'Start');

  await phone.doubleTapElement(phone.getButton('Lap'));

  const [{laps}] = await phone.getStoredRecords('stopwatch');
  expect(laps).toHaveLength(2);
});

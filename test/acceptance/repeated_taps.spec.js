import {buildNotes, expect, PACKAGES, test} from './support';

test('a double tap on Save in the editor makes one note and stays in Notes', async ({
  phone,
}) => {
  await phone.start();
  await phone.pressControls('Notes', 'New note');
  await phone.getControl('textbox', 'Note text').fill('buy milk');

  await phone.getButton('Save').dblclick();

  await expect(phone.getButton('buy milk')).toBeVisible();
  await phone.expectStored('notes', 'text', ['buy milk']);
});

test('a double tap on a slot runs its action once', async ({phone}) => {
  await phone.start({
    gestures: {tap: 'panel'},
    slots: ['screenshot'],
    foregroundApp: PACKAGES.launcher,
  });
  await phone.openCard('tap');

  await phone.getCardButton('Screenshot').dblclick();

  await expect(phone.card).toBeHidden();
  expect((await phone.getLogs()).screenshots).toHaveLength(1);
});

test('a double tap on Delete deletes one note', async ({phone}) => {
  await phone.start({collections: {notes: buildNotes(2)}});
  await phone.pressControls('Notes');
  await phone.longPress(phone.getButton('Note 2'));

  await phone.getButton('Delete').dblclick();

  await phone.expectToast('Note deleted');
  await phone.expectStored('notes', 'text', ['Note 1']);
});

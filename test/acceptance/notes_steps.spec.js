import {buildClips, buildNote, expect, PACKAGES, test} from './support';

const ADDRESS = 'Home\n14 Harbour Lane';
const LIST = 'Shopping\n☐ milk';
const TICKED_LIST = 'Shopping\n☑ milk';

/** Starts in another app, with action on the Tap gesture. */
const startPhone = (phone, action) =>
  phone.startPreview({
    foregroundApp: PACKAGES.calculator,
    gestures: {tap: action},
    collections: {
      notes: [
        buildNote({id: 'address', text: ADDRESS}),
        buildNote({id: 'list', text: LIST}),
      ],
      clips: buildClips(3),
    },
  });

const expectCopied = (phone, text) =>
  expect.poll(async () => (await phone.getState()).clip?.text).toBe(text);

const tickMilk = phone =>
  phone.card.getByRole('checkbox', {name: 'milk'}).click();

// In each test, every line of the middle block is one gesture or tap.

test('a saved note is on the clipboard in 2 steps', async ({phone}) => {
  await startPhone(phone, 'show_notes');

  await phone.performGesture('tap');
  await phone.getCardButton('Home').click();

  await expectCopied(phone, ADDRESS);
});

test('a note shortcut copies in 1 step', async ({phone}) => {
  await startPhone(phone, {type: 'note', noteId: 'address', noteMode: 'copy'});

  await phone.performGesture('tap');

  await expectCopied(phone, ADDRESS);
});

test('a line is added to a recent note in 3 steps', async ({phone}) => {
  const typeAndSubmit = text => phone.page.keyboard.type(`${text}\n`);
  await startPhone(phone, 'quick_note');

  await phone.performGesture('tap');
  await phone.getCardButton('Add to Shopping').click();
  await typeAndSubmit('eggs');

  await phone.expectStored('notes', 'text', [ADDRESS, `${LIST}\n☐ eggs`]);
});

test('an item is ticked in 3 steps', async ({phone}) => {
  await startPhone(phone, 'show_notes');

  await phone.performGesture('tap');
  await phone.getCardButton('Open note: Shopping').click();
  await tickMilk(phone);

  await phone.expectStored('notes', 'text', [ADDRESS, TICKED_LIST]);
});

test('a note shortcut ticks an item in 2 steps', async ({phone}) => {
  await startPhone(phone, {type: 'note', noteId: 'list', noteMode: 'open'});

  await phone.performGesture('tap');
  await tickMilk(phone);

  await phone.expectStored('notes', 'text', [ADDRESS, TICKED_LIST]);
});

test('three clips are saved as one note in 6 steps', async ({phone}) => {
  await startPhone(phone, 'quick_note');

  await phone.performGesture('tap');
  await phone.getCardButton('Insert a copy').click();
  await phone.getCardButton('Insert Clip 1').click();
  await phone.getCardButton('Insert Clip 2').click();
  await phone.getCardButton('Insert Clip 3').click();
  await phone.getCardButton('Save').click();

  await phone.expectStored('notes', 'text', [
    ADDRESS,
    LIST,
    'Clip 1\nClip 2\nClip 3',
  ]);
});

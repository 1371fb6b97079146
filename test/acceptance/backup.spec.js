import fs from 'node:fs';
import {chooseFile} from '../scenes/help_scenes';
import {buildNotes, expect, test} from './support';

const FIXTURE_TEXT = fs.readFileSync('test/fixtures/backup_v1.json', 'utf8');

const getRestoreButton = phone =>
  phone.app.getByRole('button', {name: 'Restore', exact: true});

async function openFile(phone, contents) {
  await phone.pressControls('Help and privacy', 'Restore from a backup');
  await chooseFile(contents)(phone);
}

async function pressRestore(phone) {
  await getRestoreButton(phone).click();
  await expect(phone.getHeading('Backup restored')).toBeVisible();
}

async function downloadBackup(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.pressControls(
    'Help and privacy',
    'Save a backup',
    'Choose where to save',
  );
  await expect(phone.getText('Backup saved')).toBeVisible();
  return fs.readFileSync(await (await download).path());
}

test('a backup, a reinstall and a restore give back the same data', async ({
  phone,
}) => {
  const notes = buildNotes(3, index => ({pinned: index === 1}));
  await phone.startPreview({
    collections: {notes},
    gestures: {tap: 'panel'},
    slots: ['flashlight', 'screenshot'],
  });
  const bytes = await downloadBackup(phone);
  await phone.reinstallApp();
  await phone.updateState({
    isAccessibilityEnabled: true,
    canDrawOverlays: true,
  });
  await phone.openBrim();
  await phone.pressControls('Skip');

  await openFile(phone, bytes);
  await pressRestore(phone);

  expect(await phone.getStoredRecords('notes')).toEqual(notes);
  await phone.openCard('tap');
  await expect(phone.card.getByRole('dialog')).toContainText(
    /Flashlight.*Screenshot/,
  );
});

test('Save says that the file is not encrypted', async ({phone}) => {
  await phone.startPreview();

  await phone.pressControls('Help and privacy', 'Save a backup');

  await expect(phone.getText('The file is not encrypted')).toBeVisible();
});

test('a cancelled save leaves no earlier success in view', async ({phone}) => {
  await phone.startPreview();
  await downloadBackup(phone);
  await phone.updateState({documentStatus: 'cancelled'});

  await phone.pressControls('Choose where to save');

  await expect(phone.getText('Backup saved')).toHaveCount(0);
});

test('a failed save says so', async ({phone}) => {
  await phone.startPreview({documentStatus: 'failed'});

  await phone.pressControls(
    'Help and privacy',
    'Save a backup',
    'Choose where to save',
  );

  await expect(phone.getText('The backup wasn’t saved')).toBeVisible();
});

test('Restore first says what the file holds', async ({phone}) => {
  const [note] = JSON.parse(FIXTURE_TEXT).notes;
  await phone.startPreview({collections: {notes: [{...note, text: 'Edited'}]}});

  await openFile(phone, FIXTURE_TEXT);

  await expect(phone.getText('2 new, 1 kept in both versions')).toBeVisible();
});

test('the switch replaces existing gestures', async ({phone}) => {
  await phone.startPreview({gestures: {tap: 'flashlight'}});
  await openFile(phone, FIXTURE_TEXT);

  await phone.getControl('switch', '5 gestures').click();
  await pressRestore(phone);

  await phone.pressControls('Done', 'Gestures');
  await expect(phone.getButton('Tap')).toContainText('Open shortcut panel');
});

test('a second restore offers nothing to add', async ({phone}) => {
  await phone.startPreview();
  await openFile(phone, FIXTURE_TEXT);
  await pressRestore(phone);
  await phone.pressControls('Done');

  await openFile(phone, FIXTURE_TEXT);

  await expect(phone.getButton('Nothing to add')).toBeDisabled();
});

test('leaving the preview forgets the file', async ({phone}) => {
  await phone.startPreview();
  await openFile(phone, FIXTURE_TEXT);
  await getRestoreButton(phone).waitFor();

  await phone.pressControls('Back', 'Restore from a backup');

  await expect(phone.getButton('Choose a file')).toBeVisible();
});

test('a refusal is a toast once the screen has closed', async ({phone}) => {
  await phone.startPreview();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControls(
    'Help and privacy',
    'Restore from a backup',
    'Choose a file',
    'Back',
  );

  await (await fileChooser).setFiles('package.json');

  await phone.expectToast('That isn’t a Brim backup');
});

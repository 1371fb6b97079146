import {screen} from '@testing-library/react-native';
import {
  BACKUP_FIXTURE_TEXT,
  createBackupBytes,
} from '../support/backup_helpers';
import {buildNotes} from '../support';
import {pressButton, renderScreen} from './render_app';

it.each([
  ['Help', 'My bank app won’t start', {}],
  ['HelpAnswer', 'Turn off the service', {params: {topic: 'bank_app'}}],
  [
    'Privacy',
    'privacy@example.com',
    {phoneState: {publisherContact: 'privacy@example.com'}},
  ],
  ['SaveBackup', 'The file is not encrypted', {}],
])('%s mounts on Android and shows "%s"', async (name, text, options) => {
  await renderScreen(name, options);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('says that a backup omits unsaved drafts', async () => {
  await renderScreen('SaveBackup', {drafts: [{noteId: 'a', text: 'call Ben'}]});

  expect(screen.getByText('Without 1 unsaved draft')).toBeOnTheScreen();
});

it('explains the free limit before a restore exceeds it', async () => {
  const bytes = await createBackupBytes({notes: buildNotes(21)});
  await renderScreen('RestoreBackup', {
    phoneState: {documentFile: {name: 'backup.json', bytes}},
  });

  await pressButton('Choose a file');

  expect(screen.getByText(/Every note is restored/)).toBeOnTheScreen();
});

it('shows no date for a backup that has none', async () => {
  const backup = {...JSON.parse(BACKUP_FIXTURE_TEXT), createdAt: undefined};
  const bytes = Buffer.from(JSON.stringify(backup));
  await renderScreen('RestoreBackup', {
    phoneState: {documentFile: {name: 'backup.json', bytes}},
  });

  await pressButton('Choose a file');

  expect(screen.queryByText(/1970|1969/)).toBeNull();
});

it('offers no switch for a part that equals that of the phone', async () => {
  const slots = ['flashlight'];
  const bytes = await createBackupBytes({slots});
  await renderScreen('RestoreBackup', {
    slots,
    phoneState: {documentFile: {name: 'backup.json', bytes}},
  });

  await pressButton('Choose a file');

  expect(screen.queryByRole('switch', {name: /panel shortcut/})).toBeNull();
});

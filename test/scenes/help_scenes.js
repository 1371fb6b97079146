import fs from 'node:fs';
import {pressControls, updatePhone, withSampleData} from './steps';

const FIXTURE_TEXT = fs.readFileSync('test/fixtures/backup_v1.json', 'utf8');
const FIXTURE = JSON.parse(FIXTURE_TEXT);

const openHelp = (...labels) => pressControls('Help and privacy', ...labels);

/** Returns a step that picks a file with contents on the Restore screen. */
export const chooseFile = contents => async phone => {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.app.getByRole('button', {name: /Choose a|Another file/}).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'brim-backup-2027-01-09.json',
    mimeType: 'application/json',
    buffer: Buffer.from(contents),
  });
};

const scrollToEnd = text => phone =>
  phone.getText(text).scrollIntoViewIfNeeded();

const createAnswerScene = (title, scene) => ({
  steps: [openHelp(title)],
  ...scene,
});

const createSaveScene = (options, ...steps) => ({
  options: withSampleData({}, options),
  steps: [openHelp('Save a backup'), ...steps],
});

const createRestoreScene = (options, ...steps) => ({
  options,
  steps: [openHelp('Restore from a backup'), ...steps],
});

const createRefusalScene = contents =>
  createRestoreScene({}, chooseFile(contents));

const pressRestore = phone =>
  phone.app.getByRole('button', {name: 'Restore', exact: true}).click();

export const HELP_SCENES = {
  help: {isMain: true, steps: [openHelp()]},
  help_stopped_service: {
    isMain: true,
    options: {isServiceCrashed: true},
    steps: [pressControls('Keep it from happening')],
  },
  help_restricted_setting: createAnswerScene('The switch is grayed out'),
  help_blocked_window: createAnswerScene('An app or card doesn’t open'),
  help_missed_copy: createAnswerScene('A copy wasn’t saved'),
  help_bank_app: createAnswerScene('My bank app won’t start'),
  help_bank_app_off: {
    steps: [openHelp('My bank app won’t start', 'Turn off the service')],
  },
  privacy: {isMain: true, steps: [openHelp('Privacy')]},
  privacy_publisher: {
    options: {
      publisherContact: 'privacy@example.com',
      privacyPolicyUrl: 'https://example.com/brim/privacy',
    },
    steps: [openHelp('Privacy'), scrollToEnd('Privacy policy online')],
  },
  backup_save: {isMain: true, ...createSaveScene({})},
  backup_saved: createSaveScene({}, pressControls('Choose where to save')),
  backup_save_failed: createSaveScene(
    {documentStatus: 'failed'},
    pressControls('Choose where to save'),
  ),
  backup_unreadable: createSaveScene({failsStorageReads: ['notes']}),
  restore: {isMain: true, ...createRestoreScene({})},
  restore_preview: {
    isMain: true,
    ...createRestoreScene({}, chooseFile(FIXTURE_TEXT)),
  },
  restore_conflicts: createRestoreScene(
    withSampleData({
      notes: [FIXTURE.notes[0], {...FIXTURE.notes[1], text: 'Edited since'}],
    }),
    chooseFile(FIXTURE_TEXT),
  ),
  restore_failed: createRestoreScene(
    {},
    chooseFile(FIXTURE_TEXT),
    updatePhone({failsStorageWrites: true}),
    pressRestore,
  ),
  restore_done: createRestoreScene({}, chooseFile(FIXTURE_TEXT), pressRestore),
  restore_unchanged: createRestoreScene(
    {},
    chooseFile(FIXTURE_TEXT),
    pressRestore,
    pressControls('Done'),
    openHelp('Restore from a backup'),
    chooseFile(FIXTURE_TEXT),
  ),
  restore_other_file: createRefusalScene('{"items": []}'),
  restore_cut_off: createRefusalScene(FIXTURE_TEXT.slice(0, 300)),
  restore_newer_version: createRefusalScene(
    JSON.stringify({...FIXTURE, version: 2}),
  ),
  restore_invalid_note: createRefusalScene(
    JSON.stringify({...FIXTURE, notes: [{id: 'a', text: ''}]}),
  ),
  restore_not_text: createRefusalScene([0xff, 0xd8, 0xff, 0xe0]),
  restore_too_large: createRestoreScene(
    {documentStatus: 'too_large'},
    pressControls('Choose a file'),
  ),
};

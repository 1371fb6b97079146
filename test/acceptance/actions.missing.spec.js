import {
  buildLaunchAction,
  buildNote,
  expect,
  getSampleApp,
  PACKAGES,
  test,
} from './support';

const COPY_NOTE = {type: 'note', noteId: 'address', noteMode: 'copy'};

/** Uninstalls the app that Double tap launches, while Brim is in the background. */
async function startWithUninstalledApp(phone) {
  await phone.startPreview({
    gestures: {double_tap: buildLaunchAction(getSampleApp('Calculator'))},
  });
  await expect(phone.getText('Your notch is ready')).toBeVisible();
  await phone.pressHome();
  await phone.uninstallApp(PACKAGES.calculator);
}

test('the gesture of an uninstalled app opens App not found', async ({
  phone,
}) => {
  await startWithUninstalledApp(phone);

  await phone.performGesture('double_tap');

  await expect(phone.card.getByRole('heading')).toHaveText('App not found');
});

test('Reassign in the card gives the gesture another app', async ({phone}) => {
  await startWithUninstalledApp(phone);
  await phone.performGesture('double_tap');

  await phone.getCardButton('Reassign').click();
  await phone.pressControls('Camera');

  await expect(phone.getButton('Double tap')).toContainText('Camera');
});

test('Home names the app that is gone', async ({phone}) => {
  await startWithUninstalledApp(phone);

  await phone.openBrim();

  await expect(
    phone.getText('Calculator is no longer on this phone.'),
  ).toBeVisible();
});

test('Home does not call the notch ready while an app is gone', async ({
  phone,
}) => {
  await startWithUninstalledApp(phone);

  await phone.openBrim();

  await expect(phone.getText('1 gesture to reassign')).toBeVisible();
  await expect(phone.getText('Double tap opens Calculator')).toBeHidden();
});

test('Reassign on Home opens the app chooser', async ({phone}) => {
  await startWithUninstalledApp(phone);
  await phone.openBrim();

  await phone.pressControls('Reassign');

  await expect(phone.getHeading('Choose an app')).toBeVisible();
});

test('the row of an uninstalled app is marked', async ({phone}) => {
  await startWithUninstalledApp(phone);
  await phone.openBrim();

  await phone.pressControls('Gestures');

  await expect(phone.getButton('Double tap')).toContainText('App not found');
});

test('the row of an uninstalled app still reaches the other actions', async ({
  phone,
}) => {
  await startWithUninstalledApp(phone);
  await phone.openBrim();
  await phone.pressControls('Gestures', 'Double tap');
  await expect(phone.getHeading('Choose an app')).toBeVisible();

  await phone.pressControls('Back', 'Quick note');

  await expect(phone.getButton('Double tap')).toContainText('Quick note');
});

test('the gesture of a deleted note opens Note not found', async ({phone}) => {
  await phone.startPreview({gestures: {tap: COPY_NOTE}});

  await phone.openCard('tap');

  await expect(phone.card.getByRole('heading')).toHaveText('Note not found');
});

test('Reassign for a deleted note opens the note chooser', async ({phone}) => {
  await phone.startPreview({
    gestures: {tap: COPY_NOTE},
    collections: {notes: [buildNote({id: 'gate', text: 'Gate code'})]},
  });
  await phone.openCard('tap');

  await phone.getCardButton('Reassign').click();

  await expect(phone.getHeading('Choose a note')).toBeVisible();
});

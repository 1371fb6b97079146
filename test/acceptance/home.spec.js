import {buildSampleCollections, expect, test} from './support';

const gestures = {tap: 'flashlight'};

test('the tiles summarize the stored data', async ({phone}) => {
  await phone.start({collections: buildSampleCollections(Date.now())});

  await expect(phone.getButton('Gestures')).toContainText('4 of 6 assigned');
  await expect(phone.getButton('Shortcut panel')).toContainText('5 of 6 slots');
  await expect(phone.getButton('Notes')).toContainText('12 of 20');
  await expect(phone.getButton('Clipboard')).toContainText('7 of 30');
  await expect(phone.getButton('Stopwatch')).toContainText('Ready');
});

test('the master switch pauses Brim and keeps the grant', async ({phone}) => {
  await phone.start({gestures});
  await expect(phone.zone).toBeVisible();

  await phone.app.getByRole('switch').click();

  await expect(phone.getText('Paused')).toBeVisible();
  await expect(phone.zone).toBeHidden();
  expect((await phone.getState()).isAccessibilityEnabled).toBe(true);
});

test('the master switch resumes a paused Brim', async ({phone}) => {
  await phone.start({
    gestures,
    collections: {settings: {serviceEnabled: false}},
  });

  await phone.app.getByRole('switch').click();

  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.zone).toBeVisible();
});

for (const [field, message] of Object.entries({
  isAccessibilityEnabled: 'Turn on Brim in Accessibility to use the notch.',
  canDrawOverlays: 'Allow Brim to display over other apps.',
})) {
  test(`losing ${field} shows the banner and removes the zone`, async ({
    phone,
  }) => {
    await phone.start({gestures});
    await expect(phone.zone).toBeVisible();

    await phone.update({[field]: false});

    await expect(phone.getText(message)).toBeVisible();
    await expect(phone.getText('Needs permission')).toBeVisible();
    await expect(phone.zone).toBeHidden();
  });
}

test('the banner leads to the overlay setting and goes once it is granted', async ({
  phone,
}) => {
  await phone.start({canDrawOverlays: false});

  await phone.pressControls('Fix');
  await phone.getPage('Display over other apps').getByRole('switch').click();
  await phone.pressBack();

  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.getButton('Fix')).toBeHidden();
});

test('an enabled but disconnected service shows how to restart it', async ({
  phone,
}) => {
  await phone.start({isServiceCrashed: true});
  await expect(phone.getText(/Android stopped Brim/)).toBeVisible();
  await expect(phone.getText('Running')).toBeHidden();

  await phone.pressControls('Fix');

  await expect(phone.getText(/Turn it off, then on again/)).toBeVisible();
});

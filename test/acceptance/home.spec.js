import {buildSampleCollections, expect, expectInside, test} from './support';

const gestures = {tap: 'flashlight'};

for (const [tile, expectedSummary] of Object.entries({
  Gestures: '4 of 6 assigned',
  'Shortcut panel': '5 of 6 slots',
  Notes: '12 of 20',
  Clipboard: '7 of 30',
  Stopwatch: 'Ready',
})) {
  test(`the ${tile} tile summarizes its data`, async ({phone}) => {
    await phone.startPreview({collections: buildSampleCollections(Date.now())});

    await expect(phone.getButton(tile)).toContainText(expectedSummary);
  });
}

test('the header opens Help and privacy', async ({phone}) => {
  await phone.startPreview();

  await phone.pressControls('Help and privacy');

  await expect(phone.getHeading('Help and privacy')).toBeVisible();
});

test('the master switch pauses Brim', async ({phone}) => {
  await phone.startPreview({gestures});
  await expect(phone.zone).toBeVisible();

  await phone.app.getByRole('switch').click();

  await expect(phone.getText('Paused')).toBeVisible();
  await expect(phone.zone).toBeHidden();
});

test('pausing keeps the accessibility grant', async ({phone}) => {
  await phone.startPreview({gestures});

  await phone.app.getByRole('switch').click();

  await phone.expectStored('settings', 'serviceEnabled', [false]);
  expect((await phone.getState()).isAccessibilityEnabled).toBe(true);
});

test('the master switch resumes a paused Brim', async ({phone}) => {
  await phone.startPreview({
    gestures,
    collections: {settings: {serviceEnabled: false}},
  });

  await phone.app.getByRole('switch').click();

  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.zone).toBeVisible();
});

for (const [field, message] of Object.entries({
  isAccessibilityEnabled: 'Turn on Brim in Accessibility to use the notch.',
  canDrawOverlays:
    'Allow Brim to display over other apps. Choose Brim in the list.',
})) {
  test(`losing ${field} shows the banner and removes the zone`, async ({
    phone,
  }) => {
    await phone.startPreview({gestures});
    await expect(phone.zone).toBeVisible();

    await phone.updateState({[field]: false});

    await expect(phone.getText(message)).toBeVisible();
    await expect(phone.getText('Needs permission')).toBeVisible();
    await expect(phone.zone).toBeHidden();
  });
}

test('the banner leads to the overlay setting and goes once it is granted', async ({
  phone,
}) => {
  await phone.startPreview({canDrawOverlays: false});

  await phone.pressControls('Fix');
  await phone.getPage('Display over other apps').getByRole('switch').click();
  await phone.pressBack();

  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.getButton('Fix')).toBeHidden();
});

test('an enabled but disconnected service shows how to restart it', async ({
  phone,
}) => {
  await phone.startPreview({isServiceCrashed: true});
  await expect(phone.getText(/Android stopped Brim/)).toBeVisible();
  await expect(phone.getText('Running')).toBeHidden();

  await phone.pressControls('Fix');

  await expect(phone.getText(/Turn it off, then on again/)).toBeVisible();
});

test('in landscape the illustration gives way to the tiles', async ({
  phone,
}) => {
  await phone.startPreview({gestures, rotation: 90});

  await expectInside(phone.getButton('Gestures'), phone.screen);
});

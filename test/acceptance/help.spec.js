import {expect, test} from './support';

async function openHelp(phone, options, ...labels) {
  await phone.startPreview(options);
  await phone.pressControls('Help and privacy', ...labels);
}

for (const [topic, label, pageTitle] of [
  [
    'Gestures stop after a while',
    'Open battery settings',
    'Battery optimization',
  ],
  ['The switch is grayed out', 'Open App info', 'App info'],
  ['An app or card doesn’t open', 'Open settings', 'Display over other apps'],
]) {
  test(`"${topic}" opens ${pageTitle}`, async ({phone}) => {
    await openHelp(phone, {}, topic, label);

    await expect(phone.getPage(pageTitle)).toBeVisible();
  });
}

test('"A copy wasn’t saved" leads to the Clipboard screen', async ({phone}) => {
  await openHelp(phone, {}, 'A copy wasn’t saved', 'Open Clipboard');

  await expect(phone.getControl('switch', 'Save what I copy')).toBeVisible();
});

test('the bank answer turns the service off', async ({phone}) => {
  await openHelp(phone, {}, 'My bank app won’t start', 'Turn off the service');

  await expect(phone.getText('Brim’s service is off')).toBeVisible();
  expect((await phone.getState()).isAccessibilityEnabled).toBe(false);
});

test('Home’s banner leads back after the service was turned off', async ({
  phone,
}) => {
  await openHelp(phone, {}, 'My bank app won’t start', 'Turn off the service');

  await phone.pressControls('Back', 'Back', 'Fix', 'Agree and open settings');

  await expect(phone.getPage('Accessibility')).toBeVisible();
});

test('a stopped service links from Home to its answer', async ({phone}) => {
  await phone.startPreview({isServiceCrashed: true});

  await phone.pressControls('Keep it from happening');

  await expect(phone.getHeading('Gestures stop after a while')).toBeVisible();
});

test('Privacy is readable offline', async ({phone}) => {
  await openHelp(phone, {isAirplaneMode: true}, 'Privacy');

  await expect(phone.getHeading('What Brim sends')).toBeVisible();
});

test('Privacy names no publisher unless the build does', async ({phone}) => {
  await openHelp(phone, {}, 'Privacy');

  await expect(phone.getHeading('How to delete it')).toBeVisible();
  await expect(phone.getHeading('Questions')).toHaveCount(0);
});

test('Privacy shows the contact of the build', async ({phone}) => {
  await openHelp(phone, {publisherContact: 'privacy@example.com'}, 'Privacy');

  await expect(phone.getText('privacy@example.com')).toBeVisible();
});

test('Privacy opens the policy address of the build', async ({phone}) => {
  const url = 'https://example.com/privacy';
  await openHelp(phone, {privacyPolicyUrl: url}, 'Privacy');

  await phone.getControl('link', 'Privacy policy online').click();

  await expect(phone.getPage('Browser')).toContainText(url);
});

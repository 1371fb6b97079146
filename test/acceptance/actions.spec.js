import {
  buildContactAction,
  buildLaunchAction,
  expect,
  getSampleApp,
  PACKAGES,
  SAMPLE_CONTACTS,
  test,
} from './support';

const [ANA] = SAMPLE_CONTACTS;
const LAUNCH_CALCULATOR = buildLaunchAction(getSampleApp('Calculator'));

/** Starts with action on tap, and with no Activity. */
async function startClosed(phone, action, options) {
  await phone.start({
    gestures: {tap: action},
    foregroundApp: PACKAGES.launcher,
    ...options,
  });
}

const getTorch = async phone => (await phone.getState()).torch;

for (const [choice, cardName] of Object.entries({
  'Open shortcut panel': 'Shortcut panel',
  'Quick note': 'Quick note',
  'Show clipboard history': 'Clipboard',
})) {
  test(`${choice} opens its card after Brim is closed`, async ({phone}) => {
    await phone.start();
    await phone.pressControls('Gestures', 'Swipe right', choice);
    await phone.closeFromRecents();

    await phone.performGesture('swipe_right');

    await expect(
      phone.card.getByRole('dialog', {name: cardName}),
    ).toBeVisible();
  });
}

for (const [mode, pageTitle] of Object.entries({
  call: 'Phone',
  message: 'Messages',
  view: 'Contacts',
})) {
  test(`a contact in ${mode} mode opens ${pageTitle}`, async ({phone}) => {
    await startClosed(phone, buildContactAction(ANA, mode), {
      canReadContacts: true,
    });

    await phone.performGesture('tap');

    await expect(phone.getPage(pageTitle)).toContainText(ANA.number);
  });
}

test('viewing a contact dials the stored number once access is revoked', async ({
  phone,
}) => {
  await startClosed(phone, buildContactAction(ANA, 'view'), {
    canReadContacts: true,
  });
  await phone.revokeContactsPermission();

  await phone.performGesture('tap');

  await expect(phone.getPage('Phone')).toContainText(ANA.number);
});

test('the flashlight inverts a torch that the system tile changed', async ({
  phone,
}) => {
  await startClosed(phone, 'flashlight');
  await phone.performGesture('tap');
  await expect.poll(() => getTorch(phone)).toBe('on');
  await phone.update({torch: 'off'});

  await phone.performGesture('tap');

  await expect.poll(() => getTorch(phone)).toBe('on');
});

for (const [torch, message] of Object.entries({
  busy: 'The flashlight is in use by the camera',
  missing: 'This phone has no flashlight',
})) {
  test(`a ${torch} flashlight shows a toast`, async ({phone}) => {
    await startClosed(phone, 'flashlight', {torch});

    await phone.performGesture('tap');

    await phone.expectToast(message);
  });
}

test('Screenshot closes an open card and captures the app behind it', async ({
  phone,
}) => {
  await phone.start({
    gestures: {tap: 'screenshot', swipe_down: 'quick_note'},
    foregroundApp: PACKAGES.launcher,
  });
  await phone.openCard('swipe_down');

  await phone.performGesture('tap');

  await expect
    .poll(async () => (await phone.getLogs()).screenshots)
    .toEqual([{foregroundApp: PACKAGES.launcher}]);
  await expect(phone.card).toBeHidden();
});

test('Open notifications opens the shade', async ({phone}) => {
  await startClosed(phone, 'notifications');

  await phone.performGesture('tap');

  await expect(phone.getPage('Notification shade')).toBeVisible();
});

test('Start/stop stopwatch starts the time, then pauses it', async ({
  phone,
}) => {
  await startClosed(phone, 'stopwatch');
  await phone.performGesture('tap');
  await phone.expectStored('stopwatch', 'state', ['running']);

  await phone.performGesture('tap');

  await phone.expectStored('stopwatch', 'state', ['paused']);
  await expect(phone.capsule).toHaveClass(/dimmed/);
});

test('a blocked launch shows a toast', async ({phone}) => {
  await startClosed(phone, LAUNCH_CALCULATOR, {blocksLaunches: true});

  await phone.performGesture('tap');

  await phone.expectToast('Couldn’t open Calculator');
});

test('a card that Android blocks over Settings shows a toast', async ({
  phone,
}) => {
  await startClosed(phone, 'quick_note', {foregroundApp: PACKAGES.settings});

  await phone.performGesture('tap');

  await phone.expectToast('Android doesn’t allow cards over this screen');
});

test('App not found offers to reassign the gesture', async ({phone}) => {
  await startClosed(phone, LAUNCH_CALCULATOR);
  await phone.uninstallApp(PACKAGES.calculator);
  await phone.performGesture('tap');
  await expect(phone.card.getByRole('heading')).toHaveText('App not found');

  await phone.getCardButton('Reassign').click();
  await phone.pressControls('Launch app', 'Camera');

  await expect(phone.getButton('Tap')).toContainText('Camera');
  await phone.performGesture('tap');
  await expect(phone.getPage('Camera')).toBeVisible();
});

test('the row of an uninstalled app is marked on return', async ({phone}) => {
  await phone.start({gestures: {tap: LAUNCH_CALCULATOR}});
  await phone.pressControls('Gestures');
  await phone.pressHome();

  await phone.uninstallApp(PACKAGES.calculator);
  await phone.openBrim();

  await expect(phone.getButton('Tap')).toContainText('App not found');
});

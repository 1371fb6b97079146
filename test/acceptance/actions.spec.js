import {
  buildContactAction,
  buildLaunchAction,
  buildNote,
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
  await phone.startPreview({
    gestures: {tap: action},
    foregroundApp: PACKAGES.launcher,
    ...options,
  });
}

const getTorch = async phone => (await phone.getState()).torch;

for (const [choice, cardName] of Object.entries({
  'Open shortcut panel': 'Shortcut panel',
  'Quick note': 'Quick note',
  'Show notes': 'Notes',
  'Show clipboard history': 'Clipboard',
})) {
  test(`${choice} opens its card after Brim is closed`, async ({phone}) => {
    await phone.startPreview();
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

for (const [torch, expectedTorch] of Object.entries({off: 'on', on: 'off'})) {
  test(`the flashlight turns ${expectedTorch} when it is ${torch}`, async ({
    phone,
  }) => {
    await startClosed(phone, 'flashlight', {torch});

    await phone.performGesture('tap');

    await expect.poll(() => getTorch(phone)).toBe(expectedTorch);
  });
}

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

test('Screenshot captures the app behind an open card', async ({phone}) => {
  await phone.startPreview({
    gestures: {tap: 'screenshot', swipe_down: 'quick_note'},
    foregroundApp: PACKAGES.launcher,
  });
  await phone.openCard('swipe_down');

  await phone.performGesture('tap');

  await expect
    .poll(async () => (await phone.getLogs()).screenshots)
    .toEqual([{foregroundApp: PACKAGES.launcher}]);
});

for (const [action, pageTitle] of Object.entries({
  notifications: 'Notification shade',
  quick_settings: 'Quick settings',
  recents: 'Recent apps',
  lock_screen: 'Lock screen',
})) {
  test(`${action} shows ${pageTitle}`, async ({phone}) => {
    await startClosed(phone, action);

    await phone.performGesture('tap');

    await expect(phone.getPage(pageTitle)).toBeVisible();
  });
}

test('Back in the panel leaves the app beneath', async ({phone}) => {
  await startClosed(phone, 'panel', {
    slots: ['back'],
    foregroundApp: PACKAGES.calculator,
  });
  await phone.performGesture('tap');

  await phone.getCardButton('Back').click();

  await expect(phone.getPage('Calculator')).toBeHidden();
});

test('Play/pause starts the player', async ({phone}) => {
  await startClosed(phone, 'play_pause');

  await phone.performGesture('tap');

  await expect(
    phone.screen.getByRole('img', {name: 'Playing track 1'}),
  ).toBeVisible();
});

test('Use one note puts the note on the clipboard with one gesture', async ({
  phone,
}) => {
  await startClosed(
    phone,
    {type: 'note', noteId: 'address', noteMode: 'copy'},
    {
      collections: {
        notes: [buildNote({id: 'address', text: '14 Harbour Lane'})],
      },
    },
  );

  await phone.performGesture('tap');

  await phone.expectToast('Note copied');
  expect(await phone.pasteInTextPad()).toBe('14 Harbour Lane');
});

test('Start/stop stopwatch starts an idle stopwatch', async ({phone}) => {
  await startClosed(phone, 'stopwatch');

  await phone.performGesture('tap');

  await phone.expectStored('stopwatch', 'state', ['running']);
});

test('Start/stop stopwatch pauses a running stopwatch', async ({phone}) => {
  await startClosed(phone, 'stopwatch');
  await phone.performGesture('tap');
  await phone.expectStored('stopwatch', 'state', ['running']);

  await phone.performGesture('tap');

  await phone.expectStored('stopwatch', 'state', ['paused']);
});

test('a failed launch shows a toast', async ({phone}) => {
  await startClosed(phone, LAUNCH_CALCULATOR, {failsLaunches: true});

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

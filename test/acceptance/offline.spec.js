import {buildNotes, expect, test} from './support';

const CAPTURE_ON = {clipCaptureEnabled: true};
const SERVER_LIMITS = {freeNoteLimit: 2, freeClipLimit: 3, freePanelSlots: 4};

test('check 12: every feature works in airplane mode', async ({phone}) => {
  test.slow();
  await phone.startPreview({
    isOnboarded: false,
    isAirplaneMode: true,
    contactsDialogAnswer: 'allow',
  });

  await test.step('onboarding and gestures', async () => {
    await phone.pressControls('Get started', 'Continue', 'Done');
    await phone.pressControls('Gestures', 'Use it', 'Back');
    await expect(phone.getButton('Gestures')).toContainText('6 of 6 assigned');
  });

  await test.step('panel, app and contact', async () => {
    await phone.pressControls('Shortcut panel');
    await phone.pressControls('Add', 'Launch app');
    await phone.getControl('checkbox', 'Calculator').click();
    await phone.pressControls('Add 1 app');
    await phone.pressControls('Add', 'Open contact', 'Dad', 'Call');
    await phone.pressControls('Remove Call Dad', 'Undo', 'Back');
    await phone.openCard('tap');
    await phone.getCardButton('Calculator').click();
    await expect(phone.getPage('Calculator')).toBeVisible();
    await phone.openCard('tap');
    await phone.getCardButton('Call Dad').click();
    await expect(phone.getPage('Phone')).toContainText('(202) 555-0139');
  });

  await test.step('flashlight, screenshot and notifications', async () => {
    await phone.performGesture('long_press');
    await phone.performGesture('swipe_right');
    await phone.performGesture('swipe_down');
    await expect(phone.getPage('Notification shade')).toBeVisible();
    expect(await phone.getState()).toMatchObject({
      torch: 'on',
      screenshotCount: 1,
    });
  });

  await test.step('notes', async () => {
    await phone.openCard('double_tap');
    await phone.card.getByRole('textbox').fill('buy milk');
    await phone.getCardButton('Save').click();
    await phone.expectToast('Note saved');
    await phone.openBrim();
    await phone.pressControls('Notes', 'buy milk', 'Back');
    expect(await phone.pasteInTextPad()).toBe('buy milk');
  });

  await test.step('clipboard history', async () => {
    await phone.openCard('swipe_left');
    await phone.getCardButton('Start saving copies').click();
    await phone.pressBack();
    await phone.copyInTextPad('first');
    await phone.copyInTextPad('second');
    await phone.openCard('swipe_left');
    await phone.getCardButton('first').click();
    expect(await phone.pasteInTextPad()).toBe('first');
  });

  await test.step('stopwatch', async () => {
    await phone.openBrim();
    await phone.pressControls('Stopwatch', 'Start', 'Back');
    await phone.capsule.click();
    await phone.getCardButton('Pause').click();
    await expect(phone.card).toContainText('Lap 1, paused');
    await phone.pressBack();
  });

  await test.step('appearance', async () => {
    await phone.pressControls('Appearance', 'Strong', 'Back');
    await phone.expectStored('settings', 'hapticLevel', [3]);
  });

  await test.step('premium', async () => {
    await phone.pressControls('Premium');
    await expect(phone.getText('Price unavailable')).toBeVisible();
  });
});

test('check 12: the default limits apply offline without a cache', async ({
  phone,
}) => {
  await phone.mockLimits(SERVER_LIMITS);

  await phone.startPreview({
    isAirplaneMode: true,
    slots: ['flashlight'],
    collections: {notes: buildNotes(1), settings: CAPTURE_ON},
  });

  await expect(phone.getButton('Notes')).toContainText('1 of 20');
  await expect(phone.getButton('Clipboard')).toContainText('0 of 30');
  await expect(phone.getButton('Shortcut panel')).toContainText('1 of 6 slots');
});

test('check 12: the cached limits apply offline after a reboot', async ({
  phone,
}) => {
  await phone.mockLimits(SERVER_LIMITS);
  await phone.startPreview({
    slots: ['flashlight'],
    collections: {notes: buildNotes(2), settings: CAPTURE_ON},
  });
  await phone.expectStored('remoteLimits', 'freeNoteLimit', [2]);

  await phone.updateState({isAirplaneMode: true});
  await phone.rebootDevice(7 * 24 * 60 * 60 * 1000);
  await phone.openBrim();

  await expect(phone.getButton('Clipboard')).toContainText(/0 of 3$/);
  await expect(phone.getButton('Shortcut panel')).toContainText('1 of 4 slots');
  await phone.pressControls('Notes', 'New note');
  await phone.getControl('textbox', 'Note text').fill('one more');
  await phone.pressControls('Save');
  await expect(phone.getText('All 2 free notes are used')).toBeVisible();
});

test('Premium stays active offline', async ({phone}) => {
  await phone.startPreview({isPremium: true, isAirplaneMode: true});

  await phone.pressControls('Premium');

  await expect(phone.getText('Premium is active')).toBeVisible();
});

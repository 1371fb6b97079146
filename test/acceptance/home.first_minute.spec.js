import {expect, PACKAGES, test} from './support';

const SUGGESTION = 'Use the suggested gestures';

async function acceptSuggestion(phone) {
  await phone.startPreview();
  await phone.pressControls(SUGGESTION);
}

test('one tap on Home assigns six gestures', async ({phone}) => {
  await acceptSuggestion(phone);

  await expect(phone.getButton('Gestures')).toContainText('6 of 6 assigned');
});

for (const [situation, options] of Object.entries({
  'a gesture is assigned': {},
  'the gestures are unreadable': {failsStorageReads: ['bindings']},
})) {
  test(`Home offers no suggestion while ${situation}`, async ({phone}) => {
    await phone.startPreview({gestures: {tap: 'flashlight'}, ...options});

    await expect(phone.getButton('Gestures')).toBeVisible();
    await expect(phone.getButton(SUGGESTION)).toBeHidden();
  });
}

test('the invitation lights the real zone', async ({phone}) => {
  await acceptSuggestion(phone);

  await expect(phone.getText('Try it now')).toBeVisible();
  await expect
    .poll(async () => (await phone.getWindows()).zone.isHighlighted)
    .toBe(true);
});

test('the invitation ends with the first gesture', async ({phone}) => {
  await acceptSuggestion(phone);
  await expect(phone.getText('Try it now')).toBeVisible();

  await phone.performGesture('long_press');

  await expect(phone.getText('Try it now')).toBeHidden();
});

test('the suggested Tap opens a panel with tools', async ({phone}) => {
  await acceptSuggestion(phone);

  await phone.openCard('tap');

  await expect(phone.getCardButton('Stopwatch')).toBeVisible();
});

test('the suggested Double tap starts a note', async ({phone}) => {
  await acceptSuggestion(phone);

  await phone.openCard('double_tap');

  await expect(phone.card.getByRole('textbox')).toBeFocused();
});

test('the suggested Swipe left asks before it saves copies', async ({
  phone,
}) => {
  await acceptSuggestion(phone);

  await phone.openCard('swipe_left');

  await expect(phone.getCardButton('Start saving copies')).toBeVisible();
});

test('the suggested Swipe left saves the clipboard with capture off', async ({
  phone,
}) => {
  await acceptSuggestion(phone);
  await phone.openApp(PACKAGES.textPad);
  await phone.copyText('QX7-42B');
  await phone.openCard('swipe_left');

  await phone.getCardButton('Save current clipboard').click();

  await phone.expectStored('clips', 'text', ['QX7-42B']);
});

for (const [gesture, expectedState] of Object.entries({
  long_press: {torch: 'on'},
  swipe_down: {isShadeOpen: true},
  swipe_right: {screenshotCount: 1},
})) {
  test(`the suggested ${gesture} changes the phone`, async ({phone}) => {
    await acceptSuggestion(phone);
    await phone.pressHome();

    await phone.performGesture(gesture);

    await expect.poll(() => phone.getState()).toMatchObject(expectedState);
  });
}

test('a suggestion that could not be stored is marked as unsaved', async ({
  phone,
}) => {
  await phone.startPreview({failsStorageWrites: true});

  await phone.pressControls(SUGGESTION);

  await expect(phone.getText('Some changes aren’t saved yet')).toBeVisible();
});

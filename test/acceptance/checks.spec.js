import {
  buildClips,
  buildNote,
  buildNotes,
  expect,
  expectFirstTitle,
  getDisplayedSeconds,
  test,
} from './support';

const CAPTURE_ON = {clipCaptureEnabled: true};

test('check 1: a double tap launches the chosen app', async ({phone}) => {
  await phone.startPreview({isOnboarded: false});
  await phone.pressControls('Get started', 'Continue', 'Done');
  await phone.pressControls(
    'Gestures',
    'Double tap',
    'Launch app',
    'Calculator',
  );
  await expect(phone.getButton('Double tap')).toContainText('Calculator');
  await phone.pressHome();

  await phone.performGesture('double_tap');

  await expect(phone.getPage('Calculator')).toBeVisible();
});

test('check 2: a gesture set to No Action does nothing', async ({phone}) => {
  await phone.startPreview({gestures: {swipe_down: 'quick_note'}});
  await phone.pressControls('Gestures', 'Swipe down', 'No Action');
  await expect(phone.getButton('Swipe down')).toContainText('No Action');

  await phone.performGesture('swipe_down');

  expect((await phone.getWindows()).card).toBeNull();
  expect((await phone.getLogs()).vibrations).toEqual([]);
});

test('check 3: a quick note appears at the top of Notes', async ({phone}) => {
  await phone.startPreview({gestures: {swipe_down: 'quick_note'}});
  await phone.openCard('swipe_down');

  await phone.page.keyboard.type('buy milk');
  await phone.getCardButton('Save').click();

  await phone.expectToast('Note saved');
  await phone.openBrim();
  await phone.pressControls('Notes');
  await expect(phone.getButton('buy milk')).toContainText('Just now');
  await expect(phone.getText('1 of 20')).toBeVisible();
});

test('check 4: the 21st note is kept, and saved after upgrading', async ({
  phone,
}) => {
  await phone.startPreview({
    gestures: {swipe_down: 'quick_note'},
    collections: {notes: buildNotes(20)},
    storeOutcome: 'prompt',
  });
  await phone.openCard('swipe_down');
  await phone.card.getByRole('textbox').fill('call the dentist');

  await phone.getCardButton('Save').click();

  await expect(phone.card).toContainText('All 20 free notes are used');
  await expect(phone.card.getByRole('textbox')).toHaveValue('call the dentist');
  expect(await phone.getStoredRecords('notes')).toHaveLength(20);

  await phone.getCardButton('Upgrade').click();
  await phone.pressControls('Buy');
  await phone.dialog.getByRole('button', {name: 'Buy'}).click();
  await phone.pressControls('Save note');

  await phone.expectToast('Note saved');
  await phone.pressControls('Back', 'Notes');
  await expect(phone.getText('21 notes')).toBeVisible();
  await expect(phone.getButton('call the dentist')).toContainText('Just now');
});

test('check 5: a tapped note can be pasted in another app', async ({phone}) => {
  const text = 'Parking\nLevel 3, row F';
  await phone.startPreview({
    collections: {notes: [buildNote({id: 'note', text})]},
  });

  await phone.pressControls('Notes', 'Parking');

  await phone.expectToast('Note copied');
  expect(await phone.pasteInTextPad()).toBe(text);
});

test('check 6: text copied twice is listed once', async ({phone}) => {
  await phone.startPreview();
  await phone.pressControls('Clipboard', 'Start saving copies');

  await phone.copyInTextPad('abc');
  await phone.copyInTextPad('abc');

  await phone.openBrim();
  await expect(phone.getButton('abc')).toHaveCount(1);
  await phone.expectStored('clips', 'text', ['abc']);
});

test('check 7: the 31st copy replaces the oldest item', async ({phone}) => {
  const clips = buildClips(30);
  await phone.startPreview({collections: {clips, settings: CAPTURE_ON}});

  await phone.copyInTextPad('Clip 31');

  await phone.openBrim();
  await phone.pressControls('Clipboard');
  await expect(phone.getText('30 of 30')).toBeVisible();
  await expectFirstTitle(phone.getButton('Clip'), 'Clip 31');
  await phone.expectStored('clips', 'text', [
    ...clips.slice(1).map(clip => clip.text),
    'Clip 31',
  ]);
});

test('check 8: denied contacts access shows an explanation and Settings', async ({
  phone,
}) => {
  await phone.startPreview();
  await phone.pressControls('Gestures', 'Tap', 'Open contact');

  await phone.dialog.getByRole('button', {name: 'Don’t allow'}).click();

  await expect(phone.getHeading('Brim can’t see your contacts')).toBeVisible();
  await phone.pressControls('Settings');
  await expect(phone.getPage('App info')).toBeVisible();
});

test('check 9: the capsule counts up and expands to the controls', async ({
  phone,
}) => {
  await phone.startPreview();
  await phone.pressControls('Stopwatch', 'Start');

  await phone.pressHome();

  const initialSeconds = await getDisplayedSeconds(phone.capsule);
  await expect
    .poll(() => getDisplayedSeconds(phone.capsule))
    .toBeGreaterThan(initialSeconds);
  await phone.capsule.click();
  for (const label of ['Reset', 'Pause', 'Lap']) {
    await expect(phone.getCardButton(label)).toBeEnabled();
  }
});

test('check 9: the native capsule gets the values that it counts from', async ({
  phone,
}) => {
  await phone.startPreview();
  await phone.pressControls('Stopwatch', 'Start');

  await phone.pressHome();

  await phone.capsule.waitFor();
  const [{startedAtRealtimeMs}] = await phone.getStoredRecords('stopwatch');
  expect((await phone.getWindows()).capsule).toMatchObject({
    x: 198,
    y: 4,
    alignment: 'left',
    isRunning: true,
    accumulatedMs: 0,
    startedAtRealtimeMs,
  });
});

test('check 10: the stopwatch continues after a force-stop', async ({
  phone,
}) => {
  await phone.startPreview({clock: {isRealTime: false}});
  await phone.pressControls('Stopwatch', 'Start');
  await phone.advanceTime(10000);
  await expect(phone.app.getByRole('timer')).toHaveText('00:00:10.00');

  await phone.forceStopApp();
  await phone.advanceTime(25000);
  await phone.openBrim();

  await phone.pressControls('Stopwatch');
  await expect(phone.app.getByRole('timer')).toHaveText('00:00:35.00');
  await expect(phone.getButton('Pause')).toBeVisible();
});

test('check 11: Restore recovers Premium after a reinstall', async ({
  phone,
}) => {
  await phone.startPreview({isPremium: true});
  await phone.reinstallApp();
  // With Google Play reachable at launch, Premium returns before any tap.
  await phone.updateState({isAirplaneMode: true});
  await phone.openBrim();
  await phone.pressControls('Skip', 'Premium');
  await expect(phone.getText('You’re on the free plan')).toBeVisible();
  await phone.updateState({isAirplaneMode: false});

  await phone.pressControls('Restore');

  await expect(phone.getText('Premium is active')).toBeVisible();
  await expect(phone.getText('Purchase restored')).toBeVisible();
  await phone.pressControls('Back', 'Notes');
  await expect(phone.getText('0 notes')).toBeVisible();
  await phone.pressControls('Back', 'Shortcut panel');
  await expect(phone.getText('0 of 16')).toBeVisible();
});

import {buildLaunchAction, expect, getSampleApp, test} from './support';

const APP_LABELS_BY_GESTURE = {
  tap: 'Calculator',
  double_tap: 'Calendar',
  long_press: 'Camera',
  swipe_down: 'Mail',
  swipe_left: 'Maps',
  swipe_right: 'Music',
};

const gestures = Object.fromEntries(
  Object.entries(APP_LABELS_BY_GESTURE).map(([gesture, label]) => [
    gesture,
    buildLaunchAction(getSampleApp(label)),
  ]),
);

for (const [gesture, label] of Object.entries(APP_LABELS_BY_GESTURE)) {
  test(`${gesture} runs only its own action, with Brim open or closed`, async ({
    phone,
  }) => {
    await phone.start({gestures});
    await phone.performGesture(gesture);
    await expect(phone.getPage(label)).toBeVisible();
    await phone.pressHome();
    await phone.closeFromRecents();

    await phone.performGesture(gesture);

    await expect(phone.getPage(label)).toBeVisible();
    const launch = {packageName: getSampleApp(label).packageName, intent: null};
    expect((await phone.getLogs()).launches).toEqual([launch, launch]);
  });
}

for (const control of ['killProcess', 'reboot']) {
  test(`gestures work without opening Brim after ${control}`, async ({
    phone,
  }) => {
    await phone.start({gestures});
    await phone[control]();

    await phone.performGesture('swipe_left');

    await expect(phone.getPage('Maps')).toBeVisible();
    expect((await phone.getState()).hasActivity).toBe(false);
  });
}

test('all six gestures start as No Action', async ({phone}) => {
  await phone.start();

  await phone.pressControls('Gestures');

  await expect(phone.app.getByRole('button', {name: /No Action$/})).toHaveCount(
    6,
  );
});

test('the suggested set gives swipe down the notifications', async ({
  phone,
}) => {
  await phone.start();

  await phone.pressControls('Gestures', 'Use it');

  await expect(phone.getButton('Use it')).toBeHidden();
  await phone.performGesture('swipe_down');
  await expect(phone.getPage('Notification shade')).toBeVisible();
});

test('with nothing assigned, the zone exists only while Gestures highlights it', async ({
  phone,
}) => {
  await phone.start();
  await phone.pressControls('Gestures');
  await expect(phone.zone).toHaveClass(/highlighted/);

  await phone.pressHome();

  await expect(phone.zone).toBeHidden();
});

test('the picker marks the current action', async ({phone}) => {
  await phone.start({gestures: {long_press: 'flashlight'}});

  await phone.pressControls('Gestures', 'Long press');

  await expect(phone.app.getByRole('radio', {checked: true})).toHaveText(
    'Flashlight toggle',
  );
});

test('the zone follows the cutout into landscape', async ({phone}) => {
  await phone.start({gestures});
  await expect(phone.zone).toBeVisible();
  await phone.rotate(90);

  await phone.performGesture('double_tap');

  await expect(phone.getPage('Calendar')).toBeVisible();
  expect((await phone.getWindows()).zone.zoneBounds).toEqual({
    x: 0,
    y: 120,
    width: 36,
    height: 120,
  });
});

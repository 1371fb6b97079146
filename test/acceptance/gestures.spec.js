import {
  buildLaunchAction,
  expect,
  expectInside,
  getSampleApp,
  test,
} from './support';
import {performGestureAt} from './support/pointer';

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

const STOPWATCH_GESTURES = {...gestures, swipe_left: 'stopwatch'};

async function expectLaunches(phone, labels) {
  await expect(phone.getPage(labels.at(-1))).toBeVisible();
  const {launches} = await phone.getLogs();
  expect(launches.map(launch => launch.packageName)).toEqual(
    labels.map(label => getSampleApp(label).packageName),
  );
}

/** Starts the stopwatch, and returns a point at the capsule's left or right end. */
async function showCapsule(phone, end) {
  await phone.startPreview({gestures: STOPWATCH_GESTURES});
  await phone.pressHome();
  await phone.performGesture('swipe_left');
  await phone.capsule.waitFor();
  const {x, y, width, height} = await phone.capsule.boundingBox();
  return {x: end === 'left' ? x + 12 : x + width - 12, y: y + height / 2};
}

for (const [gesture, label] of Object.entries(APP_LABELS_BY_GESTURE)) {
  test(`${gesture} runs only its own action with Brim open`, async ({
    phone,
  }) => {
    await phone.startPreview({gestures});

    await phone.performGesture(gesture);

    await expectLaunches(phone, [label]);
  });

  test(`${gesture} runs only its own action with Brim closed`, async ({
    phone,
  }) => {
    await phone.startPreview({gestures});
    await phone.closeFromRecents();

    await phone.performGesture(gesture);

    await expectLaunches(phone, [label]);
  });
}

for (const control of ['killProcess', 'rebootDevice']) {
  test(`gestures work without opening Brim after ${control}`, async ({
    phone,
  }) => {
    await phone.startPreview({gestures});
    await phone[control]();

    await phone.performGesture('swipe_left');

    await expect(phone.getPage('Maps')).toBeVisible();
    expect((await phone.getState()).hasActivity).toBe(false);
  });
}

test('all six gestures start as No Action', async ({phone}) => {
  await phone.startPreview();

  await phone.pressControls('Gestures');

  await expect(phone.app.getByRole('button', {name: /No Action$/})).toHaveCount(
    6,
  );
});

test('the suggested set gives swipe down the notifications', async ({
  phone,
}) => {
  await phone.startPreview();
  await phone.pressControls('Gestures', 'Use it');
  await phone.getButton('Use it').waitFor({state: 'hidden'});

  await phone.performGesture('swipe_down');

  await expect(phone.getPage('Notification shade')).toBeVisible();
});

test('the Gestures screen highlights the zone', async ({phone}) => {
  await phone.startPreview();

  await phone.pressControls('Gestures');

  await expect(phone.zone).toHaveClass(/highlighted/);
});

test('with nothing assigned, leaving Brim removes the zone', async ({
  phone,
}) => {
  await phone.startPreview();
  await phone.pressControls('Gestures');
  await phone.zone.waitFor();

  await phone.pressHome();

  await expect(phone.zone).toBeHidden();
});

test('the picker marks the current action', async ({phone}) => {
  await phone.startPreview({gestures: {long_press: 'flashlight'}});

  await phone.pressControls('Gestures', 'Long press');

  await expect(phone.app.getByRole('radio', {checked: true})).toHaveText(
    'Flashlight toggle',
  );
});

for (const [rotation, gesture] of [
  [90, 'swipe_left'],
  [90, 'swipe_right'],
  [270, 'swipe_left'],
  [270, 'swipe_right'],
]) {
  test(`${gesture} works from the middle of the zone at rotation ${rotation}`, async ({
    phone,
  }) => {
    await phone.startPreview({gestures, rotation});

    await phone.performGesture(gesture);

    await expectLaunches(phone, [APP_LABELS_BY_GESTURE[gesture]]);
  });
}

test('a swipe directly after a tap runs both actions', async ({phone}) => {
  await phone.startPreview({gestures});

  await phone.performGesture('tap');
  await phone.performGesture('swipe_right');

  await expectLaunches(phone, ['Calculator', 'Music']);
});

test('a card closes the open shade', async ({phone}) => {
  await phone.startPreview({gestures: {tap: 'quick_note'}, isShadeOpen: true});

  await phone.performGesture('tap');

  await phone.card.getByRole('dialog').waitFor();
  await expect(phone.getPage('Notification shade')).toBeHidden();
});

test.describe('with the capsule above the zone', () => {
  for (const gesture of [
    'double_tap',
    'long_press',
    'swipe_down',
    'swipe_right',
  ]) {
    test(`${gesture} on the capsule runs only its action`, async ({
      page,
      phone,
    }) => {
      const point = await showCapsule(phone, 'left');

      await performGestureAt(page, point, gesture);

      await expectLaunches(phone, [APP_LABELS_BY_GESTURE[gesture]]);
      await expect(phone.card).toBeHidden();
    });
  }

  for (const [end, area] of [
    ['left', 'inside'],
    ['right', 'outside'],
  ]) {
    test(`a tap on the capsule ${area} the zone opens only the stopwatch`, async ({
      page,
      phone,
    }) => {
      const point = await showCapsule(phone, end);

      await performGestureAt(page, point, 'tap');

      await expect(
        phone.card.getByRole('dialog', {name: 'Stopwatch'}),
      ).toBeVisible();
      expect((await phone.getLogs()).launches).toEqual([]);
    });
  }

  test('a tap beside the capsule runs the Tap action', async ({phone}) => {
    await showCapsule(phone, 'left');

    await phone.zone.click({position: {x: 20, y: 18}});

    await expectLaunches(phone, ['Calculator']);
  });
});

test('in landscape the illustration gives way to the rows', async ({phone}) => {
  await phone.startPreview({gestures, rotation: 90});

  await phone.pressControls('Gestures');

  await expectInside(phone.getButton('Swipe down'), phone.screen);
});

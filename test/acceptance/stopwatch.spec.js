import {expect, expectFirstTitle, expectInside, test} from './support';

const HOUR_MS = 60 * 60 * 1000;

const getTimer = phone => phone.app.getByRole('timer');

/** Leaves the Stopwatch screen open, running and frozen at 10 seconds. */
async function startStopwatch(phone, options) {
  await phone.startPreview({clock: {isRealTime: false}, ...options});
  await phone.pressControls('Stopwatch', 'Start');
  await phone.advanceTime(10000);
}

async function openMiniCard(phone, options) {
  await startStopwatch(phone, options);
  await phone.pressHome();
  await phone.capsule.click();
  await expect(phone.card.getByRole('timer')).toHaveText('00:00:10.00');
}

test.describe('screen', () => {
  test('paused time is not counted', async ({phone}) => {
    await startStopwatch(phone);

    await phone.pressControls('Pause');
    await phone.advanceTime(60000);
    await phone.pressControls('Start');
    await phone.advanceTime(1230);

    await expect(getTimer(phone)).toHaveText('00:00:11.23');
  });

  test('laps show their split, total and rank', async ({phone}) => {
    await startStopwatch(phone);

    await phone.pressControls('Lap');
    await phone.advanceTime(4000);
    await phone.pressControls('Lap');

    await expect(phone.app).toContainText(
      /Lap 1\s*Slowest\s*00:00:10.00\s*Total 00:00:10.00/,
    );
    await expect(phone.app).toContainText(
      /Lap 2\s*Fastest\s*00:00:04.00\s*Total 00:00:14.00/,
    );
  });

  test('Undo brings back a reset time', async ({phone}) => {
    await startStopwatch(phone);
    await phone.pressControls('Reset');
    await expect(getTimer(phone)).toHaveText('00:00:00.00');

    await phone.pressControls('Undo');

    await expect(getTimer(phone)).toHaveText('00:00:10.00');
  });

  test('the time stays right past 100 hours', async ({phone}) => {
    await startStopwatch(phone);

    await phone.advanceTime(100 * HOUR_MS);

    await expect(getTimer(phone)).toHaveText('100:00:10.00');
  });

  test('no lap overlaps the divider of the next', async ({phone}) => {
    await startStopwatch(phone);

    await phone.pressControls('Lap', 'Lap', 'Lap');

    const [first, second] = await Promise.all(
      ['Lap 1', 'Lap 2'].map(label =>
        phone.getText(label).locator('../../..').boundingBox(),
      ),
    );
    expect(second.y + second.height).toBe(first.y);
  });

  for (const [orientation, rotation] of Object.entries({
    portrait: 0,
    landscape: 90,
  })) {
    test(`the time and buttons stay in view while laps scroll in ${orientation}`, async ({
      phone,
    }) => {
      const laps = Array.from({length: 12}, (_, index) => (index + 1) * 1000);
      await phone.startPreview({
        screenSize: 'small',
        rotation,
        collections: {stopwatch: {state: 'paused', accumulatedMs: 12000, laps}},
      });
      await phone.pressControls('Stopwatch');

      await phone.getText('Lap 12').hover();
      await phone.page.mouse.wheel(0, 2000);

      await expectInside(phone.getText('Lap 1'), phone.screen);
      await expectInside(getTimer(phone), phone.screen);
      await expectInside(phone.getButton('Start'), phone.screen);
    });
  }

  test('renders only the newest of 1,000 laps', async ({phone}) => {
    const laps = Array.from({length: 1000}, (_, index) => (index + 1) * 1000);
    await phone.startPreview({
      collections: {stopwatch: {state: 'paused', accumulatedMs: 1000000, laps}},
    });

    await phone.pressControls('Stopwatch');

    const lapLabels = phone.getText(/^Lap [\d,]+$/);
    await expectFirstTitle(lapLabels, 'Lap 1000');
    expect(await lapLabels.count()).toBeLessThan(50);
  });
});

test.describe('capsule', () => {
  test('shows only while the Stopwatch screen is out of view', async ({
    phone,
  }) => {
    await startStopwatch(phone);

    await phone.pressControls('Back');
    await expect(phone.capsule).toHaveText('00:10');

    await phone.pressControls('Stopwatch');
    await expect(phone.capsule).toBeHidden();
  });

  test('returns after a reboot with the downtime counted', async ({phone}) => {
    await startStopwatch(phone);

    await phone.rebootDevice(60000);

    await expect(phone.capsule).toHaveText('01:10');
  });

  test('is absent while Brim is paused', async ({phone}) => {
    await startStopwatch(phone);
    await phone.pressControls('Back');
    await expect(phone.capsule).toBeVisible();

    await phone.app.getByRole('switch').click();

    await expect(phone.capsule).toBeHidden();
  });

  test('receives its own tap where it overlaps the zone', async ({phone}) => {
    await startStopwatch(phone, {gestures: {tap: 'flashlight'}});
    await phone.pressHome();

    await phone.capsule.click({position: {x: 12, y: 14}});

    await expect(phone.card.getByRole('timer')).toBeVisible();
    expect((await phone.getState()).torch).toBe('off');
  });
});

test.describe('mini card', () => {
  test('Lap adds a lap', async ({phone}) => {
    await openMiniCard(phone);

    await phone.getCardButton('Lap').click();

    await phone.expectStored('stopwatch', 'laps', [[10000]]);
  });

  test('shows the current and the previous lap', async ({phone}) => {
    await openMiniCard(phone);

    await phone.getCardButton('Lap').click();
    await phone.advanceTime(4560);

    await expect(phone.card).toContainText(
      /Lap 2, now\s*00:04.56\s*Lap 1\s*00:10.00/,
    );
  });

  test('the first lap does not move the Lap button', async ({phone}) => {
    await openMiniCard(phone);

    await phone.doubleTapElement(phone.getCardButton('Lap'));

    await phone.expectStored('stopwatch', 'laps', [[10000, 10000]]);
  });

  test('Pause, then a tap outside, leaves a paused capsule', async ({
    phone,
  }) => {
    await openMiniCard(phone);

    await phone.getCardButton('Pause').click();
    await phone.getCardButton('Close').click();

    await expect(phone.card).toBeHidden();
    expect((await phone.getWindows()).capsule.isRunning).toBe(false);
  });

  test('Reset, then Back, leaves no capsule', async ({phone}) => {
    await openMiniCard(phone);

    await phone.getCardButton('Reset').click();
    await phone.pressBack();

    await expect(phone.card).toBeHidden();
    await expect(phone.capsule).toBeHidden();
  });
});

const LONG_PRESS_DURATION_MS = 700;
const HOLD_STEP_MS = 100;
const SWIPE_DISTANCE = 60;

const SWIPE_DELTAS = {
  swipe_down: {deltaY: SWIPE_DISTANCE},
  swipe_left: {deltaX: -SWIPE_DISTANCE},
  swipe_right: {deltaX: SWIPE_DISTANCE},
};

export async function getCenter(locator) {
  await locator.waitFor();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

// The wait runs on the page's timers, so that a busy page still fires its own
// shorter timers before the release.
function holdPointer(page, durationMs) {
  return page.evaluate(
    async ({stepCount, stepMs}) => {
      for (let index = 0; index < stepCount; index++) {
        await new Promise(resolve => setTimeout(resolve, stepMs));
      }
    },
    {stepCount: durationMs / HOLD_STEP_MS, stepMs: HOLD_STEP_MS},
  );
}

/** Presses the center of locator for holdMs, then moves without releasing. */
export async function startDrag(locator, {deltaX = 0, deltaY = 0, holdMs = 0}) {
  const page = locator.page();
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const {x, y} = await getCenter(locator);
  await page.mouse.down();
  await holdPointer(page, holdMs);
  if (deltaX !== 0 || deltaY !== 0) {
    await page.mouse.move(x + deltaX, y + deltaY, {steps: 12});
  }
}

export async function dragElement(locator, options) {
  await startDrag(locator, options);
  await locator.page().mouse.up();
}

export const longPressElement = locator =>
  dragElement(locator, {holdMs: LONG_PRESS_DURATION_MS});

// The events are sent in one batch: a round trip between the press and the
// move can exceed the long press timeout on a busy machine.
async function performSwipe(page, {x, y}, {deltaX = 0, deltaY = 0}) {
  await page.mouse.move(x, y);
  const session = await page.context().newCDPSession(page);
  const end = {x: x + deltaX, y: y + deltaY};
  const events = [
    {type: 'mousePressed', x, y, buttons: 1, clickCount: 1},
    {type: 'mouseMoved', ...end, buttons: 1},
    {type: 'mouseReleased', ...end, buttons: 0, clickCount: 1},
  ];
  await Promise.all(
    events.map(event =>
      session.send('Input.dispatchMouseEvent', {button: 'left', ...event}),
    ),
  );
  await session.detach();
}

export async function performGesture(zone, gesture) {
  await performGestureAt(zone.page(), await getCenter(zone), gesture);
}

export async function performGestureAt(page, {x, y}, gesture) {
  if (gesture === 'tap') {
    await page.mouse.click(x, y);
  } else if (gesture === 'double_tap') {
    await page.mouse.dblclick(x, y);
  } else if (gesture === 'long_press') {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await holdPointer(page, LONG_PRESS_DURATION_MS);
    await page.mouse.up();
  } else if (gesture in SWIPE_DELTAS) {
    await performSwipe(page, {x, y}, SWIPE_DELTAS[gesture]);
  } else {
    throw new Error(`Unknown gesture "${gesture}".`);
  }
}

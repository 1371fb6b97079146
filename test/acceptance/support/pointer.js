const LONG_PRESS_DURATION_MS = 700;
const SWIPE_DISTANCE = 60;

const SWIPE_DELTAS = {
  swipe_down: {deltaY: SWIPE_DISTANCE},
  swipe_left: {deltaX: -SWIPE_DISTANCE},
  swipe_right: {deltaX: SWIPE_DISTANCE},
};

async function getCenter(locator) {
  await locator.waitFor();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

export const longPress = locator =>
  locator.click({delay: LONG_PRESS_DURATION_MS});

/** Presses the center of locator for holdMs, then drags it by the deltas. */
export async function drag(locator, {deltaX = 0, deltaY = 0, holdMs = 0}) {
  const page = locator.page();
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const {x, y} = await getCenter(locator);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + deltaX, y + deltaY, {steps: 12});
  await page.mouse.up();
}

export async function performGesture(zone, gesture) {
  const {mouse} = zone.page();
  const {x, y} = await getCenter(zone);
  if (gesture === 'tap') {
    await mouse.click(x, y);
  } else if (gesture === 'double_tap') {
    await mouse.dblclick(x, y);
  } else if (gesture === 'long_press') {
    await mouse.click(x, y, {delay: LONG_PRESS_DURATION_MS});
  } else if (gesture in SWIPE_DELTAS) {
    const {deltaX = 0, deltaY = 0} = SWIPE_DELTAS[gesture];
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x + deltaX, y + deltaY, {steps: 3});
    await mouse.up();
  } else {
    throw new Error(`Unknown gesture "${gesture}".`);
  }
}

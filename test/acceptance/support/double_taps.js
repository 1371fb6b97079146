import {
  DOUBLE_TAP_TIMEOUT_MS,
  SAME_POINT_DISTANCE,
} from '../../../src/components/controls/use_double_tap_guard';
import {getCenter} from './pointer';

const CLICK_METHODS = ['click', 'dblclick', 'check', 'uncheck'];
const TAP_INTERVAL_MS = 150;
const TRANSITION_DURATION_MS = 500;

let lastClickTimeMs = 0;
let isLocatorPatched = false;

/** Runs in every frame, and keeps the latest event of each of two types. */
function recordPointerEvents() {
  window.lastEvents = {};
  for (const type of ['mousemove', 'click']) {
    window.addEventListener(type, event => (window.lastEvents[type] = event), {
      capture: true,
    });
  }
}

/** Runs in a frame. Waits until a click at the pointer is not a second tap. */
async function waitForDoubleTapTimeout(_element, {timeoutMs, distance}) {
  const {mousemove, click} = window.lastEvents;
  if (
    click &&
    Math.hypot(mousemove.x - click.x, mousemove.y - click.y) <= distance
  ) {
    const remainingMs = click.timeStamp + timeoutMs - performance.now();
    await new Promise(resolve => setTimeout(resolve, remainingMs + 20));
  }
}

function paceClickMethod(clickMethod) {
  return async function clickAsNewTap(options = {}) {
    if (Date.now() - lastClickTimeMs <= DOUBLE_TAP_TIMEOUT_MS) {
      // Hovering waits until the element has stopped moving.
      await this.hover({position: options.position, force: options.force});
      await this.evaluate(waitForDoubleTapTimeout, {
        timeoutMs: DOUBLE_TAP_TIMEOUT_MS,
        distance: SAME_POINT_DISTANCE,
      });
    }
    await clickMethod.call(this, options);
    lastClickTimeMs = Date.now();
  };
}

/**
 * Makes a locator's click wait when the app would ignore it as the second tap of
 * a double tap. Playwright has no hook before an action, so this wraps the
 * methods of Locator.
 */
export async function paceClicks(page) {
  await page.addInitScript(recordPointerEvents);
  if (!isLocatorPatched) {
    isLocatorPatched = true;
    const locatorPrototype = Object.getPrototypeOf(page.locator('body'));
    for (const name of CLICK_METHODS) {
      locatorPrototype[name] = paceClickMethod(locatorPrototype[name]);
    }
  }
}

/**
 * Taps the center of locator, lets the screen change, and taps the same point.
 * The events are stamped TAP_INTERVAL_MS apart, however slow the machine is.
 */
export async function doubleTapElement(locator) {
  const page = locator.page();
  await locator.hover();
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  const point = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  for (const timeMs of [startTimeMs, startTimeMs + TAP_INTERVAL_MS]) {
    const events = ['mousePressed', 'mouseReleased'].map(type => ({
      type,
      ...point,
      button: 'left',
      clickCount: 1,
      timestamp: timeMs / 1000,
    }));
    await Promise.all(
      events.map(event => session.send('Input.dispatchMouseEvent', event)),
    );
    await page.waitForTimeout(TRANSITION_DURATION_MS);
  }
  await session.detach();
}

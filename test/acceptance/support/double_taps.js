import {
  DOUBLE_TAP_TIMEOUT_MS,
  SAME_POINT_DISTANCE,
} from '../../../src/components/controls/use_double_tap_guard';
import {getCenter} from './pointer';

const COVER_TEST_ID = 'tap-cover';
const TAP_INTERVAL_MS = 150;
const TRANSITION_DURATION_MS = 500;

/** Runs in every frame. Covers each point clicked in the app for durationMs. */
function coverClickedPoints({testId, radius, durationMs}) {
  function coverPoint({clientX, clientY}) {
    const cover = document.createElement('div');
    cover.dataset.testid = testId;
    Object.assign(cover.style, {
      position: 'fixed',
      zIndex: 100000,
      left: `${clientX - radius}px`,
      top: `${clientY - radius}px`,
      padding: `${radius}px`,
      borderRadius: '50%',
    });
    // The body is inert while a card is open, and an inert element is never hit.
    document.documentElement.append(cover);
    setTimeout(() => cover.remove(), durationMs);
  }

  if (window !== window.top) {
    window.addEventListener('click', coverPoint, {capture: true});
  }
}

/**
 * Makes a locator's click wait while the app would ignore it as the second tap
 * of a double tap: Playwright does not click a point that is covered. The second
 * click of dblclick reaches only the cover, so tests use doubleTapElement.
 */
export function paceClicks(page) {
  return page.addInitScript(coverClickedPoints, {
    testId: COVER_TEST_ID,
    radius: SAME_POINT_DISTANCE + 2,
    durationMs: DOUBLE_TAP_TIMEOUT_MS + 10,
  });
}

/** Waits until a click at any point of the app counts as a first tap. */
export function waitForDoubleTapTimeout(page) {
  const covers = page.frameLocator('iframe').getByTestId(COVER_TEST_ID);
  return covers.first().waitFor({state: 'detached'});
}

/**
 * Taps the center of locator, lets the screen change, and taps the same point.
 * The events are stamped TAP_INTERVAL_MS apart, however slow the machine is.
 */
export async function doubleTapElement(locator) {
  const page = locator.page();
  await waitForDoubleTapTimeout(page);
  // Hovering waits until the element has stopped moving.
  await locator.hover();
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
    await waitForDoubleTapTimeout(page);
  }
  await session.detach();
}

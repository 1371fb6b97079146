import {BRIM_IN_FRONT, recordWrites} from '../support';
import {runStopwatch} from '../support/stopwatch_helpers';

const HOUR_MS = 60 * 60 * 1000;

describe('capsule', () => {
  async function runOnScreen() {
    const store = await runStopwatch(1500, BRIM_IN_FRONT);
    store.stopwatch.setScreenFocused(true);
    return store;
  }

  it('is absent while the Stopwatch screen is in view', async () => {
    const {phone} = await runOnScreen();

    expect(phone.windows.capsule).toBeNull();
  });

  it.each([
    ['the screen', ({stopwatch}) => stopwatch.setScreenFocused(false)],
    ['the app', ({phone}) => phone.pressHome()],
  ])('appears when the user leaves %s', async (_, leave) => {
    const store = await runOnScreen();

    leave(store);

    expect(store.phone.windows.capsule).toMatchObject({isRunning: true});
  });

  it('does not appear after a pause on the screen', async () => {
    const {phone, stopwatch} = await runOnScreen();
    stopwatch.toggleRunning();

    phone.pressHome();

    expect(phone.windows.capsule).toBeNull();
  });

  it('opens the mini card on a tap', async () => {
    const {cards, phone} = await runStopwatch(1500);

    phone.pressCapsule();

    expect(cards.current).toEqual({type: 'stopwatch'});
  });

  it('stays, not running, after a pause from the card', async () => {
    const {phone, stopwatch} = await runStopwatch(1500);
    phone.pressCapsule();

    stopwatch.toggleRunning();

    expect(phone.windows.capsule).toMatchObject({
      isRunning: false,
      accumulatedMs: 1500,
    });
  });

  it('of a paused stopwatch goes once its screen was seen', async () => {
    const {phone, stopwatch} = await runStopwatch(1500, BRIM_IN_FRONT);
    stopwatch.toggleRunning();

    stopwatch.setScreenFocused(true);
    stopwatch.setScreenFocused(false);

    expect(phone.windows.capsule).toBeNull();
  });

  it('goes on Reset', async () => {
    const {phone, stopwatch} = await runStopwatch(1500);

    stopwatch.resetTime();

    expect(phone.windows.capsule).toBeNull();
  });

  describe('while it shows', () => {
    // Store flows resume in microtasks, which also run while timers are stopped.
    beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask']}));
    afterEach(() => jest.useRealTimers());

    it('leaves no timer pending', async () => {
      const {phone} = await runStopwatch(1500);

      expect(phone.windows.capsule).not.toBeNull();
      expect(jest.getTimerCount()).toBe(0);
    });

    it('writes nothing to storage', async () => {
      const {phone} = await runStopwatch(1500);

      const writes = await recordWrites(phone, () => {
        phone.advanceTime(HOUR_MS);
        jest.advanceTimersByTime(HOUR_MS);
        phone.lockScreen();
        phone.unlockScreen();
      });

      expect(phone.windows.capsule).not.toBeNull();
      expect(writes).toEqual([]);
    });
  });
});

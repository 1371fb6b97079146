import {createTestStore, flushPromises} from './test_store';

/** Resolves with a store whose stopwatch has run for durationMs. */
export async function runStopwatch(durationMs, phoneState) {
  const store = await createTestStore({phoneState});
  store.stopwatch.toggleRunning();
  await flushPromises();
  store.phone.advanceTime(durationMs);
  return store;
}

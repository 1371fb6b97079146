import fc from 'fast-check';

const SEED = 20270112;

/** Asserts a fast-check property on the same runCount inputs in every run. */
export function assertProperty(property, runCount = 100) {
  return fc.assert(property, {seed: SEED, numRuns: runCount});
}

/** The Jest timeout for tests that start many stores or move megabytes. */
export const LONG_TEST_TIMEOUT_MS = 60_000;

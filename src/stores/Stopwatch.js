import {getEnv, getRoot} from 'mobx-state-tree';
import {buildLapRows} from '../utils/laps';
import {createSingleRecordModel} from './models/SingleRecord';
import {STOPWATCH_STATES, stopwatchSchema} from './schemas/stopwatch';

const IDLE_RECORD = stopwatchSchema.parse({});

// A longer run comes from a damaged start field or a clock that was at 1970.
const MAX_RUNNING_MS = 10 * 365 * 24 * 60 * 60 * 1000;

/** Returns the start fields for a run that began runningMs ago. */
function getStartFields(runningMs, clock) {
  return {
    startedAt: clock.getWallTimeMs() - runningMs,
    startedAtRealtimeMs: Math.round(clock.getElapsedRealtimeMs()) - runningMs,
    bootCount: clock.getBootCount(),
  };
}

/** Returns nowMs - startMs, or null when startMs cannot be the start of a run. */
function measureRun(startMs, nowMs) {
  const runningMs = Math.round(nowMs) - startMs;
  return startMs !== null && runningMs >= 0 && runningMs <= MAX_RUNNING_MS
    ? runningMs
    : null;
}

function getRunningMs(
  {startedAt, startedAtRealtimeMs, bootCount, accumulatedMs, laps},
  clock,
) {
  const realtimeRunMs =
    bootCount === clock.getBootCount()
      ? measureRun(startedAtRealtimeMs, clock.getElapsedRealtimeMs())
      : null;
  const runningMs =
    realtimeRunMs ?? measureRun(startedAt, clock.getWallTimeMs()) ?? 0;
  // The elapsed time is never less than the total of the last lap.
  return Math.max(runningMs, (laps.at(-1) ?? 0) - accumulatedMs);
}

function alignRecord(record, clock) {
  return record.state === STOPWATCH_STATES.running
    ? {...record, ...getStartFields(getRunningMs(record, clock), clock)}
    : record;
}

/**
 * The running time is measured on the realtime clock, which the user cannot
 * set. That clock restarts at boot, after which the wall clock and startedAt
 * measure the time.
 */
export const StopwatchStore = createSingleRecordModel({
  key: 'stopwatch',
  recordSchema: stopwatchSchema,
  prepareRecord: (record, stopwatch) =>
    alignRecord(record, getEnv(stopwatch).clock),
})
  .props({isScreenFocused: false})
  .views(self => ({
    get isRunning() {
      return self.record.state === STOPWATCH_STATES.running;
    },
    get isScreenInView() {
      return (
        self.isScreenFocused && getRoot(self).system.display.isActivityVisible
      );
    },
    get hasCapsule() {
      return !self.isScreenInView && (self.isRunning || self.record.minimized);
    },
    get laps() {
      return self.record.laps;
    },
    get lapRows() {
      return buildLapRows(self.laps);
    },
    getElapsedMs() {
      const {accumulatedMs, startedAtRealtimeMs} = self.record;
      if (!self.isRunning) {
        return accumulatedMs;
      }
      const realtimeMs = getEnv(self).clock.getElapsedRealtimeMs();
      return (
        accumulatedMs +
        Math.max(Math.round(realtimeMs) - startedAtRealtimeMs, 0)
      );
    },
  }))
  .actions(self => {
    const {clock} = getEnv(self);

    return {
      /** Stores start fields that agree with both clocks as they are now. */
      alignWithClocks() {
        if (self.isRunning) {
          self.updateRecord(alignRecord(self.record, clock), {isSilent: true});
        }
      },

      toggleRunning() {
        if (self.isRunning) {
          self.updateRecord({
            ...IDLE_RECORD,
            state: STOPWATCH_STATES.paused,
            accumulatedMs: self.getElapsedMs(),
            laps: self.laps,
            minimized: !self.isScreenInView,
          });
        } else {
          getRoot(self).toasts.withdrawUndo(self.storageKey);
          self.updateRecord({
            state: STOPWATCH_STATES.running,
            minimized: false,
            ...getStartFields(0, clock),
          });
        }
      },

      addLap() {
        if (self.isRunning) {
          self.updateRecord({laps: [...self.laps, self.getElapsedMs()]});
        }
      },

      resetTime() {
        const previousRecord = self.record;
        getRoot(self).toasts.offerUndo({
          kind: self.storageKey,
          describe: () => 'Stopwatch reset',
          undo: () => self.updateRecord(alignRecord(previousRecord, clock)),
        });
        self.updateRecord(IDLE_RECORD);
      },

      setScreenFocused(isFocused) {
        self.isScreenFocused = isFocused;
      },

      /** Removes the capsule of a paused stopwatch. */
      clearMinimized() {
        if (self.record.minimized) {
          self.updateRecord({minimized: false}, {isSilent: true});
        }
      },
    };
  });

import {getEnv, getRoot} from 'mobx-state-tree';
import {createSingleRecordModel} from './models/SingleRecord';
import {stopwatchSchema} from './schemas/stopwatch';

const IDLE_RECORD = stopwatchSchema.parse({});

/** Returns laps (cumulative totals) as rows with splits, newest first. */
function buildLapRows(laps) {
  const rows = laps.map((totalMs, index) => ({
    number: index + 1,
    totalMs,
    splitMs: totalMs - (laps[index - 1] ?? 0),
    rank: null,
  }));
  if (rows.length > 1) {
    const fastest = rows.reduce((best, row) =>
      row.splitMs < best.splitMs ? row : best,
    );
    const slowest = rows.reduce((worst, row) =>
      row.splitMs > worst.splitMs ? row : worst,
    );
    if (fastest !== slowest) {
      fastest.rank = 'fastest';
      slowest.rank = 'slowest';
    }
  }
  return rows.reverse();
}

/** Returns the start fields for a run that began runningMs ago. */
function getStartFields(runningMs, clock) {
  return {
    startedAt: clock.getWallTimeMs() - runningMs,
    startedAtRealtimeMs: Math.round(clock.getElapsedRealtimeMs()) - runningMs,
    bootCount: clock.getBootCount(),
  };
}

function getRunningMs(
  {startedAt, startedAtRealtimeMs, bootCount, accumulatedMs, laps},
  clock,
) {
  if (bootCount === clock.getBootCount()) {
    return Math.round(clock.getElapsedRealtimeMs()) - startedAtRealtimeMs;
  }
  // A clock that went back during the reboot cannot undo a recorded lap.
  const recordedMs = (laps.at(-1) ?? 0) - accumulatedMs;
  return Math.max(clock.getWallTimeMs() - startedAt, recordedMs, 0);
}

function alignRecord(record, clock) {
  return record.state === 'running'
    ? {...record, ...getStartFields(getRunningMs(record, clock), clock)}
    : record;
}

/**
 * The running time is measured on the realtime clock, which the user cannot
 * set. That clock restarts at boot, so startedAt carries the time across one.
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
      return self.record.state === 'running';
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
            state: 'paused',
            accumulatedMs: self.getElapsedMs(),
            laps: self.laps,
            minimized: !self.isScreenInView,
          });
        } else {
          getRoot(self).toasts.withdrawUndo(self.storageKey);
          self.updateRecord({
            state: 'running',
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

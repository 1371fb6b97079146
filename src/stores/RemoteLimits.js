import {flow, getEnv} from 'mobx-state-tree';
import {createSingleRecordModel} from './models/SingleRecord';
import {limitsResponseSchema, remoteLimitsSchema} from './schemas/premium';

const MAX_CACHE_AGE_MS = 6 * 60 * 60 * 1000;

export const RemoteLimitsStore = createSingleRecordModel({
  key: 'remoteLimits',
  recordSchema: remoteLimitsSchema,
  prepareRecord: (record, {isDamaged}) =>
    isDamaged ? {...record, fetchedAt: 0} : record,
})
  .props({isFetching: false})
  .views(self => ({
    /** False while the cached limits are unreadable or damaged. */
    get isKnown() {
      return self.isReady && !self.isDamaged;
    },
  }))
  .actions(self => ({
    /** Fetches the limits when the cache is stale. Any failure keeps the cache. */
    refreshLimits: flow(function* () {
      const {clock, fetchLimits, logFailure} = getEnv(self);
      const cacheAgeMs = Math.abs(
        clock.getWallTimeMs() - self.record.fetchedAt,
      );
      if (
        !fetchLimits ||
        !self.isReady ||
        self.isFetching ||
        cacheAgeMs < MAX_CACHE_AGE_MS
      ) {
        return;
      }
      self.isFetching = true;
      try {
        const limits = limitsResponseSchema.parse(yield fetchLimits());
        self.updateRecord(
          {...limits, fetchedAt: clock.getWallTimeMs()},
          {isSilent: true},
        );
      } catch (error) {
        logFailure('fetchLimits', error);
      }
      self.isFetching = false;
    }),
  }));

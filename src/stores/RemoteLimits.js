import {flow, getEnv} from 'mobx-state-tree';
import {createSingleRecordModel} from './models/Collection';
import {limitsResponseSchema, remoteLimitsSchema} from './models/schemas';

const MAX_CACHE_AGE_MS = 6 * 60 * 60 * 1000;

export const RemoteLimitsStore = createSingleRecordModel(
  'remoteLimits',
  remoteLimitsSchema,
)
  .props({isFetching: false})
  .views(self => ({
    /** False while the defaults stand in for cached values that could not be read. */
    get isKnown() {
      return self.isReady && (!self.isDamaged || self.records.length > 0);
    },
  }))
  .actions(self => ({
    /** Fetches the limits when the cache is stale. Any failure keeps the cache. */
    refreshLimits: flow(function* () {
      const {clock, fetchLimits} = getEnv(self);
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
        self.updateRecord({...limits, fetchedAt: clock.getWallTimeMs()});
      } catch {
        // The cached values, or else the defaults, stay in force.
      }
      self.isFetching = false;
    }),
  }));

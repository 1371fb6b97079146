import {getEnv} from 'mobx-state-tree';
import {createCollectionModel} from './models/Collection';
import {trimmedClipSchema} from './schemas/clips';

export const RETENTION_DAY_COUNT = 30;
const RETENTION_MS = RETENTION_DAY_COUNT * 24 * 60 * 60 * 1000;

const SILENT = {isSilent: true};

/**
 * Clips that one capture evicted together, after a lapse of Premium or a lower
 * limit. A record is {clip, trimmedAt, clipLimit}; the oldest clip is first.
 */
export const TrimmedClipsStore = createCollectionModel({
  key: 'trimmedClips',
  recordSchema: trimmedClipSchema,
})
  .views(self => ({
    get count() {
      return self.records.length;
    },
    /** The distinct times at which records expire, in ascending order. */
    get expiryTimes() {
      const times = self.records.map(({trimmedAt}) => trimmedAt + RETENTION_MS);
      return [...new Set(times)].sort((first, second) => first - second);
    },
  }))
  .actions(self => {
    const {clock} = getEnv(self);

    function removeRecords(isRemoved) {
      if (self.records.some(isRemoved)) {
        self.writeRecords(
          self.records.filter(record => !isRemoved(record)),
          SILENT,
        );
      }
    }

    return {
      addClips(clips, clipLimit) {
        const trimmedAt = clock.getWallTimeMs();
        self.writeRecords(
          self.records.concat(
            clips.map(clip => ({clip, trimmedAt, clipLimit})),
          ),
          SILENT,
        );
      },

      /** Removes the records of clips, which are listed in the history again. */
      removeDuplicates(clips) {
        const hashes = new Set(clips.map(clip => clip.hash));
        removeRecords(record => hashes.has(record.clip.hash));
      },

      removeExpiredClips() {
        const nowMs = clock.getWallTimeMs();
        removeRecords(record => nowMs >= record.trimmedAt + RETENTION_MS);
      },

      /**
       * Removes and returns the newest maxCount clips. The others wait for a
       * limit above clipLimit.
       */
      takeNewestClips(maxCount, clipLimit) {
        const startIndex = Math.max(self.count - maxCount, 0);
        const clips = self.records.slice(startIndex).map(({clip}) => clip);
        self.writeRecords(
          self.records
            .slice(0, startIndex)
            .map(record => ({...record, clipLimit})),
          SILENT,
        );
        return clips;
      },

      /** Removes every record, and returns a function that restores them. */
      clearClips() {
        const {records} = self;
        self.writeRecords([]);
        return () => self.writeRecords(records.concat(self.records));
      },
    };
  });

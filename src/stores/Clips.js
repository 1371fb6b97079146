import {getEnv, getRoot, types} from 'mobx-state-tree';
import {nanoid} from 'nanoid/non-secure';
import {describeCount, formatCount, formatNumber} from '../utils/format';
import {createTextListModel} from './models/TextList';
import {SAVE_OUTCOMES} from './Notes';
import {clipSchema, MAX_CLIP_LENGTH} from './schemas/clips';
import {TrimmedClipsStore} from './TrimmedClips';

export const ADD_OUTCOMES = {
  added: 'added',
  moved: 'moved',
  pinLimitReached: 'pin_limit_reached',
  readFailed: 'read_failed',
  writeFailed: 'write_failed',
};

const describeDeletion = count => describeCount(count, 'item', 'deleted');
const describeClearing = count => `${formatCount(count, 'item')} cleared`;

/** Interleaves two arrays by lastUsedAt, and keeps the order within each. */
function mergeClips(returnedClips, listedClips) {
  const clips = [];
  let listedIndex = 0;
  for (const clip of returnedClips) {
    while (listedClips[listedIndex]?.lastUsedAt < clip.lastUsedAt) {
      clips.push(listedClips[listedIndex++]);
    }
    clips.push(clip);
  }
  return clips.concat(listedClips.slice(listedIndex));
}

/** The clipboard history, and the limit on its length. */
export const ClipsStore = createTextListModel({
  key: 'clips',
  recordSchema: clipSchema,
  getIdentity: clip => clip.hash,
  // A clip that is copied again moves to the end, and gets a new lastUsedAt.
  getPositionKey: clip => `${clip.id}/${clip.lastUsedAt}`,
})
  .props({trimmed: types.optional(TrimmedClipsStore, {})})
  .views(self => ({
    get collections() {
      return [self, self.trimmed];
    },
    /** The clip limit, or null while data that applying it needs is unreadable. */
    get knownLimit() {
      const {limits, premium, remoteLimits} = getRoot(self);
      const isKnown =
        premium.isActive || (premium.isTierKnown && remoteLimits.isKnown);
      return isKnown && self.isReady && self.trimmed.isReady
        ? limits.clipLimit
        : null;
    },
    get evictionLimit() {
      return self.knownLimit ?? Infinity;
    },
    get isOverLimit() {
      return self.count > self.evictionLimit;
    },
    /** The number of unpinned clips that one more clip evicts. */
    get nextEvictionCount() {
      return Math.max(self.count + 1 - self.evictionLimit, 0);
    },
    /** The number of clips to unpin before one more clip can be added. */
    get requiredUnpinCount() {
      return self.nextEvictionCount === 0
        ? 0
        : Math.max(self.pinnedRecords.length + 1 - self.evictionLimit, 0);
    },
    /** The number of clips that clearUnpinned removes. */
    get clearableCount() {
      return self.unpinnedRecords.length + self.trimmed.count;
    },
    get hasLimitRisen() {
      const {knownLimit} = self;
      return (
        knownLimit !== null &&
        self.trimmed.records.some(record => record.clipLimit < knownLimit)
      );
    },
  }))
  .actions(self => {
    const {clock} = getEnv(self);
    const {copying, notes, toasts} = getRoot(self);

    /** Returns the clips that stay. Two or more evicted clips move to trimmed. */
    function evictOldestClips() {
      if (self.nextEvictionCount === 0) {
        return self.records;
      }
      const evictedClips = self.unpinnedRecords
        .slice(-self.nextEvictionCount)
        .reverse();
      if (evictedClips.length > 1) {
        self.trimmed.removeDuplicates(evictedClips);
        self.trimmed.addClips(evictedClips, self.evictionLimit);
      }
      const evictedSet = new Set(evictedClips);
      return self.records.filter(clip => !evictedSet.has(clip));
    }

    function clearTrimmedClips(describe) {
      const {count} = self.trimmed;
      if (count > 0) {
        const restoreClips = self.trimmed.clearClips();
        const undo = () => {
          restoreClips();
          self.trimmed.removeDuplicates(self.records);
        };
        toasts.offerUndo({kind: self.storageKey, count, describe, undo});
      }
    }

    return {
      /**
       * Resolves with one of ADD_OUTCOMES. writeOptions are those of
       * writeRecords; after a failed write the clip is listed and retried.
       */
      async addClip({text, hash, isTruncated, sourcePackage}, writeOptions) {
        if (!self.isReady) {
          return ADD_OUTCOMES.readFailed;
        }
        const duplicate = self.records.find(clip => clip.hash === hash);
        if (!duplicate && self.requiredUnpinCount > 0) {
          return ADD_OUTCOMES.pinLimitReached;
        }
        const nowMs = clock.getWallTimeMs();
        const clip = {
          id: duplicate?.id ?? nanoid(),
          text,
          hash,
          pinned: duplicate?.pinned ?? false,
          isTruncated: duplicate?.isTruncated || isTruncated,
          sourcePackage: sourcePackage ?? duplicate?.sourcePackage ?? null,
          capturedAt: duplicate?.capturedAt ?? nowMs,
          lastUsedAt: nowMs,
        };
        self.trimmed.removeExpiredClips();
        self.trimmed.removeDuplicates([clip]);
        const olderClips = duplicate
          ? self.records.filter(record => record !== duplicate)
          : evictOldestClips();
        if (!(await self.writeRecords(olderClips.concat(clip), writeOptions))) {
          return ADD_OUTCOMES.writeFailed;
        }
        return duplicate ? ADD_OUTCOMES.moved : ADD_OUTCOMES.added;
      },

      /** Lists as many trimmed clips as fit. Call this when hasLimitRisen. */
      restoreTrimmedClips() {
        const {knownLimit, trimmed} = self;
        trimmed.removeExpiredClips();
        trimmed.removeDuplicates(self.records);
        const returnedClips = trimmed.takeNewestClips(
          knownLimit - self.count,
          knownLimit,
        );
        self.writeRecords(mergeClips(returnedClips, self.records), {
          isSilent: true,
        });
      },

      copyClip(clipId) {
        const {isTruncated, text} = self.findRecord(clipId);
        copying.copyText(
          text,
          isTruncated
            ? `Copied, shortened to ${formatNumber(MAX_CLIP_LENGTH)} characters`
            : 'Copied',
        );
      },

      /**
       * Resolves with {noteId, isSaved}. A text that is not saved stays as the
       * draft of noteId, whose editor shows the reason.
       */
      async saveAsNote(clipId) {
        const {text} = self.findRecord(clipId);
        const earlierDraft = notes.unsavedDrafts.find(
          draft => draft.text === text && !notes.findRecord(draft.noteId),
        );
        const noteId = earlierDraft?.noteId ?? nanoid();
        notes.setDraftText(noteId, text);
        const isSaved = (await notes.saveDraft(noteId)) === SAVE_OUTCOMES.saved;
        if (isSaved) {
          toasts.showSuccess('Note saved');
        }
        return {noteId, isSaved};
      },

      deleteClip(clipId) {
        self.removeRecords(clip => clip.id === clipId, {
          describeRemoval: describeDeletion,
        });
      },

      deleteTrimmedClips() {
        clearTrimmedClips(describeDeletion);
      },

      clearUnpinned() {
        self.removeRecords(clip => !clip.pinned, {
          describeRemoval: describeClearing,
        });
        clearTrimmedClips(describeClearing);
      },
    };
  });

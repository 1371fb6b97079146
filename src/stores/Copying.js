import {getEnv, getRoot, types} from 'mobx-state-tree';
import {hashText, isBlank, truncateText} from '../utils/text';
import {MAX_CLIP_LENGTH} from './schemas/clips';

// Android timestamps a clip slightly after writeText returns.
const OWN_COPY_TOLERANCE_MS = 1000;

/** Returns {text, hash, isTruncated} for rawText, or null when it is blank. */
export function prepareClip(rawText) {
  const trimmedText = rawText.trim();
  const text = truncateText(trimmedText, MAX_CLIP_LENGTH).trimEnd();
  if (isBlank(text)) {
    return null;
  }
  return {text, hash: hashText(text), isTruncated: text !== trimmedText};
}

/** Puts text on the system clipboard, and recognizes that copy afterwards. */
export const CopyingStore = types
  .model('Copying')
  .volatile(() => ({
    /** {hash, copiedAt}, or null. It is never stored: a hash reveals a short text. */
    ownCopy: null,
  }))
  .views(self => ({
    /** copiedAt is 0 on phones that record no timestamp. */
    isOwnCopy(hash, copiedAt) {
      const timeMs = copiedAt || getEnv(self).clock.getWallTimeMs();
      return (
        self.ownCopy?.hash === hash &&
        Math.abs(timeMs - self.ownCopy.copiedAt) <= OWN_COPY_TOLERANCE_MS
      );
    },
  }))
  .actions(self => ({
    copyText(text, confirmation) {
      const {clipboard, clock} = getEnv(self);
      clipboard.writeText(text);
      self.ownCopy = {
        hash: prepareClip(text)?.hash,
        copiedAt: clock.getWallTimeMs(),
      };
      getRoot(self).toasts.showSuccess(confirmation);
    },
  }));

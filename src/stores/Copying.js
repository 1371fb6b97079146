import {getEnv, getRoot, types} from 'mobx-state-tree';
import {hashText, isBlank, truncateText} from '../utils/text';
import {MAX_CLIP_LENGTH} from './schemas/clips';

// Android timestamps a clip slightly after writeText returns.
const OWN_COPY_TOLERANCE_MS = 1000;

export const READ_OUTCOMES = {
  text: 'text',
  empty: 'empty',
  notText: 'not_text',
  sensitive: 'sensitive',
  password: 'password',
  failed: 'clipboard_failed',
};

/** The message for each of READ_OUTCOMES that comes without text. */
export const READ_FAILURE_MESSAGES = {
  [READ_OUTCOMES.empty]: 'Your clipboard is empty',
  [READ_OUTCOMES.notText]: 'Brim keeps only text, not images or files',
  [READ_OUTCOMES.sensitive]: 'Brim skips this copy: it’s marked as sensitive',
  [READ_OUTCOMES.password]:
    'Brim skips this copy: it came from a password field',
  [READ_OUTCOMES.failed]: 'Couldn’t read your clipboard. Try again.',
};

/** Returns the outcome that forbids reading the described clip, or null. */
function validateDescription(description) {
  if (description === null) {
    return READ_OUTCOMES.empty;
  }
  if (description.isSensitive) {
    return READ_OUTCOMES.sensitive;
  }
  if (description.isPassword) {
    return READ_OUTCOMES.password;
  }
  return description.isText ? null : READ_OUTCOMES.notText;
}

/** Returns {text, hash, isTruncated} for rawText, or null when it is blank. */
export function prepareClip(rawText) {
  const trimmedText = rawText.trim();
  const text = truncateText(trimmedText, MAX_CLIP_LENGTH).trimEnd();
  if (isBlank(text)) {
    return null;
  }
  return {text, hash: hashText(text), isTruncated: text !== trimmedText};
}

/** Reads and writes the system clipboard, and recognizes Brim's own copy. */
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
    /**
     * Resolves with {outcome, text}. outcome is one of READ_OUTCOMES, and text
     * is trimmed, or null unless outcome is READ_OUTCOMES.text.
     */
    async readClipboard() {
      const {clipboard, logFailure} = getEnv(self);
      try {
        const refusal = validateDescription(
          await clipboard.getClipDescription(),
        );
        if (refusal) {
          return {outcome: refusal, text: null};
        }
        const text = (await clipboard.readText()).trim();
        return isBlank(text)
          ? {outcome: READ_OUTCOMES.empty, text: null}
          : {outcome: READ_OUTCOMES.text, text};
      } catch (error) {
        logFailure('readClipboard', error);
        return {outcome: READ_OUTCOMES.failed, text: null};
      }
    },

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

import {getEnv, getRoot, types} from 'mobx-state-tree';
import {formatNumber} from '../utils/format';
import {ADD_OUTCOMES} from './Clips';
import {prepareClip, READ_FAILURE_MESSAGES, READ_OUTCOMES} from './Copying';

const SUCCESS_MESSAGES = {
  [ADD_OUTCOMES.added]: 'Saved to history',
  [ADD_OUTCOMES.moved]: 'Already saved, moved to the top',
};

/** Saves text from the system clipboard to the history. */
export const CaptureStore = types
  .model('Capture')
  .views(self => ({
    get isActive() {
      const {service, settings} = getRoot(self);
      return settings.record.clipCaptureEnabled && service.isRunning;
    },
  }))
  .actions(self => {
    const {clipboard} = getEnv(self);
    const root = getRoot(self);
    const {clips, copying, settings, toasts} = root;

    const loadCollections = () =>
      Promise.all([
        settings.loadRecords(),
        root.loadLimits(),
        ...clips.collections.map(collection => collection.loadRecords()),
      ]);

    function showRefusal(outcome) {
      if (outcome === ADD_OUTCOMES.readFailed) {
        toasts.showError(
          'Not saved: Brim couldn’t open your clipboard history.',
        );
      } else if (outcome === ADD_OUTCOMES.pinLimitReached) {
        toasts.showError(
          `Not saved: pinned items fill the limit of ${formatNumber(clips.evictionLimit)}. Unpin ${formatNumber(clips.requiredUnpinCount)} to make room.`,
        );
      }
    }

    /** Resolves with whether the history stored the copy. */
    async function storeCopy({text, sourcePackage, copiedAt}) {
      await loadCollections();
      const clip = prepareClip(text);
      if (!self.isActive || !clip || copying.isOwnCopy(clip.hash, copiedAt)) {
        return false;
      }
      const outcome = await clips.addClip(
        {...clip, sourcePackage},
        {isSilent: true},
      );
      showRefusal(outcome);
      return outcome in SUCCESS_MESSAGES;
    }

    return {
      /** Handles a {text, sourcePackage, copiedAt} event of the clipboard service. */
      async captureCopy(copy) {
        if (!(await storeCopy(copy))) {
          // Otherwise a phone without clip timestamps drops the same text next time.
          clipboard.resetLastCopy();
        }
      },

      async saveCurrentClipboard() {
        const {outcome: readOutcome, text} = await copying.readClipboard();
        const clip = text && prepareClip(text);
        if (!clip) {
          // prepareClip refuses a text that is blank once it is shortened.
          const failure = text ? READ_OUTCOMES.empty : readOutcome;
          toasts.showError(READ_FAILURE_MESSAGES[failure]);
          return;
        }
        await loadCollections();
        const outcome = await clips.addClip({...clip, sourcePackage: null});
        if (outcome in SUCCESS_MESSAGES) {
          toasts.showSuccess(SUCCESS_MESSAGES[outcome]);
        } else {
          showRefusal(outcome);
        }
      },
    };
  });

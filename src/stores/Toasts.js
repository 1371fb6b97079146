import {getEnv, getRoot, types} from 'mobx-state-tree';

export const TOAST_HOSTS = {app: 'app', card: 'card'};
export const TOAST_TONES = {success: 'success', error: 'error', info: 'info'};

/** Describes each kind of change once, with the sum of its counts. */
function describeChanges(changes) {
  const totals = new Map();
  for (const {kind, count, describe} of changes) {
    totals.set(kind, {describe, count: (totals.get(kind)?.count ?? 0) + count});
  }
  return [...totals.values()]
    .map(({count, describe}) => describe(count))
    .join(' · ');
}

/** One toast, which holds a message, an offer to undo, or both. */
export const ToastsStore = types
  .model('Toasts')
  .volatile(() => ({
    /** {message, tone}, or null. */
    current: null,
    /** The arguments of offerUndo, oldest first. */
    undoableChanges: [],
  }))
  .views(self => ({
    /** The React root that can draw a toast: one of TOAST_HOSTS, or null. */
    get hostName() {
      const {cards, system} = getRoot(self);
      if (cards.current) {
        return TOAST_HOSTS.card;
      }
      return system.display.isActivityVisible ? TOAST_HOSTS.app : null;
    },
    get isShown() {
      return self.current !== null || self.undoableChanges.length > 0;
    },
    /** What Undo would revert, or null while nothing can be undone. */
    get undoMessage() {
      return self.undoableChanges.length > 0
        ? describeChanges(self.undoableChanges)
        : null;
    },
  }))
  .actions(self => {
    const {overlay} = getEnv(self);

    function showMessage(message, tone) {
      if (self.hostName) {
        self.current = {message, tone};
      } else {
        overlay.showToast(message, tone);
      }
    }

    return {
      showSuccess(message) {
        showMessage(message, TOAST_TONES.success);
      },

      showError(message) {
        showMessage(message, TOAST_TONES.error);
      },

      showInfo(message) {
        showMessage(message, TOAST_TONES.info);
      },

      /**
       * Adds a change to the offer. The counts of one kind add up, and the
       * newest describe(totalCount) of that kind returns its message.
       */
      offerUndo({kind, describe, undo, count = 1}) {
        if (!self.hostName) {
          overlay.showToast(describe(count), TOAST_TONES.info);
          return;
        }
        if (self.current?.tone === TOAST_TONES.success) {
          self.current = null;
        }
        self.undoableChanges = [
          ...self.undoableChanges,
          {kind, describe, undo, count},
        ];
      },

      /** Ends the offer for changes of kind, which can no longer be reverted. */
      withdrawUndo(kind) {
        if (self.undoableChanges.some(change => change.kind === kind)) {
          self.undoableChanges = self.undoableChanges.filter(
            change => change.kind !== kind,
          );
        }
      },

      /** Reverts every offered change, newest first. */
      runUndo() {
        const changes = self.undoableChanges;
        self.dismissToast();
        changes.toReversed().forEach(change => change.undo());
      },

      dismissMessage() {
        self.current = null;
      },

      dismissUndo() {
        self.undoableChanges = [];
      },

      dismissToast() {
        self.dismissMessage();
        self.dismissUndo();
      },
    };
  });

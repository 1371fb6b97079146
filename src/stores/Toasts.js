import {getEnv, getRoot, types} from 'mobx-state-tree';

export const ToastsStore = types
  .model('Toasts')
  .volatile(() => ({
    /** {message, tone, undo}, or null. */
    current: null,
  }))
  .views(self => ({
    /** The React root that can draw a toast: 'card', 'app' or null. */
    get hostName() {
      const {cards, system} = getRoot(self);
      if (cards.current) {
        return 'card';
      }
      return system.display.isActivityVisible ? 'app' : null;
    },
  }))
  .actions(self => {
    function showToast(message, tone, undo = null) {
      if (self.hostName) {
        self.current = {message, tone, undo};
      } else {
        getEnv(self).overlay.showToast(message);
      }
    }

    return {
      showSuccess(message) {
        showToast(message, 'success');
      },
      showError(message) {
        showToast(message, 'error');
      },
      showUndo(message, undo) {
        showToast(message, 'neutral', undo);
      },
      runUndo() {
        const undo = self.current?.undo;
        self.current = null;
        undo?.();
      },
      dismissToast() {
        self.current = null;
      },
    };
  });

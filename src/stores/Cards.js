import {getRoot, types} from 'mobx-state-tree';

const DISMISS_MESSAGES = {
  blocked: 'Android doesn’t allow cards over this screen',
  failed: 'Couldn’t open the card',
};

export const CardsStore = types
  .model('Cards')
  .volatile(() => ({
    /**
     * The open card, or null. Its type is 'quick_note', 'panel', 'clipboard',
     * 'stopwatch' or 'app_not_found'; the last also has action and target.
     */
    current: null,
  }))
  .actions(self => ({
    openCard(card) {
      if (getRoot(self).system.canShowWindows) {
        self.current = card;
      }
    },

    closeCard() {
      self.current = null;
    },

    toggleCard(type) {
      if (self.current?.type === type) {
        self.closeCard();
      } else {
        self.openCard({type});
      }
    },

    /** Closes the card for a dismiss reason of the overlay service. */
    dismissCard(reason) {
      const wasOpen = self.current !== null;
      self.closeCard();
      if (wasOpen && reason in DISMISS_MESSAGES) {
        getRoot(self).toasts.showError(DISMISS_MESSAGES[reason]);
      }
    },

    /** Closes the card before callback runs, so that its toast is not drawn there. */
    closeCardAndRun(callback) {
      self.closeCard();
      callback();
    },
  }));

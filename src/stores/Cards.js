import {types} from 'mobx-state-tree';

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
      self.current = card;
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

    /** Closes the card before callback runs, so that its toast is not drawn there. */
    closeCardAndRun(callback) {
      self.closeCard();
      callback();
    },
  }));

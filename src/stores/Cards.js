import {types} from 'mobx-state-tree';

export const CARD_TYPES = {
  quickNote: 'quick_note',
  notes: 'notes',
  /** With query and saveCount once another view has covered it. */
  noteSearch: 'note_search',
  /** With noteId, and isAdding to focus the field that adds a line. */
  note: 'note',
  /** With noteId. */
  noteEditor: 'note_editor',
  panel: 'panel',
  clipboard: 'clipboard',
  /** With clipId. */
  clip: 'clip',
  stopwatch: 'stopwatch',
  /** With action and target. */
  appNotFound: 'app_not_found',
  /** With action and target. */
  noteNotFound: 'note_not_found',
};

// A type that is not declared here opens without the keyboard.
const CARD_DECLARATIONS = {
  [CARD_TYPES.quickNote]: {needsKeyboard: () => true},
  [CARD_TYPES.noteEditor]: {needsKeyboard: () => true},
  [CARD_TYPES.noteSearch]: {needsKeyboard: view => view.query === undefined},
  [CARD_TYPES.note]: {needsKeyboard: view => view.isAdding === true},
};

/** The card over other apps, as a stack of {type, ...parameters} views. */
export const CardsStore = types
  .model('Cards')
  .volatile(() => ({
    /** The view that opened the card is first. Empty while no card is open. */
    stack: [],
  }))
  .views(self => ({
    /** The visible view, or null. */
    get current() {
      return self.stack.at(-1) ?? null;
    },
    get needsKeyboard() {
      const declaration = CARD_DECLARATIONS[self.current?.type];
      return declaration?.needsKeyboard(self.current) ?? false;
    },
    get hasPreviousView() {
      return self.stack.length > 1;
    },
  }))
  .actions(self => ({
    openCard(view) {
      self.stack = [view];
    },

    closeCard() {
      if (self.current) {
        self.stack = [];
      }
    },

    /** Closes the card if it was opened with the same type and parameters. */
    toggleCard(type, parameters = {}) {
      const view = {type, ...parameters};
      const isOpen = Object.entries(view).every(
        ([name, value]) => self.stack[0]?.[name] === value,
      );
      if (isOpen) {
        self.closeCard();
      } else {
        self.openCard(view);
      }
    },

    /** Shows view in the open card. A view of its type in the stack is replaced. */
    showView(view) {
      if (self.current) {
        const index = self.stack.findIndex(({type}) => type === view.type);
        self.stack = [
          ...self.stack.slice(0, index < 0 ? undefined : index),
          view,
        ];
      }
    },

    /** Changes parameters of the visible view, which it has again after goBack. */
    updateView(changes) {
      if (self.current) {
        self.stack = [
          ...self.stack.slice(0, -1),
          {...self.current, ...changes},
        ];
      }
    },

    /** Shows the previous view, or closes the card if there is none. */
    goBack() {
      self.stack = self.stack.slice(0, -1);
    },

    /** Closes the card before callback runs, so that its toast is not drawn there. */
    closeCardAndRun(callback) {
      self.closeCard();
      callback();
    },
  }));

import {flow, getEnv, types} from 'mobx-state-tree';
import {AppsStore} from './Apps';
import {BackupStore} from './Backup';
import {CaptureStore} from './Capture';
import {CardsStore} from './Cards';
import {ClipsStore} from './Clips';
import {ContactsStore} from './Contacts';
import {CopyingStore} from './Copying';
import {HelpStore} from './Help';
import {NoteLinesStore} from './NoteLines';
import {NotesStore} from './Notes';
import {PersistenceStore} from './Persistence';
import {PremiumStore} from './Premium';
import {RemoteLimitsStore} from './RemoteLimits';
import {PREMIUM_SLOT_LIMIT} from './schemas/premium';
import {ServiceStore} from './Service';
import {SettingsStore} from './Settings';
import {ShortcutsStore} from './Shortcuts';
import {StopwatchStore} from './Stopwatch';
import {SystemStore} from './System';
import {ToastsStore} from './Toasts';
import {ZoneStore} from './Zone';

const CARD_FAILURE_MESSAGES = {
  blocked: 'Android doesn’t allow cards over this screen',
  failed: 'Couldn’t open the card',
};

const PREMIUM_LIMITS = {
  noteLimit: Infinity,
  clipLimit: Infinity,
  slotLimit: PREMIUM_SLOT_LIMIT,
};

export const RootStore = types
  .model('Root', {
    // Through getRoot, a store uses only the stores listed before it.
    system: types.optional(SystemStore, {}),
    cards: types.optional(CardsStore, {}),
    apps: types.optional(AppsStore, {}),
    toasts: types.optional(ToastsStore, {}),
    copying: types.optional(CopyingStore, {}),
    premium: types.optional(PremiumStore, {}),
    remoteLimits: types.optional(RemoteLimitsStore, {}),
    settings: types.optional(SettingsStore, {}),
    service: types.optional(ServiceStore, {}),
    zone: types.optional(ZoneStore, {}),
    contacts: types.optional(ContactsStore, {}),
    stopwatch: types.optional(StopwatchStore, {}),
    notes: types.optional(NotesStore, {}),
    noteLines: types.optional(NoteLinesStore, {}),
    clips: types.optional(ClipsStore, {}),
    capture: types.optional(CaptureStore, {}),
    shortcuts: types.optional(ShortcutsStore, {}),
    backup: types.optional(BackupStore, {}),
    help: types.optional(HelpStore, {}),
    persistence: types.optional(PersistenceStore, {}),
    /** True once everything that a gesture needs has been read. */
    isStarted: false,
  })
  .volatile(() => ({
    /** The routes that a card asked the app to show above Home, or null. */
    requestedRoutes: null,
  }))
  .views(self => ({
    get freeLimits() {
      const {freeNoteLimit, freeClipLimit, freePanelSlots} =
        self.remoteLimits.record;
      return {
        noteLimit: freeNoteLimit,
        clipLimit: freeClipLimit,
        slotLimit: freePanelSlots,
      };
    },
    /** An entitlement that could not be read may be Premium, so it limits nothing. */
    get limits() {
      const {isActive, isTierKnown} = self.premium;
      return isTierKnown && !isActive ? self.freeLimits : PREMIUM_LIMITS;
    },
  }))
  .actions(self => ({
    loadStartupData: flow(function* () {
      yield Promise.all([
        self.system.loadState(),
        self.persistence.loadStartupCollections(),
      ]);
      self.isStarted = true;
    }),

    loadLimits() {
      return Promise.all([
        self.premium.loadRecords(),
        self.remoteLimits.loadRecords(),
      ]);
    },

    /** Closes the card for a dismiss reason of the overlay service. */
    dismissCard(reason) {
      const wasOpen = self.cards.current !== null;
      self.cards.closeCard();
      if (wasOpen && reason in CARD_FAILURE_MESSAGES) {
        self.toasts.showError(CARD_FAILURE_MESSAGES[reason]);
      }
    },

    /** Opens the app from a card. routes is an array of {name, params}. */
    openScreens(routes) {
      self.requestedRoutes = routes;
      getEnv(self).overlay.openActivity();
      self.cards.closeCard();
    },

    clearRequestedRoutes() {
      self.requestedRoutes = null;
    },
  }));

import {flow, getEnv, types} from 'mobx-state-tree';
import {AppsStore} from './Apps';
import {CaptureStore} from './Capture';
import {CardsStore} from './Cards';
import {ClipsStore} from './Clips';
import {ContactsStore} from './Contacts';
import {NotesStore} from './Notes';
import {PremiumStore} from './Premium';
import {RemoteLimitsStore} from './RemoteLimits';
import {SettingsStore} from './Settings';
import {ShortcutsStore} from './Shortcuts';
import {StopwatchStore} from './Stopwatch';
import {SystemStore} from './System';
import {ToastsStore} from './Toasts';

export const PREMIUM_SLOT_LIMIT = 16;

const loadAll = stores => Promise.all(stores.map(store => store.load()));

export const RootStore = types
  .model('Root', {
    apps: types.optional(AppsStore, {}),
    capture: types.optional(CaptureStore, {}),
    cards: types.optional(CardsStore, {}),
    clips: types.optional(ClipsStore, {}),
    contacts: types.optional(ContactsStore, {}),
    notes: types.optional(NotesStore, {}),
    premium: types.optional(PremiumStore, {}),
    remoteLimits: types.optional(RemoteLimitsStore, {}),
    settings: types.optional(SettingsStore, {}),
    shortcuts: types.optional(ShortcutsStore, {}),
    stopwatch: types.optional(StopwatchStore, {}),
    system: types.optional(SystemStore, {}),
    toasts: types.optional(ToastsStore, {}),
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
        slotLimit: Math.min(freePanelSlots, PREMIUM_SLOT_LIMIT),
      };
    },
    get limits() {
      return self.premium.isActive
        ? {
            noteLimit: Infinity,
            clipLimit: Infinity,
            slotLimit: PREMIUM_SLOT_LIMIT,
          }
        : self.freeLimits;
    },
    get startupCollections() {
      return [
        self.settings,
        ...self.shortcuts.collections,
        self.premium,
        self.remoteLimits,
        self.stopwatch,
      ];
    },
    get deferredCollections() {
      return [
        self.notes.cardDrafts,
        self.notes.editorDrafts,
        self.capture,
        self.notes,
        self.clips,
      ];
    },
    get collections() {
      return [...self.startupCollections, ...self.deferredCollections];
    },
    get hasDamagedData() {
      return self.collections.some(collection => collection.isDamaged);
    },
  }))
  .actions(self => ({
    loadStartupData: flow(function* () {
      yield loadAll([self.system, ...self.startupCollections]);
      self.isStarted = true;
    }),

    loadDeferredData: flow(function* () {
      yield loadAll(self.deferredCollections);
      self.notes.clearRedundantDrafts();
    }),

    loadLimits() {
      return loadAll([self.premium, self.remoteLimits]);
    },

    retryFailedReads() {
      return Promise.all([
        loadAll(self.startupCollections),
        self.loadDeferredData(),
      ]);
    },

    /** Rewrites damaged collections, which moves the damage to recovery keys. */
    acknowledgeDamage() {
      self.collections
        .filter(collection => collection.isDamaged)
        .forEach(collection => collection.rewriteRecords());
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

import {createClock} from './clock';
import {DEFAULT_STATE} from './default_state';
import {createLifecycleControls} from './lifecycle_controls';
import {createNavigationControls} from './navigation_controls';
import {PACKAGES} from './packages';
import {createRuntime} from './runtime';
import {getCardRefusal, getWindows, isServiceConnected} from './selectors';
import {createUserControls} from './user_controls';

function assertKnownFields(patch) {
  const unknownField = Object.keys(patch).find(key => !(key in DEFAULT_STATE));
  if (unknownField) {
    throw new Error(`"${unknownField}" is not a field of DEFAULT_STATE.`);
  }
}

// Android creates the Activity of the app in front, and keeps a process
// running for an Activity or a connected accessibility service.
function startRequiredComponents(state) {
  const hasActivity =
    state.hasActivity || state.foregroundApp === PACKAGES.brim;
  const isProcessRunning =
    state.isProcessRunning || hasActivity || isServiceConnected(state);
  return {...state, hasActivity, isProcessRunning};
}

/**
 * Creates a simulated phone, which outlives the app's process. storageRows
 * maps keys to stored strings, clock holds the options of createClock, and
 * every other option overrides a field of DEFAULT_STATE.
 */
export function createPhone({storageRows = {}, clock, ...initialState} = {}) {
  assertKnownFields(initialState);
  const subscribers = new Set();

  const phone = {
    state: startRequiredComponents({...DEFAULT_STATE, ...initialState}),
    storageRows: new Map(Object.entries(storageRows)),
    clock: createClock(clock),
    runtime: createRuntime(),
    logs: {
      launches: [], // {packageName, intent} for each app that Brim opened.
      globalActions: [], // The actions that Android accepted.
      mediaKeys: [],
      vibrations: [], // Haptic levels.
      screenshots: [], // {foregroundApp}
      failures: [], // The operation of each logFailure.
      toasts: [], // Messages.
      storageReads: [], // The keys of each getMany.
      storageWrites: [], // The keys of each successful setMany or removeMany.
    },

    /** The windows on the screen: {zone, card, capsule, toast}. */
    get windows() {
      return getWindows(phone.state);
    },

    updateState(patch) {
      assertKnownFields(patch);
      const previousState = phone.state;
      const state = startRequiredComponents({...previousState, ...patch});
      const cardRefusal = state.card && getCardRefusal(state);
      phone.state = cardRefusal ? {...state, card: null} : state;
      phone.runtime.emitEvent('stateChange', {
        state: phone.state,
        previousState,
      });
      if (cardRefusal) {
        phone.runtime.emitEvent('cardDismiss', cardRefusal);
      }
      [...subscribers].forEach(subscriber => subscriber());
    },

    addStateListener(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
  };

  return Object.assign(
    phone,
    createLifecycleControls(phone),
    createNavigationControls(phone),
    createUserControls(phone),
  );
}

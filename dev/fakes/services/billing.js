import {PURCHASE_STATUSES} from '../../../src/utils/service_outcomes';
import {
  didActivityResume,
  isActivityResumed,
  isActivityVisible,
} from '../phone/selectors';
import {promptDialog, waitForState} from './helpers';

export const FAKE_PRODUCT = {productId: 'brim_premium', price: '$3.99'};
export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

const IDLE_TIMEOUT_MS = 60000;

const isStoreAvailable = state =>
  !state.isAirplaneMode && state.storeOutcome !== PURCHASE_STATUSES.unavailable;

const getQueryStatus = state =>
  isStoreAvailable(state)
    ? (state.staleCacheStatus ?? state.purchaseStatus)
    : PURCHASE_STATUSES.unavailable;

const createResult = status =>
  status === PURCHASE_STATUSES.purchased
    ? {
        status,
        productId: FAKE_PRODUCT.productId,
        purchaseToken: FAKE_PURCHASE_TOKEN,
      }
    : {status};

export function createFakeBilling(phone, runtime) {
  let lastRequestAtMs = -Infinity;

  const isConnected = () =>
    isActivityVisible(phone.state) ||
    phone.clock.getElapsedRealtimeMs() - lastRequestAtMs < IDLE_TIMEOUT_MS;

  function connectToStore() {
    lastRequestAtMs = phone.clock.getElapsedRealtimeMs();
    return waitForState(phone, runtime, state => !state.isStoreStalled);
  }

  function processStatus(status) {
    const {state} = phone;
    const isSettled =
      status === PURCHASE_STATUSES.purchased ||
      (status === PURCHASE_STATUSES.notOwned && isActivityVisible(state));
    if (
      status === PURCHASE_STATUSES.pending ||
      (isSettled && state.hasUnsettledPurchase)
    ) {
      phone.updateState({hasUnsettledPurchase: !isSettled});
    }
    return createResult(status);
  }

  const queryPurchase = () => processStatus(getQueryStatus(phone.state));

  function refreshPurchase() {
    connectToStore();
    if (!phone.state.isStoreStalled) {
      runtime.emitEvent('purchaseChange', queryPurchase());
    }
  }

  async function runPurchaseFlow() {
    const {storeOutcome, purchaseStatus} = phone.state;
    const answer =
      storeOutcome === 'prompt'
        ? await promptDialog(phone, runtime, 'purchase')
        : storeOutcome;
    const isOrdered =
      answer === PURCHASE_STATUSES.purchased ||
      answer === PURCHASE_STATUSES.pending;
    phone.updateState({
      dialog: null,
      purchaseStatus: isOrdered ? answer : purchaseStatus,
    });
    return answer ?? PURCHASE_STATUSES.cancelled;
  }

  runtime.addListener('stateChange', ({state, previousState}) => {
    const didUnlock = previousState.isLocked && !state.isLocked;
    if (
      didActivityResume(state, previousState) ||
      (didUnlock && state.hasUnsettledPurchase)
    ) {
      refreshPurchase();
    }
  });

  runtime.addListener('storeUpdate', () => {
    if (isConnected() && isStoreAvailable(phone.state)) {
      refreshPurchase();
    }
  });

  return {
    async getProduct() {
      await connectToStore();
      return isStoreAvailable(phone.state) ? {...FAKE_PRODUCT} : null;
    },

    async buy() {
      await connectToStore();
      const {state} = phone;
      if (!isStoreAvailable(state) || !isActivityResumed(state)) {
        return createResult(PURCHASE_STATUSES.unavailable);
      }
      // The purchase sheet asks Play's server, which also refreshes the cache.
      phone.updateState({staleCacheStatus: null});
      return state.purchaseStatus === PURCHASE_STATUSES.notOwned
        ? processStatus(await runPurchaseFlow())
        : queryPurchase();
    },

    async restore() {
      await connectToStore();
      return queryPurchase();
    },

    onChange(listener) {
      const unsubscribe = runtime.addListener('purchaseChange', listener);
      refreshPurchase();
      return unsubscribe;
    },
  };
}

import {didActivityResume, isActivityResumed} from '../phone/selectors';
import {promptDialog, waitForState} from './helpers';

export const FAKE_PRODUCT = {productId: 'brim_premium', price: '$3.99'};
export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

const isStoreAvailable = state =>
  !state.isAirplaneMode && state.storeOutcome !== 'unavailable';

const createResult = status =>
  status === 'purchased'
    ? {
        status,
        productId: FAKE_PRODUCT.productId,
        purchaseToken: FAKE_PURCHASE_TOKEN,
      }
    : {status};

const queryPurchase = state =>
  createResult(
    isStoreAvailable(state)
      ? (state.staleCacheStatus ?? state.purchaseStatus)
      : 'unavailable',
  );

export function createFakeBilling(phone, runtime) {
  const waitForStore = () =>
    waitForState(phone, runtime, state => !state.isStoreStalled);

  async function runPurchaseFlow() {
    const {storeOutcome, purchaseStatus} = phone.state;
    const answer =
      storeOutcome === 'prompt'
        ? await promptDialog(phone, runtime, 'purchase')
        : storeOutcome;
    const isOrdered = answer === 'purchased' || answer === 'pending';
    phone.update({
      dialog: null,
      purchaseStatus: isOrdered ? answer : purchaseStatus,
    });
    return answer ?? 'cancelled';
  }

  runtime.addListener('stateChange', ({state, previousState}) => {
    if (didActivityResume(state, previousState)) {
      runtime.emit('purchaseChange');
    }
  });

  return {
    async getProduct() {
      await waitForStore();
      return isStoreAvailable(phone.state) ? {...FAKE_PRODUCT} : null;
    },

    async buy() {
      await waitForStore();
      const {state} = phone;
      if (!isStoreAvailable(state) || !isActivityResumed(state)) {
        return createResult('unavailable');
      }
      // The purchase sheet asks Play's server, which also refreshes the cache.
      phone.update({staleCacheStatus: null});
      return state.purchaseStatus === 'not_owned'
        ? createResult(await runPurchaseFlow())
        : queryPurchase(phone.state);
    },

    async restore() {
      await waitForStore();
      return queryPurchase(phone.state);
    },

    onChange(listener) {
      const unsubscribe = runtime.addListener('purchaseChange', () => {
        if (!phone.state.isStoreStalled) {
          listener(queryPurchase(phone.state));
        }
      });
      runtime.emit('purchaseChange');
      return unsubscribe;
    },
  };
}

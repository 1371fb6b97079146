import {NativeModules} from 'react-native';
import {addNativeListener, EVENTS} from './events';

export function createBillingService() {
  const {BrimBilling} = NativeModules;
  return {
    getProduct: () => BrimBilling.getProduct(),
    buy: () => BrimBilling.buy(),
    restore: () => BrimBilling.restore(),
    onChange(listener) {
      const removeListener = addNativeListener(EVENTS.purchaseChange, listener);
      // On a cold start the Activity resumes before any listener exists.
      BrimBilling.refreshPurchases();
      return removeListener;
    },
  };
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import {BILLING_OPERATIONS, PRICE_STATUSES} from '../../stores/Premium';
import {PURCHASE_STATUSES} from '../../utils/service_outcomes';

const SUCCESS_TITLES = {
  [BILLING_OPERATIONS.buy]: 'Thank you!',
  [BILLING_OPERATIONS.restore]: 'Purchase restored',
};

const FAILURE_NOTICES = {
  [PURCHASE_STATUSES.notOwned]: {
    icon: SearchX,
    tint: 'neutral',
    title: 'Nothing to restore',
    message: 'Google Play lists no Premium purchase for this account.',
  },
  [PURCHASE_STATUSES.refused]: {
    icon: CircleAlert,
    tint: 'red',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in Google Play.',
  },
  [PURCHASE_STATUSES.unavailable]: {
    icon: CloudOff,
    tint: 'red',
    title: 'Couldn’t reach Google Play',
    message: 'Check your connection and try again.',
  },
};

const PENDING_NOTICE = {
  icon: Hourglass,
  tint: 'amber',
  title: 'Payment pending',
  message: 'Premium unlocks as soon as Google Play confirms it.',
};

const DECLINED_NOTICE = {
  icon: CircleAlert,
  tint: 'red',
  title: 'The payment didn’t go through',
  message: 'It was declined or cancelled in Google Play. You can try again.',
};

const NO_PRICE_NOTICE = {
  icon: CloudOff,
  tint: 'neutral',
  title: 'Price unavailable',
  message: 'Connect to the internet and sign in to Google Play.',
};

function selectSuccessNotice({operation, status}) {
  // A pending purchase has been paid once Premium is active.
  const isSuccess =
    status === PURCHASE_STATUSES.purchased ||
    status === PURCHASE_STATUSES.pending;
  return isSuccess
    ? {
        icon: CircleCheck,
        tint: 'green',
        title: SUCCESS_TITLES[operation],
        message: 'Your limits are lifted.',
      }
    : null;
}

/** Returns the Notice props for the state of the premium store, or null. */
export function selectPurchaseNotice(premium) {
  const {lastOutcome} = premium;
  if (premium.isActive) {
    return lastOutcome && selectSuccessNotice(lastOutcome);
  }
  if (premium.isPaymentPending) {
    return PENDING_NOTICE;
  }
  if (premium.isPaymentDeclined) {
    return DECLINED_NOTICE;
  }
  const hasNoPrice = premium.priceStatus === PRICE_STATUSES.unavailable;
  return (
    FAILURE_NOTICES[lastOutcome?.status] ??
    (hasNoPrice ? NO_PRICE_NOTICE : null)
  );
}

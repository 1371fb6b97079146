import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {Notice} from '../../components/feedback/notice';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';

const NOTICES = {
  pending: {
    icon: Hourglass,
    tint: 'amber',
    title: 'Payment pending',
    message: 'Premium unlocks as soon as Google Play confirms it.',
  },
  restored: {
    icon: CircleCheck,
    tint: 'green',
    title: 'Purchase restored',
    message: 'Your limits are lifted.',
  },
  not_owned: {
    icon: SearchX,
    tint: 'neutral',
    title: 'Nothing to restore',
    message: 'This Google Play account hasn’t bought Premium.',
  },
  refused: {
    icon: CircleAlert,
    tint: 'red',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in Google Play.',
  },
  unavailable: {
    icon: CloudOff,
    tint: 'red',
    title: 'Couldn’t reach Google Play',
    message: 'Check your connection and try again.',
  },
  no_price: {
    icon: CloudOff,
    tint: 'neutral',
    title: 'Price unavailable',
    message: 'Connect to the internet and sign in to Google Play.',
  },
};

function selectNotice({isActive, isPaymentPending, lastOutcome, priceStatus}) {
  if (isActive) {
    const isRestored =
      lastOutcome?.operation === 'restore' &&
      lastOutcome.status === 'purchased';
    return isRestored ? NOTICES.restored : null;
  }
  if (isPaymentPending) {
    return NOTICES.pending;
  }
  const outcomeNotice =
    lastOutcome?.status !== 'pending' && NOTICES[lastOutcome?.status];
  return (
    outcomeNotice || (priceStatus === 'unavailable' ? NOTICES.no_price : null)
  );
}

function getBuyButtonProps(premium) {
  if (premium.operation === 'buy') {
    return {label: 'Waiting for Google Play…', isBusy: true};
  }

  const propsByPriceStatus = {
    loading: {label: 'Loading price…', variant: 'secondary', isBusy: true},
    unavailable: {label: 'Retry', onPress: () => premium.loadPrice()},
    ready: {
      label: `Buy for ${premium.price}`,
      isDisabled: premium.operation !== null,
      onPress: () => premium.buyPremium(),
    },
  };
  return propsByPriceStatus[premium.priceStatus];
}

export const PurchaseControls = observer(function PurchaseControls() {
  const {tw} = useTheme();
  const {premium} = useStore();
  const notice = selectNotice(premium);
  const caption = premium.isActive
    ? 'Premium is yours on every phone with this Google Play account.'
    : 'Pay once with Google Play. No account needed.';
  return (
    <View style={tw.style('gap-1', !premium.isActive && 'mt-auto')}>
      {notice ? (
        <Notice {...notice} style={tw`mb-1.5`} />
      ) : (
        <Text style={tw`py-2 text-center text-secondary text-textMuted`}>
          {caption}
        </Text>
      )}
      {!premium.isActive && (
        <>
          {!premium.isPaymentPending && (
            <Button {...getBuyButtonProps(premium)} />
          )}
          <Button
            variant="quiet"
            label="Restore"
            isBusy={premium.operation === 'restore'}
            isDisabled={premium.operation === 'buy'}
            onPress={() => premium.restorePremium()}
          />
        </>
      )}
    </View>
  );
});

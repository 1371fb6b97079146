import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {Notice} from '../../components/feedback/notice';
import {useStore} from '../../components/store_context';
import {BILLING_OPERATIONS, PRICE_STATUSES} from '../../stores/Premium';
import {useTheme} from '../../theme/theme_context';
import {selectPurchaseNotice} from './purchase_notices';

function getBuyButtonProps(premium) {
  if (premium.operation === BILLING_OPERATIONS.buy) {
    return {label: 'Waiting for Google Play…', isBusy: true};
  }

  const propsByPriceStatus = {
    [PRICE_STATUSES.loading]: {
      label: 'Loading price…',
      variant: 'secondary',
      isBusy: true,
    },
    [PRICE_STATUSES.unavailable]: {
      label: 'Retry',
      onPress: () => premium.loadPrice(),
    },
    [PRICE_STATUSES.ready]: {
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
  const notice = selectPurchaseNotice(premium);
  const caption = premium.isActive
    ? 'Premium is yours on every phone with this Google Play account.'
    : 'Pay once with Google Play. No subscription.';
  return (
    <View style={tw`gap-1`}>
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
            isBusy={premium.operation === BILLING_OPERATIONS.restore}
            isDisabled={premium.operation === BILLING_OPERATIONS.buy}
            onPress={() => premium.restorePremium()}
          />
        </>
      )}
    </View>
  );
});

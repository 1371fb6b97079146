import {useNavigation} from '@react-navigation/native';
import {useStore} from '../store_context';

/**
 * Returns the Button props that lead to Premium: Restore for someone who had
 * it, and Upgrade for anyone else. Call it from an observer.
 */
export function usePremiumAction() {
  const {premium} = useStore();
  const navigation = useNavigation();

  function restorePremium() {
    premium.restorePremium();
    navigation.navigate('Premium');
  }

  return premium.hasLapsed
    ? {label: 'Restore', onPress: restorePremium}
    : {label: 'Upgrade', onPress: () => navigation.navigate('Premium')};
}

import {useNavigation} from '@react-navigation/native';
import {useStore} from '../store_context';
import {getReassignRoutes} from './targets';

/**
 * Returns openTarget(target), which shows the picker for a gesture or a slot,
 * or the chooser when the app or note of its action is gone.
 */
export function useOpenTarget() {
  const {shortcuts} = useStore();
  const navigation = useNavigation();
  return target => {
    const action = shortcuts.getTargetAction(target);
    if (shortcuts.isSubjectMissing(action)) {
      getReassignRoutes(target, action).forEach(({name, params}) =>
        navigation.navigate(name, params),
      );
    } else {
      navigation.navigate('ActionPicker', {target});
    }
  };
}

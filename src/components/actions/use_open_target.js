import {useNavigation} from '@react-navigation/native';
import {useStore} from '../store_context';
import {getActionType} from './action_types';

/**
 * Returns openTarget(target), which shows the picker for a gesture or a slot.
 * When its app or note is gone, the chooser opens above the picker, so Back
 * still reaches the other actions.
 */
export function useOpenTarget() {
  const {shortcuts} = useStore();
  const navigation = useNavigation();
  return target => {
    const action = shortcuts.getTargetAction(target);
    navigation.navigate('ActionPicker', {target});
    if (shortcuts.isSubjectMissing(action)) {
      navigation.navigate(getActionType(action).chooser, {target});
    }
  };
}

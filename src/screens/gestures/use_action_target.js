import {useNavigation, useRoute} from '@react-navigation/native';
import {getTargetScreen} from '../../components/actions/targets';
import {useStore} from '../../components/store_context';

/** Connects the picker or a chooser to the gesture or slot in its route. */
export function useActionTarget() {
  const {shortcuts} = useStore();
  const navigation = useNavigation();
  const {target} = useRoute().params;
  return {
    target,
    currentAction: shortcuts.getTargetAction(target),
    assignAction(fields) {
      // A second tap can arrive while the screen is closing.
      if (navigation.isFocused()) {
        shortcuts.assignAction(target, fields);
        navigation.popTo(getTargetScreen(target));
      }
    },
  };
}

import {useNavigation, useRoute} from '@react-navigation/native';
import {getTargetScreen} from '../../components/actions/targets';
import {useStore} from '../../components/store_context';

/**
 * Connects the picker or a chooser to the gesture or slot in its route. Each
 * function applies its change, and returns to the screen that lists the target.
 */
export function useActionTarget() {
  const {shortcuts} = useStore();
  const navigation = useNavigation();
  const {target} = useRoute().params;

  function applyAndReturn(applyChange) {
    // A second tap can arrive while the screen is closing.
    if (navigation.isFocused()) {
      applyChange();
      navigation.popTo(getTargetScreen(target));
    }
  }

  return {
    target,
    currentAction: shortcuts.getTargetAction(target),
    assignAction: fields =>
      applyAndReturn(() => shortcuts.assignAction(target, fields)),
    addSlots: fieldsList =>
      applyAndReturn(() => shortcuts.addSlots(fieldsList)),
    removeSlot: () => applyAndReturn(() => shortcuts.removeSlot(target.slotId)),
  };
}

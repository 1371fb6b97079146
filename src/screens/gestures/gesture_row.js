import {observer} from 'mobx-react-lite';
import {Animated} from 'react-native';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {useActionDescription} from '../../components/actions/use_action_description';
import {useOpenTarget} from '../../components/actions/use_open_target';
import {Row} from '../../components/cells/row';
import {useAnimatedNumber} from '../../components/hooks/use_animated_number';
import {ActionIcon} from '../../components/icons/action_icon';
import {IconTile} from '../../components/icons/icon_tile';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';

export const GestureRow = observer(function GestureRow({gesture, isLit}) {
  const {tw} = useTheme();
  const action = useStore().shortcuts.gestureActions[gesture];
  const description = useActionDescription(action);
  const openTarget = useOpenTarget();
  const opacity = useAnimatedNumber(isLit ? 1 : 0);
  const {icon, label} = GESTURE_TYPES[gesture];
  const {missingLabel} = description;
  return (
    <>
      <Animated.View style={[tw`absolute inset-0 bg-accentMuted`, {opacity}]} />
      <Row
        leading={
          <IconTile icon={icon} tint={isLit ? 'orange' : 'neutral'} size={40} />
        }
        title={label}
        subtitle={
          missingLabel ? `${missingLabel}. Reassign` : description.label
        }
        hasError={missingLabel !== null}
        trailing={action && <ActionIcon action={action} size={32} />}
        hasChevron
        onPress={() => openTarget({gesture})}
      />
    </>
  );
});

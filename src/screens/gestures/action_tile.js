import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {ACTION_TYPES} from '../../components/actions/action_types';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {useActionDescription} from '../../components/actions/use_action_description';
import {Touchable} from '../../components/controls/touchable';
import {ActionIcon} from '../../components/icons/action_icon';
import {IconTile} from '../../components/icons/icon_tile';
import {useTheme} from '../../theme/theme_context';

const ICON_SIZE = 38;

function GestureMark({gesture}) {
  const {colors, tw} = useTheme();
  const Icon = GESTURE_TYPES[gesture].icon;
  return (
    <View
      aria-hidden
      style={tw`absolute right-1 top-1 h-5.5 w-5.5 items-center justify-center rounded-full bg-surfaceMuted`}>
      <Icon size={14} color={colors.textMuted} />
    </View>
  );
}

function describeGestures(gestures) {
  const labels = gestures.map(gesture => GESTURE_TYPES[gesture].label);
  return labels.length > 0 && `used by ${labels.join(' and ')}`;
}

/**
 * One action type in the picker. currentAction is the target's action, and
 * otherGestures are the other gestures that have this type.
 */
export const ActionTile = observer(function ActionTile({
  type,
  currentAction,
  otherGestures,
  onPress,
}) {
  const {tw} = useTheme();
  const {label, icon, tint, chooser} = ACTION_TYPES[type];
  const isSelected = type === currentAction?.type;
  const chosenAction = isSelected && chooser ? currentAction : null;
  const description = useActionDescription(chosenAction);
  const detail =
    chosenAction && (description.missingLabel ?? description.label);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, detail, describeGestures(otherGestures)]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={tw.style(
        'min-h-24 flex-1 items-center rounded-[20px] border-2 px-0.5 pb-1.5 pt-2.5',
        isSelected
          ? 'border-accent bg-accentMuted'
          : 'border-surface bg-surface',
      )}>
      {chosenAction ? (
        <ActionIcon action={chosenAction} size={ICON_SIZE} />
      ) : (
        <IconTile icon={icon} tint={tint} size={ICON_SIZE} />
      )}
      <Text style={tw`mt-1 text-center text-secondary font-medium text-text`}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text
          numberOfLines={2}
          style={tw.style(
            'text-center text-caption',
            description.missingLabel ? 'text-error' : 'text-accentText',
          )}>
          {detail}
        </Text>
      )}
      {otherGestures.length > 0 && <GestureMark gesture={otherGestures[0]} />}
    </Touchable>
  );
});

import Trash2 from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  ACTION_TYPES,
  describeAction,
} from '../../components/actions/action_types';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {ChoiceRow, Row} from '../../components/cells/row';
import {ActionIcon} from '../../components/icons/action_icon';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {SectionHeader} from '../../components/layout/section_header';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {useActionTarget} from './use_action_target';

const SECTIONS = [
  {title: 'Open', types: ['panel', 'launch_app', 'contact']},
  {title: 'Tools', types: ['quick_note', 'clipboard', 'stopwatch']},
  {title: 'Phone', types: ['flashlight', 'screenshot', 'notifications']},
];

function getTitle({gesture, slotId}) {
  if (gesture) {
    return GESTURE_TYPES[gesture].label;
  }
  return slotId ? 'Change shortcut' : 'Add shortcut';
}

export const ActionPickerScreen = observer(function ActionPickerScreen({
  navigation,
}) {
  const {tw} = useTheme();
  const {shortcuts} = useStore();
  const {target, currentAction, assignAction} = useActionTarget();

  function removeSlot() {
    shortcuts.removeSlot(target.slotId);
    navigation.popTo('Panel');
  }

  function renderChoice(type) {
    const {label, chooser} = ACTION_TYPES[type];
    const isSelected = type === (currentAction?.type ?? 'none');
    const action = isSelected && currentAction ? currentAction : {type};
    return (
      <ChoiceRow
        key={type}
        leading={<ActionIcon action={action} size={36} />}
        title={label}
        subtitle={isSelected && chooser && describeAction(action).label}
        isSelected={isSelected}
        hasChevron={Boolean(chooser)}
        onPress={() =>
          chooser
            ? navigation.navigate(chooser, {target})
            : assignAction({type})
        }
      />
    );
  }

  return (
    <Screen title={getTitle(target)}>
      <ScrollContent>
        {target.gesture && <Group>{renderChoice('none')}</Group>}
        {SECTIONS.map(({title, types}) => (
          <View key={title} style={tw`-mt-1.5`}>
            <SectionHeader title={title} />
            <Group>
              {types
                .filter(type => target.gesture || type !== 'panel')
                .map(renderChoice)}
            </Group>
          </View>
        ))}
        {target.slotId && (
          <Group>
            <Row
              leading={<IconTile icon={Trash2} tint="red" size={36} />}
              title="Remove from panel"
              onPress={removeSlot}
            />
          </Group>
        )}
      </ScrollContent>
    </Screen>
  );
});

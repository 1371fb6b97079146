import Trash2 from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  ACTION_SECTIONS,
  ACTION_TYPES,
} from '../../components/actions/action_types';
import {GESTURE_TYPES} from '../../components/actions/gesture_types';
import {ChoiceRow, Row} from '../../components/cells/row';
import {IconTile} from '../../components/icons/icon_tile';
import {Group} from '../../components/layout/group';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {SectionHeader} from '../../components/layout/section_header';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {ActionGrid} from './action_grid';
import {ActionTile} from './action_tile';
import {useActionTarget} from './use_action_target';

const ROW_ICON_SIZE = 36;

function getTitle({gesture, slotId}) {
  if (gesture) {
    return GESTURE_TYPES[gesture].label;
  }
  return slotId ? 'Change shortcut' : 'Add shortcut';
}

function getSectionTypes(sectionName, target) {
  return Object.keys(ACTION_TYPES).filter(type => {
    const {section, isGestureOnly} = ACTION_TYPES[type];
    return section === sectionName && (target.gesture || !isGestureOnly);
  });
}

export const ActionPickerScreen = observer(function ActionPickerScreen({
  navigation,
}) {
  const {tw} = useTheme();
  const {shortcuts} = useStore();
  const {target, currentAction, assignAction, removeSlot} = useActionTarget();
  const {none} = ACTION_TYPES;

  function renderTile(type) {
    const {chooser} = ACTION_TYPES[type];
    return (
      <ActionTile
        type={type}
        currentAction={currentAction}
        otherGestures={shortcuts
          .filterGestures(type)
          .filter(gesture => gesture !== target.gesture)}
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
        {target.gesture && (
          <Group>
            <ChoiceRow
              leading={
                <IconTile
                  icon={none.icon}
                  tint={none.tint}
                  size={ROW_ICON_SIZE}
                />
              }
              title={none.label}
              subtitle={
                target.gesture === 'swipe_down' &&
                'Notifications then open only when you swipe beside the notch zone.'
              }
              isSelected={currentAction === null}
              onPress={() => assignAction({type: 'none'})}
            />
          </Group>
        )}
        {target.slotId && (
          <Group>
            <Row
              leading={
                <IconTile icon={Trash2} tint="red" size={ROW_ICON_SIZE} />
              }
              title="Remove from panel"
              onPress={removeSlot}
            />
          </Group>
        )}
        {Object.entries(ACTION_SECTIONS).map(([sectionName, title]) => (
          <View key={sectionName} style={tw`-mt-2`}>
            <SectionHeader title={title} style={tw`min-h-8 pt-1`} />
            <ActionGrid
              types={getSectionTypes(sectionName, target)}
              renderTile={renderTile}
            />
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
});

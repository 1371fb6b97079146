import {View} from 'react-native';
import {ActionIcon} from '../../components/icons/action_icon';
import {useTheme} from '../../theme/theme_context';

const MAX_ICON_COUNT = 3;
const ICON_SIZE = 28;

/** The round, overlapping icons of the first actions. */
export function ActionIconStack({actions}) {
  const {tw} = useTheme();
  return (
    <View aria-hidden style={tw`-mr-1.5 flex-row`}>
      {actions.slice(0, MAX_ICON_COUNT).map(action => (
        <View key={action.id} style={tw`-ml-2 rounded-full bg-surface p-0.5`}>
          <View style={tw`overflow-hidden rounded-full`}>
            <ActionIcon action={action} size={ICON_SIZE} />
          </View>
        </View>
      ))}
    </View>
  );
}

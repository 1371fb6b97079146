import {Text, View} from 'react-native';
import {getActionType} from '../components/actions/action_types';
import {getReassignRoutes} from '../components/actions/targets';
import {Button} from '../components/controls/button';
import {useStore} from '../components/store_context';
import {useTheme} from '../theme/theme_context';
import {CardHeader} from './card_frame';

/** Says that the app or note of an action is gone, and offers to choose another. */
export function NotFoundCard({card: {action, target}}) {
  const {tw} = useTheme();
  const root = useStore();
  const {describeMissing, missingIcon, missingLabel} = getActionType(action);
  return (
    <>
      <CardHeader icon={missingIcon} tint="red" title={missingLabel} />
      <Text style={tw`shrink px-4.5 text-body text-textMuted`}>
        {describeMissing(action)} Choose another for this{' '}
        {target.gesture ? 'gesture' : 'shortcut'}.
      </Text>
      <View style={tw`flex-row flex-wrap justify-end gap-1 p-3.5`}>
        <Button
          variant="quiet"
          label="Not now"
          onPress={() => root.cards.closeCard()}
        />
        <Button
          label="Reassign"
          onPress={() => root.openScreens(getReassignRoutes(target, action))}
        />
      </View>
    </>
  );
}

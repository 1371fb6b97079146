import PackageX from 'lucide-react-native/icons/package-x';
import {Text, View} from 'react-native';
import {getTargetScreen} from '../components/actions/targets';
import {Button} from '../components/controls/button';
import {useStore} from '../components/store_context';
import {useTheme} from '../theme/theme_context';
import {CardHeader} from './card_frame';

export function AppNotFoundCard({card: {action, target}}) {
  const {tw} = useTheme();
  const root = useStore();
  const pickerRoutes = [
    {name: getTargetScreen(target)},
    {name: 'ActionPicker', params: {target}},
  ];
  return (
    <>
      <CardHeader icon={PackageX} tint="red" title="App not found" />
      <Text style={tw`shrink px-4.5 text-body text-textMuted`}>
        {action.appLabel} is no longer on this phone. Choose what this{' '}
        {target.gesture ? 'gesture' : 'shortcut'} does instead.
      </Text>
      <View style={tw`flex-row flex-wrap justify-end gap-1 p-3.5`}>
        <Button
          variant="quiet"
          label="Not now"
          onPress={() => root.cards.closeCard()}
        />
        <Button
          label="Reassign"
          onPress={() => root.openScreens(pickerRoutes)}
        />
      </View>
    </>
  );
}

import {View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Button} from '../controls/button';

/** The child of a Notice with several actions, each the props of a Button. */
export function NoticeButtons({actions}) {
  const {tw} = useTheme();
  return (
    <View style={tw`-mb-2 -mr-2 flex-row flex-wrap justify-end`}>
      {actions.map(action => (
        <Button key={action.label} variant="link" {...action} />
      ))}
    </View>
  );
}

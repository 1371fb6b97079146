import PackageX from 'lucide-react-native/icons/package-x';
import {observer} from 'mobx-react-lite';
import {Image, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {useAppInfo} from '../hooks/use_app_info';
import {IconTile} from './icon_tile';

export const AppIcon = observer(function AppIcon({packageName, size = 38}) {
  const {tw} = useTheme();
  const appInfo = useAppInfo(packageName);
  const dimensions = {width: size, height: size};
  if (appInfo === null) {
    return <IconTile icon={PackageX} tint="red" size={size} />;
  }
  if (!appInfo?.iconUri) {
    return <View style={[tw`rounded-full bg-surfaceMuted`, dimensions]} />;
  }
  return (
    <View aria-hidden>
      <Image
        source={{uri: appInfo.iconUri}}
        fadeDuration={0}
        style={dimensions}
      />
    </View>
  );
});

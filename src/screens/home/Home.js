import Crown from 'lucide-react-native/icons/crown';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {ClipLimitNotice} from '../../components/clips/clip_limit_notice';
import {PermissionBanner} from '../../components/feedback/permission_banner';
import {IconTile} from '../../components/icons/icon_tile';
import {Logo} from '../../components/icons/logo';
import {Group} from '../../components/layout/group';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {FeatureTiles} from './feature_tiles';
import {ServiceCard} from './service_card';
import {StorageNotice} from './storage_notice';

export const HomeScreen = observer(function HomeScreen({navigation}) {
  const {tw} = useTheme();
  const {premium} = useStore();
  return (
    <Screen>
      <View style={tw`min-h-14 flex-row items-center gap-2.5 px-4.5`}>
        <Logo />
        <Text role="heading" style={tw`text-title font-bold text-text`}>
          Brim
        </Text>
      </View>
      <ScrollContent>
        <PermissionBanner />
        <StorageNotice />
        <ClipLimitNotice />
        <ServiceCard />
        <FeatureTiles />
        <Group>
          <Row
            leading={<IconTile icon={Crown} tint="orange" />}
            title="Premium"
            subtitle={
              premium.isActive
                ? 'Active. Thank you!'
                : 'Unlimited notes and clipboard'
            }
            hasChevron
            onPress={() => navigation.navigate('Premium')}
          />
        </Group>
      </ScrollContent>
    </Screen>
  );
});

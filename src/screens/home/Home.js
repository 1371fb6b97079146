import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Crown from 'lucide-react-native/icons/crown';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {ClipLimitNotice} from '../../components/clips/clip_limit_notice';
import {IconButton} from '../../components/controls/icon_button';
import {PermissionBanner} from '../../components/feedback/permission_banner';
import {IconTile} from '../../components/icons/icon_tile';
import {Logo} from '../../components/icons/logo';
import {Group} from '../../components/layout/group';
import {Screen, ScrollContent} from '../../components/layout/screen';
import {PremiumEndedNotice} from '../../components/premium/premium_ended_notice';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {FeatureTiles} from './feature_tiles';
import {MissingSubjectNotices} from './missing_subject_notices';
import {ServiceCard} from './service_card';
import {StorageNotice} from './storage_notice';
import {summarizePremium} from './summaries';

export const HomeScreen = observer(function HomeScreen({navigation}) {
  const {colors, tw} = useTheme();
  const {premium} = useStore();
  return (
    <Screen>
      <View style={tw`min-h-14 flex-row items-center gap-2.5 pl-4.5 pr-1.5`}>
        <Logo />
        <Text role="heading" style={tw`flex-1 text-title font-bold text-text`}>
          Brim
        </Text>
        <IconButton
          icon={CircleQuestionMark}
          label="Help and privacy"
          color={colors.textMuted}
          onPress={() => navigation.navigate('Help')}
        />
      </View>
      <ScrollContent>
        <PermissionBanner />
        <StorageNotice />
        {premium.hasUnacknowledgedLapse ? (
          <PremiumEndedNotice />
        ) : (
          <ClipLimitNotice />
        )}
        <ServiceCard />
        <MissingSubjectNotices />
        <FeatureTiles />
        <Group>
          <Row
            leading={<IconTile icon={Crown} tint="orange" />}
            title="Premium"
            subtitle={summarizePremium(premium)}
            hasChevron
            onPress={() => navigation.navigate('Premium')}
          />
        </Group>
      </ScrollContent>
    </Screen>
  );
});

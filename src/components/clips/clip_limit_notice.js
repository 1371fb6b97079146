import {useNavigation} from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import {observer} from 'mobx-react-lite';
import {formatCount} from '../../utils/format';
import {Notice} from '../feedback/notice';
import {useStore} from '../store_context';

/** Says what the next copy does to a history that exceeds the free limit. */
export const ClipLimitNotice = observer(function ClipLimitNotice() {
  const {clips, limits, premium} = useStore();
  const navigation = useNavigation();
  if (!clips.isOverLimit) {
    return null;
  }

  function restorePremium() {
    premium.restorePremium();
    navigation.navigate('Premium');
  }

  const message = clips.isFullOfPins
    ? 'Pinned items fill it, so your next copy won’t be saved.'
    : `Your next copy removes the ${formatCount(clips.nextEvictionCount, 'oldest unpinned item')}.`;
  return (
    <Notice
      icon={Crown}
      title={`Over the limit of ${limits.clipLimit}`}
      message={message}
      action={{label: 'Restore', onPress: restorePremium}}
    />
  );
});

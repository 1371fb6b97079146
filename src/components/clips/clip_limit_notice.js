import Crown from 'lucide-react-native/icons/crown';
import {observer} from 'mobx-react-lite';
import {RETENTION_DAY_COUNT} from '../../stores/TrimmedClips';
import {formatCount, formatNumber} from '../../utils/format';
import {Notice} from '../feedback/notice';
import {usePremiumAction} from '../premium/use_premium_action';
import {useStore} from '../store_context';

/** Says what the next copy does to a history that exceeds the free limit. */
export const ClipLimitNotice = observer(function ClipLimitNotice() {
  const {clips} = useStore();
  const action = usePremiumAction();
  if (!clips.isOverLimit) {
    return null;
  }
  const message =
    clips.requiredUnpinCount > 0
      ? `Pinned items fill it. Unpin ${formatNumber(clips.requiredUnpinCount)} to save new copies.`
      : `Your next copy sets aside the ${formatCount(clips.nextEvictionCount, 'oldest unpinned item')} for ${RETENTION_DAY_COUNT} days.`;
  return (
    <Notice
      icon={Crown}
      title={`Over the ${formatNumber(clips.evictionLimit)}-item limit`}
      message={message}
      action={action}
    />
  );
});

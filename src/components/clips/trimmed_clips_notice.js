import Archive from 'lucide-react-native/icons/archive';
import {observer} from 'mobx-react-lite';
import {formatCount, formatDay} from '../../utils/format';
import {Notice} from '../feedback/notice';
import {NoticeButtons} from '../feedback/notice_buttons';
import {usePremiumAction} from '../premium/use_premium_action';
import {useStore} from '../store_context';

/** Says how many trimmed clips are kept and until when, and can delete them. */
export const TrimmedClipsNotice = observer(function TrimmedClipsNotice() {
  const {clips} = useStore();
  const premiumAction = usePremiumAction();
  const {count, expiryTimes} = clips.trimmed;
  if (count === 0) {
    return null;
  }
  const qualifier = expiryTimes.length > 1 ? 'at least until' : 'until';
  return (
    <Notice
      icon={Archive}
      tint="blue"
      title={`${formatCount(count, 'older item')} set aside`}
      message={`Kept ${qualifier} ${formatDay(new Date(expiryTimes[0]))}. Premium brings ${count === 1 ? 'it' : 'them'} back.`}>
      <NoticeButtons
        actions={[
          {label: 'Delete now', onPress: () => clips.deleteTrimmedClips()},
          premiumAction,
        ]}
      />
    </Notice>
  );
});

import Crown from 'lucide-react-native/icons/crown';
import {observer} from 'mobx-react-lite';
import {RETENTION_DAY_COUNT} from '../../stores/TrimmedClips';
import {formatCount, formatNumber} from '../../utils/format';
import {Notice} from '../feedback/notice';
import {NoticeButtons} from '../feedback/notice_buttons';
import {useStore} from '../store_context';
import {usePremiumAction} from './use_premium_action';

const describeFreeLimits = ({noteLimit, slotLimit, clipLimit}) =>
  [
    'Your notes and shortcuts stay.',
    `New notes stop at ${formatNumber(noteLimit)}, and the panel shows ${formatCount(slotLimit, 'shortcut')}.`,
    `The clipboard holds ${formatCount(clipLimit, 'item')}. Your next copy sets any extra ones aside for ${RETENTION_DAY_COUNT} days.`,
  ].join(' ');

/** Shows from a lapse of Premium until the user acknowledges it. */
export const PremiumEndedNotice = observer(function PremiumEndedNotice() {
  const {freeLimits, premium} = useStore();
  const restoreAction = usePremiumAction();
  if (!premium.hasUnacknowledgedLapse) {
    return null;
  }
  return (
    <Notice
      icon={Crown}
      title="Premium has ended"
      message={describeFreeLimits(freeLimits)}>
      <NoticeButtons
        actions={[
          restoreAction,
          {label: 'Got it', onPress: () => premium.acknowledgeLapse()},
        ]}
      />
    </Notice>
  );
});

import Crown from 'lucide-react-native/icons/crown';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {RETENTION_DAY_COUNT} from '../../stores/TrimmedClips';
import {useTheme} from '../../theme/theme_context';
import {formatCount} from '../../utils/format';
import {Button} from '../controls/button';
import {Notice} from '../feedback/notice';
import {useStore} from '../store_context';
import {usePremiumAction} from './use_premium_action';

const describeFreeLimits = ({noteLimit, slotLimit, clipLimit}) =>
  [
    `Your notes stay. New ones stop at ${formatCount(noteLimit, 'note')}.`,
    `Your shortcuts stay. The panel shows ${slotLimit}.`,
    `The clipboard holds ${formatCount(clipLimit, 'item')}. Extra ones are set aside for ${RETENTION_DAY_COUNT} days.`,
  ].join('\n');

/** Shows from a lapse of Premium until the user acknowledges it. */
export const PremiumEndedNotice = observer(function PremiumEndedNotice() {
  const {tw} = useTheme();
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
      <View style={tw`-mb-2 -mr-2 flex-row flex-wrap justify-end`}>
        <Button variant="link" {...restoreAction} />
        <Button
          variant="link"
          label="Got it"
          onPress={() => premium.acknowledgeLapse()}
        />
      </View>
    </Notice>
  );
});

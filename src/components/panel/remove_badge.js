import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react-lite';
import {useTheme} from '../../theme/theme_context';
import {clampNumber} from '../../utils/math';
import {useActionDescription} from '../actions/use_action_description';
import {IconButton} from '../controls/icon_button';
import {SLOT_ICON_SIZE} from './grid_layout';

const BADGE_SIZE = 24;
const MAX_HIT_SLOP = 24;

/** The X on the top right corner of a slot's icon, in a cell of cellWidth. */
export const RemoveBadge = observer(function RemoveBadge({
  action,
  cellWidth,
  onPress,
}) {
  const {tw} = useTheme();
  const {label, shortLabel, badge} = useActionDescription(action);
  const distanceToNextIcon = cellWidth - SLOT_ICON_SIZE - BADGE_SIZE / 2;
  return (
    <IconButton
      icon={X}
      size={13}
      label={`Remove ${badge ? label : shortLabel}`}
      // The target grows only away from the icon, where a tap changes the slot.
      hitSlop={{
        top: MAX_HIT_SLOP,
        right: clampNumber(distanceToNextIcon, 0, MAX_HIT_SLOP),
      }}
      onPress={onPress}
      style={[
        tw`absolute top-0 border-2 border-overlaySurface bg-surfaceMuted`,
        {
          left: (cellWidth + SLOT_ICON_SIZE - BADGE_SIZE) / 2,
          width: BADGE_SIZE,
          height: BADGE_SIZE,
        },
      ]}
    />
  );
});

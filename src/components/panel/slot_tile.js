import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {useActionDescription} from '../actions/use_action_description';
import {Touchable} from '../controls/touchable';
import {ActionIcon} from '../icons/action_icon';
import {getContactCaption} from './contact_captions';
import {SLOT_ICON_SIZE} from './grid_layout';

const LOCKED_BADGE = {label: 'Locked', icon: Lock};

// From the tile's horizontal center to the bottom right corner of its icon.
const BADGE_POSITION = {top: 43, transform: [{translateX: 20}]};

// In a narrower cell, "Notifications" and "Quick settings" need the smaller font.
const MIN_REGULAR_CELL_WIDTH = 80;
const NARROW_CAPTION_STYLE = {fontSize: 11, letterSpacing: -0.4};

/** A cell of the slot grid: children, the icon, above caption. */
export function GridTile({caption, cellSize, style, children, ...props}) {
  const {tw} = useTheme();
  const isNarrow = cellSize.width < MIN_REGULAR_CELL_WIDTH;
  return (
    <Touchable
      style={[
        tw`items-center gap-1.5 rounded-2xl px-[3px] pt-2.5`,
        cellSize,
        style,
      ]}
      {...props}>
      {children}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={[
          tw`max-w-full text-caption tracking-tight text-text`,
          isNarrow && NARROW_CAPTION_STYLE,
        ]}>
        {caption}
      </Text>
    </Touchable>
  );
}

function SlotBadge({icon: Icon, label}) {
  const {colors, tw} = useTheme();
  return (
    <View
      role="img"
      aria-label={label}
      style={[
        tw`absolute h-6 w-6 items-center justify-center rounded-full border-2 border-overlaySurface bg-text`,
        BADGE_POSITION,
      ]}>
      <Icon size={11} strokeWidth={2.5} color={colors.overlaySurface} />
    </View>
  );
}

/** The tile of action. slots are those of its grid, which decide its caption. */
export const SlotTile = observer(function SlotTile({
  action,
  slots,
  isLocked = false,
  ...props
}) {
  const {tw} = useTheme();
  const {shortLabel, missingLabel, badge} = useActionDescription(action);
  const caption = getContactCaption(action, slots) ?? shortLabel;
  const status = isLocked ? 'locked' : missingLabel;
  const shownBadge = isLocked ? LOCKED_BADGE : badge;
  const icon = <ActionIcon action={action} size={SLOT_ICON_SIZE} />;
  return (
    <GridTile
      aria-label={status ? `${caption}, ${status}` : undefined}
      caption={caption}
      {...props}>
      {isLocked ? <View style={tw`opacity-40`}>{icon}</View> : icon}
      {shownBadge && (
        <SlotBadge icon={shownBadge.icon} label={shownBadge.label} />
      )}
    </GridTile>
  );
});

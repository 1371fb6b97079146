import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react-lite';
import {Text, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {CONTACT_MODES, describeAction} from '../actions/action_types';
import {Touchable} from '../controls/touchable';
import {useAppInfo} from '../hooks/use_app_info';
import {ActionIcon} from '../icons/action_icon';

export const SLOT_ICON_SIZE = 52;

/** A cell of the slot grid: children, the icon, above caption. */
export function GridTile({caption, style, children, ...props}) {
  const {tw} = useTheme();
  return (
    <Touchable
      style={[tw`items-center gap-1.5 rounded-2xl pt-2.5`, style]}
      {...props}>
      {children}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={tw`max-w-full px-px text-caption tracking-tight text-text`}>
        {caption}
      </Text>
    </Touchable>
  );
}

export const SlotTile = observer(function SlotTile({
  action,
  isLocked = false,
  ...props
}) {
  const {colors, tw} = useTheme();
  const {label, shortLabel} = describeAction(action);
  const isAppMissing = useAppInfo(action.packageName) === null;
  const contactMode = CONTACT_MODES[action.contactMode];
  const BadgeIcon = isLocked ? Lock : contactMode?.icon;
  const status = isLocked ? 'locked' : isAppMissing && 'App not found';
  return (
    <GridTile
      aria-label={
        status ? `${contactMode ? label : shortLabel}, ${status}` : undefined
      }
      caption={shortLabel}
      {...props}>
      <View>
        <View style={isLocked && tw`opacity-40`}>
          <ActionIcon action={action} size={SLOT_ICON_SIZE} />
        </View>
        {BadgeIcon && (
          <View
            role="img"
            aria-label={isLocked ? 'Locked' : contactMode.label}
            style={tw`absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-overlaySurface bg-text`}>
            <BadgeIcon
              size={11}
              strokeWidth={2.5}
              color={colors.overlaySurface}
            />
          </View>
        )}
      </View>
    </GridTile>
  );
});

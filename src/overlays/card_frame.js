import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {observer} from 'mobx-react-lite';
import {Animated, Text, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {IconButton} from '../components/controls/icon_button';
import {useAnimatedNumber} from '../components/hooks/use_animated_number';
import {IconTile} from '../components/icons/icon_tile';
import {interpolateRange} from '../components/motion';
import {useStore} from '../components/store_context';
import {useTheme} from '../theme/theme_context';
import {getZoneBounds} from '../utils/zone_geometry';

const CLOSE_DISTANCE = 20;

/**
 * The surface of a card, which grows out of the zone. With fitsContent, width is
 * its maximum width.
 */
export const CardFrame = observer(function CardFrame({
  label,
  width,
  fitsContent,
  children,
}) {
  const {colors, tw} = useTheme();
  const {system, zone} = useStore();
  const progress = useAnimatedNumber(1, 0);
  const bounds = getZoneBounds(system.display, zone.dimensions);
  const originPercent = Math.round(
    (100 * (bounds.x + bounds.width / 2)) / system.display.width,
  );
  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      style={[
        tw`shrink rounded-[28px] border border-border bg-overlaySurface`,
        fitsContent ? {maxWidth: width} : {width},
        {
          boxShadow: `0 12px 32px ${colors.shadow}`,
          opacity: progress,
          transformOrigin: `${originPercent}% 0%`,
          transform: [{scale: interpolateRange(progress, 0.6, 1)}],
        },
      ]}>
      {children}
    </Animated.View>
  );
});

export function CardBackButton({onPress, style}) {
  return (
    <IconButton icon={ArrowLeft} label="Back" onPress={onPress} style={style} />
  );
}

/** With onBack, an arrow replaces the icon. */
export function CardHeader({
  icon,
  tint,
  title,
  titleLineCount = 1,
  isTitleSelectable = false,
  onBack,
  children,
}) {
  const {tw} = useTheme();
  return (
    <View style={tw`min-h-15 flex-row items-center gap-2.5 px-4`}>
      {onBack ? (
        <CardBackButton onPress={onBack} style={tw`-ml-3.5 -mr-2.5`} />
      ) : (
        <IconTile icon={icon} tint={tint} size={32} />
      )}
      <Text
        role="heading"
        numberOfLines={titleLineCount}
        selectable={isTitleSelectable}
        style={tw`flex-1 text-row font-medium text-text`}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function CardHeaderButton(props) {
  const {colors} = useTheme();
  return <IconButton size={20} color={colors.textMuted} {...props} />;
}

/** The bottom of a card, with a handle. A swipe up on it closes the card. */
export function SwipeUpArea({children}) {
  const {tw} = useTheme();
  const {cards} = useStore();
  const swipeUp = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(-CLOSE_DISTANCE)
    .onStart(() => cards.closeCard());
  return (
    <GestureDetector gesture={swipeUp}>
      <View>
        {children}
        <View
          style={tw`my-2.5 h-1 w-9 self-center rounded-full bg-outline opacity-60`}
        />
      </View>
    </GestureDetector>
  );
}

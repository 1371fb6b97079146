import {observer} from 'mobx-react-lite';
import {useId} from 'react';
import {Text, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../theme/theme_context';
import {clampNumber} from '../../utils/math';
import {getUprightDisplay, getUprightZone} from '../../utils/zone_geometry';
import {useStore} from '../store_context';
import {TouchDemo} from './touch_demo';

const PHONE_WIDTH = 252;
const FRAME_WIDTH = 3;
const SCREEN_MARGIN = 9;
const SCALE = 0.78;
const MAX_HOLE_WIDTH = 64;
const LENS_SIZE = 17;

const isHole = cutout => cutout.width <= MAX_HOLE_WIDTH;

/** Maps the real cutout and zone onto the drawn phone, at a legible size. */
function getShapes(display, zoneSettings) {
  const uprightDisplay = getUprightDisplay(display);
  const {cutout} = uprightDisplay;
  const zone = getUprightZone(uprightDisplay, zoneSettings);
  const anchorX = cutout
    ? cutout.x + cutout.width / 2
    : uprightDisplay.width / 2;
  const screenWidth = PHONE_WIDTH - 2 * SCREEN_MARGIN;
  const drawnAnchorX =
    SCREEN_MARGIN + (anchorX / uprightDisplay.width) * screenWidth;
  const zoneWidth = zone.width * SCALE;
  const zoneLeft = drawnAnchorX + (zone.x - anchorX) * SCALE;
  return {
    anchorX: drawnAnchorX,
    cutout,
    zone: {
      left: clampNumber(
        zoneLeft,
        SCREEN_MARGIN,
        PHONE_WIDTH - SCREEN_MARGIN - zoneWidth,
      ),
      top: cutout && !isHole(cutout) ? FRAME_WIDTH : SCREEN_MARGIN,
      width: zoneWidth,
      height: zone.height * SCALE,
    },
  };
}

function PhoneOutline({height}) {
  const {colors} = useTheme();
  const id = useId();
  const renderFade = (name, color) => (
    <LinearGradient
      id={id + name}
      gradientUnits="userSpaceOnUse"
      x1="0"
      y1="0"
      x2="0"
      y2={height}>
      <Stop offset="0.35" stopColor={color} stopOpacity={1} />
      <Stop offset="1" stopColor={color} stopOpacity={0} />
    </LinearGradient>
  );
  return (
    <Svg width={PHONE_WIDTH} height={height}>
      <Defs>
        {renderFade('screen', colors.surface)}
        {renderFade('frame', colors.surfaceRaised)}
      </Defs>
      <Rect
        x={FRAME_WIDTH / 2}
        y={FRAME_WIDTH / 2}
        width={PHONE_WIDTH - FRAME_WIDTH}
        height={height * 2}
        rx={28}
        fill={`url(#${id}screen)`}
        stroke={`url(#${id}frame)`}
        strokeWidth={FRAME_WIDTH}
      />
    </Svg>
  );
}

function Cutout({cutout, centerX}) {
  const {tw} = useTheme();
  const width = isHole(cutout) ? LENS_SIZE : cutout.width * SCALE;
  const shape = isHole(cutout)
    ? tw`top-[14.5px] h-[${LENS_SIZE}px] rounded-full border border-surfaceRaised`
    : tw`top-[${FRAME_WIDTH}px] h-5 rounded-b-2xl`;
  return (
    <View
      style={[tw`absolute bg-lens`, shape, {left: centerX - width / 2, width}]}
    />
  );
}

/** The top of the user's phone with its cutout and zone. Use it in a HeroCard. */
export const NotchIllustration = observer(function NotchIllustration({
  caption,
  demoGesture,
  isZoneActive = true,
  height = 88,
}) {
  const {colors, tw} = useTheme();
  const root = useStore();
  const {anchorX, cutout, zone} = getShapes(
    root.system.display,
    root.zone.dimensions,
  );
  const zoneColor = isZoneActive ? colors.accent : colors.outline;
  return (
    <View style={tw`items-center pt-5`}>
      <View aria-hidden>
        <PhoneOutline height={height} />
        <View
          style={[
            tw`absolute rounded-full border`,
            zone,
            {
              borderColor: zoneColor,
              backgroundColor: `${zoneColor}2E`,
              boxShadow: `0 0 18px ${zoneColor}59`,
            },
          ]}
        />
        {cutout && <Cutout cutout={cutout} centerX={anchorX} />}
        {demoGesture && (
          <TouchDemo
            key={demoGesture}
            gesture={demoGesture}
            x={zone.left + zone.width / 2}
            y={zone.top + zone.height / 2}
          />
        )}
      </View>
      {caption && (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[
            tw`absolute max-w-[230px] text-secondary text-textMuted`,
            {top: Math.max(zone.top + zone.height + 24, 68)},
          ]}>
          {caption}
        </Text>
      )}
    </View>
  );
});

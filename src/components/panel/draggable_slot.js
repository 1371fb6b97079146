import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, useState} from 'react';
import {Animated, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from '../../theme/theme_context';
import {describeAction} from '../actions/action_types';
import {IconButton} from '../controls/icon_button';
import {getAccessibilityActionProps} from '../controls/accessibility_actions';
import {useAnimatedNumber} from '../hooks/use_animated_number';
import {animateTo} from '../motion';
import {SLOT_ICON_SIZE, SlotTile} from './slot_tile';

const HOLD_DURATION_MS = 250;
const REMOVE_HIT_SLOP = {top: 16, right: 16, bottom: 8, left: 8};

/**
 * A slot of the editor at position. onDrag receives its position while it
 * follows a finger. moveActions are the TalkBack equivalents of dragging.
 */
export function DraggableSlot({
  slot,
  position: {x, y},
  cellSize,
  isDragged,
  isLocked,
  moveActions,
  onDrag,
  onDrop,
  onPress,
  onRemove,
}) {
  const {tw} = useTheme();
  const [offset] = useState(() => new Animated.ValueXY({x, y}));
  const scale = useAnimatedNumber(isDragged ? 1.12 : 1);
  const dragOrigin = useRef(null);

  useEffect(() => {
    if (!isDragged) {
      animateTo(offset, {x, y});
    }
  }, [offset, x, y, isDragged]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(() => {
      dragOrigin.current = {x, y};
      onDrag({x, y});
    })
    .onUpdate(({translationX, translationY}) => {
      const position = {
        x: dragOrigin.current.x + translationX,
        y: dragOrigin.current.y + translationY,
      };
      offset.setValue(position);
      onDrag(position);
    })
    .onEnd(onDrop);

  return (
    <Animated.View
      style={[
        tw.style('absolute left-0 top-0', isDragged && 'z-10'),
        {transform: [...offset.getTranslateTransform(), {scale}]},
      ]}>
      <GestureDetector gesture={drag}>
        <View>
          <SlotTile
            action={slot.action}
            isLocked={isLocked}
            onPress={onPress}
            // A press that is held this long is a drag, and must not also be a tap.
            delayLongPress={HOLD_DURATION_MS}
            onLongPress={() => {}}
            style={cellSize}
            {...getAccessibilityActionProps([
              ...moveActions,
              {name: 'remove', label: 'Remove', onAction: onRemove},
            ])}
          />
        </View>
      </GestureDetector>
      <IconButton
        icon={X}
        size={13}
        label={`Remove ${describeAction(slot.action).shortLabel}`}
        hitSlop={REMOVE_HIT_SLOP}
        onPress={onRemove}
        style={[
          tw`absolute top-0.5 h-6 w-6 border-2 border-overlaySurface bg-surfaceMuted`,
          {left: (cellSize.width + SLOT_ICON_SIZE) / 2 - 17},
        ]}
      />
    </Animated.View>
  );
}

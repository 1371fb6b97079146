import {useEffect, useRef, useState} from 'react';
import {Animated, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useTheme} from '../../theme/theme_context';
import {getAccessibilityActionProps} from '../controls/accessibility_actions';
import {useAnimatedNumber} from '../hooks/use_animated_number';
import {animateTo} from '../motion';
import {RemoveBadge} from './remove_badge';
import {SlotTile} from './slot_tile';

const HOLD_DURATION_MS = 250;

/**
 * A slot of the editor at position. When onDragStart returns true, the slot
 * follows the finger and onDrag receives its position. moveActions are the
 * TalkBack equivalents of dragging.
 */
export function DraggableSlot({
  slot,
  slots,
  position: {x, y},
  cellSize,
  isDragged,
  isLocked,
  moveActions,
  onDragStart,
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
      dragOrigin.current = onDragStart() ? {x, y} : null;
    })
    .onUpdate(({translationX, translationY}) => {
      if (!dragOrigin.current) {
        return;
      }
      const position = {
        x: dragOrigin.current.x + translationX,
        y: dragOrigin.current.y + translationY,
      };
      offset.setValue(position);
      onDrag(position);
    })
    .onEnd(() => {
      if (dragOrigin.current) {
        onDrop();
      }
    });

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
            slots={slots}
            isLocked={isLocked}
            onPress={onPress}
            // A press that is held this long is a drag, and must not also be a tap.
            delayLongPress={HOLD_DURATION_MS}
            onLongPress={() => {}}
            cellSize={cellSize}
            {...getAccessibilityActionProps([
              ...moveActions,
              {name: 'remove', label: 'Remove', onAction: onRemove},
            ])}
          />
        </View>
      </GestureDetector>
      <RemoveBadge
        action={slot.action}
        cellWidth={cellSize.width}
        onPress={onRemove}
      />
    </Animated.View>
  );
}

import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {useTheme} from '../../theme/theme_context';
import {getAccessibilityActionProps} from '../controls/accessibility_actions';
import {ClipCell} from './clip_cell';

const DELETE_DISTANCE = 72;

const DeleteAction = memo(function DeleteAction() {
  const {colors, tw} = useTheme();
  return (
    <View aria-hidden style={tw`flex-1 items-end justify-center pr-6`}>
      <View
        style={tw`h-13 w-13 items-center justify-center rounded-full bg-danger`}>
        <Trash2 size={22} color={colors.onDanger} />
      </View>
    </View>
  );
});

/** A ClipCell that a swipe to the left deletes. It spans the screen's padding. */
export function SwipeableClipCell({onCopy, onDelete, ...props}) {
  const {tw} = useTheme();
  const swipeable = useRef(null);
  // The press that begins a swipe can also end as a tap.
  const isSwiping = useRef(false);

  // This sees each touch begin, and leaves the touch to the cell.
  function resetSwipeFlag() {
    isSwiping.current = false;
    return false;
  }

  // A recycled cell must not inherit the offset of a deleted clip.
  useLayoutEffect(() => {
    if (isSwiping.current) {
      swipeable.current.reset();
    }
  }, [props.clip.id]);

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableOpen={onDelete}
      containerStyle={tw`mb-2.5`}>
      <View onStartShouldSetResponderCapture={resetSwipeFlag}>
        <ClipCell
          style={tw`mx-4 rounded-[20px] bg-surface`}

          onPress={() => isSwiping.current || onCopy()}
          {...getAccessibilityActionProps([
            {name: 'delete', label: 'Delete', onAction: onDelete},
          ])}
          {...props}
        />
      </View>
    </Swipeable>
  );
}

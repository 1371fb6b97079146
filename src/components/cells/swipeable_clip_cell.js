import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo, useRef} from 'react';
import {View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {useTheme} from '../../theme/theme_context';
import {useStore} from '../store_context';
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
export const SwipeableClipCell = memo(function SwipeableClipCell(props) {
  const {tw} = useTheme();
  const {clips} = useStore();
  const swipeable = useRef(null);

  function deleteClip() {
    // The list recycles this cell, which must not keep its offset.
    swipeable.current.reset();
    clips.deleteClip(props.clip.id);
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <DeleteAction />}
      onSwipeableWillOpen={deleteClip}
      containerStyle={tw`mb-2.5`}>
      <ClipCell style={tw`mx-4 rounded-[20px] bg-surface`} {...props} />
    </Swipeable>
  );
});

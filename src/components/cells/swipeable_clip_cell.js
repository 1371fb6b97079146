import Trash2 from 'lucide-react-native/icons/trash-2';
import {createContext, memo, use, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {useTheme} from '../../theme/theme_context';
import {useStore} from '../store_context';
import {ClipCell} from './clip_cell';

const DELETE_DISTANCE = 72;

// A search keystroke changes the props of every cell. They bypass Swipeable
// through this context, because it renders about as slowly as the cell.
const CellPropsContext = createContext(null);

function CellContent() {
  const {tw} = useTheme();
  return (
    <ClipCell
      style={tw`mx-4 rounded-[20px] bg-surface`}
      {...use(CellPropsContext)}
    />
  );
}

function DeleteAction() {
  const {colors, tw} = useTheme();
  return (
    <View aria-hidden style={tw`flex-1 items-end justify-center pr-6`}>
      <View
        style={tw`h-13 w-13 items-center justify-center rounded-full bg-danger`}>
        <Trash2 size={22} color={colors.onDanger} />
      </View>
    </View>
  );
}

const SwipeContainer = memo(function SwipeContainer({clipIdRef}) {
  const {tw} = useTheme();
  const {clips} = useStore();
  const swipeable = useRef(null);

  function deleteClip() {
    // The list recycles this cell, which must not keep its offset.
    swipeable.current.reset();
    clips.deleteClip(clipIdRef.current);
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <DeleteAction />}
      onSwipeableWillOpen={deleteClip}
      containerStyle={tw`mb-2.5`}>
      <CellContent />
    </Swipeable>
  );
});

/** A ClipCell that a swipe to the left deletes. It spans the screen's padding. */
export const SwipeableClipCell = memo(function SwipeableClipCell(props) {
  const clipIdRef = useRef(null);
  useLayoutEffect(() => {
    clipIdRef.current = props.clip.id;
  });
  return (
    <CellPropsContext value={props}>
      <SwipeContainer clipIdRef={clipIdRef} />
    </CellPropsContext>
  );
});

import {useEffect, useRef, useState} from 'react';
import {useStore} from '../store_context';

/**
 * Tracks the drag of one slot at a time. move is {fromIndex, toIndex} or null, and
 * startMove returns false while another slot is being dragged.
 */
export function useSlotMove() {
  const {shortcuts} = useStore();
  const [move, setMove] = useState(null);
  // A gesture event can arrive before the previous one has rendered.
  const latestMove = useRef(null);

  const findSlotIndex = slotId =>
    shortcuts.slots.findIndex(slot => slot.id === slotId);

  function replaceMove(nextMove) {
    latestMove.current = nextMove;
    setMove(nextMove);
  }

  const fromIndex = findSlotIndex(move?.slotId);

  // A slot that is removed during its drag reports no drop.
  useEffect(() => {
    if (move && fromIndex === -1) {
      replaceMove(null);
    }
  }, [move, fromIndex]);

  return {
    move: fromIndex === -1 ? null : {fromIndex, toIndex: move.toIndex},
    startMove(slotId) {
      if (latestMove.current) {
        return false;
      }
      replaceMove({slotId, toIndex: findSlotIndex(slotId)});
      return true;
    },
    updateMove(toIndex) {
      if (toIndex !== latestMove.current.toIndex) {
        replaceMove({...latestMove.current, toIndex});
      }
    },
    finishMove() {
      const {slotId, toIndex} = latestMove.current;
      shortcuts.moveSlot(findSlotIndex(slotId), toIndex);
      replaceMove(null);
    },
  };
}

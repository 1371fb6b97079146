import {useEffect, useRef} from 'react';

/** Returns a ref for a list that scrolls to its top when resetKey changes. */
export function useScrollReset(resetKey) {
  const list = useRef(null);
  const previousKey = useRef(resetKey);
  useEffect(() => {
    if (previousKey.current !== resetKey) {
      previousKey.current = resetKey;
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [resetKey]);
  return list;
}

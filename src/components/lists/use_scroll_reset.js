import {useEffect, useRef} from 'react';

/** Returns a ref for a list that scrolls to its top when query changes. */
export function useScrollReset(query) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);
  return list;
}

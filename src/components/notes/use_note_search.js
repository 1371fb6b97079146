import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useSearch} from '../lists/use_search';
import {useStore} from '../store_context';

/** useSearch for notes. A save ends the search, which could hide the saved note. */
export function useNoteSearch(initialQuery) {
  const {notes} = useStore();
  const search = useSearch(notes, initialQuery);
  const {setQuery} = search;
  useEffect(
    () =>
      reaction(
        () => notes.saveCount,
        () => setQuery(''),
      ),
    [notes, setQuery],
  );
  return search;
}

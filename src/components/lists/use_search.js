import {useEffect, useState} from 'react';
import {isBlank} from '../../utils/text';

/**
 * Holds the query of a list, and the search index of store from the moment that
 * the field gains focus until the calling component unmounts.
 *
 * store has the actions prepareSearch and releaseSearch. Spread fieldProps on a
 * SearchField.
 */
export function useSearch(store, initialQuery = '') {
  const [query, setQuery] = useState(initialQuery);
  useEffect(() => () => store.releaseSearch(), [store]);
  return {
    query,
    setQuery,
    isSearching: !isBlank(query),
    fieldProps: {
      query,
      onChangeQuery: setQuery,
      onFocus: () => store.prepareSearch(),
    },
  };
}

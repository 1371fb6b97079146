import {FlashList} from '@shopify/flash-list';
import {useScrollReset} from './use_scroll_reset';

// New records arrive at the top, where they must be seen rather than pushed
// above the visible rows.
const DISABLED = {disabled: true};

// FlashList renders twice this many dp of rows beyond the visible ones. Each
// keystroke of a search renders them again, so a search keeps fewer.
const DRAW_DISTANCES = {browsing: 250, searching: 50};
// Rows that wait to be recycled stay mounted, and render with the others.
const MAX_POOLED_ROW_COUNT = 2;

/**
 * A FlashList with Brim's settings. query is the search that filters it, if any.
 * It scrolls to its top when scrollResetKey changes.
 */
export function List({query, scrollResetKey = query, ...props}) {
  return (
    <FlashList
      ref={useScrollReset(scrollResetKey)}
      drawDistance={query ? DRAW_DISTANCES.searching : DRAW_DISTANCES.browsing}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={DISABLED}
      {...props}
    />
  );
}

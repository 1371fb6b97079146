import {FlashList} from '@shopify/flash-list';
import {useScrollReset} from './use_scroll_reset';

// New records arrive at the top, where they must be seen rather than pushed
// above the visible rows.
const DISABLED = {disabled: true};

/** A FlashList with Brim's settings. query is the search that filters it, if any. */
export function List({query, ...props}) {
  return (
    <FlashList
      ref={useScrollReset(query)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={DISABLED}
      {...props}
    />
  );
}

import {FlashList} from '@shopify/flash-list';

// New records arrive at the top, where they must be seen rather than pushed
// above the visible rows.
const DISABLED = {disabled: true};

/** A FlashList with the settings that every list in Brim shares. */
export function List(props) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={DISABLED}
      {...props}
    />
  );
}

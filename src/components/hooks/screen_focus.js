import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from '../store_context';

/** Whether the calling screen is the top one of a visible Activity. */
export function useIsScreenInView() {
  const {system} = useStore();
  return useIsFocused() && system.display.isActivityVisible;
}

/** Highlights the real zone while the calling screen is the top one. */
export function useZoneHighlight() {
  const {zone} = useStore();
  useFocusEffect(
    useCallback(() => {
      zone.addHighlight();
      return zone.removeHighlight;
    }, [zone]),
  );
}

import {getGeometry} from '../phone/geometry';
import {isActivityVisible} from '../phone/selectors';
import {addSelectorListener} from './helpers';

function getDisplayState(state) {
  const {width, height, insets, cutouts} = getGeometry(state);
  return {
    width,
    height,
    statusBarHeight: insets.top,
    cutouts,
    isLocked: state.isLocked,
    isActivityVisible: isActivityVisible(state),
  };
}

export function createFakeDisplay(phone, runtime) {
  return {
    getState: async () => getDisplayState(phone.state),
    addStateListener: listener =>
      addSelectorListener(runtime, getDisplayState, listener),
  };
}

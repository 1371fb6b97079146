import {NativeModules} from 'react-native';
import {addNativeListener, EVENTS} from './events';

export function createOverlayService() {
  const {BrimOverlay} = NativeModules;
  return {
    showCard: ({needsKeyboard}) => BrimOverlay.showCard(Boolean(needsKeyboard)),
    hideCard: () => BrimOverlay.hideCard(),
    addCardBackListener: listener =>
      addNativeListener(EVENTS.cardBack, listener),
    addCardDismissListener: listener =>
      addNativeListener(EVENTS.cardDismiss, listener),
    showCapsule: options => BrimOverlay.showCapsule(options),
    hideCapsule: () => BrimOverlay.hideCapsule(),
    addCapsulePressListener: listener =>
      addNativeListener(EVENTS.capsulePress, listener),
    showToast: (message, tone = 'info') => BrimOverlay.showToast(message, tone),
    hideToast: () => BrimOverlay.hideToast(),
    openActivity: () => BrimOverlay.openActivity(),
  };
}

import {PACKAGES} from '../phone/packages';
import {canDrawWindows} from '../phone/selectors';
import {launchPackage} from './helpers';

export function createFakeOverlay(phone, runtime) {
  let windowCount = 0;
  const createWindowId = () => ++windowCount;

  return {
    // phone.updateState dismisses a card that Android would refuse.
    showCard({needsKeyboard}) {
      const {card} = phone.state;
      phone.updateState(
        card
          ? {card: {...card, needsKeyboard}}
          : {card: {id: createWindowId(), needsKeyboard}, isShadeOpen: false},
      );
    },
    hideCard: () => phone.updateState({card: null}),
    addCardBackListener: listener => runtime.addListener('cardBack', listener),
    addCardDismissListener: listener =>
      runtime.addListener('cardDismiss', listener),

    showCapsule: capsule =>
      phone.updateState({
        requestedCapsule: {...capsule, style: {...capsule.style}},
      }),
    hideCapsule: () => phone.updateState({requestedCapsule: null}),
    addCapsulePressListener: listener =>
      runtime.addListener('capsulePress', listener),

    showToast(message, tone = 'info') {
      if (canDrawWindows(phone.state)) {
        phone.logs.toasts.push(message);
        phone.updateState({toast: {id: createWindowId(), message, tone}});
      }
    },
    hideToast: () => phone.updateState({toast: null}),
    openActivity: () => launchPackage(phone, PACKAGES.brim),
  };
}

import {PACKAGES} from '../phone/packages';
import {canDrawWindows} from '../phone/selectors';
import {launchPackage} from './helpers';

export function createFakeOverlay(phone, runtime) {
  let windowCount = 0;
  const createWindowId = () => ++windowCount;

  return {
    // phone.update dismisses a card that Android would refuse.
    showCard({needsKeyboard}) {
      const {card} = phone.state;
      phone.update(
        card
          ? {card: {...card, needsKeyboard}}
          : {card: {id: createWindowId(), needsKeyboard}, isShadeOpen: false},
      );
    },
    hideCard: () => phone.update({card: null}),
    addCardBackListener: listener => runtime.addListener('cardBack', listener),
    addCardDismissListener: listener =>
      runtime.addListener('cardDismiss', listener),

    showCapsule: capsule =>
      phone.update({requestedCapsule: {...capsule, style: {...capsule.style}}}),
    hideCapsule: () => phone.update({requestedCapsule: null}),
    addCapsulePressListener: listener =>
      runtime.addListener('capsulePress', listener),

    showToast(message, tone = 'info') {
      if (canDrawWindows(phone.state)) {
        phone.logs.toasts.push(message);
        phone.update({toast: {id: createWindowId(), message, tone}});
      }
    },
    hideToast: () => phone.update({toast: null}),
    openActivity: () => launchPackage(phone, PACKAGES.brim),
  };
}

import {PACKAGES} from '../phone/packages';
import {canDrawWindows} from '../phone/selectors';
import {launchPackage} from './helpers';

export function createFakeOverlay(phone, runtime) {
  let windowCount = 0;
  const createWindowId = () => ++windowCount;

  return {
    // phone.update dismisses a card that Android would refuse.
    showCard({needsKeyboard}) {
      const id = phone.state.card?.id ?? createWindowId();
      phone.update({card: {id, needsKeyboard}});
    },
    hideCard: () => phone.update({card: null}),
    addCardDismissListener: listener =>
      runtime.addListener('cardDismiss', listener),

    showCapsule: capsule =>
      phone.update({requestedCapsule: {...capsule, style: {...capsule.style}}}),
    hideCapsule: () => phone.update({requestedCapsule: null}),
    addCapsulePressListener: listener =>
      runtime.addListener('capsulePress', listener),

    showToast(message) {
      if (canDrawWindows(phone.state)) {
        phone.logs.toasts.push(message);
        phone.update({toast: {id: createWindowId(), message}});
      }
    },
    openActivity: () => launchPackage(phone, PACKAGES.brim),
  };
}
